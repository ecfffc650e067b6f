import type { Job } from '../../jobs/job';

// SCAFFOLD
export const ACCOUNT_JOBS: Job[] = [];
