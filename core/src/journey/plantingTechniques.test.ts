import { expect, it } from 'vitest';
import { getCrop } from '../catalogue/crops';
import { getPlantingTechniques } from './plantingTechniques';

it.each([
  ['radish', ['spacing', 'seed', 'water']],
  ['tomato', ['harden-off', 'spacing', 'seedling', 'support', 'water']],
])('lists the techniques for %s in order', (cropId, expectedTechniques) => {
  expect(getPlantingTechniques(getCrop(cropId))).toEqual(expectedTechniques);
});
