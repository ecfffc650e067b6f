import { expect, it } from 'vitest';
import { parseLayout } from '../../test/layouts';
import { calculateSoil, listBoards, listCropPurchases } from './shoppingList';

it.each([
  ['metric', { volume: 432, bagCount: 11 }],
  ['us', { volume: 16, bagCount: 11 }],
])('gives the soil of a 4 x 4 bed in %s units', (units, expectedSoil) => {
  expect(calculateSoil({ widthCells: 4, lengthCells: 4 }, units)).toMatchObject(expectedSoil);
});

it('lists two courses of boards for each side', () => {
  expect(listBoards({ widthCells: 8, lengthCells: 4 })).toEqual([
    { lengthCells: 8, count: 4 },
    { lengthCells: 4, count: 4 },
  ]);
});

it('buys one seedling per plant', () => {
  expect(listCropPurchases(parseLayout('tomato . tomato').plants)).toMatchObject([{ quantity: 2 }]);
});

it('buys two seeds per plant', () => {
  expect(listCropPurchases(parseLayout('carrot').plants)).toMatchObject([{ quantity: 32 }]);
});
