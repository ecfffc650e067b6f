import type { BedInput } from '../contracts/beds';

function serialiseBedInput({ name, widthCells, lengthCells, sunClass, plants }: BedInput): string {
  const placements = plants.map(({ id, cropId, cellX, cellY }) => [id, cropId, cellX, cellY].join()).sort();
  return JSON.stringify([name, widthCells, lengthCells, sunClass, placements]);
}

/** Ignores `version` and the order of `plants`. */
export function isSameBedInput(bed: BedInput, otherBed: BedInput): boolean {
  return serialiseBedInput(bed) === serialiseBedInput(otherBed);
}
