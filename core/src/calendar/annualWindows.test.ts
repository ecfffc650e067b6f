import { expect, it } from 'vitest';
import { CITY_CLIMATES } from '../../test/cityClimates';
import { CROPS } from '../catalogue/crops';
import { getDayOfYear } from '../climate/frostDates';
import { getAnnualWindows, splitAtNewYear } from './annualWindows';

// Seed potatoes go in before the last frost, because the soil protects them until they sprout.
const TENDER_CROPS = CROPS.filter(({ id, frostTender }) => frostTender && id !== 'potato');

it.each(['Fairbanks', 'Minneapolis', 'London', 'Phoenix'])(
  'keeps tender crops between the frosts of %s',
  (city) => {
    const climate = CITY_CLIMATES[city];
    const isExposedToFrost = (crop) =>
      getAnnualWindows(crop, climate)
        .filter(({ kind }) => kind !== 'sowIndoors')
        .some(
          ({ startDay, endDay }) =>
            startDay < getDayOfYear(climate.lastFrostDate) ||
            endDay + crop.daysToMaturity > getDayOfYear(climate.firstFrostDate),
        );

    expect(TENDER_CROPS.filter(isExposedToFrost).map(({ id }) => id)).toEqual([]);
  },
);

it('splits a window that crosses New Year', () => {
  expect(splitAtNewYear({ kind: 'transplant', startDay: 300, endDay: 400 })).toEqual([
    { kind: 'transplant', startDay: 1, endDay: 35 },
    { kind: 'transplant', startDay: 300, endDay: 365 },
  ]);
});
