import type { Job } from '../jobs/job';

export const profileJobs: Job[] = [];
