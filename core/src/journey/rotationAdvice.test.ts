import { expect, it } from 'vitest';
import { CROPS, getCrop } from '../catalogue/crops';
import { getRotationAdvice } from './rotationAdvice';

it('follows legumes with leafy crops', () => {
  expect(getRotationAdvice([getCrop('pea')], CROPS)).toMatchObject([{ nextGroup: 'leaves' }]);
});

it('never suggests the family that was just grown', () => {
  const repeatedCrops = CROPS.filter((crop) =>
    getRotationAdvice([crop], CROPS).some(({ suggestedCrops }) =>
      suggestedCrops.some(({ family }) => family === crop.family),
    ),
  );

  expect(repeatedCrops).toEqual([]);
});

it('skips a group that has no candidate', () => {
  expect(getRotationAdvice([getCrop('lettuce')], [getCrop('carrot')])).toMatchObject([
    { nextGroup: 'roots' },
  ]);
});

it('does not rotate perennials', () => {
  expect(getRotationAdvice([getCrop('strawberry')], CROPS)).toEqual([]);
});
