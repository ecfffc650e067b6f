import { getRankNumber } from '@plotling/core/progress/ranks';
import type { GardenEvent } from '../events/gardenEvent';
import type { UserTransaction } from '../users/userTransaction';
import { findMetrics, storeMetrics } from './badges/badgeRepository';
import { awardBadges } from './badges/badgeService';
import { measureEvent } from './badges/measureEvent';
import { getChangedMetrics } from './badges/metrics';
import { celebrateRank } from './celebrations/celebrationService';
import { updateMissionsForEvent } from './missions/missionService';

/** Missions run first, because their XP can raise the rank. */
export async function updateProgressForEvent(
  transaction: UserTransaction,
  event: GardenEvent,
): Promise<void> {
  await updateMissionsForEvent(transaction, event);

  const { database, user } = transaction;
  const { increments, observations } = await measureEvent(transaction, event);
  const changedMetrics = getChangedMetrics(await findMetrics(database, user.id), {
    increments,
    observations: { ...observations, rank: getRankNumber(user.xp), streak: user.streak },
  });
  await storeMetrics(database, user.id, changedMetrics);
  await awardBadges(transaction, changedMetrics);
  if (changedMetrics.rank && changedMetrics.rank > 1) await celebrateRank(transaction, changedMetrics.rank);
}
