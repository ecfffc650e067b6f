import { isArticle, TOPICS, type Topic } from './knowledgeBase';
import { parseQuery, type Query } from './parseQuery';

/** The strength of a term that occurs only in a topic's answer, relative to one in its questions. */
const ANSWER_TERM_STRENGTH = 0.35;
const UNKNOWN_TERM_WEIGHT = 4;

/** Added for each pair of terms that is adjacent in both the query and one of a topic's questions. */
const ADJACENT_PAIR_SCORE = 1.5;

/** Multiplies the score by how a topic's crops relate to those of the query. */
const CROP_FACTORS = { general: 1, matching: 1.35, unnamed: 0.8, different: 0.4 };

/** A match is confident when it explains enough of a short query, or scores highly on a long one. */
const CONFIDENT_SCORE = { perQueryWeight: 0.85, absolute: 12 };

interface IndexedTopic {
  topic: Topic;
  /** The terms of the title and of each phrasing. */
  questions: string[][];
  strengthByTerm: Map<string, number>;
  termPairs: Set<string>;
}

export interface TopicMatch {
  topic: Topic;
  score: number;
  isConfident: boolean;
}

function listTermPairs(terms: string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
}

/** A term that recurs in a topic's questions is central to it, and counts up to twice. */
function indexTopic(topic: Topic): IndexedTopic {
  const questions = [topic.title, ...topic.phrasings].map((question) => parseQuery(question).terms);
  const answerTerms = isArticle(topic) ? parseQuery(`${topic.verdict} ${topic.text}`).terms : [];
  const strengthByTerm = new Map(answerTerms.map((term) => [term, ANSWER_TERM_STRENGTH]));
  for (const term of questions.flat()) {
    const repeatCount = questions.filter((terms) => terms.includes(term)).length - 1;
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

/** Returns the inverse document frequency of `term` among the topics' questions. */
function getTermWeight(term: string): number {
  const topicCount = TOPICS_BY_TERM.get(term)?.length;
  return topicCount ? Math.log(1 + TOPICS.length / topicCount) : UNKNOWN_TERM_WEIGHT;
}

function sumTermWeights(terms: string[]): number {
  return terms.reduce((sum, term) => sum + getTermWeight(term), 0);
}

/** Returns the weight of the shared terms, scaled by the share of the question that they cover. */
function scoreQuestion(questionTerms: string[], query: Query): number {
  const sharedWeight = sumTermWeights(questionTerms.filter((term) => query.terms.includes(term)));
  return sharedWeight === 0 ? 0 : sharedWeight ** 2 / sumTermWeights(questionTerms);
}

function getCropFactor(topic: Topic, { cropIds }: Query): number {
  if (!isArticle(topic) && topic.requiresCrop) return cropIds.length > 0 ? CROP_FACTORS.matching : 0;
  if (topic.cropIds.length === 0) return CROP_FACTORS.general;
  if (cropIds.length === 0) return CROP_FACTORS.unnamed;
  return cropIds.some((cropId) => topic.cropIds.includes(cropId))
    ? CROP_FACTORS.matching
    : CROP_FACTORS.different;
}

function scoreTopic({ topic, questions, strengthByTerm, termPairs }: IndexedTopic, query: Query): number {
  const termScore = query.terms.reduce(
    (sum, term) => sum + getTermWeight(term) * (strengthByTerm.get(term) ?? 0),
    0,
  );
  const questionScore = Math.max(...questions.map((terms) => scoreQuestion(terms, query)));
  const pairScore =
    listTermPairs(query.terms).filter((pair) => termPairs.has(pair)).length * ADJACENT_PAIR_SCORE;
  return (termScore + questionScore + pairScore) * getCropFactor(topic, query);
}

/** Returns the matching topics, best first. */
export function searchTopics(query: Query): TopicMatch[] {
  const confidentScore = Math.min(
    sumTermWeights(query.terms) * CONFIDENT_SCORE.perQueryWeight,
    CONFIDENT_SCORE.absolute,
  );
  const candidates = new Set(query.terms.flatMap((term) => TOPICS_BY_TERM.get(term) ?? []));
  return [...candidates]
    .map((candidate) => {
      const score = scoreTopic(candidate, query);
      return { topic: candidate.topic, score, isConfident: score >= confidentScore };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}
