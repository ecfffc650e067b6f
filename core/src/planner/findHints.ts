import { getCrop } from '../catalogue/crops';
import type { Hemisphere } from '../climate/climate';
import type { BedLayout, Placement, SunClass } from '../contracts/beds';
import { hasEnoughSun } from '../journey/sunClass';
import { isSameCell } from './cells';
import { listNeighbourPairs, type NeighbourPair } from './neighbourPairs';
import { areCrowded } from './placementCosts';

const SHADING_HEIGHT_DIFFERENCE_CM = 75;

export interface Hint {
  type: 'sun' | 'crowding' | 'shading' | 'rotation';
  /** The plant that would suffer. */
  plant: Placement;
  /** The neighbour, or last season's crop, that causes the hint. A sun hint has none. */
  otherCropId: string | null;
}

interface HintContext {
  hemisphere: Hemisphere;
  /** What this bed held last season. */
  previousPlants: readonly Placement[];
}

function findCrowdingHint({ plant, otherPlant }: NeighbourPair): Hint | null {
  const crop = getCrop(plant.cropId);
  const otherCrop = getCrop(otherPlant.cropId);
  if (!areCrowded(crop, otherCrop)) return null;
  return crop.spacingCm >= otherCrop.spacingCm
    ? { type: 'crowding', plant, otherCropId: otherCrop.id }
    : { type: 'crowding', plant: otherPlant, otherCropId: crop.id };
}

/** The midday shadow falls on the next cell towards the pole. */
function findShadingHint({ plant, otherPlant }: NeighbourPair, hemisphere: Hemisphere): Hint | null {
  if (plant.cellX !== otherPlant.cellX) return null;
  const isPlantPoleward =
    hemisphere === 'north' ? plant.cellY < otherPlant.cellY : plant.cellY > otherPlant.cellY;
  const [polewardPlant, sunwardPlant] = isPlantPoleward ? [plant, otherPlant] : [otherPlant, plant];
  const shadedCrop = getCrop(polewardPlant.cropId);
  const heightDifferenceCm = getCrop(sunwardPlant.cropId).heightCm - shadedCrop.heightCm;
  if (heightDifferenceCm < SHADING_HEIGHT_DIFFERENCE_CM || shadedCrop.sunNeed === 'shade') return null;
  return { type: 'shading', plant: polewardPlant, otherCropId: sunwardPlant.cropId };
}

function findSunHint(plant: Placement, sunClass: SunClass): Hint | null {
  return hasEnoughSun(sunClass, getCrop(plant.cropId).sunNeed)
    ? null
    : { type: 'sun', plant, otherCropId: null };
}

function findRotationHint(plant: Placement, previousPlants: readonly Placement[]): Hint | null {
  const isCarriedOver = previousPlants.some(({ id }) => id === plant.id);
  if (isCarriedOver) return null;
  const { family } = getCrop(plant.cropId);
  const relative = previousPlants.find(
    (previousPlant) => isSameCell(previousPlant, plant) && getCrop(previousPlant.cropId).family === family,
  );
  return relative ? { type: 'rotation', plant, otherCropId: relative.cropId } : null;
}

/** Returns the problems that are milder than a conflict. */
export function findHints(
  bed: BedLayout & { sunClass: SunClass },
  { hemisphere, previousPlants }: HintContext,
): Hint[] {
  const pairs = listNeighbourPairs(bed);
  return [
    ...bed.plants.map((plant) => findSunHint(plant, bed.sunClass)),
    ...pairs.map(findCrowdingHint),
    ...pairs.map((pair) => findShadingHint(pair, hemisphere)),
    ...bed.plants.map((plant) => findRotationHint(plant, previousPlants)),
  ].filter((hint) => hint !== null);
}
