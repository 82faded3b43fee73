import { MINUTE_MS } from '@kwian/core/limits';
import type { Job } from '../../platform/jobs/job';
import { pruneNoticeRows } from './prune';

export const notificationJobs: Job[] = [
  {
    name: 'prune notifications',
    everyMs: MINUTE_MS,
    isDeferred: true,
    run: context => pruneNoticeRows(context, 'notifications'),
  },
];
