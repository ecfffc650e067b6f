import { ALERT_STATES, ALERT_TYPES } from '@plotling/core/contracts/alerts';
import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createOwnerColumn } from './users';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createOwnerColumn(),
    type: text({ enum: ALERT_TYPES }).notNull(),
    targetId: text().notNull(),
    occurrence: text().notNull(),
    plantIds: jsonb().$type<string[]>().notNull(),
    title: text().notNull(),
    message: text().notNull(),
    dueAt: instant().notNull(),
    state: text({ enum: ALERT_STATES }).notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.type, table.targetId, table.occurrence)],
);

export const forecasts = pgTable('forecasts', {
  cellKey: text().primaryKey(),
  fetchedAt: instant().notNull(),
  days: jsonb().$type<ForecastDay[]>().notNull(),
});
