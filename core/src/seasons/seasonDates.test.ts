import { expect, it } from 'vitest';
import { getNextSeasonStartDate, getSeasonName, isSeasonOutdated } from './seasonDates';

it('names December and February as one southern season', () => {
  expect([getSeasonName('2027-12-10', 'south'), getSeasonName('2028-02-10', 'south')]).toEqual([
    '2027–28',
    '2027–28',
  ]);
});

it.each([
  ['2027', 'north', true],
  ['2027–28', 'south', false],
])(
  'reports whether the season %s is outdated in the %s in January 2028: %s',
  (name, hemisphere, expected) => {
    expect(isSeasonOutdated({ name }, '2028-01-10', hemisphere)).toBe(expected);
  },
);

it('starts the next season 8 weeks before the last frost', () => {
  expect(getNextSeasonStartDate({ lat: 45, lastFrostDate: '04-28' }, '2027-07-01')).toBe('2028-03-03');
});

it('starts the next frost-free southern season on 1 July', () => {
  expect(getNextSeasonStartDate({ lat: -27, lastFrostDate: null }, '2027-12-01')).toBe('2028-07-01');
});
