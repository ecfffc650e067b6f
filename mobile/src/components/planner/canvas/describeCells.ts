import type { Cell } from '@plotling/core/contracts/beds';
import { indexPlantsByCell, isSameCell, listCells } from '@plotling/core/planner/cells';
import { removePlant } from '@plotling/core/planner/editLayout';
import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import {
  findCellPairing,
  findCompanions,
  findConflicts,
  type NeighbourPair,
} from '@plotling/core/planner/neighbourPairs';
import type { IconName } from '../../ui/Icon';
import type { Relation } from '../relationMarkers';
import { applyPlacement, type PlacementSource } from '../state/placementSource';
import type { PlanIssue } from '../status/describeIssues';

/** Only primitives, so that a memoised cell re-renders only when it looks different. */
export interface CellAppearance extends Cell {
  cropId?: string;
  relation?: Relation;
  /** For a free cell, the relation that the selected or dragged crop would have in it. */
  potentialRelation?: Relation;
  hintIcon?: IconName;
  isGrowing?: boolean;
  /** True for the drop target, and for the plant that is selected to move. */
  isOutlined?: boolean;
}

interface CellContext {
  /** What is being dragged, or else what is selected. */
  source: PlacementSource | null;
  /** The cell under the finger during a drag. */
  dropTarget: Cell | null;
  issues: PlanIssue[];
  growingPlantIds: ReadonlySet<string>;
}

function toRelationEntries(pairs: NeighbourPair[], relation: Relation): [string, Relation][] {
  return pairs.flatMap(({ plant, otherPlant }) => [plant, otherPlant]).map(({ id }) => [id, relation]);
}

/** During a drag, the cells show the plan as it would be if the finger were released. */
export function describeCells(
  plan: BedPlan,
  { source, dropTarget, issues, growingPlantIds }: CellContext,
): CellAppearance[] {
  const layout = source && dropTarget ? applyPlacement(plan, source, dropTarget) : plan;
  const planWithoutSource = source?.plantId ? removePlant(plan, source.plantId) : plan;
  const plantsByCell = indexPlantsByCell(layout);
  // Later entries win, so a conflict hides a companion.
  const relationByPlantId = new Map([
    ...toRelationEntries(findCompanions(layout), 'companion'),
    ...toRelationEntries(findConflicts(layout), 'antagonist'),
  ]);
  const hints = issues.filter(({ tone }) => tone === 'warning');
  const hintIconByPlantId = new Map(
    hints.flatMap(({ plantIds, icon }) => plantIds.map((id) => [id, icon] as const)),
  );

  return listCells(layout).map((cell, cellIndex) => {
    const plant = plantsByCell.get(cellIndex);
    if (!plant) {
      const pairing = source && findCellPairing(planWithoutSource, source.cropId, cell);
      return { ...cell, potentialRelation: pairing?.relation };
    }
    const relation = relationByPlantId.get(plant.id);
    if (dropTarget && isSameCell(dropTarget, cell))
      return { ...cell, relation: relation ?? 'companion', isOutlined: true };
    return {
      ...cell,
      cropId: plant.cropId,
      relation,
      hintIcon: relation === 'antagonist' ? undefined : hintIconByPlantId.get(plant.id),
      isGrowing: growingPlantIds.has(plant.id),
      isOutlined: plant.id === source?.plantId,
    };
  });
}
