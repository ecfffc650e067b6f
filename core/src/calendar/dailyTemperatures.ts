import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from '../dates/durations';
import { getDayIndex, type DayRange } from './dayRange';

/** Returns a value for each day index, interpolated linearly between the middles of adjacent months. */
export function interpolateDailyTemperatures(monthlyTemperaturesC: number[]): number[] {
  return Array.from({ length: DAYS_PER_YEAR }, (_, dayIndex) => {
    const monthPosition = (dayIndex * MONTHS_PER_YEAR) / DAYS_PER_YEAR - 0.5;
    const monthIndex = Math.floor(monthPosition);
    const previousC = monthlyTemperaturesC.at(monthIndex) ?? NaN;
    const nextC = monthlyTemperaturesC[(monthIndex + 1) % MONTHS_PER_YEAR] ?? NaN;
    return previousC + (nextC - previousC) * (monthPosition - monthIndex);
  });
}

export function getTemperature(dailyTemperaturesC: number[], day: number): number {
  return dailyTemperaturesC[getDayIndex(day)] ?? NaN;
}

/** Returns the first to the last day of `range` with a mean of at least `minimumC`, or null if there is none. */
export function findWarmRange(dailyMeansC: number[], range: DayRange, minimumC: number): DayRange | null {
  let { startDay, endDay } = range;
  while (startDay <= endDay && getTemperature(dailyMeansC, startDay) < minimumC) startDay++;
  while (endDay > startDay && getTemperature(dailyMeansC, endDay) < minimumC) endDay--;
  return startDay <= endDay ? { startDay, endDay } : null;
}
