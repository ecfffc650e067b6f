import { getCrop } from '@plotling/core/catalogue/crops';
import type { Cell } from '@plotling/core/contracts/beds';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { getCellStyle } from '../../beds/bedGeometry';
import { useDragController } from '../drag/dragContexts';
import { CellArtwork, type CellArtworkProps } from './CellArtwork';
import type { CellAppearance } from './describeCells';

function listCellContents({ cropId, isGrowing }: CellAppearance): string[] {
  if (!cropId) return [t('planner:cell.empty')];
  const { name, plantsPerCell } = getCrop(cropId);
  return [
    name,
    t(isGrowing ? 'planner:growing' : 'planner:planned'),
    t('planner:perSquare', { count: plantsPerCell }),
  ];
}

function getCellLabel(cell: CellAppearance): string {
  const relation = cell.relation ?? cell.potentialRelation;
  const facts = [
    ...listCellContents(cell),
    relation && t(`planner:cell.${relation}`),
    cell.hintIcon && t('planner:cell.hint'),
  ];
  return t('planner:cell.label', {
    row: cell.cellY + 1,
    column: cell.cellX + 1,
    facts: facts.filter(Boolean).join(', '),
  });
}

export const PlannerCell = memo(function PlannerCell({
  onPress,
  ...cell
}: CellArtworkProps & { onPress: (cell: Cell) => void }): ReactElement {
  const { isGestureActive } = useDragController();

  function handlePress(): void {
    if (!isGestureActive.get()) onPress({ cellX: cell.cellX, cellY: cell.cellY });
  }

  return (
    <Pressable
      role="button"
      aria-label={getCellLabel(cell)}
      onPress={handlePress}
      style={getCellStyle(cell, cell.cellSize)}
    >
      {({ pressed }) => <CellArtwork {...cell} isPressed={pressed} />}
    </Pressable>
  );
});
