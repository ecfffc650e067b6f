import type { Season } from '@plotling/core/contracts/seasons';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { getFixedT } from 'i18next';
import { formatCalendarDate, formatDateWithYear } from './plantText';

const t = getFixedT(null, 'garden');

export function formatSeasonDates({ startDate, endDate }: Season, today: LocalDate): string {
  if (endDate)
    return t('seasons.dateRange', {
      startDate: formatDateWithYear(startDate),
      endDate: formatDateWithYear(endDate),
    });
  return t(startDate > today ? 'seasons.from' : 'seasons.since', {
    date: formatCalendarDate(startDate, today),
  });
}
