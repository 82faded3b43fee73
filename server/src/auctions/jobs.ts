import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Job } from '../jobs/job';
import type { Market } from '../market';
import { advanceAuction } from './advance';
import { commitTogether, type AuctionWrite } from './groupCommit';
import { findAuction } from './reading';

const CHECK_EVERY_MS = 50;
const AUCTIONS_PER_COMMIT = 50;

const advancing = (market: Market, auctionId: string): AuctionWrite => ({
  auctionId,
  write(): void {
    advanceAuction(market, findAuction(market, auctionId), market.clock.now());
  },
  failed(error): void {
    market.log.error({ err: error, auctionId }, 'An auction could not advance');
  },
});

/** Opens and closes what is due, letting bids in between one commit and the next. */
async function advanceDueAuctions(market: Market): Promise<void> {
  const due = market.store
    .all<{ id: string }>(
      `SELECT id FROM auctions WHERE status = 'live' AND ends_at <= @nowMs
       UNION ALL
       SELECT id FROM auctions INDEXED BY auctions_upcoming
       WHERE status = 'scheduled' AND starts_at <= @nowMs`,
      { nowMs: market.clock.now() },
    )
    .map(({ id }) => advancing(market, id));
  while (due.length > 0) {
    commitTogether(market, due.splice(0, AUCTIONS_PER_COMMIT));
    await nextTurn();
  }
}

export const auctionJobs: Job[] = [
  {
    name: 'advance auctions',
    everyMs: CHECK_EVERY_MS,
    run: advanceDueAuctions,
  },
];
