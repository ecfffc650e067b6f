import { expect, it } from 'vitest';
import { getRankNumber, getRankProgress } from './ranks';

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [5499, 9],
  [5500, 10],
])('gives %s XP rank %s', (xp, expected) => {
  expect(getRankNumber(xp)).toBe(expected);
});

it("measures progress from the current rank's threshold", () => {
  expect(getRankProgress(420)).toMatchObject({
    rank: { name: 'Sower' },
    nextRank: { name: 'Planter' },
    progress: 0.4,
  });
});

it('has no next rank at Garden Sage', () => {
  expect(getRankProgress(9000)).toMatchObject({ nextRank: undefined, progress: 1 });
});
