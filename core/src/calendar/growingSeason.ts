import { countGrowingDays, DAYS_PER_YEAR, getDayOfYear } from '../climate/frostDates';
import type { Climate, MonthlyNormals } from '../contracts/climate';
import { getDayIndex, MONTHS_PER_YEAR, type DayRange } from './dayRange';

/** Below this daily mean, most crops barely grow. */
const GROWTH_THRESHOLD_C = 10;
/** From this daily mean, summer limits planting more than frost does. */
const HOT_SUMMER_THRESHOLD_C = 31;
/** The nominal spring and autumn of a mild climate, in days from its coldest day. */
const MILD_SPRING_OFFSET_DAYS = 45;
const MILD_AUTUMN_OFFSET_DAYS = 290;

export interface GrowingSeason {
  /** The normal daily mean temperature by day index. */
  dailyMeansC: number[];
  coldestMeanC: number;
  warmestMeanC: number;
  /** Null in a frost-free climate. */
  frostFreeRange: DayRange | null;
  /** True where there is no frost, crops grow all winter, or summer is very hot. */
  isMild: boolean;
  /** The days from which the catalogue's `lastFrost` and `firstFrost` offsets count. */
  anchorRange: DayRange;
}

export function getMeanTemperature(dailyMeansC: number[], day: number): number {
  return dailyMeansC[getDayIndex(day)] ?? NaN;
}

/** Returns the first to the last day of `range` with a mean of at least `minimumC`, or null if there is none. */
export function findWarmRange(dailyMeansC: number[], range: DayRange, minimumC: number): DayRange | null {
  let { startDay, endDay } = range;
  while (startDay <= endDay && getMeanTemperature(dailyMeansC, startDay) < minimumC) startDay++;
  while (endDay > startDay && getMeanTemperature(dailyMeansC, endDay) < minimumC) endDay--;
  return startDay <= endDay ? { startDay, endDay } : null;
}

/** Interpolates linearly between the middles of adjacent months. */
function interpolateDailyMeans({ minC, maxC }: MonthlyNormals): number[] {
  const monthlyMeansC = minC.map((minimumC, monthIndex) => (minimumC + (maxC[monthIndex] ?? NaN)) / 2);
  return Array.from({ length: DAYS_PER_YEAR }, (_, dayIndex) => {
    const monthPosition = (dayIndex * MONTHS_PER_YEAR) / DAYS_PER_YEAR - 0.5;
    const monthIndex = Math.floor(monthPosition);
    const previousC = monthlyMeansC.at(monthIndex) ?? NaN;
    const nextC = monthlyMeansC[(monthIndex + 1) % MONTHS_PER_YEAR] ?? NaN;
    return previousC + (nextC - previousC) * (monthPosition - monthIndex);
  });
}

function getFrostFreeRange(climate: Climate): DayRange | null {
  if (climate.lastFrostDate === null || climate.firstFrostDate === null) return null;
  const startDay = getDayOfYear(climate.lastFrostDate);
  return { startDay, endDay: startDay + countGrowingDays(climate) };
}

function calculateGrowingSeason(climate: Climate): GrowingSeason {
  const dailyMeansC = interpolateDailyMeans(climate.monthlyNormals);
  const coldestMeanC = Math.min(...dailyMeansC);
  const warmestMeanC = Math.max(...dailyMeansC);
  const frostFreeRange = getFrostFreeRange(climate);
  const season = { dailyMeansC, coldestMeanC, warmestMeanC, frostFreeRange };

  if (frostFreeRange && coldestMeanC < GROWTH_THRESHOLD_C && warmestMeanC < HOT_SUMMER_THRESHOLD_C) {
    // Near the sea, frosts end long before growth starts, and return long after it stops.
    const anchorRange = findWarmRange(dailyMeansC, frostFreeRange, GROWTH_THRESHOLD_C) ?? frostFreeRange;
    return { ...season, isMild: false, anchorRange };
  }
  const coldestDay = dailyMeansC.indexOf(coldestMeanC) + 1;
  const anchorRange = {
    startDay: coldestDay + MILD_SPRING_OFFSET_DAYS,
    endDay: coldestDay + MILD_AUTUMN_OFFSET_DAYS,
  };
  return { ...season, isMild: true, anchorRange };
}

const seasonByClimate = new WeakMap<Climate, GrowingSeason>();

/** Memoised by the identity of `climate`, so a pass over the catalogue calculates it once. */
export function getGrowingSeason(climate: Climate): GrowingSeason {
  const season = seasonByClimate.get(climate) ?? calculateGrowingSeason(climate);
  seasonByClimate.set(climate, season);
  return season;
}
