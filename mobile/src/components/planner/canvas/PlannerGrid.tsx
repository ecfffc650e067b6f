import type { ReactElement } from 'react';
import { BedFrame } from '../../beds/BedFrame';
import { useDrag } from '../drag/dragContexts';
import { usePlanner } from '../state/usePlanner';
import { describeCells } from './describeCells';
import { PlannerCell } from './PlannerCell';

export function PlannerGrid({ cellSize, hasCounts }: { cellSize: number; hasCounts: boolean }): ReactElement {
  const { editor, placement, issues } = usePlanner();
  const drag = useDrag();
  const cells = describeCells(editor.plan, {
    source: drag?.source ?? placement.selection,
    dropTarget: drag?.cell ?? null,
    issues,
    growingPlantIds: editor.growingPlantIds,
  });
  return (
    <BedFrame size={editor.plan} cellSize={cellSize}>
      {cells.map((cell) => (
        <PlannerCell
          key={`${cell.cellX},${cell.cellY}`}
          {...cell}
          cellSize={cellSize}
          hasCount={hasCounts}
          onPress={placement.pressCell}
        />
      ))}
    </BedFrame>
  );
}
