import type { Bed, BedLayout } from '../contracts/beds';

/** Returns the last plant of each cell. The layout also covers cells that the bed has since lost. */
export function getFinalLayout(seasonBed: Bed): BedLayout {
  const plantsByDate = [...seasonBed.plants].sort(
    (first, second) =>
      Number(first.endedOn === null) - Number(second.endedOn === null) ||
      (first.endedOn ?? '').localeCompare(second.endedOn ?? ''),
  );
  const plants = [...new Map(plantsByDate.map((plant) => [`${plant.cellX},${plant.cellY}`, plant])).values()];
  return {
    widthCells: Math.max(seasonBed.widthCells, ...plants.map(({ cellX }) => cellX + 1)),
    lengthCells: Math.max(seasonBed.lengthCells, ...plants.map(({ cellY }) => cellY + 1)),
    plants,
  };
}
