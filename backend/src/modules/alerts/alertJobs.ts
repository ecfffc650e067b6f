import { idSchema } from '@plotling/core/contracts/primitives';
import { z } from 'zod';
import { runTransaction, type Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { refreshForecasts } from '../forecasts/refreshForecasts';
import { deleteExpiredPushMessages } from '../pushes/pushRepository';
import { deliverAllAlerts, deliverUserAlerts } from './delivery/deliverAlerts';
import { evaluateAllAlerts, evaluateUserAlerts } from './evaluation/evaluateAlerts';

const USER_JOB_NAME = 'runUserAlerts';

const userPayloadSchema = z.object({ userId: idSchema });

/** Refreshes the forecasts, applies the scheduled rules and delivers the pushes, for all users. */
export async function runAlerts(dependencies: Dependencies): Promise<void> {
  await refreshForecasts(dependencies);
  await evaluateAllAlerts(dependencies);
  await deliverAllAlerts(dependencies);
  await deleteExpiredPushMessages(dependencies.database, dependencies.clock.getNow());
}

async function runUserAlerts(payload: unknown, dependencies: Dependencies): Promise<void> {
  const { userId } = userPayloadSchema.parse(payload);
  const { database, clock } = dependencies;
  await refreshForecasts(dependencies, userId);
  await runTransaction(database, (transaction) => evaluateUserAlerts(transaction, userId, clock.getNow()));
  await deliverUserAlerts([userId], dependencies);
}

/** Replaces the user's waiting job, so a series of calls within `delaySeconds` runs it once. */
export function scheduleUserAlerts(database: Database, userId: string, delaySeconds = 0): Promise<void> {
  return enqueueJob(database, USER_JOB_NAME, { userId }, delaySeconds);
}

export const ALERT_JOBS: Job[] = [
  {
    name: 'runAlerts',
    schedule: '*/15 * * * *',
    runJob: (_payload, dependencies) => runAlerts(dependencies),
  },
  { name: USER_JOB_NAME, runJob: runUserAlerts },
];
