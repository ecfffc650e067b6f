import type { StreakDay } from '@plotling/core/contracts/streakDays';
import { isDateInRange, type LocalDate } from '@plotling/core/dates/localDate';
import { getMonthRange, type YearMonth } from '@plotling/core/progress/calendarPeriods';
import {
  calculateFrozenDates,
  calculateStreak,
  extendStreak,
  listFrozenDatesSince,
} from '@plotling/core/progress/streak';
import type { Dependencies } from '../../dependencies';
import { getZonedDate } from '../../time/timeZones';
import { deletePendingCelebration, insertCelebration } from '../progress/celebrations/celebrationRepository';
import type { UserRow } from '../users/userRepository';
import { changeUser, type UserTransaction } from '../users/userTransaction';
import { adjustActivityCount, findActiveDates } from './activeDayRepository';
import { findFrozenDates, insertFrozenDates, replaceFrozenDates } from './frozenDayRepository';

function getFreezeCelebrationId(frozenOn: LocalDate): string {
  return `freeze-${frozenOn}`;
}

async function recalculateStreak(transaction: UserTransaction): Promise<void> {
  const { database, user } = transaction;
  const activeDates = await findActiveDates(database, user.id);
  await changeUser(transaction, calculateStreak(activeDates));
  await replaceFrozenDates(database, user.id, calculateFrozenDates(activeDates));
}

/** `localDate` must be later than the user's `lastActiveOn`. */
async function appendActiveDate(transaction: UserTransaction, localDate: LocalDate): Promise<void> {
  const { database, user } = transaction;
  const checkpoint = { streak: user.streak, freezes: user.freezes, lastActiveOn: user.lastActiveOn };
  const nextCheckpoint = extendStreak(checkpoint, localDate);
  const frozenDates = listFrozenDatesSince(checkpoint, localDate);
  await changeUser(transaction, nextCheckpoint);
  await insertFrozenDates(database, user.id, frozenDates);

  const isStreakKept = nextCheckpoint.streak > checkpoint.streak;
  if (!isStreakKept) return;
  for (const frozenOn of frozenDates) {
    await insertCelebration(database, user.id, {
      id: getFreezeCelebrationId(frozenOn),
      type: 'freeze',
      frozenOn,
    });
  }
}

/** Counts a check-in or care log on `localDate`. */
export async function addStreakActivity(transaction: UserTransaction, localDate: LocalDate): Promise<void> {
  const { database, user } = transaction;
  const isFirstOfDay = (await adjustActivityCount(database, user.id, localDate, 1)) === 1;
  if (!isFirstOfDay) return;

  const isBackDated = user.lastActiveOn !== null && localDate < user.lastActiveOn;
  if (!isBackDated) return appendActiveDate(transaction, localDate);
  await recalculateStreak(transaction);
  await deletePendingCelebration(database, user.id, getFreezeCelebrationId(localDate));
}

export async function removeStreakActivity(
  transaction: UserTransaction,
  localDate: LocalDate,
): Promise<void> {
  const remainingCount = await adjustActivityCount(transaction.database, transaction.user.id, localDate, -1);
  if (remainingCount === 0) await recalculateStreak(transaction);
}

/** Returns the active and frozen days of `month`, oldest first. */
export async function listStreakDays(
  user: UserRow,
  month: YearMonth,
  { database, clock }: Dependencies,
): Promise<StreakDay[]> {
  const monthRange = getMonthRange(month);
  const [activeDates, storedFrozenDates] = await Promise.all([
    findActiveDates(database, user.id, monthRange),
    findFrozenDates(database, user.id, monthRange),
  ]);
  const recentFrozenDates = listFrozenDatesSince(user, getZonedDate(clock.getNow(), user.timeZone)).filter(
    (date) => isDateInRange(date, monthRange),
  );
  return [
    ...activeDates.map((localDate): StreakDay => ({ localDate, status: 'active' })),
    ...[...storedFrozenDates, ...recentFrozenDates].map((localDate): StreakDay => ({
      localDate,
      status: 'frozen',
    })),
  ].sort((first, second) => first.localDate.localeCompare(second.localDate));
}
