import { valueSatang } from '@kwian/core/rules/auctions/allocation';
import type { Book } from '@kwian/core/rules/auctions/book';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import { createOrders } from '../../orders/createOrders';
import type { CommandContext } from '../../platform/context';
import type { ReadStore } from '../../platform/database/store';
import { winningFills } from '../queries/bidRows';
import type { AuctionRow } from '../queries/reading';
import type { LoadedAuction } from './loadAuction';

/** True if the stored bids, the stored totals and the cached book agree. */
export function doTotalsMatchBids(
  store: ReadStore,
  row: AuctionRow,
  book: Book,
): boolean {
  const storedSatang = valueSatang(winningFills(store, row));
  return (
    storedSatang === row.proceeds_satang &&
    storedSatang === book.proceedsSatang &&
    row.covered_kg === book.coveredKg
  );
}

export function createWinnersOrders(
  context: CommandContext,
  { row, state }: LoadedAuction,
): void {
  createOrders(
    context,
    {
      auctionId: row.id,
      cooperativeId: row.cooperative_id,
      endsAt: row.ends_at,
    },
    state.book.fills().map(({ bid, filledKg }) => ({
      bidId: bidId(row.id, bid.seq),
      buyerId: bid.buyerId,
      priceTHB: bid.priceTHB,
      qtyKg: filledKg,
      askedKg: bid.qtyKg,
    })),
  );
}
