import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildClimate } from '../../test/builders';
import { parseLayout } from '../../test/layouts';
import { getCrop } from '../catalogue/crops';
import { listCropOptions } from './cropOptions';
import { findConflicts } from './neighbourPairs';
import { buildStarterPlan, STARTER_THEMES } from './starterPlans';

const EMPTY_BED = { widthCells: 4, lengthCells: 4, plants: [] };

function buildPlan(
  theme,
  { layout = EMPTY_BED, today = '2027-05-11', sunClass = 'full', remainingPlantCount = Infinity } = {},
) {
  const cropOptions = listCropOptions(buildClimate(), today, sunClass);
  return buildStarterPlan(layout, theme, {
    cropOptions,
    today,
    hemisphere: 'north',
    remainingPlantCount,
    createId: randomUUID,
  });
}

describe.each(STARTER_THEMES)('the %s plan', (theme) => {
  it('has no conflict', () => {
    expect(findConflicts(buildPlan(theme).layout)).toEqual([]);
  });

  it('stops at the tier limit', () => {
    expect(buildPlan(theme, { remainingPlantCount: 8 }).layout.plants).toHaveLength(8);
  });

  it('fits a bed of one cell', () => {
    expect(buildPlan(theme, { layout: parseLayout('.') }).layout.plants).toHaveLength(1);
  });
});

it('keeps the plants that the bed already has', () => {
  const layout = parseLayout('. pea .', '. . .');

  expect(buildPlan('salad', { layout }).layout.plants).toContainEqual(layout.plants[0]);
});

it('uses only shade-tolerant crops in shade', () => {
  const { cropIds } = buildPlan('salad', { sunClass: 'shade' });

  expect(new Set(cropIds.map((cropId) => getCrop(cropId).sunNeed))).toEqual(new Set(['shade']));
});

it('offers no salsa plan without enough sun for tomatoes', () => {
  expect(buildPlan('salsa', { sunClass: 'partial' })).toBeNull();
});

it('starts in spring when planned in a cold January', () => {
  expect(buildPlan('salad', { today: '2027-01-08' }).startDate).toMatch(/^2027-0[34]/);
});

it('leaves tender crops out of an early spring plan', () => {
  expect(buildPlan('salad', { today: '2027-04-01' }).cropIds).not.toContain('cherry-tomato');
});
