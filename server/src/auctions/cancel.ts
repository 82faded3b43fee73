import type { Notice } from '@kwian/core/contract/notifications';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { isFinished, statusDue } from '@kwian/core/rules/auctionTime';
import { Book } from '@kwian/core/rules/book';
import type { Admin } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { notify, notifyCooperative } from '../notifications/notify';
import { announceChange } from './announce';
import { bidderIds } from './bidders';
import { findAuction, symbolOf, timingOf, type AuctionRow } from './reading';
import { moveAuction } from './status';
import { saveTotals } from './totals';

const cancelledNotice = (market: Market, row: AuctionRow): Notice => ({
  type: 'auction_cancelled',
  refId: row.id,
  facts: { symbolCode: symbolOf(market, row).code },
});

function releaseBidders(market: Market, row: AuctionRow): AuctionRow {
  const notice = cancelledNotice(market, row);
  for (const userId of bidderIds(market.store, row.id)) {
    notify(market, userId, notice);
    market.publisher.changed({ userId }, 'auctions');
  }
  market.store.run(
    "UPDATE bids SET ended_as = 'withdrawn' WHERE auction_id = ? AND ended_as IS NULL",
    row.id,
  );
  return saveTotals(market.store, row, new Book(row.volume_kg));
}

/** Cancels a scheduled or live auction, withdrawing its bids and telling their owners. */
export function cancelAuction(
  market: Market,
  auctionId: string,
  reason: string,
): AuctionRow {
  return market.store.transaction(() => {
    const row = findAuction(market, auctionId);
    if (isFinished(statusDue(timingOf(row), market.clock.now()))) {
      throw auctionRefusals.auction_closed();
    }
    const cancelled = moveAuction(market, releaseBidders(market, row), {
      status: 'cancelled',
      cancel_reason: reason,
    });
    announceChange(market, cancelled);
    // Followers must refetch, so that their phones cancel the local start reminder.
    if (row.status === 'scheduled') {
      market.publisher.changed('everyone', 'auctions');
    }
    return cancelled;
  });
}

export function cancelAsAdmin(
  market: Market,
  admin: Admin,
  auctionId: string,
  reason: string,
): AuctionRow {
  return market.store.transaction(() => {
    const row = cancelAuction(market, auctionId, reason);
    notifyCooperative(market, row.cooperative_id, cancelledNotice(market, row));
    recordAdminAction(market, admin, {
      action: 'auction_cancelled',
      refId: auctionId,
      note: reason,
    });
    return row;
  });
}
