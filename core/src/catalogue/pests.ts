// SCAFFOLD: the exported signatures stay.
import type { Climate } from '../contracts/climate';

export interface Pest {
  id: string;
  name: string;
  /** The lower-case form for running text: "aphids". */
  pluralName: string;
  signs: string;
  hostCropIds: string[];
  /** Least toxic first. */
  controls: string[];
}

export const PESTS: readonly Pest[] = [
  { id: 'aphid', name: 'Aphid', pluralName: 'aphids', signs: '', hostCropIds: ['lettuce'], controls: [] },
];

export function getPest(pestId: string): Pest {
  const pest = PESTS.find(({ id }) => id === pestId);
  if (!pest) throw new Error(`pestId "${pestId}" is not in the catalogue`);
  return pest;
}

/** Returns the consecutive local months (1 to 12), in order, in which `pest` is active. The run may cross New Year. */
export function getPestActiveMonths(_pest: Pest, _climate: Pick<Climate, 'zone' | 'lat'>): number[] {
  return [5, 6, 7];
}
