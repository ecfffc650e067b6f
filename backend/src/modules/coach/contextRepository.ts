import { desc, eq, sql } from 'drizzle-orm';
import type { GardenContext } from '../../adapters/ai/coachRequest';
import { cacheStatement, type Database } from '../../database/connection';
import { careLogs, coachMessages } from '../../database/schema';

const RECENT_CARE_LOG_COUNT = 20;
const RECENT_MESSAGE_COUNT = 8;

const getCareLogsStatement = cacheStatement((database) =>
  database
    .select({
      bedId: careLogs.bedId,
      type: careLogs.type,
      localDate: careLogs.localDate,
      note: careLogs.note,
    })
    .from(careLogs)
    .where(eq(careLogs.userId, sql.placeholder('userId')))
    .orderBy(desc(careLogs.at))
    .limit(RECENT_CARE_LOG_COUNT)
    .prepare('find_recent_care_logs'),
);

const getMessagesStatement = cacheStatement((database) =>
  database
    .select()
    .from(coachMessages)
    .where(eq(coachMessages.userId, sql.placeholder('userId')))
    .orderBy(desc(coachMessages.at))
    .limit(RECENT_MESSAGE_COUNT)
    .prepare('find_recent_coach_messages'),
);

export function findRecentCareLogs(
  database: Database,
  userId: string,
): Promise<GardenContext['recentCareLogs']> {
  return getCareLogsStatement(database).execute({ userId });
}

export function findRecentMessages(
  database: Database,
  userId: string,
): Promise<GardenContext['recentMessages']> {
  return getMessagesStatement(database).execute({ userId });
}
