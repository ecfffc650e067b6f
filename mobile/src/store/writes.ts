import type { AlertChanges } from '@plotling/core/contracts/alerts';
import type { CareLogInput, CareTaskChanges, CareTaskInput } from '@plotling/core/contracts/care';
import type { HarvestInput } from '@plotling/core/contracts/harvests';
import type { JourneyChanges } from '@plotling/core/contracts/journey';
import type { PlantChanges } from '@plotling/core/contracts/plants';
import type { PreferenceChanges } from '@plotling/core/contracts/users';
import { getInstantDate, type Instant } from '@plotling/core/dates/localDate';
import type { AxiosRequestConfig } from 'axios';
import type { QueueEntry } from './syncQueue';

/** A change that works offline. These objects are stored on the phone, so a new shape needs a migration. */
export type Write =
  | { type: 'createCareLog'; careLog: CareLogInput }
  | { type: 'deleteCareLog'; careLogId: string }
  | { type: 'createHarvest'; harvest: HarvestInput }
  | { type: 'deleteHarvest'; harvestId: string }
  | { type: 'checkIn'; at: Instant }
  | { type: 'updatePlant'; plantId: string; changes: PlantChanges }
  | { type: 'updateJourney'; changes: JourneyChanges }
  | { type: 'updateAlert'; alertId: string; changes: AlertChanges }
  | { type: 'saveRoutine'; bedId: string; tasks: CareTaskInput[] }
  | { type: 'updateCareTask'; taskId: string; changes: CareTaskChanges }
  | { type: 'updatePreferences'; changes: PreferenceChanges }
  | { type: 'acknowledgeCelebration'; celebrationId: string };

/** A plant ends on the day of the user's action, however late the write syncs. */
function addEndDate(changes: PlantChanges, queuedAt: Instant): PlantChanges {
  const endsPlant = changes.status === 'harvested' || changes.status === 'removed';
  return endsPlant ? { endedOn: getInstantDate(queuedAt), ...changes } : changes;
}

export function getWriteRequest({ payload: write, queuedAt }: QueueEntry<Write>): AxiosRequestConfig {
  switch (write.type) {
    case 'createCareLog':
      return { method: 'POST', url: '/care-logs', data: write.careLog };
    case 'deleteCareLog':
      return { method: 'DELETE', url: `/care-logs/${write.careLogId}` };
    case 'createHarvest':
      return { method: 'POST', url: '/harvests', data: write.harvest };
    case 'deleteHarvest':
      return { method: 'DELETE', url: `/harvests/${write.harvestId}` };
    case 'checkIn':
      return { method: 'POST', url: '/check-ins', data: { at: write.at } };
    case 'updatePlant':
      return { method: 'PATCH', url: `/plants/${write.plantId}`, data: addEndDate(write.changes, queuedAt) };
    case 'updateJourney':
      return { method: 'PATCH', url: '/journey', data: write.changes };
    case 'updateAlert':
      return { method: 'PATCH', url: `/alerts/${write.alertId}`, data: write.changes };
    case 'saveRoutine':
      return { method: 'PUT', url: `/beds/${write.bedId}/routine`, data: { tasks: write.tasks } };
    case 'updateCareTask':
      return { method: 'PATCH', url: `/care-tasks/${write.taskId}`, data: write.changes };
    case 'updatePreferences':
      return { method: 'PATCH', url: '/me', data: write.changes };
    case 'acknowledgeCelebration':
      return { method: 'DELETE', url: `/celebrations/${write.celebrationId}` };
  }
}
