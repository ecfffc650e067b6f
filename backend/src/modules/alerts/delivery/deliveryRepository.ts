import { and, asc, eq, gt, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { alerts, users } from '../../../database/schema';
import type { UserRow } from '../../users/userRepository';
import type { AlertRow } from '../alertRepository';

export type Recipient = Pick<UserRow, 'id' | 'tier' | 'units' | 'timeZone' | 'mutedAlertTypes'>;

function matchDeliverableAlerts(now: Date): SQL | undefined {
  return and(
    eq(alerts.state, 'pending'),
    or(isNull(alerts.expiresAt), gt(alerts.expiresAt, now.toISOString())),
  );
}

/** Returns the next users who have an alert to deliver. */
export function findRecipientsAfter(
  database: Database,
  previousId: string,
  limit: number,
  now: Date,
): Promise<{ id: string }[]> {
  return database
    .selectDistinct({ id: alerts.userId })
    .from(alerts)
    .where(and(gt(alerts.userId, previousId), matchDeliverableAlerts(now)))
    .orderBy(asc(alerts.userId))
    .limit(limit);
}

/** Locks in order of id, so concurrent runs cannot deadlock. */
export function lockRecipients(database: Database, userIds: string[]): Promise<Recipient[]> {
  const { id, tier, units, timeZone, mutedAlertTypes } = users;
  return database
    .select({ id, tier, units, timeZone, mutedAlertTypes })
    .from(users)
    .where(and(inArray(id, userIds), isNull(users.deletedAt)))
    .orderBy(asc(id))
    .for('no key update');
}

export function findDeliverableAlerts(database: Database, userIds: string[], now: Date): Promise<AlertRow[]> {
  return database
    .select()
    .from(alerts)
    .where(and(inArray(alerts.userId, userIds), matchDeliverableAlerts(now)))
    .orderBy(asc(alerts.occurrence), asc(alerts.id));
}

export async function storePushIds(
  database: Database,
  assignments: { id: string; pushId: string }[],
): Promise<void> {
  await database.execute(sql`
    update alerts set push_id = assignment."pushId"
    from jsonb_to_recordset(${JSON.stringify(assignments)}) as assignment(id uuid, "pushId" uuid)
    where alerts.id = assignment.id`);
}

export async function markAlertsSent(database: Database, alertIds: string[]): Promise<void> {
  await database.update(alerts).set({ state: 'sent' }).where(inArray(alerts.id, alertIds));
}
