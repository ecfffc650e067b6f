import { CROPS } from '@plotling/core/catalogue/crops';
import SearchableMap from 'minisearch/SearchableMap';
import { TOPICS, VOCABULARY } from './knowledgeBase';
import { stemWords } from './stemWords';

const MINIMUM_LENGTH_FOR_ONE_EDIT = 4;
const MINIMUM_LENGTH_FOR_SUBSTITUTION = 6;
const MINIMUM_LENGTH_FOR_TWO_EDITS = 8;
const MAXIMUM_EDIT_DISTANCE = 2;

function countKnownStems(): SearchableMap<number> {
  const cropNames = CROPS.map(({ name, regionalNames }) => [name, regionalNames]);
  const counts = new SearchableMap<number>();
  for (const stem of stemWords(JSON.stringify([TOPICS, VOCABULARY, cropNames])))
    counts.update(stem, (count = 0) => count + 1);
  return counts;
}

const COUNT_BY_STEM = countKnownStems();

function sortLetters(stem: string): string {
  return stem.split('').sort().join('');
}

/** Short stems get stricter rules, because many unrelated short words differ by one letter. */
function isLikelyTypo(stem: string, knownStem: string, distance: number): boolean {
  if (stem[0] !== knownStem[0]) return false;
  if (stem.length >= MINIMUM_LENGTH_FOR_TWO_EDITS || sortLetters(stem) === sortLetters(knownStem))
    return true;
  return distance === 1 && (stem.length >= MINIMUM_LENGTH_FOR_SUBSTITUTION || knownStem.length > stem.length);
}

/** Returns the nearest, then most frequent, stem in the knowledge base, or `stem` itself when none is near. */
export function correctSpelling(stem: string): string {
  if (stem.length < MINIMUM_LENGTH_FOR_ONE_EDIT || COUNT_BY_STEM.has(stem)) return stem;
  const [nearestMatch] = [...COUNT_BY_STEM.fuzzyGet(stem, MAXIMUM_EDIT_DISTANCE)]
    .map(([knownStem, [count, distance]]) => ({ knownStem, count, distance }))
    .filter(({ knownStem, distance }) => isLikelyTypo(stem, knownStem, distance))
    .sort((first, second) => first.distance - second.distance || second.count - first.count);
  return nearestMatch?.knownStem ?? stem;
}
