import { getInstantDate } from '@plotling/core/dates/localDate';
import { getSeasonName } from '@plotling/core/seasons/seasonDates';
import { runTransaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { requireAccount } from '../../http/authentication';
import { insertJourney } from '../journey/journeyRepository';
import { insertSeason } from '../seasons/seasonRepository';
import { findUserByEmail, insertUser, type UserRow } from './userRepository';

/** `email` must be verified and normalised. A new account starts with a journey and an active season. */
export function findOrCreateUser(email: string, dependencies: Dependencies): Promise<UserRow> {
  const createdAt = dependencies.clock.getNow().toISOString();
  return runTransaction(dependencies.database, async (database) => {
    const newUser = await insertUser(database, { email, createdAt });
    if (!newUser) return requireAccount(await findUserByEmail(database, email));

    const startDate = getInstantDate(createdAt);
    await insertJourney(database, newUser.id);
    await insertSeason(database, {
      userId: newUser.id,
      name: getSeasonName(startDate, 'north'),
      startDate,
      status: 'active',
    });
    return newUser;
  });
}
