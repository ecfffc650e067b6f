import { CARE_TASK_TYPES, CARE_TYPES, CHORE_IDS, type CareTask } from '@plotling/core/contracts/care';
import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { beds, plants } from './garden';
import { createOwnerColumn } from './users';

export const careLogs = pgTable(
  'care_logs',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    bedId: uuid()
      .notNull()
      .references(() => beds.id, { onDelete: 'cascade' }),
    plantId: uuid().references(() => plants.id, { onDelete: 'cascade' }),
    type: text({ enum: CARE_TYPES }).notNull(),
    at: instant().notNull(),
    localDate: date().notNull(),
    note: text().notNull(),
    choreId: text({ enum: CHORE_IDS }),
  },
  (table) => [
    index().on(table.userId, table.at, table.id),
    index().on(table.userId, table.localDate),
    index().on(table.bedId, table.at, table.id),
    index().on(table.bedId, table.type, table.localDate),
    index().on(table.bedId, table.type, table.plantId, table.localDate),
    index().on(table.plantId, table.at),
  ],
);

export const careTasks = pgTable(
  'care_tasks',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    bedId: uuid()
      .notNull()
      .references(() => beds.id, { onDelete: 'cascade' }),
    plantId: uuid().references(() => plants.id, { onDelete: 'cascade' }),
    type: text({ enum: CARE_TASK_TYPES }).notNull(),
    intervalDays: integer().notNull(),
    createdOn: date().notNull(),
    snoozedUntil: date(),
    recentLogs: jsonb().$type<CareTask['recentLogs']>().notNull().default([]),
  },
  (table) => [index().on(table.userId), index().on(table.bedId), index().on(table.plantId)],
);

export const harvests = pgTable(
  'harvests',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    plantId: uuid()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    localDate: date().notNull(),
    weightG: integer().notNull(),
    count: integer().notNull(),
    note: text().notNull(),
  },
  (table) => [index().on(table.userId, table.at, table.id), index().on(table.plantId, table.at)],
);
