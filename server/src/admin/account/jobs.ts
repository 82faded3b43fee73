import { MINUTE_MS } from '@kwian/core/limits';
import type { AuctionContext } from '../../auctions/context';
import type { Job } from '../../platform/jobs/job';
import { sweepErasedData } from './sweep';

export const accountJobs: Job<AuctionContext>[] = [
  { name: 'sweep erased data', everyMs: MINUTE_MS, run: sweepErasedData },
];
