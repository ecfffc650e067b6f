import {
  getRemainingPlants,
  isResolvedByCare,
  isResolvedByHarvest,
} from '@plotling/core/alerts/alertResolution';
import type { CareLog } from '@plotling/core/contracts/care';
import type { Harvest } from '@plotling/core/contracts/harvests';
import { findCareLogs } from '../careLogs/careLogRepository';
import { findHarvests } from '../harvests/harvestRepository';
import type { UserTransaction } from '../users/userTransaction';
import {
  closeAlerts,
  findOpenAlerts,
  findOpenBedAlerts,
  findOpenTargetAlerts,
  reopenAlerts,
  updateAlertContents,
} from './alertRepository';

/** How many of the newest logs are searched for another that resolves a reopened alert. */
const RECENT_LOGS = { limit: 200 };

export async function resolveAlertsByCare(
  { database, user }: UserTransaction,
  careLog: CareLog,
): Promise<void> {
  const resolvedAlerts = (await findOpenBedAlerts(database, user.id, careLog.bedId)).filter((alert) =>
    isResolvedByCare(alert, careLog),
  );
  await closeAlerts(database, resolvedAlerts, 'logged', careLog.id);
}

export async function resolveAlertsByHarvest(
  { database, user }: UserTransaction,
  harvest: Harvest,
): Promise<void> {
  const resolvedAlerts = (await findOpenTargetAlerts(database, user.id, harvest.plantId)).filter((alert) =>
    isResolvedByHarvest(alert, harvest),
  );
  await closeAlerts(database, resolvedAlerts, 'logged', harvest.id);
}

/** Reopens the alerts that a deleted care log or harvest resolved, unless another log since their creation resolves them too. */
export async function reopenAlertsOfLog(
  { database, user }: UserTransaction,
  deletedLogId: string,
): Promise<void> {
  const reopenedAlerts = await reopenAlerts(database, user.id, deletedLogId);
  if (reopenedAlerts.length === 0) return;

  const careLogs = await findCareLogs(database, user.id, RECENT_LOGS, undefined);
  const harvests = await findHarvests(database, user.id, RECENT_LOGS);
  for (const alert of reopenedAlerts) {
    const otherLog =
      careLogs.find((careLog) => careLog.at >= alert.dueAt && isResolvedByCare(alert, careLog)) ??
      harvests.find((harvest) => harvest.at >= alert.dueAt && isResolvedByHarvest(alert, harvest));
    if (otherLog) await closeAlerts(database, [alert], 'logged', otherLog.id);
  }
}

export async function removePlantsFromAlerts(
  { database, user }: UserTransaction,
  plantIds: string[],
): Promise<void> {
  const changedAlerts = (await findOpenAlerts(database, user.id)).flatMap((alert) => {
    const plants = getRemainingPlants(alert, plantIds);
    return plants.length < alert.plants.length ? { ...alert, plants } : [];
  });
  // A closed alert keeps its last plants, which its text in the history names.
  const emptyAlerts = changedAlerts.filter(({ plants }) => plants.length === 0);
  const remainingAlerts = changedAlerts.filter(({ plants }) => plants.length > 0);
  await closeAlerts(database, emptyAlerts, 'ended');
  await updateAlertContents(database, remainingAlerts);
}
