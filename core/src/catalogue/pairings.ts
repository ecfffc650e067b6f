import pairingRules from './data/pairings.json' with { type: 'json' };
import type { PairingRule } from './pairingSchema';

export type Pairing = Pick<PairingRule, 'relation' | 'basis' | 'reason'>;

type PairingIndex = Map<string, Map<string, Pairing>>;

function indexPairings(rules: PairingRule[]): PairingIndex {
  const index: PairingIndex = new Map();

  function addPairings(cropIds: string[], partnerIds: string[], pairing: Pairing): void {
    for (const cropId of cropIds) {
      const pairingsByPartnerId = index.get(cropId) ?? new Map<string, Pairing>();
      for (const partnerId of partnerIds) pairingsByPartnerId.set(partnerId, pairing);
      index.set(cropId, pairingsByPartnerId);
    }
  }

  for (const { cropIds, otherCropIds, ...pairing } of rules) {
    addPairings(cropIds, otherCropIds, pairing);
    addPairings(otherCropIds, cropIds, pairing);
  }
  return index;
}

const PAIRING_RULES = pairingRules as PairingRule[];
const PAIRING_INDEX = indexPairings(PAIRING_RULES);

/** Symmetric and O(1). Returns null for a neutral pair. */
export function findPairing(cropId: string, otherCropId: string): Pairing | null {
  return PAIRING_INDEX.get(cropId)?.get(otherCropId) ?? null;
}

export function getPartnerIds(cropId: string, relation: Pairing['relation']): string[] {
  const partnerIds = [...(PAIRING_INDEX.get(cropId)?.keys() ?? [])];
  return partnerIds.filter((partnerId) => findPairing(cropId, partnerId)?.relation === relation);
}

export interface PairingGroup extends Pairing {
  partnerIds: string[];
}

/** Returns the partners of `cropId`, grouped by their shared reason. */
export function getPairingGroups(cropId: string, relation: Pairing['relation']): PairingGroup[] {
  const rules = PAIRING_RULES.filter((rule) => rule.relation === relation);
  return rules.flatMap(({ cropIds, otherCropIds, ...pairing }) => {
    if (cropIds.includes(cropId)) return [{ ...pairing, partnerIds: otherCropIds }];
    return otherCropIds.includes(cropId) ? [{ ...pairing, partnerIds: cropIds }] : [];
  });
}
