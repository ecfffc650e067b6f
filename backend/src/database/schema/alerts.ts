import {
  ALERT_OUTCOMES,
  ALERT_STATES,
  ALERT_TYPES,
  type AlertDetails,
  type AlertPlant,
} from '@plotling/core/contracts/alerts';
import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { HourlyTemperatures } from '../../adapters/forecast/openMeteoResponse';
import { instant } from './columns';
import { createOwnerColumn } from './users';

/** An alert's title and message derive from `details` and `plants` when it is read. */
export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createOwnerColumn(),
    type: text({ enum: ALERT_TYPES }).notNull(),
    targetId: text().notNull(),
    occurrence: text().notNull(),
    plants: jsonb().$type<AlertPlant[]>().notNull(),
    details: jsonb().$type<AlertDetails>().notNull(),
    dueAt: instant().notNull(),
    expiresAt: instant(),
    state: text({ enum: ALERT_STATES }).notNull(),
    outcome: text({ enum: ALERT_OUTCOMES }),
    /** The care log or harvest that resolved the alert. */
    resolvingLogId: uuid(),
    /** The id of the push message, which several alerts can share. Null until delivery starts. */
    pushId: uuid(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.type, table.targetId, table.occurrence),
    index().on(table.userId, table.dueAt, table.id),
    index('alerts_open_index')
      .on(table.userId)
      .where(sql`state in ('pending', 'sent')`),
    index('alerts_pending_index')
      .on(table.userId)
      .where(sql`state = 'pending'`),
  ],
);

export const pushMessages = pgTable(
  'push_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createOwnerColumn(),
    title: text().notNull(),
    body: text().notNull(),
    alertId: uuid(),
    ticketId: uuid(),
    createdAt: instant().notNull(),
    deliverAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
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
