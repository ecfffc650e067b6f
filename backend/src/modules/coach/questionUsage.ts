import type { CoachUsage } from '@plotling/core/contracts/coach';
import { HOUR_MS } from '@plotling/core/dates/durations';
import { addLocalDays } from '@plotling/core/dates/localDate';
import { TIER_LIMITS } from '@plotling/core/tiers/tiers';
import type { Dependencies } from '../../dependencies';
import { getZonedDate, getZonedInstant } from '../../time/timeZones';
import { assertTierLimit } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { findUsage, type DailyUsage } from './coachRepository';

/** The day on which DST starts. Two resets are never closer, however often `timeZone` changes. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;

/** Returns null on a tier without a limit. */
export function getQuestionLimit({ tier }: UserRow): number | null {
  const limit = TIER_LIMITS.dailyQuestions[tier];
  return Number.isFinite(limit) ? limit : null;
}

export function toCoachUsage(user: UserRow, { usedQuestionCount, resetsAt }: DailyUsage): CoachUsage {
  const limit = getQuestionLimit(user);
  return {
    usedQuestionCount,
    resetsAt,
    remainingQuestionCount: limit === null ? null : Math.max(limit - usedQuestionCount, 0),
  };
}

/** Returns the stored usage, or an unused one that lasts until the next local midnight. */
export async function getCoachUsage(user: UserRow, { database, clock }: Dependencies): Promise<CoachUsage> {
  const now = clock.getNow();
  const storedUsage = await findUsage(database, user.id);
  const storedResetMs = storedUsage ? Date.parse(storedUsage.resetsAt) : 0;
  if (storedUsage && now.getTime() < storedResetMs) return toCoachUsage(user, storedUsage);

  const midnight = getZonedInstant(addLocalDays(getZonedDate(now, user.timeZone), 1), 0, user.timeZone);
  const resetMs = Math.max(midnight.getTime(), storedResetMs + SHORTEST_DAY_MS);
  return toCoachUsage(user, { usedQuestionCount: 0, resetsAt: new Date(resetMs).toISOString() });
}

export function assertQuestionAvailable(user: UserRow, { usedQuestionCount }: DailyUsage): void {
  assertTierLimit(user, 'dailyQuestions', {
    currentCount: usedQuestionCount,
    nextCount: usedQuestionCount + 1,
  });
}
