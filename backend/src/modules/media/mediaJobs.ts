import type { Job } from '../../jobs/job';

// SCAFFOLD
export const MEDIA_JOBS: Job[] = [];
