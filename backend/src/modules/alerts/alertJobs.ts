import type { Job } from '../../jobs/job';

// SCAFFOLD
export const ALERT_JOBS: Job[] = [];
