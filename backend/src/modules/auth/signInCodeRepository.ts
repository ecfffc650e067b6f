import type { Instant } from '@plotling/core/dates/localDate';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { signInCodes } from '../../database/schema';

interface NewCode {
  email: string;
  codeHash: string;
  requestedAt: Instant;
  expiresAt: Instant;
}

interface RateLimit {
  windowMinutes: number;
  maximumRequestCount: number;
}

/** Replaces the code of an address. Returns false, and changes nothing, when `rateLimit` is exhausted. */
export async function storeCode(
  database: Database,
  { email, codeHash, requestedAt, expiresAt }: NewCode,
  rateLimit: RateLimit,
): Promise<boolean> {
  const isNewWindow = sql`abs(extract(epoch from ${requestedAt}::timestamptz - ${signInCodes.windowStartedAt})) >= ${rateLimit.windowMinutes * 60}`;
  const { rowCount } = await database
    .insert(signInCodes)
    .values({ email, codeHash, expiresAt, attemptCount: 0, windowStartedAt: requestedAt, requestCount: 1 })
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: {
        codeHash,
        expiresAt,
        attemptCount: 0,
        windowStartedAt: sql`case when ${isNewWindow} then excluded.window_started_at else ${signInCodes.windowStartedAt} end`,
        requestCount: sql`case when ${isNewWindow} then 1 else ${signInCodes.requestCount} + 1 end`,
      },
      setWhere: sql`${isNewWindow} or ${signInCodes.requestCount} < ${rateLimit.maximumRequestCount}`,
    });
  return rowCount === 1;
}

/** Returns false when the address has no code that can still be attempted. */
export async function countCodeAttempt(
  database: Database,
  email: string,
  now: Instant,
  maximumAttemptCount: number,
): Promise<boolean> {
  const { rowCount } = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        isNotNull(signInCodes.codeHash),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, maximumAttemptCount),
      ),
    );
  return rowCount === 1;
}

/** Returns false when `codeHash` does not match. */
export async function consumeCode(database: Database, email: string, codeHash: string): Promise<boolean> {
  const { rowCount } = await database
    .update(signInCodes)
    .set({ codeHash: null })
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}
