import type { CommandContext } from '../platform/context';
import { audienceRoom } from '../platform/realtime/rooms';
import { quotedFields, type AuctionRow } from './queries/reading';

export function announceQuote(context: CommandContext, row: AuctionRow): void {
  context.publisher.publishQuote(row.id, () => ({
    auctionId: row.id,
    ...quotedFields(row),
  }));
}

/** Has those who watch the auction fetch it again. */
export function announceChange(context: CommandContext, row: AuctionRow): void {
  context.publisher.toAuction('auction:changed', {
    auctionId: row.id,
    seq: row.seq,
  });
}

/**
 * Buyers' lists follow the quote. Telling every buyer to fetch again would
 * bring the whole market to the server each time that a lot opens or closes.
 */
export function announceStatus(context: CommandContext, row: AuctionRow): void {
  announceQuote(context, row);
  context.publisher.publishChange(audienceRoom('admins'), { area: 'auctions' });
  context.publisher.publishChange(
    audienceRoom({ cooperativeId: row.cooperative_id }),
    { area: 'auctions' },
  );
}
