import type { Harvest, HarvestInput, HarvestQuery } from '@plotling/core/contracts/harvests';
import { getInstantDate } from '@plotling/core/dates/localDate';
import { getXpSourceKey, XP_AWARDS } from '@plotling/core/progress/xp';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/apiError';
import { assertNotFuture } from '../../time/assertNotFuture';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { requireOwnPlant } from '../plants/plantAccess';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import { awardXp, revokeXp } from '../xp/xpService';
import {
  deleteHarvestRow,
  findHarvest,
  findHarvests,
  insertHarvest,
  refreshLastHarvestDate,
} from './harvestRepository';

export async function listHarvests(
  user: UserRow,
  query: HarvestQuery,
  { database }: Dependencies,
): Promise<Harvest[]> {
  if (query.plantId) await requireOwnPlant({ database, user }, query.plantId);
  return findHarvests(database, user.id, query);
}

/** A replay of `input.id` changes nothing, even after the harvest has been deleted. */
export function createHarvest(
  user: UserRow,
  input: HarvestInput,
  dependencies: Dependencies,
): Promise<Harvest> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    await requireOwnPlant(transaction, input.plantId);
    assertNotFuture('at', input.at, transaction.now);

    const harvest = { ...input, localDate: getInstantDate(input.at) };
    const isNew = await awardXp(transaction, {
      sourceKey: getXpSourceKey('harvest', input.id),
      amount: XP_AWARDS.harvest,
      localDate: harvest.localDate,
    });
    if (!isNew) return (await findHarvest(transaction.database, user.id, input.id)) ?? harvest;

    const storedHarvest = requireRecord(
      await insertHarvest(transaction.database, user.id, harvest),
      'Harvest',
      input.id,
    );
    await refreshLastHarvestDate(transaction.database, harvest.plantId);
    await publishGardenEvent(transaction, { type: 'harvestLogged', harvest });
    return storedHarvest;
  });
}

/** A repeated deletion succeeds. */
export function deleteHarvest(user: UserRow, harvestId: string, dependencies: Dependencies): Promise<void> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    requireRecord(await revokeXp(transaction, getXpSourceKey('harvest', harvestId)), 'Harvest', harvestId);
    const harvest = await deleteHarvestRow(transaction.database, user.id, harvestId);
    if (!harvest) return;

    await refreshLastHarvestDate(transaction.database, harvest.plantId);
    await publishGardenEvent(transaction, { type: 'harvestDeleted', harvest });
  });
}
