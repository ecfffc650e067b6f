import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from '../dates/durations';
import type { LocalDate } from '../dates/localDate';

export const MEAN_DAYS_PER_MONTH = DAYS_PER_YEAR / MONTHS_PER_YEAR;

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Inclusive days of a 365-day year, where 1 is 1 January. Values outside 1 to 365 lie in adjacent years. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** `MM-DD` by day index. A lookup is much cheaper than date arithmetic without a JIT compiler. */
const MONTH_DAYS = MONTH_LENGTHS.flatMap((length, monthIndex) =>
  Array.from({ length }, (_, dayIndex) => `${padNumber(monthIndex + 1)}-${padNumber(dayIndex + 1)}`),
);

/** Wraps any day to an index from 0 to 364. */
export function getDayIndex(day: number): number {
  return (((day - 1) % DAYS_PER_YEAR) + DAYS_PER_YEAR) % DAYS_PER_YEAR;
}

export function getDateOfDay(day: number, year: number): LocalDate {
  return `${year + Math.floor((day - 1) / DAYS_PER_YEAR)}-${MONTH_DAYS[getDayIndex(day)]}`;
}

export function shiftDayRange({ startDay, endDay }: DayRange, dayCount: number): DayRange {
  return { startDay: startDay + dayCount, endDay: endDay + dayCount };
}

export function countRangeDays({ startDay, endDay }: DayRange): number {
  return endDay - startDay + 1;
}
