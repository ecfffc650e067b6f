import { isYearRound, type PlantingWindow } from '@plotling/core/calendar/plantingWindows';
import { formatDate } from '@plotling/core/dates/formatDate';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { t } from 'i18next';

/** Returns "Sow now, until 9 Jun" or "Plant out from 12 May". */
export function formatPlantingWindow({ kind, startDate, endDate }: PlantingWindow, today: LocalDate): string {
  if (isYearRound({ startDate, endDate })) return t('schedule.yearRound', { ns: 'journey' });
  return startDate <= today
    ? t(`schedule.now.${kind}`, { ns: 'journey', date: formatDate(endDate) })
    : t(`schedule.later.${kind}`, { ns: 'journey', date: formatDate(startDate) });
}
