import type { LocalDate } from '@plotling/core/dates/localDate';
import { calculateStreak, extendStreak } from '@plotling/core/progress/streak';
import { changeUser, type UserTransaction } from '../users/userTransaction';
import { adjustActivityCount, findActiveDates } from './activeDayRepository';

async function recalculateStreak(transaction: UserTransaction): Promise<void> {
  await changeUser(
    transaction,
    calculateStreak(await findActiveDates(transaction.database, transaction.user.id)),
  );
}

/** Counts a check-in or care log on `localDate`. */
export async function addStreakActivity(transaction: UserTransaction, localDate: LocalDate): Promise<void> {
  const { id, streak, freezes, lastActiveOn } = transaction.user;
  const isFirstOfDay = (await adjustActivityCount(transaction.database, id, localDate, 1)) === 1;
  if (!isFirstOfDay) return;

  const isBackDated = lastActiveOn !== null && localDate < lastActiveOn;
  if (isBackDated) await recalculateStreak(transaction);
  else await changeUser(transaction, extendStreak({ streak, freezes, lastActiveOn }, localDate));
}

export async function removeStreakActivity(
  transaction: UserTransaction,
  localDate: LocalDate,
): Promise<void> {
  const remainingCount = await adjustActivityCount(transaction.database, transaction.user.id, localDate, -1);
  if (remainingCount === 0) await recalculateStreak(transaction);
}
