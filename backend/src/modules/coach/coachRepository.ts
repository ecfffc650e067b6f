import type { CoachMessage } from '@plotling/core/contracts/coach';
import type { PageQuery } from '@plotling/core/contracts/primitives';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getPageCondition } from '../../database/rows';
import { coachMessages, coachUsages } from '../../database/schema';

export type UsageRow = typeof coachUsages.$inferSelect;

export function findCoachMessages(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<CoachMessage[]> {
  return database
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), getPageCondition(coachMessages, query)))
    .orderBy(desc(coachMessages.at), desc(coachMessages.id))
    .limit(query.limit);
}

/** Returns the question and its reply, in that order, or no message. */
export function findExchangeMessages(
  database: Database,
  userId: string,
  questionId: string,
): Promise<CoachMessage[]> {
  return database
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), eq(coachMessages.questionId, questionId)))
    .orderBy(coachMessages.at);
}

/** Returns the inserted messages. It skips a message whose `id`, or `questionId` and `role`, is taken. */
export function insertCoachMessages(
  database: Database,
  messages: (typeof coachMessages.$inferInsert)[],
): Promise<CoachMessage[]> {
  return database.insert(coachMessages).values(messages).onConflictDoNothing().returning();
}

export async function findUsage(database: Database, userId: string): Promise<UsageRow | undefined> {
  const [usage] = await database.select().from(coachUsages).where(eq(coachUsages.userId, userId));
  return usage;
}

export async function storeUsage(database: Database, usage: UsageRow): Promise<void> {
  await database
    .insert(coachUsages)
    .values(usage)
    .onConflictDoUpdate({ target: coachUsages.userId, set: usage });
}
