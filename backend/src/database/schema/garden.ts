import { SUN_CLASSES } from '@plotling/core/contracts/beds';
import type { ChoreLog } from '@plotling/core/contracts/care';
import { PLANT_STATUSES } from '@plotling/core/contracts/plants';
import { SEASON_STATUSES } from '@plotling/core/contracts/seasons';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createOwnerColumn } from './users';

export const seasons = pgTable(
  'seasons',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createOwnerColumn(),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    status: text({ enum: SEASON_STATUSES }).notNull(),
    summary: text(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex()
      .on(table.userId, table.status)
      .where(sql`status <> 'closed'`),
  ],
);

export const beds = pgTable(
  'beds',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    seasonId: uuid()
      .notNull()
      .references(() => seasons.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    widthCells: integer().notNull(),
    lengthCells: integer().notNull(),
    sunClass: text({ enum: SUN_CLASSES }).notNull(),
    version: integer().notNull(),
    lastWateredOn: date(),
    choreLogs: jsonb().$type<ChoreLog[]>(),
    createdAt: instant().notNull(),
    /** A deleted bed keeps its row, because its logs and harvests remain. */
    deletedOn: date(),
  },
  (table) => [index().on(table.userId), index().on(table.seasonId)],
);

export const plants = pgTable(
  'plants',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    bedId: uuid()
      .notNull()
      .references(() => beds.id, { onDelete: 'cascade' }),
    cropId: text().notNull(),
    variety: text().notNull().default(''),
    cellX: integer().notNull(),
    cellY: integer().notNull(),
    status: text({ enum: PLANT_STATUSES }).notNull().default('planned'),
    plantedOn: date(),
    /** Null exactly while the plant is planned or growing. */
    endedOn: date(),
    lastFedOn: date(),
    lastHarvestOn: date(),
    lastPhotoOn: date(),
    healthScore: integer(),
  },
  (table) => [index().on(table.userId), index().on(table.bedId, table.endedOn)],
);
