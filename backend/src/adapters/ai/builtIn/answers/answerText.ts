import { getCrop } from '@plotling/core/catalogue/crops';
import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import { formatDate, formatWeekday } from '@plotling/core/dates/formatDate';
import { countDaysBetween, type DateRange, type LocalDate } from '@plotling/core/dates/localDate';
import { formatList } from '@plotling/core/text/formatList';

const MAXIMUM_NAMED_CROP_COUNT = 5;

/** An answer describes at most this many beds, crops or pests, which keeps it short in a large garden. */
export const MAXIMUM_DETAIL_COUNT = 3;

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "tomatoes and basil". A long list ends in "and 3 more". */
export function formatCropNames(cropIds: string[]): string {
  const names = cropIds.slice(0, MAXIMUM_NAMED_CROP_COUNT).map((cropId) => getCrop(cropId).pluralName);
  const otherCount = cropIds.length - names.length;
  return formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names);
}

/** Returns "3 days ago", "today", "on Thursday" or "on 25 Jun". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < -1) return `${-dayCount} days ago`;
  if (dayCount === -1) return 'yesterday';
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return `on ${dayCount < DAYS_PER_WEEK ? formatWeekday(date) : formatDate(date)}`;
}

export function formatWindow({ startDate, endDate }: DateRange, today: LocalDate): string {
  return startDate <= today
    ? `from now until ${formatDate(endDate)}`
    : `from ${formatDate(startDate)} to ${formatDate(endDate)}`;
}

/** Omits empty paragraphs. */
export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
