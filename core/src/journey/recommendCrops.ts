import { getPlantingWindows, type PlantingWindow } from '../calendar/plantingWindows';
import { CROPS } from '../catalogue/crops';
import type { Crop } from '../catalogue/cropSchema';
import type { SunClass } from '../contracts/beds';
import type { Climate } from '../contracts/climate';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { hasEnoughSun } from './sunClass';

export interface PlantingSchedule {
  /** The current or next window in which the crop can go into the bed. */
  outdoorWindow: PlantingWindow;
  /** The current or next indoor sowing that precedes `outdoorWindow`. */
  indoorWindow: PlantingWindow | null;
  canPlantNow: boolean;
}

export interface CropRecommendation extends PlantingSchedule {
  crop: Crop;
  hasEnoughSun: boolean;
}

/** Widely sold and widely eaten. Without this list, fast but obscure greens would fill the top ranks. */
const STAPLE_CROP_IDS = new Set([
  'basil',
  'beet',
  'bush-bean',
  'carrot',
  'cherry-tomato',
  'cucumber',
  'garlic',
  'kale',
  'lettuce',
  'pea',
  'radish',
  'spinach',
  'swiss-chard',
  'tomato',
  'zucchini',
]);

/** Penalties are in days, so that they add to the days until the first harvest. */
const PENALTY_DAYS = {
  difficulty: { easy: 0, moderate: 30, hard: 120 },
  notStaple: 50,
  flower: 30,
  tooLittleSun: 200,
} as const;

/** Returns null when the crop has no outdoor window in `climate`. */
export function getPlantingSchedule(crop: Crop, climate: Climate, today: LocalDate): PlantingSchedule | null {
  const windows = getPlantingWindows(crop, climate, today);
  const outdoorWindow = windows.find(({ kind }) => kind !== 'sowIndoors');
  if (!outdoorWindow) return null;
  const indoorWindow = windows.find(
    ({ kind, startDate }) => kind === 'sowIndoors' && startDate < outdoorWindow.startDate,
  );
  return { outdoorWindow, indoorWindow: indoorWindow ?? null, canPlantNow: outdoorWindow.startDate <= today };
}

/** A lower cost ranks higher. */
function getRankingCost(recommendation: CropRecommendation, today: LocalDate): number {
  const { crop, outdoorWindow } = recommendation;
  return (
    Math.max(0, countDaysBetween(today, outdoorWindow.startDate)) +
    crop.daysToMaturity +
    PENALTY_DAYS.difficulty[crop.difficulty] +
    (STAPLE_CROP_IDS.has(crop.id) ? 0 : PENALTY_DAYS.notStaple) +
    (crop.type === 'flower' ? PENALTY_DAYS.flower : 0) +
    (recommendation.hasEnoughSun ? 0 : PENALTY_DAYS.tooLittleSun)
  );
}

/**
 * Returns the crops that suit `climate`, best for a beginner first. Crops that can go outdoors on
 * `today` precede those that are coming up. Full-sun crops are omitted for a bed in shade.
 */
export function recommendCrops(climate: Climate, today: LocalDate, sunClass: SunClass): CropRecommendation[] {
  return CROPS.filter((crop) => sunClass !== 'shade' || crop.sunNeed !== 'full')
    .flatMap((crop) => {
      const schedule = getPlantingSchedule(crop, climate, today);
      return schedule ? [{ crop, ...schedule, hasEnoughSun: hasEnoughSun(sunClass, crop.sunNeed) }] : [];
    })
    .sort(
      (first, second) =>
        Number(second.canPlantNow) - Number(first.canPlantNow) ||
        getRankingCost(first, today) - getRankingCost(second, today),
    );
}
