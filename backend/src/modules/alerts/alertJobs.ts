import { idSchema } from '@plotling/core/contracts/primitives';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { refreshForecasts } from '../forecasts/refreshForecasts';

export const USER_ALERTS_JOB_NAME = 'runUserAlerts';

const userPayloadSchema = z.object({ userId: idSchema });

/** Refreshes forecasts, applies the rules and delivers the pushes, for all users or only for `userId`. */
export async function runAlerts(dependencies: Dependencies, userId?: string): Promise<void> {
  await refreshForecasts(dependencies, userId);
}

export const ALERT_JOBS: Job[] = [
  {
    name: 'runAlerts',
    schedule: '*/15 * * * *',
    runJob: (_payload, dependencies) => runAlerts(dependencies),
  },
  {
    name: USER_ALERTS_JOB_NAME,
    runJob: (payload, dependencies) => runAlerts(dependencies, userPayloadSchema.parse(payload).userId),
  },
];
