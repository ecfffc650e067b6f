import type { DateRange, LocalDate } from '@plotling/core/dates/localDate';
import { and, between, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getSingleRow } from '../../database/rows';
import { activeDays } from '../../database/schema';

/** Returns the day's new count. */
export async function adjustActivityCount(
  database: Database,
  userId: string,
  localDate: LocalDate,
  increment: 1 | -1,
): Promise<number> {
  const rows = await database
    .insert(activeDays)
    .values({ userId, localDate, activityCount: increment })
    .onConflictDoUpdate({
      target: [activeDays.userId, activeDays.localDate],
      set: { activityCount: sql`${activeDays.activityCount} + ${increment}` },
    })
    .returning();
  return getSingleRow(rows).activityCount;
}

/** Without `range`, returns every active date. */
export async function findActiveDates(
  database: Database,
  userId: string,
  range?: DateRange,
): Promise<LocalDate[]> {
  const rows = await database
    .select({ localDate: activeDays.localDate })
    .from(activeDays)
    .where(
      and(
        eq(activeDays.userId, userId),
        gt(activeDays.activityCount, 0),
        range && between(activeDays.localDate, range.startDate, range.endDate),
      ),
    );
  return rows.map(({ localDate }) => localDate);
}
