import type { BedLayout } from '../contracts/beds';
import {
  createMovableSlots,
  getSwapCost,
  setOccupant,
  swapOccupants,
  type ArrangeOptions,
  type Slot,
} from './costGrid';
import { createRandomPicker, type RandomPicker } from './randomPicker';

/** A count of evaluated swaps bounds the search. A time limit would make the result depend on the device. */
const EVALUATION_BUDGET = 100_000;
const MAXIMUM_RESTART_COUNT = 60;
const PERTURBATION_SWAP_COUNT = 4;
const RANDOM_SEED = 1;

/** Applies improving swaps until none is left. */
function descendToLocalMinimum(slots: Slot[]): { costChange: number; evaluationCount: number } {
  let costChange = 0;
  let evaluationCount = 0;
  let costChangeBeforePass;
  do {
    costChangeBeforePass = costChange;
    for (const [index, slot] of slots.entries()) {
      const bestSwap = findBestSwap(slot, slots.slice(index + 1));
      evaluationCount += slots.length - index;
      if (!bestSwap) continue;
      swapOccupants(slot, bestSwap.otherSlot);
      costChange += bestSwap.cost;
    }
  } while (costChange < costChangeBeforePass);
  return { costChange, evaluationCount };
}

function findBestSwap(slot: Slot, candidates: Slot[]): { otherSlot: Slot; cost: number } | null {
  let bestSwap: { otherSlot: Slot; cost: number } | null = null;
  for (const otherSlot of candidates) {
    const cost = getSwapCost(slot, otherSlot);
    if (cost < (bestSwap?.cost ?? 0)) bestSwap = { otherSlot, cost };
  }
  return bestSwap;
}

/** Makes a few random swaps to leave a local minimum, and returns the change in cost. */
function perturbSlots(slots: Slot[], pickItem: RandomPicker): number {
  let costChange = 0;
  for (let swapCount = 0; swapCount < PERTURBATION_SWAP_COUNT; swapCount++) {
    const slot = pickItem(slots);
    const otherSlot = pickItem(slots);
    costChange += getSwapCost(slot, otherSlot);
    swapOccupants(slot, otherSlot);
  }
  return costChange;
}

/** Iterated local search: each restart is kept only if it lowers the total cost. */
function minimiseCost(slots: Slot[]): void {
  const pickItem = createRandomPicker(RANDOM_SEED);
  let { evaluationCount } = descendToLocalMinimum(slots);
  for (let count = 0; count < MAXIMUM_RESTART_COUNT && evaluationCount < EVALUATION_BUDGET; count++) {
    const checkpoint = slots.map((slot) => ({ slot, occupant: slot.occupant }));
    const perturbationCost = perturbSlots(slots, pickItem);
    const descent = descendToLocalMinimum(slots);
    evaluationCount += descent.evaluationCount;
    if (perturbationCost + descent.costChange >= 0) {
      for (const { slot, occupant } of checkpoint) setOccupant(slot, occupant);
    }
  }
}

/**
 * Moves the plants that are not fixed so as to minimise the costs in `placementCosts.ts`.
 * The result is deterministic and never has more conflicts than `layout`.
 */
export function arrangeBed<Layout extends BedLayout>(layout: Layout, options: ArrangeOptions): Layout {
  const slots = createMovableSlots(layout, options);
  if (slots.length < 2) return layout;
  minimiseCost(slots);

  const slotsByPlantId = new Map(slots.map((slot) => [slot.occupant.plantId, slot]));
  const plants = layout.plants.map((plant) => {
    const { cellX, cellY } = slotsByPlantId.get(plant.id) ?? plant;
    return { ...plant, cellX, cellY };
  });
  return { ...layout, plants };
}
