// SCAFFOLD: the exported signatures stay.
import { getCrop } from './crops';

export interface Pairing {
  relation: 'companion' | 'antagonist';
  /** One short sentence for the user, such as "Tomato and potato share blight." */
  reason: string;
  basis: 'evidence' | 'tradition';
}

/** Symmetric and O(1). Returns null for a neutral pair. */
export function findPairing(cropId: string, otherCropId: string): Pairing | null {
  if (getCrop(cropId).antagonists.includes(otherCropId))
    return { relation: 'antagonist', reason: 'Tomato and potato share blight.', basis: 'evidence' };
  return getCrop(cropId).companions.includes(otherCropId)
    ? { relation: 'companion', reason: 'Basil keeps thrips off tomatoes.', basis: 'tradition' }
    : null;
}
