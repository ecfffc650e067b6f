import type { GardenEvent } from '../events/gardenEvent';
import type { UserTransaction } from '../users/userTransaction';
import { scheduleUserAlerts } from './alertJobs';
import {
  removePlantsFromAlerts,
  reopenAlertsOfLog,
  resolveAlertsByCare,
  resolveAlertsByHarvest,
} from './alertResolutionService';
import { updateAnomalyAlerts } from './anomalyAlertService';
import { evaluateUserAlerts } from './evaluation/evaluateAlerts';

/** Planting a bed takes one request for each plant. This delay lets one push name them all. */
const PLANTING_PUSH_DELAY_SECONDS = 5;

/** Applies the rules to the cached forecast at once. The job then fetches a missing forecast and sends the pushes. */
async function refreshAlerts({ database, user, now }: UserTransaction, pushDelaySeconds = 0): Promise<void> {
  await evaluateUserAlerts(database, user.id, now);
  await scheduleUserAlerts(database, user.id, pushDelaySeconds);
}

export async function updateAlertsForEvent(transaction: UserTransaction, event: GardenEvent): Promise<void> {
  switch (event.type) {
    case 'careLogged':
      return resolveAlertsByCare(transaction, event.careLog);
    case 'harvestLogged':
      return resolveAlertsByHarvest(transaction, event.harvest);
    case 'careLogDeleted':
      await reopenAlertsOfLog(transaction, event.careLog.id);
      return refreshAlerts(transaction);
    case 'harvestDeleted':
      await reopenAlertsOfLog(transaction, event.harvest.id);
      return refreshAlerts(transaction);
    case 'plantsEnded':
      return removePlantsFromAlerts(transaction, event.plantIds);
    case 'photoScored':
      return updateAnomalyAlerts(transaction, event.photo, event.earlierScores);
    case 'plantChanged':
      return refreshAlerts(transaction, PLANTING_PUSH_DELAY_SECONDS);
    case 'profileChanged':
    case 'tierChanged':
      return refreshAlerts(transaction);
  }
}
