import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { SECOND_MS } from '@kwian/core/limits';
import type { AuctionContext } from '../../auctions/context';
import type { Job } from '../../platform/jobs/job';
import { planRuns, schedulesToPlan } from './plan';

export const scheduleJobs: Job<AuctionContext>[] = [
  {
    name: 'plan-runs',
    everyMs: SECOND_MS,
    async run(context): Promise<void> {
      for (const scheduleId of schedulesToPlan(context)) {
        planRuns(context, scheduleId);
        // Many schedules fall due on the hour, just as their runs open for bids.
        await yieldToRequests();
      }
    },
  },
];
