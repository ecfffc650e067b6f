import { expect, it } from 'vitest';
import { parseLayout } from '../../test/layouts';
import { findCellPairing, findCompanions, findConflicts } from './neighbourPairs';

it('acceptance check 5: a tomato in (1,1) conflicts with an antagonist in (2,2)', () => {
  const conflicts = findConflicts(parseLayout('. . .', '. tomato .', '. . potato'));

  expect(conflicts).toMatchObject([{ plant: { id: 'tomato@1,1' }, otherPlant: { id: 'potato@2,2' } }]);
});

it('reports each of the 8 neighbours once', () => {
  const layout = parseLayout('potato potato potato', 'potato tomato potato', 'potato potato potato');

  expect(findConflicts(layout)).toHaveLength(8);
});

it('does not treat opposite edges as neighbours', () => {
  expect(findConflicts(parseLayout('potato . tomato', 'potato . .'))).toEqual([]);
});

it('finds companions only in neighbouring cells', () => {
  const companions = findCompanions(parseLayout('basil tomato . basil'));

  expect(companions).toMatchObject([{ plant: { id: 'basil@0,0' }, otherPlant: { id: 'tomato@1,0' } }]);
});

it('lets an antagonist outrank a companion in the pairing of a cell', () => {
  const pairing = findCellPairing(parseLayout('basil . potato'), 'tomato', { cellX: 1, cellY: 0 });

  expect(pairing.relation).toBe('antagonist');
});
