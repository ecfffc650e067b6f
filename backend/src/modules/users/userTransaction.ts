import type { LocalDate } from '@plotling/core/dates/localDate';
import { runTransaction, type Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { requireAccount } from '../../http/authentication';
import { getZonedDate } from '../../time/timeZones';
import { lockUser, updateUser, type UserRow, type UserRowChanges } from './userRepository';

export interface UserTransaction {
  database: Database;
  /** The locked row. `changeUser` keeps it current. */
  user: UserRow;
  now: Date;
  /** The date of `now` in the user's time zone. */
  today: LocalDate;
}

/**
 * Runs `runWrites` in a transaction that locks the user's row. One user's writes therefore run
 * one at a time, which keeps tier limits, XP and streaks correct under concurrent requests.
 */
export function runUserTransaction<Result>(
  { id }: Pick<UserRow, 'id'>,
  dependencies: Dependencies,
  runWrites: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(dependencies.database, async (database) => {
    const user = requireAccount(await lockUser(database, id));
    const now = dependencies.clock.getNow();
    return runWrites({ database, user, now, today: getZonedDate(now, user.timeZone) });
  });
}

export async function changeUser(transaction: UserTransaction, changes: UserRowChanges): Promise<void> {
  transaction.user = await updateUser(transaction.database, transaction.user.id, changes);
}
