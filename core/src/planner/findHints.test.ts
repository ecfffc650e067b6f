import { expect, it } from 'vitest';
import { parseLayout } from '../../test/layouts';
import { findHints } from './findHints';

function listHints(bed, context = {}) {
  const hints = findHints(bed, { hemisphere: 'north', previousPlants: [], ...context });
  return hints.map(({ type, plant }) => `${type}: ${plant.cropId}`);
}

it('flags a sprawling crop that has a neighbour', () => {
  expect(listHints(parseLayout('radish pumpkin'))).toEqual(['crowding: pumpkin']);
});

it('allows a small crop beside a tomato', () => {
  expect(listHints(parseLayout('basil tomato'))).toEqual([]);
});

it('flags only the crops that need more sun than the bed has', () => {
  expect(listHints({ ...parseLayout('lettuce . tomato'), sunClass: 'partial' })).toEqual(['sun: tomato']);
});

it.each([
  ['north', 'shading: basil'],
  ['south', 'shading: carrot'],
])('flags the short crop on the poleward side of a tall one in the %s', (hemisphere, expectedHint) => {
  expect(listHints(parseLayout('basil', 'tomato', 'carrot'), { hemisphere })).toEqual([expectedHint]);
});

it('flags the same family in the same cell as last season', () => {
  const previousPlants = parseLayout('potato . carrot').plants;

  expect(listHints(parseLayout('tomato . pepper'), { previousPlants })).toEqual(['rotation: tomato']);
});

it('does not flag a plant that was carried over from last season', () => {
  const bed = parseLayout('strawberry');

  expect(listHints(bed, { previousPlants: bed.plants })).toEqual([]);
});
