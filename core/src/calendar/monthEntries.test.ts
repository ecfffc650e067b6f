import { describe, expect, it } from 'vitest';
import { buildClimate } from '../../test/builders';
import { CROPS, getCrop } from '../catalogue/crops';
import { getCalendarMonth, getMonthEntries, rankCrops } from './monthEntries';

const APRIL = { startDate: '2027-04-01', endDate: '2027-04-30' };

describe('getCalendarMonth', () => {
  it('starts the current month today', () => {
    expect(getCalendarMonth('2027-01-08', 0)).toEqual({ startDate: '2027-01-08', endDate: '2027-01-31' });
  });

  it('returns a whole month of the next year', () => {
    expect(getCalendarMonth('2027-12-31', 2)).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('getMonthEntries', () => {
  const crops = ['garlic', 'tomato', 'rosemary', 'zucchini', 'pea'].map(getCrop);
  const entries = getMonthEntries(crops, buildClimate(), APRIL);
  const getCropId = ({ crop }) => crop.id;

  it('lists outdoor sowings before indoor ones', () => {
    expect(entries.inMonth.map(getCropId)).toEqual(['pea', 'tomato']);
  });

  it('keeps only the windows that overlap the month', () => {
    expect(entries.inMonth[1].windows.map(({ kind }) => kind)).toEqual(['sowIndoors']);
  });

  it('sorts later crops by their next window', () => {
    expect(entries.later.map(getCropId)).toEqual(['zucchini', 'garlic']);
  });

  it('separates crops that do not suit the climate', () => {
    expect(entries.unsuitable.map(getCropId)).toEqual(['rosemary']);
  });
});

describe('rankCrops', () => {
  it('includes unsuitable crops for a blank query', () => {
    expect(rankCrops(' ')).toHaveLength(CROPS.length);
  });

  it('lists a staple before a quicker but less familiar crop', () => {
    const cropIds = rankCrops('').map(({ id }) => id);

    expect(cropIds.indexOf('tomato')).toBeLessThan(cropIds.indexOf('garden-cress'));
  });
});
