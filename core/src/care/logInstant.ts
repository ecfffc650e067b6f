import { parseLocalDate, toInstant, toLocalDate, type Instant, type LocalDate } from '../dates/localDate';

/** Returns `now` for a log of today, and noon of `date` for a back-dated log. */
export function getLogInstant(now: Date, date: LocalDate = toLocalDate(now)): Instant {
  return toInstant(date === toLocalDate(now) ? now : parseLocalDate(date));
}
