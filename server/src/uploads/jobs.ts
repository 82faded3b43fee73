import type { Job } from '../jobs/job';

export const uploadJobs: Job[] = [];
