import { bigserial, date, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createOwnerColumn } from './users';

/** One row per source record. A revoked award keeps its row with amount 0, so a replay cannot restore it. */
export const xpEntries = pgTable(
  'xp_entries',
  {
    userId: createOwnerColumn(),
    sourceKey: text().notNull(),
    amount: integer().notNull(),
    localDate: date().notNull(),
    /** Increases with each insert and revocation. */
    revision: bigserial({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sourceKey] }),
    index().on(table.userId, table.revision),
  ],
);

/** The dates with a check-in or a care log. */
export const activeDays = pgTable(
  'active_days',
  { userId: createOwnerColumn(), localDate: date().notNull(), activityCount: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);
