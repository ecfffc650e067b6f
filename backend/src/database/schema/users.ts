import type { AlertType } from '@plotling/core/contracts/alerts';
import type { MonthlyNormals } from '@plotling/core/contracts/climate';
import { TIERS } from '@plotling/core/tiers/tiers';
import { UNIT_SYSTEMS } from '@plotling/core/units/units';
import { sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  tier: text({ enum: TIERS }).notNull().default('free'),
  units: text({ enum: UNIT_SYSTEMS }).notNull().default('metric'),
  mutedAlertTypes: jsonb().$type<AlertType[]>().notNull().default([]),
  zone: text(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  /** The coordinates in tenths of a degree, such as `450,-933`. */
  forecastCellKey: text().generatedAlwaysAs(
    sql`round(lat * 10)::int::text || ',' || round(lon * 10)::int::text`,
  ),
  placeName: text().notNull().default(''),
  timeZone: text().notNull().default('UTC'),
  lastFrostDate: text(),
  firstFrostDate: text(),
  hasCustomFrostDates: boolean().notNull().default(false),
  monthlyNormals: jsonb().$type<MonthlyNormals>(),
  xp: integer().notNull().default(0),
  /** `streak` and `freezes` hold the state at the end of `lastActiveOn`. */
  streak: integer().notNull().default(0),
  freezes: integer().notNull().default(0),
  lastActiveOn: date(),
  lastCheckIn: date(),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});

/** Returns a `userId` column whose rows are deleted with their user. */
export function createOwnerColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
