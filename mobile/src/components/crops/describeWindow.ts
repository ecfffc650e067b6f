import { isYearRound, type PlantingWindow } from '@plotling/core/calendar/plantingWindows';
import { formatDate } from '@plotling/core/dates/formatDate';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { preventQuantityBreaks } from '@plotling/core/text/preventQuantityBreaks';
import { t } from 'i18next';

/** Returns "Sow outdoors until 9 Jun" for a window that is open on `date`, and otherwise "Transplant from 12 May". */
export function describeWindow(window: PlantingWindow, date: LocalDate): string {
  const kind = t(`kinds.${window.kind}`, { ns: 'crops' });
  if (isYearRound(window)) return t('window.yearRound', { ns: 'crops', kind });

  const isOpen = window.startDate <= date;
  const dateText = preventQuantityBreaks(formatDate(isOpen ? window.endDate : window.startDate));
  return t(isOpen ? 'window.until' : 'window.from', { ns: 'crops', kind, date: dateText });
}
