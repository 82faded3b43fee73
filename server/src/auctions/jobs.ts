import type { Job } from '../jobs/job';

export const auctionJobs: Job[] = [];
