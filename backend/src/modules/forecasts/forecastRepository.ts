import { and, eq, gt, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { forecasts, users } from '../../database/schema';

export type ForecastRow = typeof forecasts.$inferSelect;
export type DueCell = Pick<ForecastRow, 'cellKey' | 'failureCount'>;

/**
 * Returns the cells of all users, or of `userId`, that need a request. A `refreshAt` after
 * `latestRefreshAt` was written by a clock that has since been set back, so it also counts as due.
 */
export function findDueCells(
  database: Database,
  { now, latestRefreshAt, userId }: { now: string; latestRefreshAt: string; userId?: string },
): Promise<DueCell[]> {
  return database
    .selectDistinct({
      cellKey: sql<string>`${users.forecastCellKey}`,
      failureCount: sql<number>`coalesce(${forecasts.failureCount}, 0)`,
    })
    .from(users)
    .leftJoin(forecasts, eq(forecasts.cellKey, users.forecastCellKey))
    .where(
      and(
        userId ? eq(users.id, userId) : undefined,
        isNotNull(users.forecastCellKey),
        isNull(users.deletedAt),
        or(
          isNull(forecasts.refreshAt),
          lte(forecasts.refreshAt, now),
          gt(forecasts.refreshAt, latestRefreshAt),
        ),
      ),
    );
}

export function findForecasts(database: Database, cellKeys: string[]): Promise<ForecastRow[]> {
  return database.select().from(forecasts).where(inArray(forecasts.cellKey, cellKeys));
}

export async function upsertForecasts(
  database: Database,
  rows: (typeof forecasts.$inferInsert)[],
): Promise<void> {
  await database
    .insert(forecasts)
    .values(rows)
    .onConflictDoUpdate({
      target: forecasts.cellKey,
      set: {
        fetchedAt: sql`excluded.fetched_at`,
        days: sql`excluded.days`,
        hourly: sql`excluded.hourly`,
        refreshAt: sql`excluded.refresh_at`,
        failureCount: 0,
      },
    });
}

/** Keeps each cell's last forecast. */
export async function upsertFailures(
  database: Database,
  rows: (DueCell & { refreshAt: string })[],
): Promise<void> {
  await database
    .insert(forecasts)
    .values(rows)
    .onConflictDoUpdate({
      target: forecasts.cellKey,
      set: { refreshAt: sql`excluded.refresh_at`, failureCount: sql`excluded.failure_count` },
    });
}
