import { and, asc, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { pushMessages } from '../../database/schema';

export type PushMessageRow = typeof pushMessages.$inferSelect;

export async function insertPushMessage(
  database: Database,
  message: typeof pushMessages.$inferInsert,
): Promise<void> {
  await database.insert(pushMessages).values(message).onConflictDoNothing();
}

export function findUnexpiredPushMessages(
  database: Database,
  userId: string,
  now: Date,
): Promise<PushMessageRow[]> {
  return database
    .select()
    .from(pushMessages)
    .where(and(eq(pushMessages.userId, userId), gt(pushMessages.expiresAt, now.toISOString())))
    .orderBy(asc(pushMessages.createdAt));
}

export async function deleteExpiredPushMessages(database: Database, now: Date): Promise<void> {
  await database.delete(pushMessages).where(lte(pushMessages.expiresAt, now.toISOString()));
}
