import {
  countDaysBetween,
  getYear,
  parseLocalDate,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@plotling/core/dates/localDate';
import { formatDate, formatWeekday } from '@plotling/core/dates/formatDate';
import { format } from 'date-fns/format';
import { t } from 'i18next';

/** Returns "25 Jun – 10 Jul". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Returns "Today", "Yesterday", "Tomorrow", a weekday within 6 days, or else the date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('today');
  if (dayOffset === -1) return t('yesterday');
  if (dayOffset === 1) return t('tomorrow');
  if (Math.abs(dayOffset) < 7) return formatWeekday(date);
  return getYear(date) === getYear(today) ? formatDate(date) : format(parseLocalDate(date), 'd MMM yyyy');
}

/** Returns "7:10 am" in the phone's time zone. */
export function formatTime(instant: Instant): string {
  return format(new Date(instant), 'h:mm aaa');
}
