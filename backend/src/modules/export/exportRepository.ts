import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn, PgSelect } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connection';
import { beds, careLogs, harvests, plantPhotos, plants, seasons } from '../../database/schema';

export const EXPORT_BATCH_SIZE = 1000;

/** The position of a row in its file's sort order. */
export interface Cursor {
  sortKey: string;
  id: string;
}

export interface BatchRequest {
  database: Database;
  userId: string;
  /** The last row of the previous batch. */
  after?: Cursor;
}

/** `cells` is keyed by CSV column name. */
export interface ExportRow {
  cursor: Cursor;
  cells: Record<string, unknown> & {
    cropId?: string | null;
    findings?: { code: string; confidence: number }[];
  };
}

const BED_CELLS = { bed: beds.name, bedId: beds.id };
const PLANT_CELLS = { ...BED_CELLS, cropId: plants.cropId, variety: plants.variety, plantId: plants.id };

function limitToBatch<Query extends PgSelect>(
  query: Query,
  ownerColumn: PgColumn,
  cursor: Record<keyof Cursor, PgColumn>,
  { userId, after }: BatchRequest,
): Query {
  const isAfterCursor = after && sql`(${cursor.sortKey}, ${cursor.id}) > (${after.sortKey}, ${after.id})`;
  return query
    .where(and(eq(ownerColumn, userId), isAfterCursor))
    .orderBy(cursor.sortKey, cursor.id)
    .limit(EXPORT_BATCH_SIZE);
}

export async function findBedBatch(request: BatchRequest): Promise<ExportRow[]> {
  const { id, name, widthCells, lengthCells, sunClass, createdAt, deletedOn, seasonId } = beds;
  const cursor = { sortKey: createdAt, id };
  const query = request.database
    .select({
      cursor,
      cells: {
        id,
        name,
        widthCells,
        lengthCells,
        sunClass,
        createdAt,
        deletedOn,
        seasonId,
        season: seasons.name,
      },
    })
    .from(beds)
    .innerJoin(seasons, eq(seasons.id, seasonId));
  return limitToBatch(query.$dynamic(), beds.userId, cursor, request);
}

export async function findPlantBatch(request: BatchRequest): Promise<ExportRow[]> {
  const { id, cellX, cellY, status, plantedOn, endedOn, lastFedOn, healthScore } = plants;
  const cursor = { sortKey: plants.bedId, id };
  const query = request.database
    .select({
      cursor,
      cells: { ...PLANT_CELLS, id, cellX, cellY, status, plantedOn, endedOn, lastFedOn, healthScore },
    })
    .from(plants)
    .innerJoin(beds, eq(beds.id, plants.bedId));
  return limitToBatch(query.$dynamic(), plants.userId, cursor, request);
}

export async function findCareBatch(request: BatchRequest): Promise<ExportRow[]> {
  const { id, at, localDate, type, choreId, note } = careLogs;
  const cursor = { sortKey: at, id };
  const query = request.database
    .select({ cursor, cells: { ...PLANT_CELLS, id, at, date: localDate, type, chore: choreId, note } })
    .from(careLogs)
    .innerJoin(beds, eq(beds.id, careLogs.bedId))
    .leftJoin(plants, eq(plants.id, careLogs.plantId));
  return limitToBatch(query.$dynamic(), careLogs.userId, cursor, request);
}

export async function findPhotoBatch(request: BatchRequest): Promise<ExportRow[]> {
  const { id, key, takenAt, localDate, score, findings, anomaly } = plantPhotos;
  const cursor = { sortKey: localDate, id };
  const query = request.database
    .select({
      cursor,
      cells: { ...PLANT_CELLS, id, key, takenAt, date: localDate, score, findings, anomaly },
    })
    .from(plantPhotos)
    .innerJoin(plants, eq(plants.id, plantPhotos.plantId))
    .innerJoin(beds, eq(beds.id, plants.bedId));
  return limitToBatch(query.$dynamic(), plantPhotos.userId, cursor, request);
}

export async function findHarvestBatch(request: BatchRequest): Promise<ExportRow[]> {
  const { id, at, localDate, weightG, count, note } = harvests;
  const cursor = { sortKey: at, id };
  const query = request.database
    .select({ cursor, cells: { ...PLANT_CELLS, id, at, date: localDate, weightG, count, note } })
    .from(harvests)
    .innerJoin(plants, eq(plants.id, harvests.plantId))
    .innerJoin(beds, eq(beds.id, plants.bedId));
  return limitToBatch(query.$dynamic(), harvests.userId, cursor, request);
}
