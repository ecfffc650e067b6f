import type { Instant } from '@plotling/core/dates/localDate';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { sessions } from '../../database/schema';

interface TokenRotation {
  tokenHash: string;
  nextTokenHash: string;
  now: Instant;
  expiresAt: Instant;
}

function matchToken(tokenHash: string): SQL | undefined {
  return or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash));
}

export async function insertSession(
  database: Database,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await database.insert(sessions).values(session);
}

/** Returns the session's user id, or undefined when no unexpired session has `tokenHash`. */
export async function rotateSessionToken(
  database: Database,
  { tokenHash, nextTokenHash, now, expiresAt }: TokenRotation,
): Promise<string | undefined> {
  const [session] = await database
    .update(sessions)
    .set({ previousTokenHash: tokenHash, tokenHash: nextTokenHash, expiresAt })
    .where(and(matchToken(tokenHash), gt(sessions.expiresAt, now)))
    .returning({ userId: sessions.userId });
  return session?.userId;
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(matchToken(tokenHash));
}
