import { applyPlantChanges, isLivingPlant } from '@plotling/core/care/plantCycle';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import type { PlantChanges } from '@plotling/core/contracts/plants';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { getInstantDate, type LocalDate } from '@plotling/core/dates/localDate';
import { applyJourneyChanges } from '@plotling/core/journey/journeyProgress';
import { createNextState, weakMapMemoize } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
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
 * `snapshot` may include the write already, and is then returned as it is.
 * It is memoised, so replaying a long queue computes only the new entries.
 */
export const applyWrite = weakMapMemoize((snapshot: Snapshot, entry: QueueEntry<Write>): Snapshot => {
  const nextSnapshot = createNextState(snapshot, (draft) => {
    applyWriteToProgress(draft, entry.payload);
    applyWriteToGarden(draft, entry);
    applyWriteToAlerts(draft, entry.payload);
  });
  return replaceEqualDeep(snapshot, nextSnapshot);
});
