import type { Bed } from '@plotling/core/contracts/beds';
import type { CareTask, CareTaskChanges, CareTaskInput } from '@plotling/core/contracts/care';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/apiError';
import { findBed } from '../beds/bedRepository';
import { refreshRoutineLogs } from '../careLogs/careSummaryRepository';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { requireOwnPlant } from '../plants/plantAccess';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import { deleteBedTasks, findBedTasks, updateTaskRow, upsertTasks } from './careTaskRepository';

function isPlantInBed(bed: Bed, plantId: string): boolean {
  return bed.plants.some(({ id }) => id === plantId);
}

/** Replaces the routine of a bed. A task whose plant has left the bed is dropped, because the write may have been queued. */
export function saveRoutine(
  user: UserRow,
  bedId: string,
  inputs: CareTaskInput[],
  dependencies: Dependencies,
): Promise<CareTask[]> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    const { database, today } = transaction;
    const bed = requireRecord(await findBed(database, user.id, bedId), 'Bed', bedId);
    for (const { plantId } of inputs) {
      if (plantId !== null && !isPlantInBed(bed, plantId)) await requireOwnPlant(transaction, plantId);
    }
    const tasks = inputs
      .filter(({ plantId }) => plantId === null || isPlantInBed(bed, plantId))
      .map((input) => ({ ...input, userId: user.id, bedId, createdOn: today }));

    await deleteBedTasks(
      database,
      bedId,
      tasks.map(({ id }) => id),
    );
    if ((await upsertTasks(database, tasks)) !== tasks.length) {
      throw new ApiError('conflict', 'tasks holds the id of a task in another bed');
    }
    await refreshRoutineLogs(database, bedId);
    await publishGardenEvent(transaction, { type: 'routineSaved', bedId });
    return findBedTasks(database, bedId);
  });
}

export async function updateCareTask(
  user: UserRow,
  taskId: string,
  changes: CareTaskChanges,
  { database }: Dependencies,
): Promise<CareTask> {
  return requireRecord(await updateTaskRow(database, user.id, taskId, changes), 'Care task', taskId);
}
