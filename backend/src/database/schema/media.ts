import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { plants } from './garden';
import { createOwnerColumn } from './users';

export const mediaFiles = pgTable(
  'media_files',
  { key: uuid().primaryKey(), userId: createOwnerColumn(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);

export const plantPhotos = pgTable(
  'plant_photos',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    plantId: uuid()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    key: uuid().notNull(),
    takenAt: instant().notNull(),
    localDate: date().notNull(),
    isoWeek: text().notNull(),
    score: integer().notNull(),
    findings: jsonb().$type<{ code: string; confidence: number }[]>().notNull(),
    anomaly: boolean().notNull(),
    /** The share of the image that leaves cover, from 0 to 1. */
    leafCover: real().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.plantId, table.isoWeek),
    index().on(table.userId, table.localDate),
    index().on(table.key),
  ],
);
