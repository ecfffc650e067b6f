import type { Pairing } from '@plotling/core/catalogue/pairings';

export type Relation = Pairing['relation'];

export const RELATION_MARKERS = {
  antagonist: { icon: 'warning', tone: 'danger' },
  companion: { icon: 'heart', tone: 'primary' },
} as const;
