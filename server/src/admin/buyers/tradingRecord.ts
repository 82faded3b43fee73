import type { TradingRecord } from '@kwian/core/contract/admin/buyers';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import {
  kgToTonnes,
  satangToBaht,
  totalSatang,
} from '@kwian/core/rules/common/money';
import { BIDS_OF_BUYER } from '../../auctions/queries/bidRows';
import { findProfileRow } from '../../members/profile/reading';
import type { QueryContext } from '../../platform/context';
import { getLotFacts } from '../../symbols/lotFacts';

const MAX_LISTED_BIDS = 5;

interface StandingBidRow {
  auction_id: string;
  seq: number;
  price_thb: number;
  qty_kg: number;
}

type OrderCounts = Pick<
  TradingRecord,
  'orders' | 'disputesWon' | 'disputesLost' | 'openDisputes'
>;

const countOrders = ({ store }: QueryContext, buyerId: string): OrderCounts =>
  store.get(
    `SELECT (SELECT count(*) FROM orders WHERE buyer_id = @buyerId) AS orders,
       count(*) FILTER (WHERE d.outcome = 'buyer') AS disputesWon,
       count(*) FILTER (WHERE d.outcome = 'seller') AS disputesLost,
       count(*) FILTER (WHERE d.outcome = 'open') AS openDisputes
     FROM orders o JOIN disputes d ON d.order_id = o.id WHERE o.buyer_id = @buyerId`,
    { buyerId },
  ) as OrderCounts;

export function getTradingRecord(
  context: QueryContext,
  buyerId: string,
): TradingRecord {
  if (!findProfileRow(context, buyerId)) throw commonRefusals.not_found();
  const { store } = context;
  const bids = store.all<StandingBidRow>(
    `SELECT auction_id, seq, price_thb, qty_kg FROM ${BIDS_OF_BUYER} AND ended_as IS NULL
     AND auction_id IN (SELECT id FROM auctions WHERE status = 'live')`,
    buyerId,
  );
  const unfinished = store.all<{ total_satang: number }>(
    `SELECT total_satang FROM orders
     WHERE buyer_id = ? AND state IN ('awaiting_delivery', 'late', 'delivered', 'disputed')`,
    buyerId,
  );
  const committed = [
    ...bids.map(bid => totalSatang(bid.qty_kg, bid.price_thb)),
    ...unfinished.map(order => order.total_satang),
  ];
  return {
    ...countOrders(context, buyerId),
    unfinishedOrders: unfinished.length,
    voidedBids: store.all(
      "SELECT 1 FROM audit_log WHERE buyer_id = ? AND action = 'bid_voided'",
      buyerId,
    ).length,
    committedTHB: satangToBaht(committed.reduce((sum, each) => sum + each, 0)),
    standingBidCount: bids.length,
    standingBids: bids.slice(0, MAX_LISTED_BIDS).map(bid => ({
      id: bidId(bid.auction_id, bid.seq),
      auctionId: bid.auction_id,
      lot: getLotFacts(context, bid.auction_id),
      priceTHB: bid.price_thb,
      qtyT: kgToTonnes(bid.qty_kg),
    })),
  };
}
