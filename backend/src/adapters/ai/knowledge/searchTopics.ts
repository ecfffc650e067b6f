import { isArticle, type Topic } from './knowledgeBase';
import type { Query } from './parseQuery';
import { findCandidateTopics, getTermWeight, listTermPairs, type IndexedTopic } from './topicIndex';

/** Added for each pair of terms that is adjacent in both the query and one of a topic's questions. */
const ADJACENT_PAIR_SCORE = 1.5;

/** Multiplies the score by how a topic's crops relate to those of the query. */
const CROP_FACTORS = { general: 1, matching: 1.6, unnamed: 0.75, different: 0.4 };

/** A match is confident when it explains enough of a short query, or scores highly on a long one. */
const CONFIDENT_SCORE = { perQueryWeight: 1, minimum: 3, sufficient: 10 };

export interface TopicMatch {
  topic: Topic;
  score: number;
  isConfident: boolean;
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
  if (!isArticle(topic) && cropIds.length > 0) return CROP_FACTORS.matching;
  if (!isArticle(topic) && topic.requiresCrop) return 0;
  if (topic.cropIds.length === 0) return CROP_FACTORS.general;
  if (cropIds.length === 0) return CROP_FACTORS.unnamed;
  return cropIds.some((cropId) => topic.cropIds.includes(cropId))
    ? CROP_FACTORS.matching
    : CROP_FACTORS.different;
}

/** A description of a problem often mentions watering or planting, so a computed topic must explain most of the query. */
function getCoverageFactor({ topic, strengthByTerm }: IndexedTopic, { terms }: Query): number {
  if (isArticle(topic)) return 1;
  return Math.sqrt(sumTermWeights(terms.filter((term) => strengthByTerm.has(term))) / sumTermWeights(terms));
}

function scoreTopic(indexedTopic: IndexedTopic, query: Query): number {
  const { topic, questions, strengthByTerm, termPairs } = indexedTopic;
  const termScore = query.terms.reduce(
    (sum, term) => sum + getTermWeight(term) * (strengthByTerm.get(term) ?? 0),
    0,
  );
  const questionScore = Math.max(...questions.map((terms) => scoreQuestion(terms, query)));
  const pairScore =
    listTermPairs(query.terms).filter((pair) => termPairs.has(pair)).length * ADJACENT_PAIR_SCORE;
  return (
    (termScore + questionScore + pairScore) *
    getCropFactor(topic, query) *
    getCoverageFactor(indexedTopic, query)
  );
}

/** Returns the matching topics, best first. */
export function searchTopics(query: Query): TopicMatch[] {
  const { perQueryWeight, minimum, sufficient } = CONFIDENT_SCORE;
  const confidentScore = Math.min(
    Math.max(sumTermWeights(query.terms) * perQueryWeight, minimum),
    sufficient,
  );
  return findCandidateTopics(query.terms)
    .map((candidate) => {
      const score = scoreTopic(candidate, query);
      return { topic: candidate.topic, score, isConfident: score >= confidentScore };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}
