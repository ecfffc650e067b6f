import { hasAlertType, isAlertExpired } from '@plotling/core/alerts/alertAccess';
import { describeAlert } from '@plotling/core/alerts/alertText';
import type { Alert } from '@plotling/core/contracts/alerts';
import type { UserRow } from '../users/userRepository';
import type { AlertRow } from './alertRepository';

type Reader = Pick<UserRow, 'tier' | 'units'>;

/** Adds the text in the user's units. An expired alert reads as resolved, even before a job stores that. */
export function toAlert({ units }: Reader, row: AlertRow, now: Date): Alert {
  const alert = { ...row, ...describeAlert(row, units) };
  return row.outcome === null && isAlertExpired(row, now)
    ? { ...alert, state: 'resolved', outcome: 'ended' }
    : alert;
}

/** After a downgrade, open alerts of a locked type are hidden. */
export function isAlertVisible({ tier }: Reader, openAlert: AlertRow, now: Date): boolean {
  return hasAlertType(tier, openAlert.type) && !isAlertExpired(openAlert, now);
}

export function toVisibleAlerts(user: Reader, openAlerts: AlertRow[], now: Date): Alert[] {
  return openAlerts.filter((row) => isAlertVisible(user, row, now)).map((row) => toAlert(user, row, now));
}
