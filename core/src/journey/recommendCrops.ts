import { CROPS } from '../catalogue/crops';
import type { Crop } from '../catalogue/cropSchema';
import { searchCrops } from '../catalogue/searchCrops';
import type { SunClass } from '../contracts/beds';
import type { Climate } from '../contracts/climate';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { getPlantingSchedule, type PlantingSchedule } from './plantingSchedule';
import { hasEnoughSun } from './sunClass';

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
  'onion',
  'pea',
  'pepper',
  'potato',
  'radish',
  'spinach',
  'strawberry',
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

/** Returns how little `crop` suits a beginner, whatever the date and the bed. A lower cost ranks higher. */
export function getBeginnerCost(crop: Crop): number {
  return (
    crop.daysToMaturity +
    PENALTY_DAYS.difficulty[crop.difficulty] +
    (STAPLE_CROP_IDS.has(crop.id) ? 0 : PENALTY_DAYS.notStaple) +
    (crop.type === 'flower' ? PENALTY_DAYS.flower : 0)
  );
}

/** Every crop, staples first, each group by `getBeginnerCost`. */
export const CROPS_BY_FAMILIARITY = [...CROPS].sort(
  (first, second) =>
    Number(STAPLE_CROP_IDS.has(second.id)) - Number(STAPLE_CROP_IDS.has(first.id)) ||
    getBeginnerCost(first) - getBeginnerCost(second),
);

function getRankingCost(recommendation: CropRecommendation, today: LocalDate): number {
  return (
    getBeginnerCost(recommendation.crop) +
    Math.max(0, countDaysBetween(today, recommendation.outdoorWindow.startDate)) +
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

/** Returns the `recommendations` whose crop matches `query`, best match first. */
export function searchRecommendations(
  recommendations: CropRecommendation[],
  query: string,
): CropRecommendation[] {
  return searchCrops(query).flatMap(({ id }) => recommendations.filter(({ crop }) => crop.id === id));
}
