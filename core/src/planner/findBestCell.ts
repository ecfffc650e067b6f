import { getCrop } from '../catalogue/crops';
import type { Hemisphere } from '../climate/climate';
import type { BedLayout, Cell } from '../contracts/beds';
import { listFreeCells, listNeighbours } from './cells';
import { countRowsFromPole, getPairCost, getRowCost } from './placementCosts';

/** Returns the free cell with the best neighbours and row for `cropId`, or null when the bed is full. */
export function findBestCell(layout: BedLayout, cropId: string, hemisphere: Hemisphere): Cell | null {
  const crop = getCrop(cropId);
  const candidates = listFreeCells(layout).map((cell) => ({
    cell,
    cost: listNeighbours(layout, cell).reduce(
      (sum, neighbour) => sum + getPairCost(crop, getCrop(neighbour.cropId)),
      getRowCost(crop) * countRowsFromPole(layout, cell, hemisphere),
    ),
  }));
  return candidates.sort((first, second) => first.cost - second.cost)[0]?.cell ?? null;
}
