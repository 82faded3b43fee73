import { SECOND_MS } from '@kwian/core/limits';
import type { AuctionContext } from '../../auctions/context';
import type { Job } from '../../platform/jobs/job';
import { reconcileOffers } from '../reconcile';

export const scheduleJobs: Job<AuctionContext>[] = [
  { name: 'plan-runs', everyMs: SECOND_MS, run: reconcileOffers },
];
