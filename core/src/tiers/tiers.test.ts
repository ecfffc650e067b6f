import { expect, it } from 'vitest';
import { checkTierLimit, hasFeature } from './tiers';

it('allows the eighth plant on the Free tier', () => {
  expect(checkTierLimit('free', 'plants', { currentCount: 7, nextCount: 8 })).toBe(true);
});

it('refuses the ninth plant on the Free tier', () => {
  expect(checkTierLimit('free', 'plants', { currentCount: 8, nextCount: 9 })).toBe(false);
});

it('allows an unchanged count above the limit', () => {
  expect(checkTierLimit('free', 'plants', { currentCount: 14, nextCount: 14 })).toBe(true);
});

it.each([
  ['free', 'droughtAlerts', false],
  ['grower', 'droughtAlerts', true],
  ['grower', 'frostAlerts', false],
  ['cultivator', 'droughtAlerts', true],
])('reports that %s has %s: %s', (tier, feature, expected) => {
  expect(hasFeature(tier, feature)).toBe(expected);
});
