import type { DateRange, LocalDate } from '@plotling/core/dates/localDate';
import { and, between, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { frozenDays } from '../../database/schema';

export async function findFrozenDates(
  database: Database,
  userId: string,
  { startDate, endDate }: DateRange,
): Promise<LocalDate[]> {
  const rows = await database
    .select({ localDate: frozenDays.localDate })
    .from(frozenDays)
    .where(and(eq(frozenDays.userId, userId), between(frozenDays.localDate, startDate, endDate)));
  return rows.map(({ localDate }) => localDate);
}

export async function insertFrozenDates(
  database: Database,
  userId: string,
  dates: LocalDate[],
): Promise<void> {
  if (dates.length === 0) return;
  await database
    .insert(frozenDays)
    .values(dates.map((localDate) => ({ userId, localDate })))
    .onConflictDoNothing();
}

export async function replaceFrozenDates(
  database: Database,
  userId: string,
  dates: LocalDate[],
): Promise<void> {
  await database.delete(frozenDays).where(eq(frozenDays.userId, userId));
  await insertFrozenDates(database, userId, dates);
}
