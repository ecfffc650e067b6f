import type { CoachUsage } from '@plotling/core/contracts/coach';
import { addLocalDays } from '@plotling/core/dates/localDate';
import { TIER_LIMITS } from '@plotling/core/tiers/tiers';
import type { Database } from '../../database/connection';
import { HOUR_MS } from '../../time/clock';
import { getZonedDate, getZonedInstant } from '../../time/timeZones';
import { assertTierLimit } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { findUsage, type UsageRow } from './coachRepository';

/** The day on which DST starts. Two resets are never closer, however often `timeZone` changes. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;

/** Returns the stored usage, or an unused one that lasts until the next local midnight. */
export async function getCurrentUsage(
  database: Database,
  { id, timeZone }: UserRow,
  now: Date,
): Promise<UsageRow> {
  const storedUsage = await findUsage(database, id);
  const storedResetMs = storedUsage ? Date.parse(storedUsage.resetsAt) : 0;
  if (storedUsage && now.getTime() < storedResetMs) return storedUsage;

  const midnight = getZonedInstant(addLocalDays(getZonedDate(now, timeZone), 1), 0, timeZone);
  const resetMs = Math.max(midnight.getTime(), storedResetMs + SHORTEST_DAY_MS);
  return { userId: id, usedQuestionCount: 0, resetsAt: new Date(resetMs).toISOString() };
}

export function assertQuestionAvailable(user: UserRow, { usedQuestionCount }: UsageRow): void {
  assertTierLimit(user, 'dailyQuestions', {
    currentCount: usedQuestionCount,
    nextCount: usedQuestionCount + 1,
  });
}

export function toCoachUsage({ tier }: UserRow, { usedQuestionCount, resetsAt }: UsageRow): CoachUsage {
  const limit = TIER_LIMITS.dailyQuestions[tier];
  return {
    usedQuestionCount,
    resetsAt,
    remainingQuestionCount: Number.isFinite(limit) ? Math.max(limit - usedQuestionCount, 0) : null,
  };
}
