import { describe, expect, it } from 'vitest';
import { getAnnualWindows } from '../calendar/annualWindows';
import { CROPS } from '../catalogue/crops';
import { countGrowingDays, FROST_FREE, shiftFrostDates, toFrostDates } from './frostDates';
import { getTypicalClimate } from './typicalClimate';
import { getZoneForTemperature, ZONES } from './zones';

const ESTIMATE = { zone: '5a', lat: 45, lastFrostDate: '04-28', firstFrostDate: '10-10' };

it.each([
  [-70, '1a'],
  [-17.9, '6b'],
  [-17.7, '7a'],
  [30, '13b'],
])('puts an extreme minimum of %d °C in zone %s', (temperatureC, expected) => {
  expect(getZoneForTemperature(temperatureC)).toBe(expected);
});

it('counts a southern growing season across New Year', () => {
  expect(countGrowingDays({ lastFrostDate: '12-01', firstFrostDate: '03-01' })).toBe(90);
});

it('counts southern frost offsets from July', () => {
  expect(toFrostDates(47, -45, 'south')).toEqual({ lastFrostDate: '09-01', firstFrostDate: '06-01' });
});

describe('shiftFrostDates', () => {
  it('shortens the season at both ends for a colder zone', () => {
    expect(shiftFrostDates(ESTIMATE, '4a')).toEqual({ lastFrostDate: '05-04', firstFrostDate: '10-04' });
  });

  it('removes frost in a tropical zone', () => {
    expect(shiftFrostDates(ESTIMATE, '11a')).toEqual(FROST_FREE);
  });

  it('gives a frost-free location typical dates in a cold zone', () => {
    expect(shiftFrostDates({ zone: '10b', lat: -34, ...FROST_FREE }, '9a').lastFrostDate).toBe('08-31');
  });

  it.each([
    ESTIMATE,
    { zone: '9b', lat: 30, lastFrostDate: '01-25', firstFrostDate: '01-10' },
    { zone: '8a', lat: 64, lastFrostDate: '06-01', firstFrostDate: '09-01' },
  ])('never shortens the season of zone $zone as the zone gets warmer', (estimate) => {
    const dayCounts = ZONES.map((zone) => countGrowingDays(shiftFrostDates(estimate, zone)));

    expect(dayCounts).toEqual(dayCounts.toSorted((first, second) => first - second));
  });
});

it('makes July the coldest month of a typical southern climate', () => {
  const { minC } = getTypicalClimate('8a', 'south').monthlyNormals;

  expect(minC.indexOf(Math.min(...minC))).toBe(6);
});

it('has a crop to plant in the typical climate of every zone', () => {
  const zonesWithoutCrops = ZONES.filter((zone) =>
    CROPS.every((crop) => getAnnualWindows(crop, getTypicalClimate(zone, 'north')).length === 0),
  );

  expect(zonesWithoutCrops).toEqual([]);
});
