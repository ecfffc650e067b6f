import { isArticle, TOPICS, VOCABULARY, type Topic } from './knowledgeBase';
import { parseQuery } from './parseQuery';

/** The strength of a term that occurs only in a topic's answer, relative to one in its questions. */
const ANSWER_TERM_STRENGTH = 0.45;
const WEAK_TERM_WEIGHT = 1.5;
const UNINDEXED_TERM_WEIGHT = 3;

export interface IndexedTopic {
  topic: Topic;
  /** The terms of the title and of each phrasing. */
  questions: string[][];
  strengthByTerm: Map<string, number>;
  termPairs: Set<string>;
}

/** Returns each pair of adjacent terms. */
export function listTermPairs(terms: string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
}

/** A term that recurs in a topic's questions and answer is central to it, and counts up to twice. */
function indexTopic(topic: Topic): IndexedTopic {
  const questions = [topic.title, ...topic.phrasings].map((question) => parseQuery(question).terms);
  const answerTerms = isArticle(topic) ? parseQuery(`${topic.verdict} ${topic.text}`).terms : [];
  const strengthByTerm = new Map(answerTerms.map((term) => [term, ANSWER_TERM_STRENGTH]));
  for (const term of questions.flat()) {
    const repeatCount = [...questions, answerTerms].filter((terms) => terms.includes(term)).length - 1;
    strengthByTerm.set(term, 1 + repeatCount / questions.length);
  }
  return { topic, questions, strengthByTerm, termPairs: new Set(questions.flatMap(listTermPairs)) };
}

function indexTopicsByTerm(): Map<string, IndexedTopic[]> {
  const topicsByTerm = new Map<string, IndexedTopic[]>();
  for (const indexedTopic of TOPICS.map(indexTopic)) {
    for (const term of new Set(indexedTopic.questions.flat()))
      topicsByTerm.set(term, [...(topicsByTerm.get(term) ?? []), indexedTopic]);
  }
  return topicsByTerm;
}

const TOPICS_BY_TERM = indexTopicsByTerm();
const WEAK_TERMS = new Set(parseQuery(VOCABULARY.weakWords).terms);

/** Returns the topics whose questions contain one of `terms`. */
export function findCandidateTopics(terms: string[]): IndexedTopic[] {
  return [...new Set(terms.flatMap((term) => TOPICS_BY_TERM.get(term) ?? []))];
}

/** Returns the inverse document frequency of `term` among the topics' questions. */
export function getTermWeight(term: string): number {
  if (WEAK_TERMS.has(term)) return WEAK_TERM_WEIGHT;
  const topicCount = TOPICS_BY_TERM.get(term)?.length;
  return topicCount ? Math.log(1 + TOPICS.length / topicCount) : UNINDEXED_TERM_WEIGHT;
}
