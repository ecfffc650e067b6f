import { expect, it } from 'vitest';
import { getRankNumber } from './ranks';

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [5499, 9],
  [5500, 10],
])('gives %s XP rank %s', (xp, expected) => {
  expect(getRankNumber(xp)).toBe(expected);
});
