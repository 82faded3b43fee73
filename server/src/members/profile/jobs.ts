import { HOUR_MS, SECOND_MS } from '@kwian/core/limits';
import type { Job } from '../../platform/jobs/job';
import { indexStoredNames } from './duplicates';
import { deleteExpiredHashes } from './erasedIdentifiers';
import { sendLicenceNotices } from './licences';

export const profileJobs: Job[] = [
  {
    name: 'send-licence-notices',
    everyMs: 2 * SECOND_MS,
    run: sendLicenceNotices,
  },
  { name: 'index-stored-names', everyMs: 2 * SECOND_MS, run: indexStoredNames },
  { name: 'delete-expired-hashes', everyMs: HOUR_MS, run: deleteExpiredHashes },
];
