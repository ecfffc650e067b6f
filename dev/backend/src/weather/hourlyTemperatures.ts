import type { ForecastDay } from '@plotling/core/contracts/forecast';
import { roundToDecimals } from '@plotling/core/units/units';

const COLDEST_HOUR = 5;
const NOON_HOUR = 12;
const WARMEST_HOUR = 15;
const WARMING_HOUR_COUNT = WARMEST_HOUR - COLDEST_HOUR;
const COOLING_HOUR_COUNT = 24 - WARMING_HOUR_COUNT;

type DailyRange = Pick<ForecastDay, 'minC' | 'maxC'>;

/** Returns 0 at 05:00 and 1 at 15:00, with a cosine curve between them. */
function getWarmthFraction(hour: number): number {
  const isWarming = hour >= COLDEST_HOUR && hour <= WARMEST_HOUR;
  const phase = isWarming
    ? (hour - COLDEST_HOUR) / WARMING_HOUR_COUNT
    : ((24 + COLDEST_HOUR - hour) % 24) / COOLING_HOUR_COUNT;
  return (1 - Math.cos(Math.PI * phase)) / 2;
}

/**
 * Returns the temperature at the local `hour` of `days[dayIndex]`. The lowest value from one noon
 * to the next is exactly the minimum of the morning between them, and falls at 05:00.
 */
export function interpolateTemperature(days: DailyRange[], dayIndex: number, hour: number): number | null {
  const minC = days[hour < NOON_HOUR ? dayIndex : dayIndex + 1]?.minC ?? null;
  if (minC === null) return null;
  const maxC = days[hour < COLDEST_HOUR ? dayIndex - 1 : dayIndex]?.maxC ?? minC;
  return roundToDecimals(minC + Math.max(maxC - minC, 0) * getWarmthFraction(hour), 2);
}
