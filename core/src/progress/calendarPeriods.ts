import { shiftMonthForHemisphere, type Hemisphere } from '../climate/climate';
import {
  addLocalDays,
  countDaysBetween,
  getMonth,
  getYear,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';

/** A calendar month as `YYYY-MM`. */
export type YearMonth = string;

/** A meteorological season. The name keeps it apart from the Season record, which is a gardening year. */
export type Quarter = 'spring' | 'summer' | 'autumn' | 'winter';

const MONTHS_PER_QUARTER = 3;

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function addMonths(month: YearMonth, monthCount: number): YearMonth {
  return getYearMonth(toLocalDate(new Date(getYear(month), getMonth(month) - 1 + monthCount, 15)));
}

export function getMonthRange(month: YearMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addLocalDays(`${addMonths(month, 1)}-01`, -1) };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, dayIndex) =>
    addLocalDays(startDate, dayIndex),
  );
}

/** Quarters start on 1 March, 1 June, 1 September and 1 December. */
export function getQuarterRange(date: LocalDate): DateRange {
  const firstMonth = addMonths(getYearMonth(date), -(getMonth(date) % MONTHS_PER_QUARTER));
  const lastMonth = addMonths(firstMonth, MONTHS_PER_QUARTER - 1);
  return { startDate: getMonthRange(firstMonth).startDate, endDate: getMonthRange(lastMonth).endDate };
}

export function getQuarter(date: LocalDate, hemisphere: Hemisphere): Quarter {
  const northernMonth = shiftMonthForHemisphere(getMonth(date), hemisphere);
  if (northernMonth <= 2 || northernMonth === 12) return 'winter';
  if (northernMonth <= 5) return 'spring';
  return northernMonth <= 8 ? 'summer' : 'autumn';
}
