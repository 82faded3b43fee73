import type { BidTotals, Position } from '@kwian/core/contract/auctions/bids';
import {
  fillKg,
  type Fill,
  type RankedBid,
} from '@kwian/core/rules/auctions/allocation';
import { positionOf } from '@kwian/core/rules/auctions/ownBids';
import type { QueryContext } from '../../platform/context';
import { BIDS_OF_BUYER } from './bidRows';
import { marginOf, symbolOf, type AuctionRow } from './reading';

const STANDING_BIDS_OF_BUYER = `${BIDS_OF_BUYER} AND ended_as IS NULL`;

function fillsOfBuyer(
  context: QueryContext,
  row: AuctionRow,
  buyerId: string,
): Fill[] {
  const margin = marginOf(row);
  return context.store
    .all<RankedBid>(
      `SELECT seq, price_thb AS priceTHB, qty_kg AS qtyKg
       FROM ${STANDING_BIDS_OF_BUYER} AND auction_id = ?`,
      buyerId,
      row.id,
    )
    .map(bid => ({ bid, filledKg: fillKg(bid, margin) }));
}

export function positionIn(
  context: QueryContext,
  row: AuctionRow,
  buyerId: string,
): Position | null {
  const fills = fillsOfBuyer(context, row, buyerId);
  return fills.length > 0 ? positionOf(fills) : null;
}

/** The live auctions in which a buyer has a standing bid. */
export const liveAuctionsOf = (
  context: QueryContext,
  buyerId: string,
): AuctionRow[] =>
  context.store.all(
    `SELECT * FROM auctions WHERE status = 'live'
     AND EXISTS (SELECT 1 FROM ${STANDING_BIDS_OF_BUYER} AND auction_id = auctions.id)`,
    buyerId,
  );

export const countLiveBids = (
  { store }: QueryContext,
  buyerId: string,
): number =>
  store.get<{ count: number }>(
    `SELECT count(*) AS count FROM ${STANDING_BIDS_OF_BUYER}
     AND auction_id IN (SELECT id FROM auctions WHERE status = 'live')`,
    buyerId,
  )?.count ?? 0;

export function bidTotals(context: QueryContext, buyerId: string): BidTotals {
  const auctions = liveAuctionsOf(context, buyerId).map(row => ({
    fills: fillsOfBuyer(context, row, buyerId),
    isDry: symbolOf(context, row).weightBasis === 'dry',
  }));
  const winning = auctions.filter(({ fills }) =>
    fills.some(fill => fill.filledKg > 0),
  );
  const dryFills = winning.flatMap(({ fills, isDry }) => (isDry ? fills : []));
  return {
    ...positionOf(auctions.flatMap(({ fills }) => fills)),
    auctionCount: winning.length,
    winningDryT: positionOf(dryFills).winningT,
  };
}
