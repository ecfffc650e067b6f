import { HOUR_MS } from '@plotling/core/dates/durations';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { getOrCreate } from '../getOrCreate';

const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns `YYYY-MM-DD HH:mm:ss`, which is the Swedish locale's format. */
function formatWallClock(instant: Date, timeZone: string): string {
  const format = getOrCreate(
    formatByTimeZone,
    timeZone,
    () => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
  );
  return format.format(instant);
}

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  return Date.parse(`${formatWallClock(new Date(timestamp), timeZone).replace(' ', 'T')}Z`) - timestamp;
}

export function getZonedDate(instant: Date, timeZone: string): LocalDate {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

export function getZonedHour(instant: Date, timeZone: string): number {
  return Number(formatWallClock(instant, timeZone).slice(11, 13));
}

/** Returns the instant at which clocks in `timeZone` show `hour` on `date`. */
export function getZonedInstant(date: LocalDate, hour: number, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + hour * HOUR_MS;
  // The second lookup corrects an estimate that falls on the other side of a DST change.
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getUtcOffsetMs(estimateMs, timeZone));
}
