import { expect, it } from 'vitest';
import { parseLayout } from '../../test/layouts';
import { findBestCell } from './findBestCell';

it('prefers the cell beside a companion', () => {
  expect(findBestCell(parseLayout('. . . tomato'), 'basil', 'north')).toEqual({ cellX: 2, cellY: 0 });
});

it('avoids an antagonist, even beside a companion', () => {
  expect(findBestCell(parseLayout('basil . potato . .'), 'tomato', 'north')).toEqual({ cellX: 4, cellY: 0 });
});

it('puts a tall crop in the last row in the southern hemisphere', () => {
  expect(findBestCell(parseLayout('.', '.', '.'), 'tomato', 'south')).toEqual({ cellX: 0, cellY: 2 });
});

it('returns null for a full bed', () => {
  expect(findBestCell(parseLayout('tomato'), 'basil', 'north')).toBeNull();
});
