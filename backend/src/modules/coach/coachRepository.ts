import type { CoachMessage, CoachUsage } from '@plotling/core/contracts/coach';
import type { PageQuery } from '@plotling/core/contracts/primitives';
import { and, desc, DrizzleQueryError, eq, sql } from 'drizzle-orm';
import pg from 'pg';
import { cacheStatement, type Database } from '../../database/connection';
import { getPageCondition, getSingleRow } from '../../database/rows';
import { coachMessages, coachUsages } from '../../database/schema';

const UNIQUE_VIOLATION = '23505';
const CHECK_VIOLATION = '23514';

export type DailyUsage = Pick<CoachUsage, 'usedQuestionCount' | 'resetsAt'>;

interface ExchangeInsert {
  question: CoachMessage;
  reply: CoachMessage;
  countIncrement: number;
  questionLimit: number | null;
  /** Applies only when the stored usage is missing or expired at `question.at`. */
  resetsAt: string;
}

const { placeholder } = sql;

const getUsageStatement = cacheStatement((database) =>
  database
    .select()
    .from(coachUsages)
    .where(eq(coachUsages.userId, placeholder('userId')))
    .prepare('find_coach_usage'),
);

const getInsertStatement = cacheStatement((database) => {
  const userId = placeholder('userId');
  const questionId = placeholder('id');
  const messageInsert = database.insert(coachMessages).values([
    {
      userId,
      questionId,
      role: 'user',
      id: questionId,
      text: placeholder('text'),
      at: placeholder('at'),
      photoKey: placeholder('photoKey'),
    },
    {
      userId,
      questionId,
      role: 'coach',
      id: placeholder('replyId'),
      text: placeholder('replyText'),
      at: placeholder('replyAt'),
      details: placeholder('replyDetails'),
    },
  ]);
  const isExpired = sql`${coachUsages.resetsAt} <= ${placeholder('at')}`;
  return database
    .with(database.$with('inserted_messages').as(messageInsert))
    .insert(coachUsages)
    .values({
      userId,
      usedQuestionCount: placeholder('countIncrement'),
      questionLimit: placeholder('questionLimit'),
      resetsAt: placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: coachUsages.userId,
      set: {
        usedQuestionCount: sql`excluded.used_question_count + case when ${isExpired} then 0 else ${coachUsages.usedQuestionCount} end`,
        questionLimit: sql`excluded.question_limit`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else ${coachUsages.resetsAt} end`,
      },
    })
    .returning()
    .prepare('insert_coach_exchange');
});

function isConstraintViolation(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError)) return false;
  return error.cause.code === UNIQUE_VIOLATION || error.cause.code === CHECK_VIOLATION;
}

/**
 * Stores both messages and counts the question in one statement, and returns the new usage.
 * Stores nothing and returns undefined when `question.id` is taken or the count would exceed `questionLimit`.
 */
export async function insertExchange(
  database: Database,
  { question, reply, ...usageValues }: ExchangeInsert,
): Promise<DailyUsage | undefined> {
  const replyValues = {
    replyId: reply.id,
    replyText: reply.text,
    replyAt: reply.at,
    replyDetails: reply.details,
  };
  try {
    return getSingleRow(
      await getInsertStatement(database).execute({ ...question, ...replyValues, ...usageValues }),
    );
  } catch (error) {
    if (isConstraintViolation(error)) return undefined;
    throw error;
  }
}

export async function findUsage(database: Database, userId: string): Promise<DailyUsage | undefined> {
  const [usage] = await getUsageStatement(database).execute({ userId });
  return usage;
}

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
