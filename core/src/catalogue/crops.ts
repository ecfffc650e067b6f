// SCAFFOLD: the catalogue JSON replaces this data; the exported signatures stay.
import type { Crop } from './cropSchema';

const ROWS = [
  ['tomato', 1, 150, 60, true],
  ['basil', 4, 45, 30, true],
  ['potato', 1, 60, 90, true],
  ['pepper', 1, 70, 70, true],
  ['eggplant', 1, 90, 75, true],
  ['marigold', 4, 30, 50, true],
  ['carrot', 16, 30, 70, false],
  ['lettuce', 4, 25, 45, false],
  ['onion', 9, 45, 100, false],
  ['pea', 8, 120, 60, false],
  ['radish', 16, 15, 25, false],
  ['strawberry', 4, 20, 90, false],
] as const;

export const CROPS: readonly Crop[] = ROWS.map(
  ([id, plantsPerCell, heightCm, daysToMaturity, frostTender]) => ({
    id,
    name: id.charAt(0).toUpperCase() + id.slice(1),
    pluralName: id,
    regionalNames: [],
    type: 'vegetable',
    family: 'nightshade',
    lifecycle: id === 'strawberry' ? 'perennial' : 'annual',
    difficulty: 'easy',
    zoneMin: 3,
    zoneMax: 11,
    sowWindows: [{ kind: 'sowOutdoors', anchor: 'lastFrost', startWeeksFromLastFrost: 0, endWeeks: 6 }],
    temperatureRangeC: { min: 10, max: 28 },
    daysToMaturity,
    harvestMonths: id === 'strawberry' ? [6, 7] : [],
    dormantMonths: id === 'strawberry' ? [12, 1, 2] : [],
    frostTender,
    feedIntervalDays: 14,
    waterNeed: 'medium',
    sunNeed: 'full',
    startsFrom: frostTender ? 'seedling' : 'seed',
    sowingDepthCm: 1,
    spacingCm: 30,
    plantsPerCell,
    heightCm,
    needsSupport: false,
    varieties: [],
    guidance: { planting: '', care: '', ripeness: '' },
    companions: id === 'tomato' ? ['basil'] : id === 'basil' ? ['tomato'] : [],
    antagonists: id === 'tomato' ? ['potato'] : id === 'potato' ? ['tomato'] : [],
    pests: [],
  }),
);

const CROPS_BY_ID = new Map(CROPS.map((crop) => [crop.id, crop]));

export function isCropId(value: string): boolean {
  return CROPS_BY_ID.has(value);
}

export function getCrop(cropId: string): Crop {
  const crop = CROPS_BY_ID.get(cropId);
  if (!crop) throw new Error(`cropId "${cropId}" is not in the catalogue`);
  return crop;
}
