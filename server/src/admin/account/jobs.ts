import { SECOND_MS } from '@kwian/core/limits';
import type { AuctionContext } from '../../auctions/context';
import type { Job } from '../../platform/jobs/job';
import { sweepErasedData } from './sweep';

export const accountJobs: Job<AuctionContext>[] = [
  // Often enough to meet the pause between two snapshots.
  { name: 'sweep erased data', everyMs: SECOND_MS, run: sweepErasedData },
];
