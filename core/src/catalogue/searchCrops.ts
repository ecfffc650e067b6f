import MiniSearch from 'minisearch';
import type { Crop } from './cropSchema';
import { CROPS, getCrop } from './crops';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const REGIONAL_NAME_WEIGHT = 0.1;
/** The allowed edit distance, as a fraction of the length of a term. */
const TYPO_TOLERANCE = 0.25;

let searchIndex: MiniSearch<Crop> | undefined;

function normaliseText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').trim().toLowerCase();
}

function createSearchIndex(): MiniSearch<Crop> {
  const index = new MiniSearch<Crop>({
    fields: ['name', 'pluralName', 'regionalNames'],
    processTerm: normaliseText,
    searchOptions: { prefix: true, combineWith: 'AND', boost: { regionalNames: REGIONAL_NAME_WEIGHT } },
  });
  index.addAll(CROPS);
  return index;
}

function hasExactName(crop: Crop, normalisedQuery: string): boolean {
  return [crop.name, crop.pluralName, ...crop.regionalNames].some(
    (name) => normaliseText(name) === normalisedQuery,
  );
}

/** Matches names, regional names, prefixes and typos, best first. A blank query returns every crop. */
export function searchCrops(query: string): readonly Crop[] {
  const normalisedQuery = normaliseText(query);
  if (normalisedQuery === '') return CROPS;

  searchIndex ??= createSearchIndex();
  const prefixResults = searchIndex.search(normalisedQuery);
  const results =
    prefixResults.length > 0 ? prefixResults : searchIndex.search(normalisedQuery, { fuzzy: TYPO_TOLERANCE });
  const crops = results.map(({ id }) => getCrop(id));
  const exactMatches = crops.filter((crop) => hasExactName(crop, normalisedQuery));
  return [...new Set([...exactMatches, ...crops])];
}
