import type { Badge } from '@plotling/core/contracts/badges';

/** Returns the earned badges, newest first. */
export function listEarnedBadges(badges: Badge[]): Badge[] {
  return badges
    .filter(({ earnedAt }) => earnedAt !== null)
    .sort((first, second) => (second.earnedAt ?? '').localeCompare(first.earnedAt ?? ''));
}

/** Returns the locked badges, closest to their target first. */
export function listLockedBadges(badges: Badge[]): Badge[] {
  return badges
    .filter(({ earnedAt }) => earnedAt === null)
    .sort((first, second) => second.progress / second.target - first.progress / first.target);
}
