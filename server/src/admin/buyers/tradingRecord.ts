import type { TradingRecord } from '@kwian/core/contract/admin/buyers';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { getStandingBids } from '@kwian/core/rules/auctions/engine/state';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import { kgToTonnes, satangToBaht } from '@kwian/core/rules/common/money';
import type { AuctionQueryContext } from '../../auctions/context';
import { getVisibleExposure } from '../../auctions/queries/exposure';
import { countVoidedBids } from '../../auctions/queries/incidents';
import { findProfileRow } from '../../members/profile/reading';
import type { QueryContext } from '../../platform/context';

const MAX_LISTED_BIDS = 5;

type OrderCounts = Pick<
  TradingRecord,
  | 'orders'
  | 'unfinishedOrders'
  | 'disputesWon'
  | 'disputesLost'
  | 'openDisputes'
>;

const countOrders = ({ store }: QueryContext, buyerId: string): OrderCounts =>
  store.get(
    `SELECT (SELECT count(*) FROM orders WHERE buyer_id = @buyerId) AS orders,
       (SELECT count(*) FROM orders WHERE buyer_id = @buyerId
         AND state NOT IN ('received', 'resolved')) AS unfinishedOrders,
       count(*) FILTER (WHERE d.outcome = 'buyer') AS disputesWon,
       count(*) FILTER (WHERE d.outcome = 'seller') AS disputesLost,
       count(*) FILTER (WHERE d.outcome = 'open') AS openDisputes
     FROM orders o JOIN disputes d ON d.order_id = o.id WHERE o.buyer_id = @buyerId`,
    { buyerId },
  ) as OrderCounts;

/** Nothing in it depends on the maximum of an automatic bid. */
export function getTradingRecord(
  context: AuctionQueryContext,
  buyerId: string,
): TradingRecord {
  if (!findProfileRow(context, buyerId)) throw commonRefusals.not_found();
  const { bidsSatang, ordersSatang } = getVisibleExposure(context, buyerId);
  const bids = context.engine
    .listAuctionsOf(buyerId)
    .flatMap(({ row, lot, state }) =>
      getStandingBids(state, buyerId).map(({ seq, priceTHB, qtyKg }) => ({
        id: bidId(row.id, seq),
        auctionId: row.id,
        lot,
        priceTHB,
        qtyT: kgToTonnes(qtyKg),
      })),
    );
  return {
    ...countOrders(context, buyerId),
    voidedBids: countVoidedBids(context, buyerId),
    committedTHB: satangToBaht(bidsSatang + ordersSatang),
    standingBidCount: bids.length,
    standingBids: bids.slice(0, MAX_LISTED_BIDS),
  };
}
