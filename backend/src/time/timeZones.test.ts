import { expect, it } from 'vitest';
import { getZonedDate, getZonedHour, getZonedInstant } from './timeZones';

it('returns the previous date west of UTC', () => {
  expect(getZonedDate(new Date('2027-05-02T03:00:00Z'), 'America/Chicago')).toBe('2027-05-01');
});

it('returns hour 0 at local midnight', () => {
  expect(getZonedHour(new Date('2027-05-02T05:00:00Z'), 'America/Chicago')).toBe(0);
});

it('finds 07:00 on the morning that DST starts', () => {
  expect(getZonedInstant('2027-03-14', 7, 'America/Chicago').toISOString()).toBe('2027-03-14T12:00:00.000Z');
});
