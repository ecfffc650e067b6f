import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { DAY_MS } from './durations';

/** A calendar date as `YYYY-MM-DD`, without a time zone. Values compare correctly as strings. */
export type LocalDate = string;

/** An ISO 8601 date and time with a UTC offset. */
export type Instant = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const NOON_HOUR = 12;

/** Returns noon of `date` in the runtime's time zone, which no DST change moves to another day. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(getYear(date), getMonth(date) - 1, Number(date.slice(8, 10)), NOON_HOUR);
}

/** Returns the calendar date of `date` in the runtime's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns `date` with the UTC offset of the runtime's time zone. */
export function toInstant(date: Date): Instant {
  return formatISO(date);
}

/** Returns the calendar date of `instant` at its own UTC offset. */
export function getInstantDate(instant: Instant): LocalDate {
  return instant.slice(0, 10);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month from 1 to 12. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // A date without a time parses as midnight UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getLaterDate(date: LocalDate, otherDate: LocalDate | null): LocalDate {
  return otherDate !== null && otherDate > date ? otherDate : date;
}

/** Returns the ISO week-year and week, such as `2026-W53`. */
export function getIsoWeekKey(date: LocalDate): string {
  const parsedDate = parseLocalDate(date);
  return `${getISOWeekYear(parsedDate)}-W${String(getISOWeek(parsedDate)).padStart(2, '0')}`;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getIsoWeekRange(date: LocalDate): DateRange {
  const startDate = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return { startDate, endDate: addLocalDays(startDate, 6) };
}
