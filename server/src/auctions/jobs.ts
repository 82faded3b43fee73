import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import type { Job } from '../platform/jobs/job';
import { waitForPendingIo } from '../platform/timeSlices';
import { deliverFollowerNotices } from '../services/notifications/followerNotices';
import { pruneAttempts } from './attemptLog';
import { pruneAutoBidRequests } from './autoBids';
import type { AuctionContext } from './context';
import { saveHeartbeat } from './engine/serviceState';

const CHECK_INTERVAL_MS = 20;
const RETRY_DELAY_MS = 500;
const AUCTIONS_PER_COMMIT = 50;

/** Opens and closes what is due, letting bids in between one commit and the next. */
async function advanceDueAuctions({ engine }: AuctionContext): Promise<void> {
  const auctionIds = engine.findDueAuctionIds();
  const errors: Error[] = [];
  const advanceAuction = (id: string): Promise<unknown> =>
    engine
      .enqueue(() => engine.execute(id, { type: 'advance' }))
      .catch((cause: unknown) =>
        errors.push(
          new Error(`Auction ${id} could not be advanced`, { cause }),
        ),
      );
  while (auctionIds.length > 0) {
    await Promise.all(
      auctionIds.splice(0, AUCTIONS_PER_COMMIT).map(advanceAuction),
    );
    await waitForPendingIo();
  }
  const [firstError] = errors;
  if (!firstError) return;
  // Without a delay, a lasting fault such as a full disk would flood the log.
  await sleep(RETRY_DELAY_MS);
  throw firstError;
}

export const auctionJobs: Job<AuctionContext>[] = [
  {
    name: 'advance auctions',
    everyMs: CHECK_INTERVAL_MS,
    run: advanceDueAuctions,
  },
  {
    name: 'notify followers',
    everyMs: CHECK_INTERVAL_MS,
    run: deliverFollowerNotices,
  },
  { name: 'save heartbeat', everyMs: 5 * SECOND_MS, run: saveHeartbeat },
  {
    name: 'save bid attempts',
    everyMs: SECOND_MS / 2,
    run: ({ attemptLog }) => attemptLog.flush(),
  },
  { name: 'prune bid attempts', everyMs: MINUTE_MS, run: pruneAttempts },
  {
    name: 'prune automatic bid keys',
    everyMs: MINUTE_MS,
    run: pruneAutoBidRequests,
  },
];
