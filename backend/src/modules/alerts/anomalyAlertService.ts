import { hasAlertType } from '@plotling/core/alerts/alertAccess';
import { getAnomalyAlert } from '@plotling/core/alerts/anomaly';
import type { ScoredPhoto } from '../events/gardenEvent';
import { requireOwnPlant } from '../plants/plantAccess';
import type { UserTransaction } from '../users/userTransaction';
import { scheduleUserAlerts } from './alertJobs';
import { closeAlerts, findOpenTargetAlerts, insertAlerts, updateAlertContents } from './alertRepository';

/** A photo with an anomaly raises or updates its week's alert. One without resolves the alerts up to its week. */
export async function updateAnomalyAlerts(
  transaction: UserTransaction,
  photo: ScoredPhoto,
  earlierScores: number[],
): Promise<void> {
  const { database, user, now } = transaction;
  const plant = await requireOwnPlant(transaction, photo.plantId);
  const candidate = getAnomalyAlert(plant, photo, earlierScores);
  const openAlerts = (await findOpenTargetAlerts(database, user.id, plant.id)).filter(
    ({ type }) => type === 'anomaly',
  );

  if (!photo.anomaly) {
    const recoveredAlerts = openAlerts.filter(({ occurrence }) => occurrence <= candidate.occurrence);
    return closeAlerts(database, recoveredAlerts, 'recovered');
  }
  const weekAlert = openAlerts.find(({ occurrence }) => occurrence === candidate.occurrence);
  if (weekAlert) return updateAlertContents(database, [{ ...candidate, id: weekAlert.id }]);
  if (!hasAlertType(user.tier, 'anomaly') || plant.endedOn !== null) return;

  await insertAlerts(database, [{ ...candidate, userId: user.id, expiresAt: null }], now);
  await scheduleUserAlerts(database, user.id);
}
