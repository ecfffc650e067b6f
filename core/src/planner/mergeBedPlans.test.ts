import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatLayout, layoutArbitrary, parseLayout } from '../../test/layouts';
import { indexPlantsByCell, isInsideBed } from './cells';
import { listRemovedPlants, movePlant } from './editLayout';
import { mergeBedPlans } from './mergeBedPlans';

function mergeRows({ base, draft, stored }) {
  const versions = { base: parseLayout(base), draft: parseLayout(draft), stored: parseLayout(stored) };
  return formatLayout(mergeBedPlans(versions, 'north'))[0];
}

it('keeps the additions of both sides', () => {
  expect(mergeRows({ base: '. . .', draft: 'basil . .', stored: '. . tomato' })).toBe('basil . tomato');
});

it('keeps the removals of both sides', () => {
  expect(mergeRows({ base: 'basil pea', draft: '. pea', stored: 'basil .' })).toBe('. .');
});

it('moves an unsaved plant out of a cell that was filled elsewhere', () => {
  expect(mergeRows({ base: '. .', draft: 'basil .', stored: 'tomato .' })).toBe('tomato basil');
});

it('abandons a reduction in size that would drop a plant added elsewhere', () => {
  expect(mergeRows({ base: '. . .', draft: 'basil', stored: '. . tomato' })).toBe('basil . tomato');
});

it('combines a rename in the draft with a move made elsewhere', () => {
  const base = parseLayout('tomato .');
  const stored = movePlant(base, 'tomato@0,0', { cellX: 1, cellY: 0 });

  const merged = mergeBedPlans({ base, draft: { ...base, name: 'Patio' }, stored }, 'north');

  expect(merged).toEqual({ ...stored, name: 'Patio' });
});

it('gives a cell to every stored plant that the draft did not remove', { timeout: 60_000 }, () => {
  const property = fc.property(layoutArbitrary, layoutArbitrary, layoutArbitrary, (base, draft, stored) => {
    const merged = mergeBedPlans({ base, draft, stored }, 'north');

    const plants = [...indexPlantsByCell(merged).values()].filter((plant) => isInsideBed(merged, plant));
    const lostIds = listRemovedPlants(stored, { ...merged, plants }).map(({ id }) => id);
    expect(listRemovedPlants(base, draft).map(({ id }) => id)).toEqual(expect.arrayContaining(lostIds));
  });

  fc.assert(property, { seed: 2027 });
});
