import {
  LADDER_LENGTH,
  MAX_OWN_BIDS,
  type Bid,
  type FilledBid,
  type PublicBid,
} from '@kwian/core/contract/auctions/bids';
import { toIso } from '@kwian/core/format/time';
import {
  allocate,
  fillKg,
  type Fill,
  type RankedBid,
} from '@kwian/core/rules/auctions/allocation';
import { bidId, standingState } from '@kwian/core/rules/auctions/ownBids';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import type { ReadStore } from '../../platform/database/store';
import { toMargin, type AuctionRow } from './reading';

export interface BidRow extends RankedBid {
  readonly buyerId: string;
  readonly bidderCode: string;
  readonly createdAt: number;
  readonly idempotencyKey: string | null;
  readonly replacesSeq: number | null;
  readonly endedAs: 'replaced' | 'withdrawn' | null;
  readonly isVoided: 0 | 1;
}

const COLUMNS = `seq, price_thb AS priceTHB, qty_kg AS qtyKg, buyer_id AS buyerId, code AS bidderCode,
  created_at AS createdAt, idempotency_key AS idempotencyKey, replaces_seq AS replacesSeq,
  ended_as AS endedAs, is_voided AS isVoided`;

/** The bidder comes first, so that no bid is read for someone who has placed none. */
export const BIDS_OF_BUYER =
  'bidders CROSS JOIN bids USING (auction_id, buyer_id) WHERE buyer_id = ?';

const OF_BUYER = `SELECT ${COLUMNS} FROM ${BIDS_OF_BUYER} AND auction_id = ?`;
const OF_AUCTION = `SELECT ${COLUMNS} FROM bids CROSS JOIN bidders USING (auction_id, buyer_id) WHERE auction_id = ?`;
const BY_KEY = `${OF_BUYER} AND idempotency_key = ?`;
const BY_SEQ = `${OF_AUCTION} AND seq = ?`;
const STANDING_FROM_PRICE = `${OF_AUCTION} AND price_thb >= ? AND ended_as IS NULL`;
const LATEST = `${OF_AUCTION} ORDER BY seq DESC LIMIT ${LADDER_LENGTH}`;

export const bidBySeq = (
  store: ReadStore,
  auctionId: string,
  seq: number,
): BidRow | undefined => store.get(BY_SEQ, auctionId, seq);

export const bidByKey = (
  store: ReadStore,
  auctionId: string,
  buyerId: string,
  idempotencyKey: string,
): BidRow | undefined => store.get(BY_KEY, buyerId, auctionId, idempotencyKey);

export const getBidsBySeq = (
  store: ReadStore,
  auctionId: string,
  seqs: readonly number[],
): BidRow[] =>
  store.all(
    `${OF_AUCTION} AND seq IN (SELECT value FROM json_each(?))`,
    auctionId,
    JSON.stringify(seqs),
  );

/** A buyer's latest bids and their best standing ones, MAX_OWN_BIDS of each, newest first. */
export const getOwnBids = (
  store: ReadStore,
  auctionId: string,
  buyerId: string,
): BidRow[] =>
  store.all(
    `SELECT * FROM (${OF_BUYER} ORDER BY seq DESC LIMIT ${MAX_OWN_BIDS})
     UNION SELECT * FROM (${OF_BUYER} AND ended_as IS NULL ORDER BY price_thb DESC, seq LIMIT ${MAX_OWN_BIDS})
     ORDER BY seq DESC`,
    buyerId,
    auctionId,
    buyerId,
    auctionId,
  );

export const everyBid = (store: ReadStore, auctionId: string): BidRow[] =>
  store.all(`${OF_AUCTION} ORDER BY seq`, auctionId);

export const latestBids = (store: ReadStore, auctionId: string): BidRow[] =>
  store.all(LATEST, auctionId);

/** Newest first. */
export const listBidsBefore = (
  store: ReadStore,
  auctionId: string,
  beforeSeq: number,
  limit: number,
): BidRow[] =>
  store.all(
    `${OF_AUCTION} AND seq < ? ORDER BY seq DESC LIMIT ?`,
    auctionId,
    beforeSeq,
    limit,
  );

/** Best first. */
export const winningFills = (
  store: ReadStore,
  row: AuctionRow,
): Fill<BidRow>[] =>
  allocate(
    store.all<BidRow>(STANDING_FROM_PRICE, row.id, row.margin_price_thb ?? 0),
    row.volume_kg,
  );

export const fillOf = (row: AuctionRow, bid: BidRow): Fill<BidRow> => ({
  bid,
  filledKg: bid.endedAs ? 0 : fillKg(bid, toMargin(row)),
});

export const toPublicBid = (bid: BidRow): PublicBid => ({
  seq: bid.seq,
  bidderCode: bid.bidderCode,
  priceTHB: bid.priceTHB,
  qtyT: kgToTonnes(bid.qtyKg),
  createdAt: toIso(bid.createdAt),
});

export const toFilledBid = ({ bid, filledKg }: Fill<BidRow>): FilledBid => ({
  filledT: kgToTonnes(filledKg),
  isVoided: bid.isVoided ? true : undefined,
  ...toPublicBid(bid),
});

const findOrderId = (store: ReadStore, id: string): string | null =>
  store.get<{ id: string }>('SELECT id FROM orders WHERE bid_id = ?', id)?.id ??
  null;

export function toBid(store: ReadStore, row: AuctionRow, bid: BidRow): Bid {
  const id = bidId(row.id, bid.seq);
  const fill = fillOf(row, bid);
  const hasOrder = row.status === 'closed' && fill.filledKg > 0;
  return {
    id,
    auctionId: row.id,
    buyerId: bid.buyerId,
    state: bid.endedAs ?? standingState(row.status, fill),
    orderId: hasOrder ? findOrderId(store, id) : null,
    ...toFilledBid(fill),
  };
}
