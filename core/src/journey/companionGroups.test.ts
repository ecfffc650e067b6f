import { expect, it } from 'vitest';
import { findAntagonistGroups, findCompanionGroups, getGroupCropIds } from './companionGroups';

it('groups companions around the crop that has the most', () => {
  const groups = findCompanionGroups(['basil', 'tomato', 'marigold']);

  expect(groups.map(getGroupCropIds)).toEqual([['tomato', 'basil', 'marigold']]);
});

it('lists an antagonistic pair once', () => {
  expect(findAntagonistGroups(['tomato', 'potato']).map(getGroupCropIds)).toEqual([['tomato', 'potato']]);
});

it('finds no group for a single crop', () => {
  expect(findCompanionGroups(['tomato'])).toEqual([]);
});
