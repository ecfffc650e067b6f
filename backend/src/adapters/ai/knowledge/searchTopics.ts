import { getCrop } from '@plotling/core/catalogue/crops';
import { isArticle, VOCABULARY, type Topic } from './knowledgeBase';
import { parseTerms, type Query } from './parseQuery';
import { getPostings, getTermWeight, listTermPairs, SYMPTOM_TERMS, type IndexedTopic } from './topicIndex';

// These scores and the term strengths in topicIndex.ts are calibrated together against CONFIDENT_SCORE.
const FULL_PHRASING_SCORE = 3;
const ADJACENT_PAIR_SCORE = 1.8;
/** By how a topic's crops relate to those of the query. */
const CROP_SCORES = { matching: 2.9, computed: 2, unnamed: -2.5, different: -3.5 };
/** By the evidence that the query is about gardening. */
const DOMAIN_SCORES = { crop: 0.6, gardenWord: 0, none: -1.3 };
/** Word scores are divided by the query's total weight to this power, or a long question would match by chance. */
const QUERY_NORM_EXPONENT = 0.4;
/** Below this score, the best topic is wrong about as often as it is right. */
export const CONFIDENT_SCORE = 6.4;

const CANDIDATE_COUNT = 25;
const PLANT_PART_TERMS = parseTerms(VOCABULARY.plantParts);
const HARVESTED_PART_TERMS = parseTerms(['leaf', 'fruit', 'root']);

export interface TopicMatch {
  topic: Topic;
  score: number;
}

interface Candidate {
  indexedTopic: IndexedTopic;
  score: number;
}

function sumTermWeights(terms: string[]): number {
  return terms.reduce((sum, term) => sum + getTermWeight(term), 0);
}

function getDomainScore({ cropIds, hasGardenWord }: Query): number {
  if (cropIds.length > 0) return DOMAIN_SCORES.crop;
  return hasGardenWord ? DOMAIN_SCORES.gardenWord : DOMAIN_SCORES.none;
}

/** A description of a symptom often mentions watering or planting, so a computed topic gains nothing from its crop. */
function getCropScore(topic: Topic, cropIds: string[], hasSymptom: boolean): number {
  if (!isArticle(topic)) return cropIds.length > 0 && !hasSymptom ? CROP_SCORES.computed : 0;
  if (topic.cropIds.length === 0) return 0;
  if (cropIds.length === 0) return CROP_SCORES.unnamed;
  return cropIds.some((cropId) => topic.cropIds.includes(cropId))
    ? CROP_SCORES.matching
    : CROP_SCORES.different;
}

/** "Spots on my tomatoes" can mean the leaves or the fruit, and a question about basil is about a herb. */
function listImpliedTerms({ terms, cropIds }: Query): string[] {
  const isPartImplied = cropIds.length > 0 && !terms.some((term) => PLANT_PART_TERMS.includes(term));
  const hasHerb = cropIds.some((cropId) => getCrop(cropId).type === 'herb');
  return [...(isPartImplied ? HARVESTED_PART_TERMS : []), ...(hasHerb ? ['herb'] : [])];
}

/** Returns the share of the weight of `phrasing` that `terms` contain, from 0 to 1. Implied terms are optional. */
function calculateCoverage(phrasing: string[], terms: string[], impliedTerms: string[]): number {
  let sharedWeight = 0;
  let missingWeight = 0;
  for (const term of phrasing) {
    if (terms.includes(term)) sharedWeight += getTermWeight(term);
    else if (!impliedTerms.includes(term)) missingWeight += getTermWeight(term);
  }
  return sharedWeight === 0 ? 0 : sharedWeight / (sharedWeight + missingWeight);
}

/** Returns the best topics by their single terms and their crops. */
function findCandidates({ terms, cropIds }: Query, queryNorm: number): Candidate[] {
  const termScores = new Map<IndexedTopic, number>();
  for (const term of terms) {
    const weight = getTermWeight(term) / queryNorm;
    for (const { indexedTopic, strength } of getPostings(term))
      termScores.set(indexedTopic, (termScores.get(indexedTopic) ?? 0) + weight * strength);
  }

  const hasSymptom = terms.some((term) => SYMPTOM_TERMS.has(term));
  const candidates: Candidate[] = [];
  for (const [indexedTopic, termScore] of termScores) {
    const { topic } = indexedTopic;
    if (isArticle(topic) || !topic.requiresCrop || cropIds.length > 0)
      candidates.push({ indexedTopic, score: termScore + getCropScore(topic, cropIds, hasSymptom) });
  }
  // A typed array sorts without a comparator, which is several times faster than sorting the candidates.
  const minimumScore =
    new Float64Array(candidates.map(({ score }) => score)).sort().at(-CANDIDATE_COUNT) ?? -Infinity;
  return candidates.filter(({ score }) => score >= minimumScore);
}

/** Returns the matching topics, best first. Candidates are reranked by word order and by their closest phrasing. */
export function searchTopics(query: Query): TopicMatch[] {
  const queryNorm = sumTermWeights(query.terms) ** QUERY_NORM_EXPONENT;
  const queryPairs = query.sentences.flatMap(listTermPairs);
  const impliedTerms = listImpliedTerms(query);
  const domainScore = getDomainScore(query);
  return findCandidates(query, queryNorm)
    .map(({ indexedTopic: { topic, phrasings, termPairs }, score }) => {
      const pairCount = queryPairs.filter((pair) => termPairs.has(pair)).length;
      const coverage = Math.max(
        ...phrasings.map((phrasing) => calculateCoverage(phrasing, query.terms, impliedTerms)),
      );
      const phrasingScore = ADJACENT_PAIR_SCORE * pairCount + FULL_PHRASING_SCORE * coverage;
      return { topic, score: score + phrasingScore / queryNorm + domainScore };
    })
    .sort((first, second) => second.score - first.score);
}
