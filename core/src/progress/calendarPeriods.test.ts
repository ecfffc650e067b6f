import { expect, it } from 'vitest';
import { addMonths, getQuarter, getQuarterRange } from './calendarPeriods';

it('steps back over New Year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('runs the quarter of a January date from December to the end of February', () => {
  expect(getQuarterRange('2028-01-15')).toEqual({ startDate: '2027-12-01', endDate: '2028-02-29' });
});

it.each([
  ['2027-03-01', 'north', 'spring'],
  ['2027-03-01', 'south', 'autumn'],
  ['2027-12-01', 'north', 'winter'],
  ['2027-12-01', 'south', 'summer'],
])('classifies %s in the %s as %s', (date, hemisphere, expected) => {
  expect(getQuarter(date, hemisphere)).toBe(expected);
});
