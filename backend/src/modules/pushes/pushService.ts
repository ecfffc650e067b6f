import { getReminderTime } from '@plotling/core/alerts/alertSchedule';
import { describeAlert } from '@plotling/core/alerts/alertText';
import { getReminderId, type PushMessage } from '@plotling/core/contracts/pushes';
import type { Dependencies } from '../../dependencies';
import { getZonedInstant } from '../../time/timeZones';
import { findOpenAlerts, type AlertRow } from '../alerts/alertRepository';
import { isAlertVisible } from '../alerts/toVisibleAlerts';
import type { UserRow } from '../users/userRepository';
import { findUnexpiredPushMessages, type PushMessageRow } from './pushRepository';

/** Returns null for an alert's message once none of the alerts that share it is in `activeAlerts`. */
function toPushMessage(
  { id, title, body, deliverAt, alertId, ticketId }: PushMessageRow,
  activeAlerts: AlertRow[],
): PushMessage | null {
  const content = { id, title, body, deliverAt };
  if (alertId === null) return { ...content, channel: 'support', target: ticketId ? { ticketId } : {} };
  const alert = activeAlerts.find(({ pushId }) => pushId === id);
  return alert ? { ...content, channel: alert.type, target: { alertId: alert.id } } : null;
}

function toReminder(alert: AlertRow, user: UserRow, now: Date): PushMessage | null {
  const reminderTime = getReminderTime(alert.details);
  const deliverAt = reminderTime && getZonedInstant(reminderTime.date, reminderTime.hour, user.timeZone);
  if (!deliverAt || deliverAt <= now) return null;
  return {
    id: getReminderId(alert.id),
    channel: alert.type,
    title: 'Cover your plants before sunset',
    body: describeAlert(alert, user.units).message,
    deliverAt: deliverAt.toISOString(),
    target: { alertId: alert.id },
  };
}

/**
 * Returns every notification that a phone should have raised or scheduled. Reading changes nothing,
 * so each of the user's phones receives the whole list, and a lost response loses no message.
 */
export async function listPushMessages(
  user: UserRow,
  { database, clock }: Dependencies,
): Promise<PushMessage[]> {
  const now = clock.getNow();
  const rows = await findUnexpiredPushMessages(database, user.id, now);
  const activeAlerts = (await findOpenAlerts(database, user.id)).filter(
    (alert) => isAlertVisible(user, alert, now) && !user.mutedAlertTypes.includes(alert.type),
  );
  return [
    ...rows.flatMap((row) => toPushMessage(row, activeAlerts) ?? []),
    ...activeAlerts.flatMap((alert) => toReminder(alert, user, now) ?? []),
  ];
}
