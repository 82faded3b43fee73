import { accountJobs } from './admin/account/jobs';
import type { AuctionContext } from './auctions/context';
import { auctionJobs } from './auctions/jobs';
import { authJobs } from './members/auth/jobs';
import { emailJobs } from './members/email/jobs';
import { profileJobs } from './members/profile/jobs';
import { scheduleJobs } from './offers/schedules/jobs';
import { orderJobs } from './orders/jobs';
import { idempotencyJobs } from './platform/idempotency/keyRecords';
import type { Job } from './platform/jobs/job';
import { externalChangeJobs } from './platform/realtime/externalChanges';
import { notificationJobs } from './services/notifications/jobs';
import { searchJobs } from './services/search/jobs';
import { uploadJobs } from './services/uploads/jobs';

/** In the order in which they catch up after downtime. */
export const allJobs: readonly Job<AuctionContext>[] = [
  ...scheduleJobs,
  ...auctionJobs,
  ...orderJobs,
  ...profileJobs,
  ...emailJobs,
  ...notificationJobs,
  ...uploadJobs,
  ...authJobs,
  ...accountJobs,
  ...searchJobs,
  ...idempotencyJobs,
  ...externalChangeJobs,
];
