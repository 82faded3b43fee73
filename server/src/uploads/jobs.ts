import { DAY_MS, MINUTE_MS } from '@kwian/core/limits';
import type { Job } from '../jobs/job';
import type { Market } from '../market';
import { removeStrayFiles } from './files';

const UNATTACHED_LIFETIME_MS = DAY_MS;

function expireUploads(market: Market): void {
  market.store.run(
    'DELETE FROM uploads WHERE attachments = 0 AND idle_since_at <= ?',
    market.clock.now() - UNATTACHED_LIFETIME_MS,
  );
  removeStrayFiles(market);
}

export const uploadJobs: Job[] = [
  { name: 'expire-uploads', everyMs: MINUTE_MS, run: expireUploads },
];
