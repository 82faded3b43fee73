import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { SECOND_MS } from '@kwian/core/limits';
import type { Job } from '../jobs/job';
import { planRuns, schedulesToPlan } from './plan';

export const scheduleJobs: Job[] = [
  {
    name: 'plan-runs',
    everyMs: SECOND_MS,
    async run(market): Promise<void> {
      for (const scheduleId of schedulesToPlan(market)) {
        planRuns(market, scheduleId);
        // Many schedules fall due on the hour, just as their runs open for bids.
        await yieldToRequests();
      }
    },
  },
];
