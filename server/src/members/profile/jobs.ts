import { MINUTE_MS } from '@kwian/core/limits';
import type { Job } from '../../platform/jobs/job';
import { remindOfExpiringLicences } from './licences';

export const profileJobs: Job[] = [
  {
    name: 'remind-of-licences',
    everyMs: 10 * MINUTE_MS,
    run: remindOfExpiringLicences,
  },
];
