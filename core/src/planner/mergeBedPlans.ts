import type { Hemisphere } from '../climate/climate';
import type { BedInput, Placement } from '../contracts/beds';
import { findPlantAt, isInsideBed, isSameCell, type BedSize } from './cells';
import { addPlant, addToBestCells } from './editLayout';

/** Everything about a bed that the planner edits. */
export type BedPlan = Omit<BedInput, 'version'>;

interface BedVersions {
  /** The stored bed at the time of the draft's last edit. */
  base: BedPlan;
  draft: BedPlan;
  stored: BedPlan;
}

/** Strips every other field from a bed and its plants. */
export function toBedPlan({ name, widthCells, lengthCells, sunClass, plants }: BedPlan): BedPlan {
  const placements = plants.map(({ id, cropId, cellX, cellY }) => ({ id, cropId, cellX, cellY }));
  return { name, widthCells, lengthCells, sunClass, plants: placements };
}

function findPlant(plan: BedPlan, plantId: string): Placement | undefined {
  return plan.plants.find(({ id }) => id === plantId);
}

function mergeField<Field extends keyof BedPlan>(
  { base, draft, stored }: BedVersions,
  field: Field,
): BedPlan[Field] {
  return draft[field] === base[field] ? stored[field] : draft[field];
}

/** Returns the stored plants without those that the draft removed, and with the draft's moves. */
function mergeStoredPlants({ base, draft, stored }: BedVersions): Placement[] {
  return stored.plants.flatMap((storedPlant) => {
    const basePlant = findPlant(base, storedPlant.id);
    const draftPlant = findPlant(draft, storedPlant.id);
    if (!basePlant) return draftPlant ?? storedPlant;
    if (!draftPlant) return [];
    return isSameCell(draftPlant, basePlant) ? storedPlant : draftPlant;
  });
}

/** A reduction in size is abandoned when `plants` would not fit. */
function mergeSize(versions: BedVersions, plants: Placement[]): BedSize {
  const size = {
    widthCells: mergeField(versions, 'widthCells'),
    lengthCells: mergeField(versions, 'lengthCells'),
  };
  const hasEnoughCells = plants.length <= size.widthCells * size.lengthCells;
  if (hasEnoughCells && plants.every((plant) => isInsideBed(size, plant))) return size;
  return {
    widthCells: Math.max(versions.draft.widthCells, versions.stored.widthCells),
    lengthCells: Math.max(versions.draft.lengthCells, versions.stored.lengthCells),
  };
}

function addWithoutReplacing(plan: BedPlan, plants: Placement[], hemisphere: Hemisphere): BedPlan {
  let nextPlan = plan;
  const displacedPlants: Placement[] = [];
  for (const plant of plants) {
    if (findPlantAt(nextPlan, plant)) displacedPlants.push(plant);
    else nextPlan = addPlant(nextPlan, plant);
  }
  return addToBestCells(nextPlan, displacedPlants, hemisphere);
}

/**
 * Three-way merge: applies the draft's changes since `base` to `stored`. A stored plant is absent from
 * the result only if the draft removed it. An unsaved plant is absent only if the bed is full.
 */
export function mergeBedPlans(versions: BedVersions, hemisphere: Hemisphere): BedPlan {
  const { base, draft, stored } = versions;
  const storedPlants = mergeStoredPlants(versions);
  const unsavedPlants = draft.plants.filter(({ id }) => !findPlant(base, id) && !findPlant(stored, id));
  const emptyPlan = {
    name: mergeField(versions, 'name'),
    sunClass: mergeField(versions, 'sunClass'),
    ...mergeSize(versions, [...storedPlants, ...unsavedPlants]),
    plants: [],
  };
  return addWithoutReplacing(
    addWithoutReplacing(emptyPlan, storedPlants, hemisphere),
    unsavedPlants,
    hemisphere,
  );
}
