import { and, asc, desc, eq, isNull, sql } from 'drizzle-orm';
import { cacheStatement, type Database } from '../../database/connection';
import {
  alerts,
  beds,
  careTasks,
  celebrations,
  missionTallies,
  seasons,
  users,
  xpEntries,
} from '../../database/schema';
import { BEDS_WITH_PLANTS } from '../beds/bedRepository';

const RECENT_XP_ENTRY_COUNT = 10;

/** A log can be dated tomorrow, so the latest tally may belong to next week. */
const WEEKLY_TALLY_COUNT = 2;

const getSnapshotStatement = cacheStatement((database) =>
  database.query.users
    .findFirst({
      where: and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)),
      with: {
        journey: true,
        forecast: { columns: { fetchedAt: true, days: true } },
        seasons: { orderBy: desc(seasons.startDate) },
        beds: { where: isNull(beds.deletedOn), ...BEDS_WITH_PLANTS },
        careTasks: { orderBy: asc(careTasks.id) },
        alerts: { where: sql`${alerts.state} in ('pending', 'sent')`, orderBy: asc(alerts.dueAt) },
        xpEntries: {
          columns: { sourceKey: true, amount: true },
          orderBy: desc(xpEntries.revision),
          limit: RECENT_XP_ENTRY_COUNT,
        },
        missionTallies: {
          columns: { userId: false },
          where: eq(missionTallies.period, 'weekly'),
          orderBy: desc(missionTallies.startDate),
          limit: WEEKLY_TALLY_COUNT,
        },
        celebrations: {
          columns: { content: true },
          where: isNull(celebrations.acknowledgedAt),
          orderBy: asc(celebrations.sequenceNumber),
        },
      },
    })
    .prepare('find_snapshot'),
);

type SnapshotRow = Awaited<ReturnType<ReturnType<typeof getSnapshotStatement>['execute']>>;

/** Reads the user and all current records in one statement, so they are consistent with each other. */
export function findSnapshotRow(database: Database, userId: string): Promise<SnapshotRow> {
  return getSnapshotStatement(database).execute({ userId });
}
