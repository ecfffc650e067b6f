import { applyPlantChanges, isLivingPlant } from '@plotling/core/care/plantCycle';
import type { Plant, PlantChanges } from '@plotling/core/contracts/plants';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { assertNotFuture } from '../../time/assertNotFuture';
import { incrementBedVersion } from '../beds/bedRepository';
import { refreshLastFedDates } from '../careLogs/careSummaryRepository';
import { deletePlantTasks } from '../careTasks/careTaskRepository';
import { publishGardenEvent } from '../events/publishGardenEvent';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction, type UserTransaction } from '../users/userTransaction';
import { requireOwnPlant } from './plantAccess';
import { markPlantsRemoved, storePlantLifecycle } from './plantRepository';

async function cleanUpEndedPlants(transaction: UserTransaction, plantIds: string[]): Promise<void> {
  await deletePlantTasks(transaction.database, plantIds);
  await publishGardenEvent(transaction, { type: 'plantsEnded', plantIds });
}

export async function removePlants(transaction: UserTransaction, plants: Plant[]): Promise<void> {
  if (plants.length === 0) return;
  const plantIds = plants.map(({ id }) => id);
  await markPlantsRemoved(transaction.database, plantIds, transaction.today);
  await cleanUpEndedPlants(transaction, plantIds);
}

export function getPlant(user: UserRow, plantId: string, { database }: Dependencies): Promise<Plant> {
  return requireOwnPlant({ database, user }, plantId);
}

export function updatePlant(
  user: UserRow,
  plantId: string,
  changes: PlantChanges,
  dependencies: Dependencies,
): Promise<Plant> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    const storedPlant = await requireOwnPlant(transaction, plantId);
    if (changes.plantedOn) assertNotFuture('plantedOn', changes.plantedOn, transaction.now);
    if (changes.endedOn) assertNotFuture('endedOn', changes.endedOn, transaction.now);
    const plant = applyPlantChanges(storedPlant, changes, transaction.today);
    if (!isLivingPlant(storedPlant) && isLivingPlant(plant)) {
      throw new ApiError(
        'conflict',
        `Plant ${plantId} is ${storedPlant.status} and cannot become ${plant.status}`,
      );
    }

    await storePlantLifecycle(transaction.database, plant);
    if (isLivingPlant(plant)) {
      await refreshLastFedDates(transaction.database, { bedId: plant.bedId, plantId });
      await publishGardenEvent(transaction, { type: 'plantChanged', plant });
    } else if (isLivingPlant(storedPlant)) {
      await incrementBedVersion(transaction.database, plant.bedId);
      await cleanUpEndedPlants(transaction, [plantId]);
    }
    return requireOwnPlant(transaction, plantId);
  });
}
