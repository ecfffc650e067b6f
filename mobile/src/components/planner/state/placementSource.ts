import type { Cell } from '@plotling/core/contracts/beds';
import { addPlant, movePlant } from '@plotling/core/planner/editLayout';
import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { createId } from '../../../device/createId';

/** What a drag carries, or what the next tap on a cell puts there. */
export interface PlacementSource {
  cropId: string;
  /** Null for a new plant. */
  plantId: string | null;
}

export function applyPlacement(
  plan: BedPlan,
  { cropId, plantId }: PlacementSource,
  { cellX, cellY }: Cell,
): BedPlan {
  return plantId === null
    ? addPlant(plan, { id: createId(), cropId, cellX, cellY })
    : movePlant(plan, plantId, { cellX, cellY });
}
