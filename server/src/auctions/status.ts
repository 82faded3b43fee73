import { isFinished } from '@kwian/core/rules/auctionTime';
import type { Market } from '../market';
import { announceStatus } from './announce';
import { forgetFloor } from './floor';
import type { AuctionRow } from './reading';

type Move = Pick<AuctionRow, 'status'> &
  Partial<Pick<AuctionRow, 'cancel_reason' | 'clearing_price_satang'>>;

/** Records a new status as the auction's next event. Returns the new row. */
export function moveAuction(
  market: Market,
  row: AuctionRow,
  move: Move,
): AuctionRow {
  const next = { ...row, ...move, seq: row.seq + 1 };
  market.store.run(
    'UPDATE auctions SET status = ?, seq = ?, cancel_reason = ?, clearing_price_satang = ? WHERE id = ?',
    next.status,
    next.seq,
    next.cancel_reason,
    next.clearing_price_satang,
    row.id,
  );
  if (isFinished(next.status)) {
    market.store.run('DELETE FROM abandoned_bids WHERE auction_id = ?', row.id);
    forgetFloor(market, row.id);
  }
  announceStatus(market, next);
  return next;
}
