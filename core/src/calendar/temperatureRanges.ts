import type { Crop } from '../catalogue/cropSchema';
import { DAYS_PER_YEAR } from '../climate/frostDates';
import { getDayIndex, type DayRange } from './dayRange';
import { getMeanTemperature, type GrowingSeason } from './growingSeason';

/** A divisor of 365. Monthly normals support no finer resolution. */
const SAMPLE_INTERVAL_DAYS = 5;
/** Young plants tolerate more heat than a maturing crop, so sowing can start while summer cools. */
const HEAT_TOLERANCE_C = { planting: 9, midGrowth: 5 };
/** A tender crop needs suitable weather for this long after its first harvest. */
const TENDER_HARVEST_DAYS = 14;

function avoidsFrost({ frostFreeRange }: GrowingSeason, plantingDay: number, dayCount: number): boolean {
  if (!frostFreeRange) return true;
  const daysSinceLastFrost = getDayIndex(plantingDay - frostFreeRange.startDay + 1);
  return frostFreeRange.startDay + daysSinceLastFrost + dayCount <= frostFreeRange.endDay;
}

function isSuitablePlantingDay(crop: Crop, season: GrowingSeason, plantingDay: number): boolean {
  const { daysToMaturity, temperatureRangeC } = crop;

  function isInRange(ageDays: number, heatToleranceC: number): boolean {
    const meanC = getMeanTemperature(season.dailyMeansC, plantingDay + ageDays);
    return meanC >= temperatureRangeC.min && meanC <= temperatureRangeC.max + heatToleranceC;
  }

  const reachesMaturity =
    isInRange(0, HEAT_TOLERANCE_C.planting) &&
    isInRange(Math.round(daysToMaturity / 2), HEAT_TOLERANCE_C.midGrowth) &&
    isInRange(daysToMaturity, 0);
  if (!reachesMaturity || !crop.frostTender) return reachesMaturity;

  const lifespanDays = daysToMaturity + TENDER_HARVEST_DAYS;
  return isInRange(lifespanDays, Infinity) && avoidsFrost(season, plantingDay, lifespanDays);
}

function joinAcrossNewYear(ranges: DayRange[]): DayRange[] {
  const [first, ...laterRanges] = ranges;
  const last = laterRanges.pop();
  if (first?.startDay !== 1 || last?.endDay !== DAYS_PER_YEAR) return ranges;
  return [...laterRanges, { startDay: last.startDay, endDay: first.endDay + DAYS_PER_YEAR }];
}

/** Returns the outdoor planting days from which the crop stays within its temperature range until harvest. */
export function getTemperatureRanges(crop: Crop, season: GrowingSeason): DayRange[] {
  const ranges: DayRange[] = [];
  for (let startDay = 1; startDay <= DAYS_PER_YEAR; startDay += SAMPLE_INTERVAL_DAYS) {
    if (!isSuitablePlantingDay(crop, season, startDay)) continue;
    const endDay = startDay + SAMPLE_INTERVAL_DAYS - 1;
    const previousRange = ranges.at(-1);
    if (previousRange?.endDay === startDay - 1) previousRange.endDay = endDay;
    else ranges.push({ startDay, endDay });
  }
  return joinAcrossNewYear(ranges);
}
