import { getInstantDate, getLaterDate, type Instant } from '@plotling/core/dates/localDate';
import { getXpSourceKey, XP_AWARDS } from '@plotling/core/progress/xp';
import type { Dependencies } from '../../dependencies';
import { assertNotFuture } from '../../time/assertNotFuture';
import { publishGardenEvent } from '../events/publishGardenEvent';
import type { UserRow } from '../users/userRepository';
import { changeUser, runUserTransaction } from '../users/userTransaction';
import { awardXp } from '../xp/xpService';
import { addStreakActivity } from './streakService';

/** A second check-in on one date changes nothing. */
export function recordCheckIn(user: UserRow, at: Instant, dependencies: Dependencies): Promise<void> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    assertNotFuture('at', at, transaction.now);
    const localDate = getInstantDate(at);
    const isNew = await awardXp(transaction, {
      sourceKey: getXpSourceKey('checkIn', localDate),
      amount: XP_AWARDS.checkIn,
      localDate,
    });
    if (!isNew) return;

    await changeUser(transaction, { lastCheckIn: getLaterDate(localDate, transaction.user.lastCheckIn) });
    await addStreakActivity(transaction, localDate);
    await publishGardenEvent(transaction, { type: 'checkedIn', at });
  });
}
