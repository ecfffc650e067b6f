import { ALERT_STATES, ALERT_TYPES } from '@plotling/core/contracts/alerts';
import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { HourlyTemperatures } from '../../adapters/forecast/openMeteoResponse';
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

/** One row for each 0.1 degree cell that has a user. */
export const forecasts = pgTable('forecasts', {
  cellKey: text().primaryKey(),
  /** Null until a request for the cell succeeds. */
  fetchedAt: instant(),
  days: jsonb().$type<ForecastDay[]>().notNull().default([]),
  hourly: jsonb().$type<HourlyTemperatures>(),
  refreshAt: instant().notNull(),
  /** The count of consecutive failed requests. */
  failureCount: integer().notNull().default(0),
});
