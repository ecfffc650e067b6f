import { enqueueJob } from '../../jobs/job';
import type { GardenEvent } from '../events/gardenEvent';
import type { UserTransaction } from '../users/userTransaction';
import { USER_ALERTS_JOB_NAME } from './alertJobs';

// SCAFFOLD
export async function updateAlertsForEvent(
  { database, user }: UserTransaction,
  event: GardenEvent,
): Promise<void> {
  if (event.type === 'profileChanged') await enqueueJob(database, USER_ALERTS_JOB_NAME, { userId: user.id });
}
