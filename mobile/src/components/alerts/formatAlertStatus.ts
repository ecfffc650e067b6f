import type { Alert, AlertOutcome } from '@plotling/core/contracts/alerts';
import { toLocalDate, type LocalDate } from '@plotling/core/dates/localDate';
import { t } from 'i18next';
import { formatRelativeDate } from '../../locales/formatDates';

/** Returns "Yesterday · Done". */
export function formatAlertStatus({ dueAt }: Alert, outcome: AlertOutcome, today: LocalDate): string {
  return t('history.status', {
    ns: 'alerts',
    date: formatRelativeDate(toLocalDate(new Date(dueAt)), today),
    outcome: t(`outcomes.${outcome}`, { ns: 'alerts' }),
  });
}
