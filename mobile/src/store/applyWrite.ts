import { applyPlantChanges, isLivingPlant } from '@plotling/core/care/plantCycle';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import type { PlantChanges } from '@plotling/core/contracts/plants';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { getInstantDate, type LocalDate } from '@plotling/core/dates/localDate';
import { applyJourneyChanges } from '@plotling/core/journey/journeyProgress';
import { getXpSourceKey } from '@plotling/core/progress/xp';
import { createNextState } from '@reduxjs/toolkit';
import { addCareLog, addCheckIn, addHarvest, removeCareLog, removeHarvest } from './applyActivity';
import { applyWriteToAlerts } from './applyWriteToAlerts';
import { applyWriteToProgress } from './applyWriteToProgress';
import type { QueueEntry } from './syncQueue';
import type { Write } from './writes';

function changePlant(draft: Snapshot, plantId: string, changes: PlantChanges, today: LocalDate): void {
  for (const bed of draft.beds) {
    const plant = bed.plants.find(({ id }) => id === plantId);
    if (!plant) continue;

    Object.assign(plant, applyPlantChanges(plant, changes, today));
    if (isLivingPlant(plant)) return;
    bed.plants = bed.plants.filter(isLivingPlant);
    bed.version += 1;
    draft.careTasks = draft.careTasks.filter((task) => task.plantId !== plantId);
    return;
  }
}

function replaceRoutine(draft: Snapshot, bedId: string, inputs: CareTaskInput[], today: LocalDate): void {
  const tasks = inputs.map((input) => ({
    bedId,
    createdOn: today,
    snoozedUntil: null,
    recentLogs: [],
    ...draft.careTasks.find(({ id }) => id === input.id),
    ...input,
  }));
  draft.careTasks = [...draft.careTasks.filter((task) => task.bedId !== bedId), ...tasks];
}

function applyWriteToGarden(draft: Snapshot, { payload: write, queuedAt }: QueueEntry<Write>): void {
  switch (write.type) {
    case 'createCareLog':
      return addCareLog(draft, write.careLog);
    case 'deleteCareLog':
      return removeCareLog(draft, write.careLogId);
    case 'createHarvest':
      return addHarvest(draft, write.harvest);
    case 'deleteHarvest':
      return removeHarvest(draft, write.harvestId);
    case 'checkIn':
      return addCheckIn(draft, getInstantDate(write.at));
    case 'updatePlant':
      return changePlant(draft, write.plantId, write.changes, getInstantDate(queuedAt));
    case 'saveRoutine':
      return replaceRoutine(draft, write.bedId, write.tasks, getInstantDate(queuedAt));
    case 'updateJourney':
      draft.journey = applyJourneyChanges(draft.journey, write.changes, queuedAt);
      return;
    case 'updateCareTask':
      draft.careTasks = draft.careTasks.map((task) =>
        task.id === write.taskId ? { ...task, ...write.changes } : task,
      );
      return;
    case 'updatePreferences':
      Object.assign(draft.user, write.changes);
  }
}

/**
 * Predicts the snapshot after the server has applied `entry`. When its response was lost,
 * `snapshot` may include the write already; applying it again then changes nothing.
 */
export function applyWrite(snapshot: Snapshot, entry: QueueEntry<Write>): Snapshot {
  return createNextState(snapshot, (draft) => {
    applyWriteToProgress(draft, entry.payload);
    applyWriteToGarden(draft, entry);
    applyWriteToAlerts(draft, entry.payload);
  });
}

/** Returns the XP source key of the record that `write` creates or deletes. */
function getRecordKey(write: Write): string | null {
  if (write.type === 'createCareLog') return getXpSourceKey('careLog', write.careLog.id);
  if (write.type === 'deleteCareLog') return getXpSourceKey('careLog', write.careLogId);
  if (write.type === 'createHarvest') return getXpSourceKey('harvest', write.harvest.id);
  if (write.type === 'deleteHarvest') return getXpSourceKey('harvest', write.harvestId);
  return null;
}

/**
 * Applies `entries` in order. It skips a record that was created and undone before `snapshot` knew
 * of it, which also keeps the alerts that the record would have resolved.
 */
export function applyWrites(snapshot: Snapshot, entries: QueueEntry<Write>[]): Snapshot {
  const getKeys = (...types: Write['type'][]): Set<string | null> =>
    new Set(
      entries
        .filter(({ payload }) => types.includes(payload.type))
        .map(({ payload }) => getRecordKey(payload)),
    );
  const createdKeys = getKeys('createCareLog', 'createHarvest');
  const deletedKeys = getKeys('deleteCareLog', 'deleteHarvest');
  const isUndone = (key: string | null): boolean =>
    createdKeys.has(key) &&
    deletedKeys.has(key) &&
    !snapshot.recentXpEntries.some(({ sourceKey }) => sourceKey === key);

  return entries.filter(({ payload }) => !isUndone(getRecordKey(payload))).reduce(applyWrite, snapshot);
}
