import { findPairing } from '../catalogue/pairings';
import type { Crop } from '../catalogue/cropSchema';
import type { Hemisphere } from '../climate/climate';
import type { Bed, Placement } from '../contracts/beds';
import { findBestCell } from '../planner/findBestCell';

/** Unsaved changes from step 3. They hold no cells, so they stay valid when the bed changes elsewhere. */
export interface CropChoices {
  additions: Pick<Placement, 'id' | 'cropId'>[];
  removedPlantIds: string[];
}

/**
 * Returns the bed's placements with each addition in its best free cell. A growing plant is never
 * removed. An addition is skipped when it is already saved or no cell is free.
 */
export function applyCropChoices(bed: Bed, choices: CropChoices, hemisphere: Hemisphere): Placement[] {
  const placements = bed.plants
    .filter(({ id, status }) => status === 'growing' || !choices.removedPlantIds.includes(id))
    .map(({ id, cropId, cellX, cellY }) => ({ id, cropId, cellX, cellY }));

  for (const addition of choices.additions) {
    if (bed.plants.some(({ id }) => id === addition.id)) continue;
    const cell = findBestCell({ ...bed, plants: placements }, addition.cropId, hemisphere);
    if (cell) placements.push({ ...addition, ...cell });
  }
  return placements;
}

function isCompatiblePair(crop: Crop, otherCrop: Crop): boolean {
  return crop.family !== otherCrop.family && findPairing(crop.id, otherCrop.id)?.relation !== 'antagonist';
}

/** Returns the first `count` of `rankedCrops` that share no family and include no antagonists or perennials. */
export function selectStarterCrops(rankedCrops: readonly Crop[], count: number): Crop[] {
  const selectedCrops: Crop[] = [];
  for (const crop of rankedCrops.filter(({ lifecycle }) => lifecycle !== 'perennial')) {
    if (selectedCrops.length >= count) break;
    if (selectedCrops.every((selectedCrop) => isCompatiblePair(crop, selectedCrop))) selectedCrops.push(crop);
  }
  return selectedCrops;
}
