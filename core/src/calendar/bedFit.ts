import type { Crop } from '../catalogue/cropSchema';
import type { Pairing } from '../catalogue/pairings';
import type { Hemisphere } from '../climate/climate';
import type { Bed, Cell } from '../contracts/beds';
import { hasEnoughSun } from '../journey/sunClass';
import { findBestCell } from '../planner/findBestCell';
import { findCellPairing } from '../planner/neighbourPairs';

/** Where a crop would go in a bed, and how well it would do there. */
export interface BedFit {
  bed: Bed;
  crop: Crop;
  cell: Cell;
  pairing: Pairing | null;
  hasEnoughSun: boolean;
  isAlreadyInBed: boolean;
}

/** Returns null when the bed is full. */
export function findBedFit(bed: Bed, crop: Crop, hemisphere: Hemisphere): BedFit | null {
  const cell = findBestCell(bed, crop.id, hemisphere);
  if (!cell) return null;
  return {
    bed,
    crop,
    cell,
    pairing: findCellPairing(bed, crop.id, cell),
    hasEnoughSun: hasEnoughSun(bed.sunClass, crop.sunNeed),
    isAlreadyInBed: bed.plants.some(({ cropId }) => cropId === crop.id),
  };
}

/** Returns whether the user should see a warning before the crop is added. */
export function needsConfirmation(fit: BedFit): boolean {
  return fit.isAlreadyInBed || !fit.hasEnoughSun || fit.pairing?.relation === 'antagonist';
}
