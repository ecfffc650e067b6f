import type { BedLayout } from '../contracts/beds';
import { areNeighbours, isSameCell } from './cells';
import { createMovableSlots, getSwapCost, type ArrangeOptions, type Slot } from './costGrid';
import { movePlant } from './editLayout';
import { findConflicts, type NeighbourPair } from './neighbourPairs';

/** Makes a free cell preferable to a swap that removes the same number of conflicts. */
const DISPLACEMENT_COST = 100_000;

interface Move {
  plantId: string;
  target: Slot;
  cost: number;
}

function listSeparatingMoves(slots: Slot[], { plant, otherPlant }: NeighbourPair): Move[] {
  const source = slots.find(({ occupant }) => occupant.plantId === plant.id);
  if (!source) return [];
  return slots
    .filter((target) => !areNeighbours(target, otherPlant) && !isSameCell(target, otherPlant))
    .map((target) => ({
      plantId: plant.id,
      target,
      cost: getSwapCost(source, target) + (target.occupant.plantId === null ? 0 : DISPLACEMENT_COST),
    }));
}

/** Separates the pair with one move or swap. Returns null when none lowers the number of conflicts. */
export function fixConflict<Layout extends BedLayout>(
  layout: Layout,
  { plant, otherPlant }: NeighbourPair,
  options: ArrangeOptions,
): Layout | null {
  const slots = createMovableSlots(layout, options);
  const [bestMove] = [
    ...listSeparatingMoves(slots, { plant: otherPlant, otherPlant: plant }),
    ...listSeparatingMoves(slots, { plant, otherPlant }),
  ].sort((first, second) => first.cost - second.cost);
  if (!bestMove) return null;

  const nextLayout = movePlant(layout, bestMove.plantId, bestMove.target);
  return findConflicts(nextLayout).length < findConflicts(layout).length ? nextLayout : null;
}
