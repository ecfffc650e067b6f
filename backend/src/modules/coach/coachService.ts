import { randomUUID } from 'node:crypto';
import type { CoachAnswer, CoachExchange, CoachMessage, CoachQuestion } from '@plotling/core/contracts/coach';
import type { PageQuery } from '@plotling/core/contracts/primitives';
import { callAiProvider } from '../../adapters/ai/callAiProvider';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { readPhoto } from '../media/mediaService';
import { assertFeature } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import { findCoachMessages, findExchangeMessages, insertExchange } from './coachRepository';
import { loadGardenContext } from './loadGardenContext';
import { assertQuestionAvailable, getCoachUsage, getQuestionLimit, toCoachUsage } from './questionUsage';

/** Each message is at least 1 ms later than the one before, so `at` alone orders the conversation. */
function getNextTimestamp(now: Date, [lastMessage]: CoachMessage[]): number {
  return Math.max(now.getTime(), lastMessage ? Date.parse(lastMessage.at) + 1 : 0);
}

function buildMessages(
  userId: string,
  input: CoachQuestion,
  { text, ...details }: CoachAnswer,
  askedAtMs: number,
): Pick<CoachExchange, 'question' | 'reply'> {
  return {
    question: { ...input, userId, role: 'user', details: null, at: new Date(askedAtMs).toISOString() },
    reply: {
      id: randomUUID(),
      userId,
      role: 'coach',
      text,
      photoKey: null,
      details,
      at: new Date(askedAtMs + 1).toISOString(),
    },
  };
}

/** Without a stored exchange, either concurrent requests reached the limit or `questionId` is another user's. */
async function requireStoredExchange(
  user: UserRow,
  questionId: string,
  dependencies: Dependencies,
): Promise<CoachExchange> {
  const [question, reply] = await findExchangeMessages(dependencies.database, user.id, questionId);
  const usage = await getCoachUsage(user, dependencies);
  if (question && reply) return { ...usage, question, reply };
  assertQuestionAvailable(user, usage);
  throw new ApiError('not_found', `Question ${questionId} does not exist`);
}

/** A repeated `input.id` returns the stored exchange. The provider runs outside any transaction. */
export async function askCoach(
  user: UserRow,
  input: CoachQuestion,
  dependencies: Dependencies,
): Promise<CoachExchange> {
  const { database, clock, aiProvider } = dependencies;
  const now = clock.getNow();
  const [usage, context] = await Promise.all([
    getCoachUsage(user, dependencies),
    loadGardenContext(user.id, dependencies),
  ]);
  if (context.recentMessages.some(({ id }) => id === input.id))
    return requireStoredExchange(user, input.id, dependencies);
  if (input.photoKey) assertFeature(user, 'photoPestId');
  assertQuestionAvailable(user, usage);

  const photo = input.photoKey ? await readPhoto(user, input.photoKey, 'full', dependencies) : null;
  const answer = await callAiProvider(() =>
    aiProvider.answerQuestion({ question: input.text, photo, context }),
  );

  const messages = buildMessages(user.id, input, answer, getNextTimestamp(now, context.recentMessages));
  const nextUsage = await insertExchange(database, {
    ...messages,
    countIncrement: answer.isUnsure ? 0 : 1,
    questionLimit: getQuestionLimit(user),
    resetsAt: usage.resetsAt,
  });
  if (!nextUsage) return requireStoredExchange(user, input.id, dependencies);

  const isFirstAnswerToday = !answer.isUnsure && nextUsage.usedQuestionCount === 1;
  if (isFirstAnswerToday) {
    await runUserTransaction(user, dependencies, (transaction) =>
      publishGardenEvent(transaction, { type: 'questionAnswered' }),
    );
  }
  return { ...messages, ...toCoachUsage(user, nextUsage) };
}

export function listCoachMessages(
  user: UserRow,
  query: PageQuery,
  { database }: Dependencies,
): Promise<CoachMessage[]> {
  return findCoachMessages(database, user.id, query);
}
