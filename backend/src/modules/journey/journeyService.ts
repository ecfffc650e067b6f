import type { JourneyChanges, JourneyProgress } from '@plotling/core/contracts/journey';
import { applyJourneyChanges } from '@plotling/core/journey/journeyProgress';
import type { Dependencies } from '../../dependencies';
import { requireOwnBed } from '../beds/bedAccess';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { planNextSeason } from '../seasons/seasonService';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import { readJourney, storeJourney } from './journeyRepository';

export function getJourney(user: UserRow, { database }: Dependencies): Promise<JourneyProgress> {
  return readJourney(database, user.id);
}

export function updateJourney(
  user: UserRow,
  changes: JourneyChanges,
  dependencies: Dependencies,
): Promise<JourneyProgress> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    if (changes.bedId) await requireOwnBed(transaction, changes.bedId);
    const storedJourney = await readJourney(transaction.database, user.id);
    const journey = applyJourneyChanges(storedJourney, changes, transaction.now.toISOString());
    await storeJourney(transaction.database, journey);

    if (changes.completedStep)
      await publishGardenEvent(transaction, { type: 'journeyStepCompleted', step: changes.completedStep });
    if (journey.completedAt !== storedJourney.completedAt) {
      await planNextSeason(transaction);
      await publishGardenEvent(transaction, { type: 'journeyCompleted' });
    }
    return journey;
  });
}
