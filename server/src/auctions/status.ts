import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { announceStatus } from './announce';
import type { AuctionContext } from './context';
import { forgetFloor } from './floor';
import type { AuctionRow } from './queries/reading';

type Move = Pick<AuctionRow, 'status'> &
  Partial<
    Pick<AuctionRow, 'cancel_cause' | 'cancel_reason' | 'clearing_price_satang'>
  >;

/** Records a new status as the auction's next event. Returns the new row. */
export function moveAuction(
  context: AuctionContext,
  row: AuctionRow,
  move: Move,
): AuctionRow {
  const next = { ...row, ...move, seq: row.seq + 1 };
  context.store.run(
    'UPDATE auctions SET status = ?, seq = ?, cancel_cause = ?, cancel_reason = ?, clearing_price_satang = ? WHERE id = ?',
    next.status,
    next.seq,
    next.cancel_cause,
    next.cancel_reason,
    next.clearing_price_satang,
    row.id,
  );
  if (isFinished(next.status)) {
    context.store.run(
      'DELETE FROM abandoned_bids WHERE auction_id = ?',
      row.id,
    );
    forgetFloor(context, row.id);
  }
  announceStatus(context, next);
  return next;
}
