import type { BidTotals, Position } from '@kwian/core/contract/bids';
import {
  fillKg,
  type Fill,
  type RankedBid,
} from '@kwian/core/rules/allocation';
import { positionOf } from '@kwian/core/rules/ownBids';
import type { Market } from '../market';
import { BIDS_OF_BUYER } from './bidRows';
import { marginOf, symbolOf, type AuctionRow } from './reading';

const STANDING_BIDS_OF_BUYER = `${BIDS_OF_BUYER} AND ended_as IS NULL`;

function fillsOfBuyer(
  market: Market,
  row: AuctionRow,
  buyerId: string,
): Fill[] {
  const margin = marginOf(row);
  return market.store
    .all<RankedBid>(
      `SELECT seq, price_thb AS priceTHB, qty_kg AS qtyKg
       FROM ${STANDING_BIDS_OF_BUYER} AND auction_id = ?`,
      buyerId,
      row.id,
    )
    .map(bid => ({ bid, filledKg: fillKg(bid, margin) }));
}

export function positionIn(
  market: Market,
  row: AuctionRow,
  buyerId: string,
): Position | null {
  const fills = fillsOfBuyer(market, row, buyerId);
  return fills.length > 0 ? positionOf(fills) : null;
}

/** The live auctions in which a buyer has a standing bid. */
export const liveAuctionsOf = (market: Market, buyerId: string): AuctionRow[] =>
  market.store.all(
    `SELECT * FROM auctions WHERE status = 'live'
     AND EXISTS (SELECT 1 FROM ${STANDING_BIDS_OF_BUYER} AND auction_id = auctions.id)`,
    buyerId,
  );

export const countLiveBids = ({ store }: Market, buyerId: string): number =>
  store.get<{ count: number }>(
    `SELECT count(*) AS count FROM ${STANDING_BIDS_OF_BUYER}
     AND auction_id IN (SELECT id FROM auctions WHERE status = 'live')`,
    buyerId,
  )?.count ?? 0;

export function bidTotals(market: Market, buyerId: string): BidTotals {
  const auctions = liveAuctionsOf(market, buyerId).map(row => ({
    fills: fillsOfBuyer(market, row, buyerId),
    isDry: symbolOf(market, row).weightBasis === 'dry',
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
