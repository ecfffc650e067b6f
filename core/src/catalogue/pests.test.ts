import { describe, expect, it } from 'vitest';
import { getCrop, isCropId } from './crops';
import { getPest, getPestActiveMonths, occursInRegion, PESTS } from './pests';
import { pestSchema } from './pestSchema';

describe('pest catalogue', () => {
  it('holds at least 30 distinct pests', () => {
    expect(new Set(PESTS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(30);
  });

  it('matches the schema', () => {
    expect(pestSchema.array().safeParse(PESTS).error).toBeUndefined();
  });

  it('names only catalogue crops as hosts', () => {
    expect(PESTS.flatMap(({ hostCropIds }) => hostCropIds).filter((cropId) => !isCropId(cropId))).toEqual([]);
  });

  it('supplies the pests of a crop', () => {
    expect(getCrop('tomato').pests).toContain('tomato-hornworm');
  });
});

describe('getPestActiveMonths', () => {
  it.each([
    ['5b', [7, 8]],
    ['6a', [6, 7, 8, 9]],
    ['10a', [4, 5, 6, 7, 8, 9, 10]],
  ])('returns the months of zone %s', (zone, expectedMonths) => {
    expect(getPestActiveMonths(getPest('tomato-hornworm'), { zone, lat: 40 })).toEqual(expectedMonths);
  });

  it('shifts by six months, across New Year, in the southern hemisphere', () => {
    expect(getPestActiveMonths(getPest('tomato-hornworm'), { zone: '8b', lat: -35 })).toEqual([12, 1, 2, 3]);
  });
});

describe('occursInRegion', () => {
  it.each([
    ['squash-bug', 'America/Chicago', true],
    ['squash-bug', 'Europe/London', false],
    ['aphid', 'Europe/London', true],
  ])('for %s in %s is %s', (pestId, timeZone, expected) => {
    expect(occursInRegion(getPest(pestId), { timeZone })).toBe(expected);
  });
});
