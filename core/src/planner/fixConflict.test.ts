import { expect, it } from 'vitest';
import { formatLayout, parseLayout } from '../../test/layouts';
import { fixConflict } from './fixConflict';
import { findConflicts } from './neighbourPairs';

function fixFirstConflict(layout, fixedIds = []) {
  return fixConflict(layout, findConflicts(layout)[0], {
    hemisphere: 'north',
    fixedPlantIds: new Set(fixedIds),
  });
}

it('moves one plant to a free cell and leaves the others', () => {
  const layout = fixFirstConflict(parseLayout('potato tomato basil .'));

  expect(formatLayout(layout)).toEqual(['potato . basil tomato']);
});

it('swaps when the bed is full', () => {
  expect(formatLayout(fixFirstConflict(parseLayout('tomato potato radish')))).toEqual([
    'tomato radish potato',
  ]);
});

it('leaves a fixed plant in its cell', () => {
  const layout = fixFirstConflict(parseLayout('tomato potato . .'), ['potato@1,0']);

  expect(formatLayout(layout)).toEqual(['. potato . tomato']);
});

it('returns null when the pair cannot be separated', () => {
  expect(fixFirstConflict(parseLayout('tomato potato', '. .'))).toBeNull();
});
