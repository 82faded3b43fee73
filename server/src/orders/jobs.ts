import type { Job } from '../jobs/job';

export const orderJobs: Job[] = [];
