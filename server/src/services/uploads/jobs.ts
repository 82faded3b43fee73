import { MINUTE_MS } from '@kwian/core/limits';
import type { Job } from '../../platform/jobs/job';
import { deleteExpiredUploads } from './retention';

export const uploadJobs: Job[] = [
  { name: 'expire-uploads', everyMs: MINUTE_MS, run: deleteExpiredUploads },
];
