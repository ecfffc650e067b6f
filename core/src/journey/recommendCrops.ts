import { CROPS } from '../catalogue/crops';
import type { Crop } from '../catalogue/cropSchema';
import type { SunClass } from '../contracts/beds';
import type { Climate } from '../contracts/climate';
import type { LocalDate } from '../dates/localDate';
import { countDaysUntilPlanting, getPlantingSchedule, type PlantingSchedule } from './plantingSchedule';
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

/** Returns how little `crop` suits a beginner, whatever the date and the bed. A lower cost ranks higher. */
export function getBeginnerCost(crop: Crop): number {
  return (
    crop.daysToMaturity +
    PENALTY_DAYS.difficulty[crop.difficulty] +
    (STAPLE_CROP_IDS.has(crop.id) ? 0 : PENALTY_DAYS.notStaple) +
    (crop.type === 'flower' ? PENALTY_DAYS.flower : 0)
  );
}

function getRankingCost(recommendation: CropRecommendation, climate: Climate, today: LocalDate): number {
  return (
    getBeginnerCost(recommendation.crop) +
    countDaysUntilPlanting(recommendation.crop.id, climate, today) +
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
        getRankingCost(first, climate, today) - getRankingCost(second, climate, today),
    );
}
