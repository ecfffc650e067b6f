import type { MissionTally } from '@plotling/core/contracts/missions';
import { getIsoWeekRange, type LocalDate } from '@plotling/core/dates/localDate';
import { getQuarterRange } from '@plotling/core/progress/calendarPeriods';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { missionTallies } from '../../../database/schema';

/** Returns the stored tallies that start with the week or the quarter around `date`. */
export function findMissionTallies(
  database: Database,
  userId: string,
  date: LocalDate,
): Promise<MissionTally[]> {
  const startDates = [getIsoWeekRange(date).startDate, getQuarterRange(date).startDate];
  return database
    .select()
    .from(missionTallies)
    .where(and(eq(missionTallies.userId, userId), inArray(missionTallies.startDate, startDates)));
}

export async function storeMissionTally(
  database: Database,
  userId: string,
  tally: MissionTally,
): Promise<void> {
  const { missionIds, recordCounts, recentActivities } = tally;
  await database
    .insert(missionTallies)
    .values({ ...tally, userId })
    .onConflictDoUpdate({
      target: [missionTallies.userId, missionTallies.period, missionTallies.startDate],
      set: { missionIds, recordCounts, recentActivities },
    });
}
