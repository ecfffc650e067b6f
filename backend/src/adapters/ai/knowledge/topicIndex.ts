import { isArticle, TOPICS, VOCABULARY, type Topic } from './knowledgeBase';
import { parseQuery, parseTerms } from './parseQuery';

/** The parts of a term's strength in a topic. `frequency` is multiplied by the logarithm of the term's count. */
const TERM_STRENGTHS = { anywhere: 0.5, inQuestion: 1.2, frequency: 0.55 };
/** What a topic adds to a term's document frequency when none of its phrasings has the term. */
const INCIDENTAL_FREQUENCY = 0.3;
const TERM_WEIGHTS = { weak: 1, unindexed: 2.5, maximum: 5 };
const WEIGHT_FACTORS = { context: 0.7, symptom: 1.2 };

const WEAK_TERMS = new Set(parseTerms(VOCABULARY.weakWords));
const CONTEXT_TERMS = new Set(parseTerms(VOCABULARY.contextWords));
export const SYMPTOM_TERMS = new Set(parseTerms(VOCABULARY.symptomWords));

export interface IndexedTopic {
  topic: Topic;
  /** The terms of the title and of each phrasing. */
  phrasings: string[][];
  termPairs: Set<string>;
}

interface Posting {
  indexedTopic: IndexedTopic;
  strength: number;
  isInPhrasing: boolean;
}

/** Returns each pair of adjacent terms. */
export function listTermPairs(terms: string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
}

function parseEach(texts: string[]): string[][] {
  return texts.map((text) => parseQuery(text).terms);
}

function indexTopic(topic: Topic): Map<string, Posting> {
  const phrasings = parseEach([topic.title, ...topic.phrasings]);
  const phrasingTerms = phrasings.flat();
  const questionTerms = [
    ...phrasingTerms,
    ...parseEach(topic.examples).flat(),
    ...parseTerms(topic.keywords),
  ];
  const answerTerms = isArticle(topic) ? parseEach([topic.verdict, topic.text]).flat() : [];
  const terms = [...questionTerms, ...answerTerms];
  const indexedTopic = { topic, phrasings, termPairs: new Set(phrasings.flatMap(listTermPairs)) };

  const postingByTerm = new Map<string, Posting>();
  for (const term of new Set(terms)) {
    const termCount = terms.filter((otherTerm) => otherTerm === term).length;
    const strength =
      TERM_STRENGTHS.anywhere +
      (questionTerms.includes(term) ? TERM_STRENGTHS.inQuestion : 0) +
      TERM_STRENGTHS.frequency * Math.log(1 + termCount);
    postingByTerm.set(term, { indexedTopic, strength, isInPhrasing: phrasingTerms.includes(term) });
  }
  return postingByTerm;
}

function buildInvertedIndex(): Map<string, Posting[]> {
  const postingsByTerm = new Map<string, Posting[]>();
  for (const topic of TOPICS) {
    for (const [term, posting] of indexTopic(topic))
      postingsByTerm.set(term, [...(postingsByTerm.get(term) ?? []), posting]);
  }
  return postingsByTerm;
}

function calculateTermWeight(term: string, postings: Posting[]): number {
  if (WEAK_TERMS.has(term)) return TERM_WEIGHTS.weak;
  const documentFrequency = postings.reduce(
    (sum, { isInPhrasing }) => sum + (isInPhrasing ? 1 : INCIDENTAL_FREQUENCY),
    0,
  );
  const weight = Math.min(Math.log(1 + TOPICS.length / documentFrequency), TERM_WEIGHTS.maximum);
  if (CONTEXT_TERMS.has(term)) return weight * WEIGHT_FACTORS.context;
  return SYMPTOM_TERMS.has(term) ? weight * WEIGHT_FACTORS.symptom : weight;
}

const POSTINGS_BY_TERM = buildInvertedIndex();
const WEIGHT_BY_TERM = new Map(
  [...POSTINGS_BY_TERM].map(([term, postings]) => [term, calculateTermWeight(term, postings)]),
);

export function getPostings(term: string): Posting[] {
  return POSTINGS_BY_TERM.get(term) ?? [];
}

/** Returns the inverse document frequency of `term`, adjusted by the vocabulary's word lists. */
export function getTermWeight(term: string): number {
  return WEIGHT_BY_TERM.get(term) ?? TERM_WEIGHTS.unindexed;
}
