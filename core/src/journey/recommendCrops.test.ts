import { buildClimate } from '../../test/builders';
import { expect, it } from 'vitest';
import { recommendCrops } from './recommendCrops';

const climate = buildClimate();
const LATE_SPRING = '2027-05-18';
const MIDWINTER = '2027-01-08';

function getRankedIds(today, sunClass) {
  return recommendCrops(climate, today, sunClass).map(({ crop }) => crop.id);
}

it('ranks every crop that can be planted now above those that are coming up', () => {
  const flags = recommendCrops(climate, LATE_SPRING, 'full').map(({ canPlantNow }) => canPlantNow);

  expect(flags.indexOf(false)).toBe(flags.lastIndexOf(true) + 1);
});

it('starts with easy edible crops', () => {
  const topCrops = recommendCrops(climate, LATE_SPRING, 'full')
    .slice(0, 6)
    .map(({ crop }) => crop);

  expect(topCrops.filter(({ difficulty, type }) => difficulty !== 'easy' || type === 'flower')).toEqual([]);
});

it('offers future planting dates out of season', () => {
  const [recommendation] = recommendCrops(climate, MIDWINTER, 'full');

  expect(recommendation.canPlantNow).toBe(false);
  expect(recommendation.outdoorWindow.startDate).toMatch(/^2027-0[34]/);
});

it('gives the indoor sowing that leads up to a transplant', () => {
  const tomato = recommendCrops(climate, MIDWINTER, 'full').find(({ crop }) => crop.id === 'tomato');

  expect(tomato.indoorWindow).toMatchObject({
    kind: 'sowIndoors',
    startDate: expect.stringMatching(/^2027-0[34]/),
  });
});

it('ranks a full-sun crop lower in partial sun', () => {
  const indexInFullSun = getRankedIds(LATE_SPRING, 'full').indexOf('basil');

  expect(getRankedIds(LATE_SPRING, 'partial').indexOf('basil')).toBeGreaterThan(indexInFullSun);
});

it('omits full-sun crops in shade', () => {
  expect(getRankedIds(LATE_SPRING, 'shade')).not.toContain('tomato');
});
