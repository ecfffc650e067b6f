import { describe, expect, it } from 'vitest';
import { CROPS } from './crops';
import { searchCrops } from './searchCrops';

describe('searchCrops', () => {
  it.each([
    ['courgette', 'zucchini'],
    ['aubergine', 'eggplant'],
    ['tomatos', 'tomato'],
    ['  TOMATO ', 'tomato'],
    ['zuchini', 'zucchini'],
    ['brocoli', 'broccoli'],
    ['pea', 'pea'],
    ['cucu', 'cucumber'],
    ['spring onion', 'green-onion'],
    ['jalapeno', 'chili-pepper'],
  ])('ranks the expected crop first for "%s"', (query, expectedCropId) => {
    expect(searchCrops(query)[0].id).toBe(expectedCropId);
  });

  it('omits similar spellings when the query matches a name', () => {
    expect(searchCrops('leek').map(({ id }) => id)).toEqual(['leek']);
  });

  it('returns every crop for a blank query', () => {
    expect(searchCrops('  ')).toEqual(CROPS);
  });

  it.each(['xylophone', '(*', 'a'.repeat(10_000)])('returns no crop for unmatched query %#', (query) => {
    expect(searchCrops(query)).toEqual([]);
  });
});
