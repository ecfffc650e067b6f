import type { Season } from '@plotling/core/contracts/seasons';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { getFixedT } from 'i18next';
import { formatCalendarDate } from './plantText';

const t = getFixedT(null, 'garden');

export function formatSeasonDates({ startDate, endDate }: Season, today: LocalDate): string {
  const date = formatCalendarDate(startDate, today);
  if (endDate)
    return t('seasons.dateRange', { startDate: date, endDate: formatCalendarDate(endDate, today) });
  return t(startDate > today ? 'seasons.from' : 'seasons.since', { date });
}
