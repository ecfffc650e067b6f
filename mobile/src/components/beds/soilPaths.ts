import { listCells, type BedSize } from '@plotling/core/planner/cells';
import { BED_PROPORTIONS } from './bedGeometry';

/** The size of one cell in the coordinates of the paths. */
export const PATH_CELL_SIZE = 100;

const INSET = Math.round(BED_PROPORTIONS.cellInset * PATH_CELL_SIZE);
const ORIGIN = Math.round(BED_PROPORTIONS.frame * PATH_CELL_SIZE) + INSET;
const RADIUS = Math.round(BED_PROPORTIONS.cellRadius * PATH_CELL_SIZE);
const SIDE = PATH_CELL_SIZE - 2 * (INSET + RADIUS);
const ARC = `a${RADIUS} ${RADIUS} 0 0 1`;
const ROUNDED_SQUARE = [
  `h${SIDE}${ARC} ${RADIUS} ${RADIUS}`,
  `v${SIDE}${ARC} -${RADIUS} ${RADIUS}`,
  `h-${SIDE}${ARC} -${RADIUS} -${RADIUS}`,
  `v-${SIDE}${ARC} ${RADIUS} -${RADIUS}z`,
].join('');

/** Short strokes that round line caps turn into dots. */
const SPECK_PATTERNS = [
  'm20 28h1m44 -10h1m8 42h1m-42 14h1',
  'm30 18h1m42 18h1m-52 26h1m36 14h1',
  'm16 46h1m32 -22h1m26 48h1m-30 -12h1',
];

/** Returns one SVG path for the soil of all cells and one for its specks, so a bed of any size has few nodes. */
export function buildSoilPaths(size: BedSize): { soilPath: string; speckPath: string } {
  let soilPath = '';
  let speckPath = '';
  for (const { cellX, cellY } of listCells(size)) {
    const left = ORIGIN + cellX * PATH_CELL_SIZE;
    const top = ORIGIN + cellY * PATH_CELL_SIZE;
    soilPath += `M${left + RADIUS} ${top}${ROUNDED_SQUARE}`;
    speckPath += `M${left} ${top}${SPECK_PATTERNS[(cellX + 2 * cellY) % SPECK_PATTERNS.length]}`;
  }
  return { soilPath, speckPath };
}
