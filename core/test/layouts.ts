import fc from 'fast-check';
import { CROPS } from '../src/catalogue/crops';
import { listCells } from '../src/planner/cells';

const CONFLICTING_CROP_IDS = ['tomato', 'potato', 'fennel', 'onion', 'pea', 'cabbage', 'strawberry'];

/** Builds a bed from rows of crop ids, with `.` for an empty cell. A plant's id is `cropId@cellX,cellY`. */
export function parseLayout(...rows) {
  const grid = rows.map((row) => row.trim().split(/\s+/));
  const plants = grid
    .flatMap((row, cellY) =>
      row.map((cropId, cellX) => ({ id: `${cropId}@${cellX},${cellY}`, cropId, cellX, cellY })),
    )
    .filter(({ cropId }) => cropId !== '.');
  return {
    name: 'Kitchen bed',
    sunClass: 'full',
    widthCells: grid[0].length,
    lengthCells: grid.length,
    plants,
  };
}

/** The inverse of `parseLayout`. */
export function formatLayout({ widthCells, lengthCells, plants }) {
  const grid = Array.from({ length: lengthCells }, () => Array(widthCells).fill('.'));
  for (const { cropId, cellX, cellY } of plants) grid[cellY][cellX] = cropId;
  return grid.map((row) => row.join(' '));
}

const sideArbitrary = fc.integer({ min: 1, max: 12 });
const plantArbitrary = fc.record({
  cropId: fc.oneof(fc.constantFrom(...CONFLICTING_CROP_IDS), fc.constantFrom(...CROPS.map(({ id }) => id))),
  status: fc.constantFrom('planned', 'planned', 'planned', 'growing'),
});

/** Beds of any size, with planned and growing plants and frequent conflicts. */
export const layoutArbitrary = fc
  .record({ widthCells: sideArbitrary, lengthCells: sideArbitrary })
  .chain((size) => {
    const cells = listCells(size);
    return fc.tuple(...cells.map(() => fc.option(plantArbitrary, { freq: 3 }))).map((plants) => ({
      ...size,
      name: 'Kitchen bed',
      sunClass: 'full',
      plants: plants.flatMap((plant, index) =>
        plant ? { ...plant, ...cells[index], id: String(index) } : [],
      ),
    }));
  });
