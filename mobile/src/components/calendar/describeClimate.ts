import { getDayIndex } from '@plotling/core/calendar/dayRange';
import { getDayOfYear } from '@plotling/core/climate/frostDates';
import type { Climate } from '@plotling/core/contracts/climate';
import { formatMonthDay } from '@plotling/core/dates/formatDate';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { t } from 'i18next';

/** A frost date is an average, so it stays relevant for a while after it has passed. */
const RELEVANT_DAYS_AFTER_FROST = 30;

/** Returns the zone and the frost date that matters most on `date`. */
export function describeClimate({ zone, lastFrostDate, firstFrostDate }: Climate, date: LocalDate): string {
  if (lastFrostDate === null || firstFrostDate === null) return t('frostFree', { ns: 'calendar', zone });

  const referenceDay = getDayOfYear(date.slice(5)) - RELEVANT_DAYS_AFTER_FROST;
  const countDaysUntil = (monthDay: string): number => getDayIndex(getDayOfYear(monthDay) - referenceDay);
  return countDaysUntil(lastFrostDate) < countDaysUntil(firstFrostDate)
    ? t('lastFrost', { ns: 'calendar', zone, date: formatMonthDay(lastFrostDate) })
    : t('firstFrost', { ns: 'calendar', zone, date: formatMonthDay(firstFrostDate) });
}
