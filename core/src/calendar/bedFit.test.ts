import { expect, it } from 'vitest';
import { buildBed, buildPlant } from '../../test/builders';
import { getCrop } from '../catalogue/crops';
import { findBedFit, needsConfirmation } from './bedFit';

function findTomatoFit(bedOverrides) {
  return findBedFit(buildBed(bedOverrides), getCrop('tomato'), 'north');
}

it('finds no fit in a full bed', () => {
  expect(findTomatoFit({ widthCells: 1, lengthCells: 1, plants: [buildPlant()] })).toBeNull();
});

it('needs no confirmation for an empty bed in full sun', () => {
  expect(needsConfirmation(findTomatoFit({}))).toBe(false);
});

it.each([
  ['the bed has too little sun', { sunClass: 'partial' }],
  ['the bed already has the crop', { plants: [buildPlant()] }],
  [
    'the only free cell adjoins an antagonist',
    { widthCells: 2, lengthCells: 1, plants: [buildPlant({ cropId: 'potato' })] },
  ],
])('needs confirmation when %s', (_condition, bedOverrides) => {
  expect(needsConfirmation(findTomatoFit(bedOverrides))).toBe(true);
});
