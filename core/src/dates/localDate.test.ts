import { expect, it } from 'vitest';
import { addLocalDays, countDaysBetween, getInstantDate, getIsoWeekKey, getIsoWeekRange } from './localDate';

it('adds days across a leap day', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts days across New Year', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});

it('takes the date of an instant at its own offset', () => {
  expect(getInstantDate('2027-05-01T23:30:00-05:00')).toBe('2027-05-01');
});

it('puts 31 December 2026 and 3 January 2027 in one ISO week', () => {
  expect(['2026-12-31', '2027-01-03'].map(getIsoWeekKey)).toEqual(['2026-W53', '2026-W53']);
});

it('runs an ISO week from Monday to Sunday', () => {
  expect(getIsoWeekRange('2027-01-03')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});
