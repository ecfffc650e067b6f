import type { Harvest, HarvestQuery } from '@plotling/core/contracts/harvests';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getPageCondition } from '../../database/rows';
import { harvests } from '../../database/schema';

function matchHarvest(userId: string, harvestId: string): SQL | undefined {
  return and(eq(harvests.userId, userId), eq(harvests.id, harvestId));
}

export function findHarvests(database: Database, userId: string, query: HarvestQuery): Promise<Harvest[]> {
  return database
    .select()
    .from(harvests)
    .where(
      and(
        eq(harvests.userId, userId),
        query.plantId ? eq(harvests.plantId, query.plantId) : undefined,
        getPageCondition(harvests, query),
      ),
    )
    .orderBy(desc(harvests.at), desc(harvests.id))
    .limit(query.limit);
}

export async function findHarvest(
  database: Database,
  userId: string,
  harvestId: string,
): Promise<Harvest | undefined> {
  const [harvest] = await database.select().from(harvests).where(matchHarvest(userId, harvestId));
  return harvest;
}

/** Returns undefined when `harvest.id` is taken. */
export async function insertHarvest(
  database: Database,
  userId: string,
  harvest: Harvest,
): Promise<Harvest | undefined> {
  const [storedHarvest] = await database
    .insert(harvests)
    .values({ ...harvest, userId })
    .onConflictDoNothing()
    .returning();
  return storedHarvest;
}

export async function deleteHarvestRow(
  database: Database,
  userId: string,
  harvestId: string,
): Promise<Harvest | undefined> {
  const [harvest] = await database.delete(harvests).where(matchHarvest(userId, harvestId)).returning();
  return harvest;
}

export async function refreshLastHarvestDate(database: Database, plantId: string): Promise<void> {
  await database.execute(sql`
    update plants
    set last_harvest_on = (select max(local_date) from harvests where plant_id = ${plantId})
    where id = ${plantId}`);
}
