import { idSchema } from '@plotling/core/contracts/primitives';
import { z } from 'zod';
import type { Job } from '../../jobs/job';
import {
  deleteExpiredCredentials,
  enqueueUnfinishedErasures,
  ERASE_ACCOUNT_JOB_NAME,
  eraseAccount,
} from './accountService';

const erasurePayloadSchema = z.object({ userId: idSchema });

export const ACCOUNT_JOBS: Job[] = [
  {
    name: ERASE_ACCOUNT_JOB_NAME,
    runJob: (payload, dependencies) => eraseAccount(erasurePayloadSchema.parse(payload).userId, dependencies),
  },
  {
    name: 'enqueueUnfinishedErasures',
    schedule: '40 3 * * *',
    runJob: (_payload, dependencies) => enqueueUnfinishedErasures(dependencies),
  },
  {
    name: 'deleteExpiredCredentials',
    schedule: '50 3 * * *',
    runJob: (_payload, dependencies) => deleteExpiredCredentials(dependencies),
  },
];
