import type { CareLog, CareLogInput, CareLogQuery } from '@plotling/core/contracts/care';
import { getInstantDate } from '@plotling/core/dates/localDate';
import { getXpSourceKey, XP_AWARDS } from '@plotling/core/progress/xp';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/apiError';
import { assertNotFuture } from '../../time/assertNotFuture';
import { requireOwnBed } from '../beds/bedAccess';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { requireOwnPlant } from '../plants/plantAccess';
import { addStreakActivity, removeStreakActivity } from '../streaks/streakService';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction, type UserTransaction } from '../users/userTransaction';
import { awardXp, revokeXp } from '../xp/xpService';
import { deleteCareLogRow, findCareLog, findCareLogs, insertCareLog } from './careLogRepository';
import { refreshCareSummaries } from './careSummaryRepository';

export async function listCareLogs(
  user: UserRow,
  query: CareLogQuery,
  { database }: Dependencies,
): Promise<CareLog[]> {
  if (query.bedId) await requireOwnBed({ database, user }, query.bedId);
  const plant = query.plantId ? await requireOwnPlant({ database, user }, query.plantId) : undefined;
  return findCareLogs(database, user.id, query, plant);
}

async function assertOwnTarget(
  transaction: UserTransaction,
  { bedId, plantId }: CareLogInput,
): Promise<void> {
  await requireOwnBed(transaction, bedId);
  if (plantId && (await requireOwnPlant(transaction, plantId)).bedId !== bedId) {
    throw new ApiError('invalid_request', `plantId ${plantId} is not in bed ${bedId}`);
  }
}

/** A replay of `input.id` changes nothing, even after the log has been deleted. */
export function createCareLog(
  user: UserRow,
  input: CareLogInput,
  dependencies: Dependencies,
): Promise<CareLog> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    await assertOwnTarget(transaction, input);
    assertNotFuture('at', input.at, transaction.now);

    const careLog = { ...input, localDate: getInstantDate(input.at) };
    const isNew = await awardXp(transaction, {
      sourceKey: getXpSourceKey('careLog', input.id),
      amount: XP_AWARDS.careLog,
      localDate: careLog.localDate,
    });
    if (!isNew) return (await findCareLog(transaction.database, user.id, input.id)) ?? careLog;

    const storedLog = requireRecord(
      await insertCareLog(transaction.database, user.id, careLog),
      'Care log',
      input.id,
    );
    await refreshCareSummaries(transaction.database, careLog);
    await addStreakActivity(transaction, careLog.localDate);
    await publishGardenEvent(transaction, { type: 'careLogged', careLog });
    return storedLog;
  });
}

/** A repeated deletion succeeds. */
export function deleteCareLog(user: UserRow, careLogId: string, dependencies: Dependencies): Promise<void> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    requireRecord(await revokeXp(transaction, getXpSourceKey('careLog', careLogId)), 'Care log', careLogId);
    const careLog = await deleteCareLogRow(transaction.database, user.id, careLogId);
    if (!careLog) return;

    await refreshCareSummaries(transaction.database, careLog);
    await removeStreakActivity(transaction, careLog.localDate);
    await publishGardenEvent(transaction, { type: 'careLogDeleted', careLog });
  });
}
