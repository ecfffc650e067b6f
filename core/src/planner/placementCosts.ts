import type { Crop } from '../catalogue/cropSchema';
import { findPairing } from '../catalogue/pairings';
import type { Hemisphere } from '../climate/climate';
import type { Cell } from '../contracts/beds';
import { CELL_SIZE_CM } from '../units/units';
import type { BedSize } from './cells';

/** Exceeds the sum of all other costs in the largest bed, so no other gain can justify a conflict. */
const CONFLICT_COST = 100_000_000;
const CROWDING_COST = 150;
const COMPANION_COST = -30;

const SHORT_CROP_HEIGHT_CM = 45;
const ROW_COST_PER_CM = 2;
/** Draws short crops to the sunny edge, more weakly than a companion attracts them. */
const SHORT_CROP_ROW_COST = -1;

const CROWDED_MEAN_SPACING_CM = 1.5 * CELL_SIZE_CM;

/** Returns whether the two crops are too large for neighbouring cells. */
export function areCrowded(crop: Crop, otherCrop: Crop): boolean {
  return (crop.spacingCm + otherCrop.spacingCm) / 2 >= CROWDED_MEAN_SPACING_CM;
}

/** Returns the cost of two crops in neighbouring cells. It is symmetric, and lower is better. */
export function getPairCost(crop: Crop, otherCrop: Crop): number {
  const relation = findPairing(crop.id, otherCrop.id)?.relation;
  if (relation === 'antagonist') return CONFLICT_COST;
  if (areCrowded(crop, otherCrop)) return CROWDING_COST;
  return relation === 'companion' ? COMPANION_COST : 0;
}

export function countRowsFromPole(size: BedSize, { cellY }: Cell, hemisphere: Hemisphere): number {
  return hemisphere === 'north' ? cellY : size.lengthCells - 1 - cellY;
}

/** Returns the cost of each row between `crop` and the poleward edge, from where it shades nothing. */
export function getRowCost(crop: Crop): number {
  return Math.max(Math.round((crop.heightCm - SHORT_CROP_HEIGHT_CM) * ROW_COST_PER_CM), SHORT_CROP_ROW_COST);
}
