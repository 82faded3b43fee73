import { accountJobs } from './account/jobs';
import { auctionJobs } from './auctions/jobs';
import { authJobs } from './auth/jobs';
import { orderJobs } from './orders/jobs';
import { profileJobs } from './profile/jobs';
import { scheduleJobs } from './schedules/jobs';
import { uploadJobs } from './uploads/jobs';
import type { Job } from './jobs/job';

/** In the order in which they catch up after downtime. */
export const allJobs: readonly Job[] = [
  ...scheduleJobs,
  ...auctionJobs,
  ...orderJobs,
  ...profileJobs,
  ...uploadJobs,
  ...authJobs,
  ...accountJobs,
];
