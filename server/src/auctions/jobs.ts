import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import type { QueryContext } from '../platform/context';
import type { Job } from '../platform/jobs/job';
import { advanceAuction } from './advance';
import type { AuctionContext } from './context';
import { commitTogether } from './groupCommit';
import { findAuction } from './queries/reading';

const CHECK_EVERY_MS = 20;
const RETRY_AFTER_MS = 500;
const AUCTIONS_PER_COMMIT = 50;

const dueAuctionIds = ({ store, clock }: QueryContext): string[] =>
  store
    .all<{ id: string }>(
      `SELECT id FROM auctions WHERE status = 'live' AND ends_at <= @nowMs
       UNION ALL
       SELECT id FROM auctions INDEXED BY auctions_upcoming
       WHERE status = 'scheduled' AND starts_at <= @nowMs`,
      { nowMs: clock.now() },
    )
    .map(row => row.id);

/** Opens and closes what is due, letting bids in between one commit and the next. */
async function advanceDueAuctions(context: AuctionContext): Promise<void> {
  const failures = new Map<string, unknown>();
  const writes = dueAuctionIds(context).map(auctionId => ({
    auctionId,
    write: () =>
      advanceAuction(
        context,
        findAuction(context, auctionId),
        context.clock.now(),
      ),
    failed: (error: unknown) => failures.set(auctionId, error),
  }));
  while (writes.length > 0) {
    commitTogether(context, writes.splice(0, AUCTIONS_PER_COMMIT));
    await nextTurn();
  }

  const [first] = failures;
  if (!first) return;
  // Without a pause, a lasting fault such as a full disk would flood the log.
  await sleep(RETRY_AFTER_MS);
  const [auctionId, cause] = first;
  throw new Error(
    `Auction ${auctionId} and ${failures.size - 1} more are stuck`,
    { cause },
  );
}

export const auctionJobs: Job<AuctionContext>[] = [
  {
    name: 'advance auctions',
    everyMs: CHECK_EVERY_MS,
    run: advanceDueAuctions,
  },
];
