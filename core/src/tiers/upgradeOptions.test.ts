import { expect, it } from 'vitest';
import { findUnblockingTiers } from './upgradeOptions';

it.each([
  ['free', 'beds', ['grower', 'cultivator']],
  ['free', 'photoPestId', ['grower', 'cultivator']],
  ['free', 'frostAlerts', ['cultivator']],
  ['grower', 'dailyQuestions', ['cultivator']],
])('offers a %s user blocked by %s the tiers %j', (tier, gate, expected) => {
  expect(findUnblockingTiers(tier, gate, { beds: 1, plants: 8 })).toEqual(expected);
});

it('skips a tier whose limit a downgraded user has already reached', () => {
  expect(findUnblockingTiers('free', 'beds', { beds: 3, plants: 0 })).toEqual(['cultivator']);
});
