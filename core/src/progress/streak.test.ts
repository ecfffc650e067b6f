import { expect, it } from 'vitest';
import { advanceStreak, calculateStreak, extendStreak, getCurrentStreak } from './streak';

it('acceptance check 6: a Freeze carries a streak of 5 over a missed day', () => {
  const checkpoint = { streak: 5, freezes: 1, lastActiveOn: '2027-05-05' };

  expect(extendStreak(checkpoint, '2027-05-07')).toMatchObject({ streak: 6, freezes: 0 });
});

it('resets the streak on a missed day without a Freeze', () => {
  expect(advanceStreak({ streak: 5, freezes: 0 }, false).streak).toBe(0);
});

it('earns a Freeze on the seventh day', () => {
  expect(advanceStreak({ streak: 6, freezes: 0 }, true).freezes).toBe(1);
});

it('holds at most 2 Freezes', () => {
  expect(advanceStreak({ streak: 20, freezes: 2 }, true).freezes).toBe(2);
});

it('does not count today as missed', () => {
  expect(getCurrentStreak(calculateStreak(['2027-05-01']), '2027-05-02').streak).toBe(1);
});
