import { HOUR_MS, SECOND_MS } from '@kwian/core/limits';
import type { Job } from '../../platform/jobs/job';
import { endIdleSessions } from '../users/sessions';
import { endRemovedAdminSessions } from './removeAdmin';

export const authJobs: Job[] = [
  { name: 'end idle sessions', everyMs: HOUR_MS, run: endIdleSessions },
  {
    name: 'end sessions of removed admins',
    everyMs: SECOND_MS,
    run: endRemovedAdminSessions,
  },
];
