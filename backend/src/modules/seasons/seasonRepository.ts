import type { Season } from '@plotling/core/contracts/seasons';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getSingleRow } from '../../database/rows';
import { seasons } from '../../database/schema';

export function findSeasons(database: Database, userId: string): Promise<Season[]> {
  return database.select().from(seasons).where(eq(seasons.userId, userId)).orderBy(desc(seasons.startDate));
}

export async function getActiveSeason(database: Database, userId: string): Promise<Season> {
  return getSingleRow(
    await database
      .select()
      .from(seasons)
      .where(and(eq(seasons.userId, userId), eq(seasons.status, 'active'))),
  );
}

/** Does nothing when the user already has a planned or active season of the same status. */
export async function insertSeason(database: Database, season: typeof seasons.$inferInsert): Promise<void> {
  await database.insert(seasons).values(season).onConflictDoNothing();
}

export async function updateSeason(
  database: Database,
  seasonId: string,
  changes: Partial<Season>,
): Promise<void> {
  await database.update(seasons).set(changes).where(eq(seasons.id, seasonId));
}
