import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addLocalDays } from '../dates/localDate';
import { advanceStreak, calculateFrozenDates, calculateStreak, getCurrentStreak } from './streak';

const OPTIONS = { seed: 7 };
const START_DATE = '2027-03-01';

/** Whether each consecutive day is active. Most are, so that Freezes are earned and used. */
const activityFlags = fc.array(
  fc.integer({ min: 0, max: 7 }).map((value) => value > 0),
  { maxLength: 120, size: 'max' },
);

function toActiveDates(flags) {
  return flags.flatMap((isActive, dayIndex) => (isActive ? [addLocalDays(START_DATE, dayIndex)] : []));
}

it('calculates the same streak for any order of the dates', () => {
  const orderings = activityFlags
    .map(toActiveDates)
    .chain((dates) => fc.tuple(fc.constant(dates), fc.shuffledSubarray(dates, { minLength: dates.length })));

  fc.assert(
    fc.property(orderings, ([dates, shuffledDates]) => {
      expect(calculateStreak(shuffledDates)).toEqual(calculateStreak(dates));
    }),
    OPTIONS,
  );
});

it('keeps Freezes from 0 to 2 on every day', () => {
  fc.assert(
    fc.property(activityFlags, (flags) => {
      let state = { streak: 0, freezes: 0 };
      for (const isActive of flags) {
        state = advanceStreak(state, isActive);
        expect([0, 1, 2]).toContain(state.freezes);
      }
    }),
    OPTIONS,
  );
});

it('derives from the active dates what the daily transition gives', () => {
  fc.assert(
    fc.property(activityFlags, (flags) => {
      const expected = flags.reduce(advanceStreak, { streak: 0, freezes: 0 });

      expect(
        getCurrentStreak(calculateStreak(toActiveDates(flags)), addLocalDays(START_DATE, flags.length)),
      ).toEqual(expected);
    }),
    OPTIONS,
  );
});

it('never lists an active date as frozen', () => {
  fc.assert(
    fc.property(activityFlags.map(toActiveDates), (dates) => {
      expect(calculateFrozenDates(dates).filter((date) => dates.includes(date))).toEqual([]);
    }),
    OPTIONS,
  );
});
