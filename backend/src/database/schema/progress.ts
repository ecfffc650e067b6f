import type { Celebration } from '@plotling/core/contracts/celebrations';
import { MISSION_PERIODS, type MissionTally } from '@plotling/core/contracts/missions';
import { sql } from 'drizzle-orm';
import { bigint, bigserial, date, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createOwnerColumn } from './users';

/** The running totals and records that badge rules test, so that no write scans the history. */
export const progressMetrics = pgTable(
  'progress_metrics',
  { userId: createOwnerColumn(), name: text().notNull(), value: bigint({ mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.name] })],
);

export const userBadges = pgTable(
  'user_badges',
  { userId: createOwnerColumn(), badgeId: text().notNull(), earnedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.badgeId] })],
);

export const missionTallies = pgTable(
  'mission_tallies',
  {
    userId: createOwnerColumn(),
    period: text({ enum: MISSION_PERIODS }).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    missionIds: jsonb().$type<string[]>().notNull(),
    recordCounts: jsonb().$type<MissionTally['recordCounts']>().notNull(),
    recentActivities: jsonb().$type<MissionTally['recentActivities']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.period, table.startDate] })],
);

/** An acknowledged celebration keeps its row, so it cannot be created again. */
export const celebrations = pgTable(
  'celebrations',
  {
    userId: createOwnerColumn(),
    id: text().notNull(),
    content: jsonb().$type<Celebration>().notNull(),
    sequenceNumber: bigserial({ mode: 'number' }),
    acknowledgedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index()
      .on(table.userId, table.sequenceNumber)
      .where(sql`acknowledged_at is null`),
  ],
);

/** The dates before the user's `lastActiveOn` on which a Freeze was used. */
export const frozenDays = pgTable(
  'frozen_days',
  { userId: createOwnerColumn(), localDate: date().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);
