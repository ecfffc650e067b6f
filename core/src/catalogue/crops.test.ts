import { describe, expect, it } from 'vitest';
import { cropRecordSchema } from './cropSchema';
import { CROPS, getCrop } from './crops';
import { getFamilyName } from './families';

function findCropIds(predicate) {
  return CROPS.filter(predicate).map(({ id }) => id);
}

describe('crop catalogue', () => {
  it('holds at least 100 crops', () => {
    expect(CROPS.length).toBeGreaterThanOrEqual(100);
  });

  it('matches the schema', () => {
    const records = CROPS.map(({ companions, antagonists, pests, ...record }) => record);

    expect(cropRecordSchema.array().safeParse(records).error).toBeUndefined();
  });

  it('has unique ids', () => {
    expect(new Set(CROPS.map(({ id }) => id)).size).toBe(CROPS.length);
  });

  it('gives harvest months to perennials and to no other crop', () => {
    expect(findCropIds((crop) => crop.harvestMonths.length > 0)).toEqual(
      findCropIds((crop) => crop.lifecycle === 'perennial'),
    );
  });

  it('gives no dormant months to an annual', () => {
    expect(findCropIds((crop) => crop.lifecycle === 'annual' && crop.dormantMonths.length > 0)).toEqual([]);
  });

  it('ends every window after its start', () => {
    const hasReversedWindow = (crop) =>
      crop.sowWindows.some((window) => window.endWeeks <= window.startWeeksFromLastFrost);

    expect(findCropIds(hasReversedWindow)).toEqual([]);
  });

  it('gives each crop exactly one outdoor kind', () => {
    const countOutdoorKinds = (crop) =>
      new Set(crop.sowWindows.map(({ kind }) => kind).filter((kind) => kind !== 'sowIndoors')).size;

    expect(findCropIds((crop) => countOutdoorKinds(crop) !== 1)).toEqual([]);
  });

  it('lists a pest for every crop', () => {
    expect(findCropIds((crop) => crop.pests.length === 0)).toEqual([]);
  });

  it('keeps measurements out of the guidance', () => {
    const measurement = /\b\d|°|\b(inch(es)?|(centi|milli)?metres?|litres?|gallons?|degrees)\b/;

    expect(findCropIds((crop) => measurement.test(Object.values(crop.guidance).join(' ')))).toEqual([]);
  });

  it('repeats no guidance between crops', () => {
    const texts = CROPS.flatMap((crop) => Object.values(crop.guidance));

    expect(new Set(texts).size).toBe(texts.length);
  });
});

describe('getCrop', () => {
  it('names an unknown id in its error', () => {
    expect(() => getCrop('triffid')).toThrow('cropId "triffid" is not in the catalogue');
  });
});

describe('getFamilyName', () => {
  it('names a family after a familiar member', () => {
    expect(getFamilyName(getCrop('radish').family)).toBe('cabbage family');
  });
});
