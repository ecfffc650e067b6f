import type { Bed, BedInput } from '@plotling/core/contracts/beds';
import { isSameBedInput } from '@plotling/core/planner/isSameBedInput';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/apiError';
import { deleteBedTasks } from '../careTasks/careTaskRepository';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { countLivingPlants, upsertPlacements } from '../plants/plantRepository';
import { removePlants } from '../plants/plantService';
import { getActiveSeason } from '../seasons/seasonRepository';
import { assertTierLimit } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction, type UserTransaction } from '../users/userTransaction';
import { requireOwnBed } from './bedAccess';
import { countBeds, findBed, findBeds, markBedDeleted, upsertBed } from './bedRepository';

export function listBeds(user: UserRow, { database }: Dependencies): Promise<Bed[]> {
  return findBeds(database, user.id);
}

async function assertWithinTierLimits(
  { database, user }: UserTransaction,
  storedBed: Bed | undefined,
  input: BedInput,
): Promise<void> {
  if (!storedBed) {
    const bedCount = await countBeds(database, user.id);
    assertTierLimit(user, 'beds', { currentCount: bedCount, nextCount: bedCount + 1 });
  }
  const plantCount = await countLivingPlants(database, user.id);
  const addedPlantCount = input.plants.length - (storedBed?.plants.length ?? 0);
  assertTierLimit(user, 'plants', { currentCount: plantCount, nextCount: plantCount + addedPlantCount });
}

async function storeLayout(
  transaction: UserTransaction,
  bedId: string,
  storedBed: Bed | undefined,
  { plants: placements, ...fields }: BedInput,
): Promise<void> {
  const { database, user, now } = transaction;
  const season = await getActiveSeason(database, user.id);
  const version = (storedBed?.version ?? 0) + 1;
  requireRecord(
    await upsertBed(database, {
      ...fields,
      id: bedId,
      userId: user.id,
      seasonId: season.id,
      version,
      createdAt: now.toISOString(),
    }),
    'Bed',
    bedId,
  );

  const placedIds = new Set(placements.map(({ id }) => id));
  await removePlants(transaction, storedBed?.plants.filter(({ id }) => !placedIds.has(id)) ?? []);

  const storedCount = await upsertPlacements(database, { userId: user.id, bedId }, placements);
  if (storedCount !== placements.length) {
    throw new ApiError(
      'conflict',
      'plants holds the id of an ended plant, another crop or a plant in another bed',
    );
  }
}

/** Creates or replaces a bed with its plants. A repeat of the stored layout succeeds with any `version`. */
export function saveBed(
  user: UserRow,
  bedId: string,
  input: BedInput,
  dependencies: Dependencies,
): Promise<Bed> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    const storedBed = await findBed(transaction.database, user.id, bedId);
    if (storedBed && isSameBedInput(storedBed, input)) return storedBed;
    if (storedBed && storedBed.version !== input.version) {
      throw new ApiError(
        'stale_version',
        `version is ${input.version}; bed ${bedId} is at version ${storedBed.version}`,
      );
    }

    await assertWithinTierLimits(transaction, storedBed, input);
    await storeLayout(transaction, bedId, storedBed, input);
    await publishGardenEvent(transaction, { type: 'bedSaved', bedId });
    return requireRecord(await findBed(transaction.database, user.id, bedId), 'Bed', bedId);
  });
}

/** Removes the bed's plants and routine. Its logs, harvests and XP remain. */
export function deleteBed(user: UserRow, bedId: string, dependencies: Dependencies): Promise<void> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    await requireOwnBed(transaction, bedId);
    const bed = await findBed(transaction.database, user.id, bedId);
    if (!bed) return;

    await markBedDeleted(transaction.database, bedId, transaction.today);
    await deleteBedTasks(transaction.database, bedId);
    await removePlants(transaction, bed.plants);
  });
}
