import type { User, UserChanges } from '@plotling/core/contracts/users';
import type { Dependencies } from '../../dependencies';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { localiseSeasons } from '../seasons/seasonService';
import { toUser } from './toUser';
import type { UserRow } from './userRepository';
import { changeUser, runUserTransaction } from './userTransaction';

// SCAFFOLD: derive the climate from a new location or zone, and validate timeZone.
export function updateProfile(
  user: UserRow,
  changes: UserChanges,
  dependencies: Dependencies,
): Promise<User> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    const climate =
      changes.lat === undefined
        ? {}
        : {
            zone: '5a',
            timeZone: 'America/Chicago',
            lastFrostDate: '04-28',
            firstFrostDate: '10-10',
            monthlyNormals: {
              minC: [-13, -11, -4, 3, 10, 16, 18, 17, 12, 5, -2, -9],
              maxC: [-5, -2, 5, 14, 21, 26, 29, 27, 23, 14, 5, -2],
            },
          };
    await changeUser(transaction, { ...climate, ...changes });
    await localiseSeasons(transaction);
    await publishGardenEvent(transaction, { type: 'profileChanged' });
    return toUser(transaction.user, transaction.now);
  });
}
