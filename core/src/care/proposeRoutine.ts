import { getCrop } from '../catalogue/crops';
import type { Crop } from '../catalogue/cropSchema';
import type { Bed } from '../contracts/beds';
import type { CareTaskInput } from '../contracts/care';
import type { Climate } from '../contracts/climate';
import { getMonth, type LocalDate } from '../dates/localDate';

const WATER_INTERVAL_DAYS_BY_NEED = { high: 2, medium: 3, low: 5 } as const;
const WARM_MONTH_MAXIMUM_C = 27;
const EMPTY_BED_FEED_INTERVAL_DAYS = 21;
const PEST_CHECK_INTERVAL_DAYS = 7;

function proposeWaterInterval(crops: Crop[], bed: Bed, climate: Climate, today: LocalDate): number {
  const cropIntervals = crops.map(({ waterNeed }) => WATER_INTERVAL_DAYS_BY_NEED[waterNeed]);
  const intervalDays = crops.length > 0 ? Math.min(...cropIntervals) : WATER_INTERVAL_DAYS_BY_NEED.medium;
  const isWarmMonth = (climate.monthlyNormals.maxC[getMonth(today) - 1] ?? 0) >= WARM_MONTH_MAXIMUM_C;
  return intervalDays - (isWarmMonth ? 1 : 0) + (bed.sunClass === 'shade' ? 1 : 0);
}

function proposeFeedInterval(crops: Crop[]): number {
  if (crops.length === 0) return EMPTY_BED_FEED_INTERVAL_DAYS;
  return Math.min(...crops.map(({ feedIntervalDays }) => feedIntervalDays));
}

/** Returns one whole-bed task of each type, at the interval of the bed's most demanding crop. */
export function proposeRoutine(bed: Bed, climate: Climate, today: LocalDate): Omit<CareTaskInput, 'id'>[] {
  const crops = bed.plants.map(({ cropId }) => getCrop(cropId));
  return [
    { type: 'water', plantId: null, intervalDays: proposeWaterInterval(crops, bed, climate, today) },
    { type: 'feed', plantId: null, intervalDays: proposeFeedInterval(crops) },
    { type: 'pestCheck', plantId: null, intervalDays: PEST_CHECK_INTERVAL_DAYS },
  ];
}
