import type { Cell } from '@plotling/core/contracts/beds';
import { indexPlantsByCell, isSameCell, listCells } from '@plotling/core/planner/cells';
import { removePlant } from '@plotling/core/planner/editLayout';
import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { findCompanions, findConflicts, type NeighbourPair } from '@plotling/core/planner/neighbourPairs';
import type { IconName } from '../../ui/Icon';
import type { Drag } from '../drag/dragContexts';
import { applyPlacement } from '../state/placementSource';
import type { PlanIssue } from '../status/describeIssues';

type Relation = 'conflict' | 'companion';

/** Only primitives, so that a memoised cell re-renders only when it looks different. */
export interface CellAppearance extends Cell {
  cropId?: string;
  relation?: Relation;
  hintIcon?: IconName;
  isGrowing?: boolean;
  isDropTarget?: boolean;
}

/** Returns the plan as it would be if the finger were released now. */
function previewDrop(plan: BedPlan, { source, cell }: Drag): BedPlan {
  if (cell) return applyPlacement(plan, source, cell);
  return source.plantId ? removePlant(plan, source.plantId) : plan;
}

function toRelationEntries(pairs: NeighbourPair[], relation: Relation): [string, Relation][] {
  return pairs.flatMap(({ plant, otherPlant }) => [plant, otherPlant]).map(({ id }) => [id, relation]);
}

export function describeCells(
  plan: BedPlan,
  drag: Drag | null,
  issues: PlanIssue[],
  growingPlantIds: ReadonlySet<string>,
): CellAppearance[] {
  const layout = drag ? previewDrop(plan, drag) : plan;
  const plantsByCell = indexPlantsByCell(layout);
  // Later entries win, so a conflict hides a companion.
  const relationByPlantId = new Map([
    ...toRelationEntries(findCompanions(layout), 'companion'),
    ...toRelationEntries(findConflicts(layout), 'conflict'),
  ]);
  const hints = issues.filter(({ tone }) => tone === 'warning');
  const hintIconByPlantId = new Map(
    hints.flatMap(({ plantIds, icon }) => plantIds.map((id) => [id, icon] as const)),
  );

  return listCells(layout).map((cell, cellIndex) => {
    const plant = plantsByCell.get(cellIndex);
    if (!plant) return cell;
    const relation = relationByPlantId.get(plant.id);
    if (drag?.cell && isSameCell(drag.cell, cell))
      return { ...cell, relation: relation ?? 'companion', isDropTarget: true };
    const { id, cropId } = plant;
    return {
      ...cell,
      cropId,
      relation,
      hintIcon: hintIconByPlantId.get(id),
      isGrowing: growingPlantIds.has(id),
    };
  });
}
