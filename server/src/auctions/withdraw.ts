import type { CommandContext } from '../platform/context';
import { audienceRoom } from '../platform/realtime/rooms';
import { notify } from '../services/notifications/notify';
import { advanceAuction } from './advance';
import { announceChange, announceStatus } from './announce';
import type { AuctionContext } from './context';
import { Floor } from './floor';
import { liveAuctionsOf } from './queries/positions';
import type { AuctionRow } from './queries/reading';
import { saveTotals } from './totals';

// These floors are not the kept one, which must survive a rollback of the caller's transaction.
function withdrawFrom(
  context: CommandContext,
  row: AuctionRow,
  buyerId: string,
): void {
  const before = new Floor(context, row);
  context.store.run(
    "UPDATE bids SET ended_as = 'withdrawn' WHERE auction_id = ? AND buyer_id = ? AND ended_as IS NULL",
    row.id,
    buyerId,
  );
  const after = new Floor(context, row);
  const next = saveTotals(
    context.store,
    { ...row, seq: row.seq + 1 },
    after.book,
  );
  announceChange(context, next);
  announceStatus(context, next);

  for (const [userId, bidder] of after.bidders) {
    if (bidder.winningKg <= (before.bidders.get(userId)?.winningKg ?? 0))
      continue;
    notify(context, userId, {
      type: 'winning_again',
      refId: row.id,
      facts: after.factsOf(bidder),
    });
    context.publisher.publishChange(audienceRoom({ userId }), {
      area: 'auctions',
    });
  }
}

/** Withdraws a buyer's bids from live auctions. One whose time is up closes with them. */
export function withdrawBids(context: AuctionContext, buyerId: string): void {
  context.store.transaction(() => {
    for (const stored of liveAuctionsOf(context, buyerId)) {
      const row = advanceAuction(context, stored, context.clock.now());
      if (row.status === 'live') withdrawFrom(context, row, buyerId);
    }
    context.publisher.publishChange(audienceRoom({ userId: buyerId }), {
      area: 'auctions',
    });
  });
}
