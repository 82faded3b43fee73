import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type {
  AutoBid,
  AutoBidEndCause,
} from '@kwian/core/contract/auctions/autoBids';
import type { Position } from '@kwian/core/contract/auctions/bids';
import type { PositionUpdate } from '@kwian/core/contract/events';
import { toIso } from '@kwian/core/format/time';
import { fillKg, type RankedBid } from '@kwian/core/rules/auctions/allocation';
import { isMaximumPassed } from '@kwian/core/rules/auctions/engine/positionEvents';
import {
  getPosition,
  type LiveAuctionState,
} from '@kwian/core/rules/auctions/engine/state';
import { toPosition } from '@kwian/core/rules/auctions/ownBids';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import type { QueryContext } from '../../platform/context';
import type { AuctionQueryContext } from '../context';
import { BIDS_OF_BUYER } from './bidRows';
import {
  getCurrentRow,
  toAuction,
  toMargin,
  toQuote,
  type AuctionRow,
} from './reading';

export interface AutoBidRow {
  buyer_id: string;
  max_price_thb: number;
  qty_kg: number;
  set_order: number;
  set_at: number;
  is_pass_reported: 0 | 1;
  end_cause: AutoBidEndCause | null;
}

export function findPosition(
  { store, engine }: AuctionQueryContext,
  row: AuctionRow,
  buyerId: string,
): Position | null {
  const state = engine.findLoaded(row.id)?.state;
  if (state) return getPosition(state, buyerId);
  const margin = toMargin(row);
  const fills = store
    .all<RankedBid>(
      `SELECT seq, price_thb AS priceTHB, qty_kg AS qtyKg FROM ${BIDS_OF_BUYER} AND auction_id = ? AND ended_as IS NULL`,
      buyerId,
      row.id,
    )
    .map(bid => ({ bid, filledKg: fillKg(bid, margin) }));
  return fills.length > 0 ? toPosition(fills, row.volume_kg) : null;
}

function getAutoBidState(
  state: LiveAuctionState | undefined,
  buyerId: string,
): AutoBid['state'] {
  const autoBid = state?.autoBids.get(buyerId);
  if (!state || !autoBid) return 'ended';
  if (state.status === 'scheduled') return 'waiting';
  return isMaximumPassed(state, autoBid) ? 'passed' : 'active';
}

/** Holds a maximum, so it goes to `buyerId` and to nobody else. */
export function findOwnAutoBid(
  { store, engine }: AuctionQueryContext,
  auctionId: string,
  buyerId: string,
): AutoBid | null {
  const row = store.get<AutoBidRow>(
    'SELECT * FROM auto_bids WHERE auction_id = ? AND buyer_id = ?',
    auctionId,
    buyerId,
  );
  if (!row) return null;
  return {
    maxPriceTHB: row.max_price_thb,
    qtyT: kgToTonnes(row.qty_kg),
    state: getAutoBidState(engine.findLoaded(auctionId)?.state, buyerId),
    endCause: row.end_cause,
    setAt: toIso(row.set_at),
  };
}

export function getPositionUpdate(
  context: AuctionQueryContext,
  auctionId: string,
  buyerId: string,
): PositionUpdate {
  const row = getCurrentRow(context, auctionId);
  const bidder = context.store.get<{ code: string }>(
    'SELECT code FROM bidders WHERE auction_id = ? AND buyer_id = ?',
    auctionId,
    buyerId,
  );
  return {
    quote: toQuote(row),
    myPosition: findPosition(context, row, buyerId),
    myAutoBid: findOwnAutoBid(context, auctionId, buyerId),
    myBidderCode: bidder?.code ?? null,
  };
}

/** Standing bids in live auctions, and automatic bids that have placed none yet. */
export const countLiveBids = (
  { store }: QueryContext,
  buyerId: string,
): number =>
  store.get<{ count: number }>(
    `SELECT (SELECT count(*) FROM ${BIDS_OF_BUYER} AND ended_as IS NULL
         AND auction_id IN (SELECT id FROM auctions WHERE status = 'live'))
       + (SELECT count(*) FROM auto_bids a WHERE buyer_id = ? AND end_cause IS NULL AND NOT EXISTS (
         SELECT 1 FROM bids WHERE auction_id = a.auction_id AND buyer_id = a.buyer_id AND ended_as IS NULL)) AS count`,
    buyerId,
    buyerId,
  )?.count ?? 0;

/** An auction with one user's part in it. */
export const toOwnAuction = (
  context: AuctionQueryContext,
  row: AuctionRow,
  userId: string,
): Auction => ({
  ...toAuction(context, row),
  myPosition: findPosition(context, row, userId),
  myAutoBid: findOwnAutoBid(context, row.id, userId),
});
