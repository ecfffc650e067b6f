import { CELL_SIZE_CM } from '../units/units';

/** Vegetables need about this depth of rain or irrigation each week. */
export const WEEKLY_WATER_DEPTH_MM = 25;

/** Returns the volume that covers a bed with `depthMm` of water. */
export function getWaterVolumeLitres(
  size: { widthCells: number; lengthCells: number },
  depthMm: number,
): number {
  return size.widthCells * size.lengthCells * (CELL_SIZE_CM / 100) ** 2 * depthMm;
}
