import { HOUR_MS } from '@kwian/core/limits';
import type { Job } from '../jobs/job';
import { endIdleSessions } from '../users/sessions';

export const authJobs: Job[] = [
  { name: 'end idle sessions', everyMs: HOUR_MS, run: endIdleSessions },
];
