import {
  getRemainingPlants,
  isResolvedByCare,
  isResolvedByHarvest,
} from '@plotling/core/alerts/alertResolution';
import type { Alert } from '@plotling/core/contracts/alerts';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { Write } from './writes';

function removePlant(alerts: Alert[], plantId: string): Alert[] {
  return alerts
    .map((alert) => ({ ...alert, plants: getRemainingPlants(alert, [plantId]) }))
    .filter(({ plants }) => plants.length > 0);
}

function getRemainingAlerts(alerts: Alert[], write: Write): Alert[] {
  switch (write.type) {
    case 'updateAlert':
      return alerts.filter(({ id }) => id !== write.alertId);
    case 'createCareLog':
      return alerts.filter((alert) => !isResolvedByCare(alert, write.careLog));
    case 'createHarvest':
      return alerts.filter((alert) => !isResolvedByHarvest(alert, write.harvest));
    case 'updatePlant':
      return write.changes.status && write.changes.status !== 'growing'
        ? removePlant(alerts, write.plantId)
        : alerts;
    default:
      return alerts;
  }
}

/** Removes the alerts that the server closes for `write`. An alert that a deletion reopens returns with the next snapshot. */
export function applyWriteToAlerts(draft: Snapshot, write: Write): void {
  draft.alerts = getRemainingAlerts(draft.alerts, write);
}
