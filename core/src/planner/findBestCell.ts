// SCAFFOLD: the exported signature stays.
import type { Hemisphere } from '../climate/climate';
import type { BedLayout, Cell } from '../contracts/beds';

/** Returns the free cell with the best neighbours for `cropId`, or null when the bed is full. */
export function findBestCell(layout: BedLayout, _cropId: string, _hemisphere: Hemisphere): Cell | null {
  for (let cellY = 0; cellY < layout.lengthCells; cellY++)
    for (let cellX = 0; cellX < layout.widthCells; cellX++)
      if (!layout.plants.some((plant) => plant.cellX === cellX && plant.cellY === cellY))
        return { cellX, cellY };
  return null;
}
