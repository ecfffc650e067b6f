import { expect, it } from 'vitest';
import { parseWeight } from './parseWeight';

it.each([
  ['1,5', 'kg', 1500],
  ['1.5', 'kg', 1500],
  [' .5 ', 'kg', 500],
  ['1,500', 'g', 1500],
  ['1,500', 'kg', 1500],
  ['8', 'oz', 227],
  ['2 LBS', 'oz', 907],
])('reads "%s" with unit %s as %s g', (text, unit, expected) => {
  expect(parseWeight(text, unit)).toBe(expected);
});

it.each(['', 'lots', '-1', '1.2.3', '1e3'])('refuses "%s"', (text) => {
  expect(parseWeight(text, 'kg')).toBeNull();
});
