import { randomUUID } from 'node:crypto';
import type {
  CoachAnswer,
  CoachExchange,
  CoachMessage,
  CoachQuestion,
  CoachUsage,
} from '@plotling/core/contracts/coach';
import type { PageQuery } from '@plotling/core/contracts/primitives';
import type { Instant } from '@plotling/core/dates/localDate';
import { callAiProvider } from '../../adapters/ai/callAiProvider';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/apiError';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { readPhoto } from '../media/mediaService';
import { assertFeature } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction, type UserTransaction } from '../users/userTransaction';
import { findCoachMessages, findExchangeMessages, insertCoachMessages, storeUsage } from './coachRepository';
import { loadGardenContext } from './loadGardenContext';
import { assertQuestionAvailable, getCurrentUsage, toCoachUsage } from './questionUsage';

interface AnsweredQuestion {
  question: CoachQuestion;
  answer: CoachAnswer;
  lastMessageAt: Instant | undefined;
}

function toExchange(questionId: string, [question, reply]: CoachMessage[], usage: CoachUsage): CoachExchange {
  return {
    ...usage,
    question: requireRecord(question, 'Question', questionId),
    reply: requireRecord(reply, 'Question', questionId),
  };
}

/** Each message is at least 1 ms later than the one before, so `at` alone orders the conversation. */
function insertExchange(
  { database, user, now }: UserTransaction,
  { question, answer, lastMessageAt }: AnsweredQuestion,
): Promise<CoachMessage[]> {
  const { text, ...details } = answer;
  const askedAtMs = Math.max(now.getTime(), lastMessageAt ? Date.parse(lastMessageAt) + 1 : 0);
  const sharedColumns = { userId: user.id, questionId: question.id };
  return insertCoachMessages(database, [
    { ...sharedColumns, ...question, role: 'user', at: new Date(askedAtMs).toISOString() },
    {
      ...sharedColumns,
      id: randomUUID(),
      role: 'coach',
      text,
      details,
      at: new Date(askedAtMs + 1).toISOString(),
    },
  ]);
}

/** Repeats the retry and limit checks under the user's lock, since other requests may have finished during the provider call. */
async function storeExchange(
  transaction: UserTransaction,
  answeredQuestion: AnsweredQuestion,
): Promise<CoachExchange> {
  const { database, user, now } = transaction;
  const { question, answer } = answeredQuestion;
  const usage = await getCurrentUsage(database, user, now);
  const messages = await insertExchange(transaction, answeredQuestion);
  if (messages.length === 0) {
    return toExchange(
      question.id,
      await findExchangeMessages(database, user.id, question.id),
      toCoachUsage(user, usage),
    );
  }
  if (answer.isUnsure) return toExchange(question.id, messages, toCoachUsage(user, usage));

  assertQuestionAvailable(user, usage);
  const nextUsage = { ...usage, usedQuestionCount: usage.usedQuestionCount + 1 };
  await storeUsage(database, nextUsage);
  await publishGardenEvent(transaction, { type: 'questionAnswered' });
  return toExchange(question.id, messages, toCoachUsage(user, nextUsage));
}

/** A repeated `question.id` returns the stored exchange. The provider runs outside any transaction. */
export async function askCoach(
  user: UserRow,
  question: CoachQuestion,
  dependencies: Dependencies,
): Promise<CoachExchange> {
  const { database, clock, aiProvider } = dependencies;
  const [storedMessages, usage, context] = await Promise.all([
    findExchangeMessages(database, user.id, question.id),
    getCurrentUsage(database, user, clock.getNow()),
    loadGardenContext(user.id, dependencies),
  ]);
  if (storedMessages.length > 0) return toExchange(question.id, storedMessages, toCoachUsage(user, usage));
  if (question.photoKey) assertFeature(user, 'photoPestId');
  assertQuestionAvailable(user, usage);

  const photo = question.photoKey ? await readPhoto(user, question.photoKey, 'full', dependencies) : null;
  const answer = await callAiProvider(() =>
    aiProvider.answerQuestion({ question: question.text, photo, context }),
  );
  const lastMessageAt = context.recentMessages[0]?.at;
  return runUserTransaction(user, dependencies, (transaction) =>
    storeExchange(transaction, { question, answer, lastMessageAt }),
  );
}

export function listCoachMessages(
  user: UserRow,
  query: PageQuery,
  { database }: Dependencies,
): Promise<CoachMessage[]> {
  return findCoachMessages(database, user.id, query);
}

export async function getCoachUsage(user: UserRow, { database, clock }: Dependencies): Promise<CoachUsage> {
  return toCoachUsage(user, await getCurrentUsage(database, user, clock.getNow()));
}
