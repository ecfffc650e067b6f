import type { GardenContext } from '../coachRequest';
import { parseQuery, type Query } from './parseQuery';

/** Excludes the "it" of "is it too late" and "will it freeze". */
const REFERRING_PRONOUN = /\b(them|they|those|(?<!\b(is|will) )it)\b/i;
const CONTINUATION = /^\W*(and|also|same|(what|how) about)\b/i;
const MAXIMUM_FOLLOW_UP_TERM_COUNT = 3;

function applyQuestion(previousQuery: Query, question: string): Query {
  const { terms, cropIds } = parseQuery(question);
  const isContinuation = CONTINUATION.test(question);
  if (cropIds.length > 0)
    return { terms: isContinuation && terms.length === 0 ? previousQuery.terms : terms, cropIds };

  const isShort = terms.length > 0 && terms.length <= MAXIMUM_FOLLOW_UP_TERM_COUNT;
  const isFollowUp = isShort && (isContinuation || REFERRING_PRONOUN.test(question));
  return { terms, cropIds: isFollowUp ? previousQuery.cropIds : [] };
}

/** Parses `question`. A follow-up inherits the earlier subject ("and peppers?") or crops ("when do I pick them?"). */
export function resolveQuery(question: string, recentMessages: GardenContext['recentMessages']): Query {
  const earlierQuestions = recentMessages.filter(({ role }) => role === 'user').map(({ text }) => text);
  return [question, ...earlierQuestions].reduceRight(applyQuestion, { terms: [], cropIds: [] });
}
