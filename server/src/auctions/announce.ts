import type { Market } from '../market';
import { quotedFields, type AuctionRow } from './reading';

export function announceQuote(market: Market, row: AuctionRow): void {
  market.publisher.publishQuote(row.id, () => ({
    auctionId: row.id,
    ...quotedFields(row),
  }));
}

/** Has those who watch the auction fetch it again. */
export function announceChange(market: Market, row: AuctionRow): void {
  market.publisher.toAuction('auction:changed', {
    auctionId: row.id,
    seq: row.seq,
  });
}

/**
 * Buyers' lists follow the quote. Telling every buyer to fetch again would
 * bring the whole market to the server each time that a lot opens or closes.
 */
export function announceStatus(market: Market, row: AuctionRow): void {
  announceQuote(market, row);
  market.publisher.changed('admins', 'auctions', 'desk', 'account');
  market.publisher.changed(
    { cooperativeId: row.cooperative_id },
    'auctions',
    'offers',
    'schedules',
  );
}
