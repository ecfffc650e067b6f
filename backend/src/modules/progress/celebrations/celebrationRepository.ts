import type { Celebration } from '@plotling/core/contracts/celebrations';
import type { Instant } from '@plotling/core/dates/localDate';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { celebrations } from '../../../database/schema';

function matchPendingCelebrations(userId: string): SQL | undefined {
  return and(eq(celebrations.userId, userId), isNull(celebrations.acknowledgedAt));
}

/** Does nothing when the user has or had a celebration with `content.id`. */
export async function insertCelebration(
  database: Database,
  userId: string,
  content: Celebration,
): Promise<void> {
  await database.insert(celebrations).values({ userId, id: content.id, content }).onConflictDoNothing();
}

export async function markCelebrationAcknowledged(
  database: Database,
  userId: string,
  celebrationId: string,
  acknowledgedAt: Instant,
): Promise<void> {
  await database
    .update(celebrations)
    .set({ acknowledgedAt })
    .where(and(matchPendingCelebrations(userId), eq(celebrations.id, celebrationId)));
}

export async function deletePendingCelebration(
  database: Database,
  userId: string,
  celebrationId: string,
): Promise<void> {
  await database
    .delete(celebrations)
    .where(and(matchPendingCelebrations(userId), eq(celebrations.id, celebrationId)));
}

export async function deletePendingRankCelebrations(database: Database, userId: string): Promise<void> {
  await database
    .delete(celebrations)
    .where(
      and(matchPendingCelebrations(userId), sql`${celebrations.content} ->> 'type' in ('rank', 'rankCard')`),
    );
}
