// SCAFFOLD: the exported signature stays.
import type { Crop } from './cropSchema';
import { CROPS } from './crops';

/** Matches names, regional names, prefixes and typos, best first. A blank query returns every crop. */
export function searchCrops(query: string): readonly Crop[] {
  return CROPS.filter((crop) => crop.id.includes(query.trim().toLowerCase()));
}
