import { CROPS } from '@plotling/core/catalogue/crops';
import { correctSpelling } from './correctSpelling';
import { VOCABULARY } from './knowledgeBase';
import { stemWords } from './stemWords';

const MAXIMUM_PHRASE_WORD_COUNT = 3;

export interface Query {
  /** Distinct stems, without stop words and crop names, and with synonyms merged. */
  terms: string[];
  cropIds: string[];
}

/** A stop word has neither field. */
interface Token {
  term?: string;
  cropId?: string;
}

function indexPhrases(): Map<string, Token> {
  const tokens = new Map<string, Token>();
  const addPhrases = (phrases: string[], token: Token): void =>
    phrases.forEach((phrase) => tokens.set(stemWords(phrase).join(' '), token));

  addPhrases(VOCABULARY.stopWords, {});
  for (const { id, name, pluralName, regionalNames } of CROPS)
    addPhrases([name, pluralName, ...regionalNames], { cropId: id });
  for (const [alias, cropId] of Object.entries(VOCABULARY.cropAliases)) addPhrases([alias], { cropId });
  for (const [word, synonyms] of Object.entries(VOCABULARY.synonyms))
    addPhrases([word, ...synonyms], { term: stemWords(word).join(' ') });
  return tokens;
}

const TOKEN_BY_PHRASE = indexPhrases();

/** Reads the longest known phrase at the start of `stems`, or else one word. */
function readToken(stems: string[]): { token: Token; wordCount: number } {
  for (let wordCount = stems.length; wordCount > 0; wordCount--) {
    const token = TOKEN_BY_PHRASE.get(stems.slice(0, wordCount).join(' '));
    if (token) return { token, wordCount };
  }
  return { token: { term: stems[0] }, wordCount: 1 };
}

export function parseQuery(text: string): Query {
  const stems = stemWords(text).map(correctSpelling);
  const tokens: Token[] = [];
  for (let index = 0; index < stems.length;) {
    const { token, wordCount } = readToken(stems.slice(index, index + MAXIMUM_PHRASE_WORD_COUNT));
    // In "no tomatoes", the crop's name means its fruit.
    if (token.cropId && tokens.at(-1)?.term === 'not') tokens.push({ term: 'fruit' });
    if (token.term || token.cropId) tokens.push(token);
    index += wordCount;
  }
  return {
    terms: [...new Set(tokens.flatMap(({ term }) => term ?? []))],
    cropIds: [...new Set(tokens.flatMap(({ cropId }) => cropId ?? []))],
  };
}
