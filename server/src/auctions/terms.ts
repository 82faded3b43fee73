import type { Commodity } from '@kwian/core/contract/fields';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { statusDue } from '@kwian/core/rules/auctionTime';
import type { Market } from '../market';
import { newId } from '../store/ids';
import { advanceAuction } from './advance';
import { announceChange } from './announce';
import { findAuction, timingOf, type AuctionRow } from './reading';
import { moveAuction } from './status';

/** Times are milliseconds since the epoch. */
export interface AuctionTerms {
  readonly scheduleId: string | null;
  readonly cooperativeId: string;
  readonly symbolId: string;
  readonly symbolVersion: number;
  readonly commodity: Commodity;
  readonly startsAt: number;
  readonly endsAt: number;
  readonly volumeKg: number;
  readonly minBidKg: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
}

function putOnMarket(market: Market, auctionId: string): void {
  const row = findAuction(market, auctionId);
  announceChange(market, row);
  advanceAuction(market, row, market.clock.now());
  market.publisher.changed('everyone', 'auctions');
}

/** Returns the id of the new auction, which is live at once if its start has come. */
export function insertAuction(market: Market, terms: AuctionTerms): string {
  const id = newId();
  market.store.transaction(() => {
    market.store.run(
      `INSERT INTO auctions (id, schedule_id, cooperative_id, symbol_id, symbol_version, commodity,
         status, starts_at, ends_at, volume_kg, min_bid_kg, min_price_thb, tick_thb)
       VALUES (@id, @scheduleId, @cooperativeId, @symbolId, @symbolVersion, @commodity,
         'scheduled', @startsAt, @endsAt, @volumeKg, @minBidKg, @minPriceTHB, @tickTHB)`,
      { ...terms, id },
    );
    putOnMarket(market, id);
  });
  return id;
}

/** Undoes the cancellation of an auction whose start has not come. */
export function reinstateAuction(market: Market, row: AuctionRow): AuctionRow {
  return market.store.transaction(() => {
    moveAuction(market, row, { status: 'scheduled', cancel_reason: null });
    putOnMarket(market, row.id);
    return findAuction(market, row.id);
  });
}

type RevisedTerms = Omit<AuctionTerms, 'scheduleId' | 'cooperativeId'>;

/** Writes `terms` without checking the auction's status or publishing the change. */
export function updateAuctionTerms(
  market: Market,
  auctionId: string,
  terms: RevisedTerms,
): void {
  market.store.run(
    `UPDATE auctions SET symbol_id = @symbolId, symbol_version = @symbolVersion,
       commodity = @commodity, starts_at = @startsAt, ends_at = @endsAt, volume_kg = @volumeKg,
       min_bid_kg = @minBidKg, min_price_thb = @minPriceTHB, tick_thb = @tickTHB, seq = seq + 1
     WHERE id = @auctionId`,
    { ...terms, auctionId },
  );
}

/** Changes the terms of an auction whose start has not come. */
export function reviseAuction(
  market: Market,
  auctionId: string,
  terms: RevisedTerms,
): void {
  market.store.transaction(() => {
    const timing = timingOf(findAuction(market, auctionId));
    if (statusDue(timing, market.clock.now()) !== 'scheduled') {
      throw auctionRefusals.auction_locked();
    }
    updateAuctionTerms(market, auctionId, terms);
    putOnMarket(market, auctionId);
  });
}
