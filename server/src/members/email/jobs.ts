import { HOUR_MS, SECOND_MS } from '@kwian/core/limits';
import type { Job } from '../../platform/jobs/job';
import { pruneNoticeRows } from '../../services/notifications/prune';
import { deleteExpiredConfirmations } from './confirmations';
import { enqueueNewNotices } from './outbox/enqueue';
import { sendDueMails } from './outbox/send';

export const emailJobs: Job[] = [
  {
    name: 'enqueue mail',
    everyMs: 2 * SECOND_MS,
    isDeferred: true,
    run: enqueueNewNotices,
  },
  {
    name: 'send mail',
    everyMs: 5 * SECOND_MS,
    isDeferred: true,
    run: sendDueMails,
  },
  {
    name: 'prune mailed outbids',
    everyMs: HOUR_MS,
    isDeferred: true,
    run: context => pruneNoticeRows(context, 'mailed_outbids'),
  },
  {
    name: 'delete expired e-mail confirmations',
    everyMs: HOUR_MS,
    run: deleteExpiredConfirmations,
  },
];
