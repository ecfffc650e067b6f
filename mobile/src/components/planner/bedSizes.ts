import type { BedSize } from '@plotling/core/planner/cells';

export const STARTER_BED_SIZE: BedSize = { widthCells: 4, lengthCells: 4 };

export const BED_SIZE_PRESETS: BedSize[] = [
  { widthCells: 4, lengthCells: 2 },
  STARTER_BED_SIZE,
  { widthCells: 6, lengthCells: 3 },
  { widthCells: 8, lengthCells: 4 },
];

/** The widest bed whose middle an adult reaches from either side. */
export const REACHABLE_SIDE_CELLS = 4;
