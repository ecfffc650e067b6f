import type { Alert, AlertChanges } from '@plotling/core/contracts/alerts';
import type { PageQuery } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/apiError';
import { publishGardenEvent } from '../events/publishGardenEvent';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import { closeAlerts, findAlert, findAlertPage, findOpenAlerts } from './alertRepository';
import { toAlert, toVisibleAlerts } from './toVisibleAlerts';

export async function listOpenAlerts(user: UserRow, { database, clock }: Dependencies): Promise<Alert[]> {
  return toVisibleAlerts(user, await findOpenAlerts(database, user.id), clock.getNow());
}

export async function listAlertHistory(
  user: UserRow,
  query: PageQuery,
  { database, clock }: Dependencies,
): Promise<Alert[]> {
  const rows = await findAlertPage(database, user.id, query);
  return rows.map((row) => toAlert(user, row, clock.getNow()));
}

export async function getAlert(
  user: UserRow,
  alertId: string,
  { database, clock }: Dependencies,
): Promise<Alert> {
  return toAlert(
    user,
    requireRecord(await findAlert(database, user.id, alertId), 'Alert', alertId),
    clock.getNow(),
  );
}

/** A closed alert keeps its outcome, unless it ended by itself before an offline answer arrived. */
export async function updateAlert(
  user: UserRow,
  alertId: string,
  { state }: AlertChanges,
  dependencies: Dependencies,
): Promise<Alert> {
  await runUserTransaction(user, dependencies, async (transaction) => {
    const alert = requireRecord(await findAlert(transaction.database, user.id, alertId), 'Alert', alertId);
    if (alert.outcome !== null && alert.outcome !== 'ended') return;

    await closeAlerts(transaction.database, [alert], state === 'resolved' ? 'confirmed' : 'dismissed');
    if (state === 'resolved')
      await publishGardenEvent(transaction, { type: 'alertConfirmed', alertType: alert.type });
  });
  return getAlert(user, alertId, dependencies);
}
