import type { Placement } from '@plotling/core/contracts/beds';
import type { Plant } from '@plotling/core/contracts/plants';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { plants } from '../../database/schema';

export async function findPlant(
  database: Database,
  userId: string,
  plantId: string,
): Promise<Plant | undefined> {
  const [plant] = await database
    .select()
    .from(plants)
    .where(and(eq(plants.userId, userId), eq(plants.id, plantId)));
  return plant;
}

export async function countLivingPlants(database: Database, userId: string): Promise<number> {
  return database.$count(plants, and(eq(plants.userId, userId), isNull(plants.endedOn)));
}

/** Inserts new plants and moves living plants of the same bed and crop. Returns the count of rows written. */
export async function upsertPlacements(
  database: Database,
  owner: { userId: string; bedId: string },
  placements: Placement[],
): Promise<number> {
  if (placements.length === 0) return 0;
  const { rowCount } = await database
    .insert(plants)
    .values(placements.map(({ id, cropId, cellX, cellY }) => ({ ...owner, id, cropId, cellX, cellY })))
    .onConflictDoUpdate({
      target: plants.id,
      set: { cellX: sql`excluded.cell_x`, cellY: sql`excluded.cell_y` },
      setWhere: and(
        eq(plants.bedId, owner.bedId),
        isNull(plants.endedOn),
        sql`${plants.cropId} = excluded.crop_id`,
      ),
    });
  return rowCount ?? 0;
}

export async function storePlantLifecycle(
  database: Database,
  { id, status, variety, plantedOn, endedOn }: Plant,
): Promise<void> {
  await database.update(plants).set({ status, variety, plantedOn, endedOn }).where(eq(plants.id, id));
}

export async function markPlantsRemoved(
  database: Database,
  plantIds: string[],
  endedOn: LocalDate,
): Promise<void> {
  await database.update(plants).set({ status: 'removed', endedOn }).where(inArray(plants.id, plantIds));
}
