import { describe, expect, it } from 'vitest';
import { getCrop, isCropId } from './crops';
import pairingRules from './data/pairings.json' with { type: 'json' };
import { findPairing, getPairingGroups } from './pairings';
import { pairingRuleSchema } from './pairingSchema';

const pairs = pairingRules.flatMap(({ cropIds, otherCropIds }) =>
  cropIds.flatMap((cropId) => otherCropIds.map((otherCropId) => [cropId, otherCropId].sort())),
);

describe('pairing rules', () => {
  it('match the schema', () => {
    expect(pairingRuleSchema.array().safeParse(pairingRules).error).toBeUndefined();
  });

  it('name only catalogue crops', () => {
    expect(pairs.flat().filter((cropId) => !isCropId(cropId))).toEqual([]);
  });

  it('define each pair once', () => {
    const keys = pairs.map((pair) => pair.join());

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('pair no crop with itself', () => {
    expect(pairs.filter(([cropId, otherCropId]) => cropId === otherCropId)).toEqual([]);
  });

  it('supply the companions and antagonists of a crop', () => {
    expect(getCrop('tomato')).toMatchObject({
      companions: expect.arrayContaining(['basil']),
      antagonists: expect.arrayContaining(['potato', 'fennel']),
    });
  });
});

describe('findPairing', () => {
  it.each([
    ['tomato', 'potato'],
    ['potato', 'tomato'],
  ])('returns the reason and basis for %s and %s', (cropId, otherCropId) => {
    expect(findPairing(cropId, otherCropId)).toEqual({
      relation: 'antagonist',
      basis: 'evidence',
      reason: 'Tomato and potato share blight.',
    });
  });

  it('returns null for a neutral pair', () => {
    expect(findPairing('tomato', 'radish')).toBeNull();
  });
});

describe('getPairingGroups', () => {
  it('groups the partners that share a reason', () => {
    expect(getPairingGroups('potato', 'antagonist')[0].partnerIds).toEqual(['tomato', 'cherry-tomato']);
  });
});
