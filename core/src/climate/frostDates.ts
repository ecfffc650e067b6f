import type { Climate } from '../contracts/climate';
import { DAYS_PER_YEAR } from '../dates/durations';
import { addLocalDays, countDaysBetween } from '../dates/localDate';
import { getHemisphere, type Hemisphere } from './climate';
import { ZONES } from './zones';

export type FrostDates = Pick<Climate, 'lastFrostDate' | 'firstFrostDate'>;

export const FROST_FREE: FrostDates = { lastFrostDate: null, firstFrostDate: null };
export const MIDWINTER_DATES: Record<Hemisphere, string> = { north: '01-15', south: '07-16' };

/** Neither this year nor an adjacent one is a leap year. */
const COMMON_YEAR = 2002;
const MINIMUM_GROWING_DAYS = 30;

/** The approximate days from midwinter to the last frost in the US, from zone 1a to 10a. Warmer zones have no frost. */
const TYPICAL_FROST_OFFSETS = [
  138, 135, 132, 129, 126, 123, 120, 117, 114, 110, 105, 99, 92, 82, 73, 62, 46, 22, 8,
];

function addDaysToMonthDay(monthDay: string, dayCount: number): string {
  return addLocalDays(`${COMMON_YEAR}-${monthDay}`, dayCount).slice(5);
}

function getTypicalFrostOffset(zone: string): number {
  return TYPICAL_FROST_OFFSETS[ZONES.indexOf(zone)] ?? 0;
}

/** Returns 1 for `01-01` and 365 for `12-31`. */
export function getDayOfYear(monthDay: string): number {
  return countDaysBetween(`${COMMON_YEAR}-01-01`, `${COMMON_YEAR}-${monthDay}`) + 1;
}

/** Returns the days from the last frost to the next first frost. */
export function countGrowingDays({ lastFrostDate, firstFrostDate }: FrostDates): number {
  if (lastFrostDate === null || firstFrostDate === null) return DAYS_PER_YEAR;
  const dayCount = getDayOfYear(firstFrostDate) - getDayOfYear(lastFrostDate);
  return dayCount > 0 ? dayCount : dayCount + DAYS_PER_YEAR;
}

/** Both offsets are days from midwinter, and are negative before it. */
export function toFrostDates(lastOffset: number, firstOffset: number, hemisphere: Hemisphere): FrostDates {
  return {
    lastFrostDate: addDaysToMonthDay(MIDWINTER_DATES[hemisphere], lastOffset),
    firstFrostDate: addDaysToMonthDay(MIDWINTER_DATES[hemisphere], firstOffset),
  };
}

export function getTypicalFrostDates(zone: string, hemisphere: Hemisphere): FrostDates {
  const offset = getTypicalFrostOffset(zone);
  return offset === 0 ? FROST_FREE : toFrostDates(offset, -offset, hemisphere);
}

/** Moves the frost dates of `estimate` by the typical difference between its own zone and `zone`. */
export function shiftFrostDates(
  estimate: FrostDates & Pick<Climate, 'zone' | 'lat'>,
  zone: string,
): FrostDates {
  const { lastFrostDate, firstFrostDate } = estimate;
  if (zone === estimate.zone) return { lastFrostDate, firstFrostDate };

  const isWarmer = ZONES.indexOf(zone) > ZONES.indexOf(estimate.zone);
  if (lastFrostDate === null || firstFrostDate === null)
    return isWarmer ? FROST_FREE : getTypicalFrostDates(zone, getHemisphere(estimate.lat));

  const growingDays = countGrowingDays(estimate);
  const maximumShiftDays = Math.max(Math.floor((growingDays - MINIMUM_GROWING_DAYS) / 2), 0);
  const shiftDays = Math.min(
    getTypicalFrostOffset(zone) - getTypicalFrostOffset(estimate.zone),
    maximumShiftDays,
  );
  const hasFrost = getTypicalFrostOffset(zone) > 0 && growingDays - 2 * shiftDays < DAYS_PER_YEAR;
  if (isWarmer && !hasFrost) return FROST_FREE;
  return {
    lastFrostDate: addDaysToMonthDay(lastFrostDate, shiftDays),
    firstFrostDate: addDaysToMonthDay(firstFrostDate, -shiftDays),
  };
}
