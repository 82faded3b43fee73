import type { Market } from '../market';
import { notify } from '../notifications/notify';
import { advanceAuction } from './advance';
import { announceChange, announceStatus } from './announce';
import { Floor } from './floor';
import { liveAuctionsOf } from './positions';
import type { AuctionRow } from './reading';
import { saveTotals } from './totals';

// These floors are not the kept one, which must survive a rollback of the caller's transaction.
function withdrawFrom(market: Market, row: AuctionRow, buyerId: string): void {
  const before = new Floor(market, row);
  market.store.run(
    "UPDATE bids SET ended_as = 'withdrawn' WHERE auction_id = ? AND buyer_id = ? AND ended_as IS NULL",
    row.id,
    buyerId,
  );
  const after = new Floor(market, row);
  const next = saveTotals(
    market.store,
    { ...row, seq: row.seq + 1 },
    after.book,
  );
  announceChange(market, next);
  announceStatus(market, next);

  for (const [userId, bidder] of after.bidders) {
    if (bidder.winningKg <= (before.bidders.get(userId)?.winningKg ?? 0))
      continue;
    notify(market, userId, {
      type: 'winning_again',
      refId: row.id,
      facts: after.factsOf(bidder),
    });
    market.publisher.changed({ userId }, 'auctions');
  }
}

/** Withdraws a buyer's bids from live auctions. One whose time is up closes with them. */
export function withdrawBids(market: Market, buyerId: string): void {
  market.store.transaction(() => {
    for (const stored of liveAuctionsOf(market, buyerId)) {
      const row = advanceAuction(market, stored, market.clock.now());
      if (row.status === 'live') withdrawFrom(market, row, buyerId);
    }
    market.publisher.changed({ userId: buyerId }, 'auctions');
  });
}
