import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import type { Commodity } from '@kwian/core/contract/common/fields';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { statusDue } from '@kwian/core/rules/auctions/auctionTime';
import type { WriteContext } from '../platform/context';
import { takeNextNumber } from '../platform/database/counters';
import { newId } from '../platform/database/ids';
import { audienceRoom } from '../platform/realtime/rooms';
import { advanceAuction } from './advance';
import { announceChange } from './announce';
import type { AuctionContext } from './context';
import { findAuction, timingOf, type AuctionRow } from './queries/reading';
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
  readonly saleTerms: SaleTerms;
}

function putOnMarket(context: AuctionContext, auctionId: string): void {
  const row = findAuction(context, auctionId);
  announceChange(context, row);
  advanceAuction(context, row, context.clock.now());
  context.publisher.publishChange(audienceRoom('everyone'), {
    area: 'auctions',
  });
}

/** Returns the id of the new auction, which is live at once if its start has come. */
export function insertAuction(
  context: AuctionContext,
  terms: AuctionTerms,
): string {
  const id = newId();
  context.store.transaction(() => {
    context.store.run(
      `INSERT INTO auctions (id, schedule_id, cooperative_id, symbol_id, symbol_version, commodity,
         status, starts_at, ends_at, volume_kg, min_bid_kg, min_price_thb, tick_thb, lot_number,
         outbid_rule, payment_due_days, delivery_radius_km, moisture_deduction_kg_per_t)
       VALUES (@id, @scheduleId, @cooperativeId, @symbolId, @symbolVersion, @commodity,
         'scheduled', @startsAt, @endsAt, @volumeKg, @minBidKg, @minPriceTHB, @tickTHB, @lotNumber,
         @outbidRule, @paymentDueDays, @deliveryRadiusKm, @moistureDeductionKgPerT)`,
      {
        ...terms,
        ...terms.saleTerms,
        id,
        lotNumber: takeNextNumber(context.store, 'lot'),
      },
    );
    putOnMarket(context, id);
  });
  return id;
}

/** Undoes the cancellation of an auction whose start has not come. */
export function reinstateAuction(
  context: AuctionContext,
  row: AuctionRow,
): AuctionRow {
  return context.store.transaction(() => {
    moveAuction(context, row, {
      status: 'scheduled',
      cancel_cause: null,
      cancel_reason: null,
    });
    putOnMarket(context, row.id);
    return findAuction(context, row.id);
  });
}

type RevisedTerms = Omit<AuctionTerms, 'scheduleId' | 'cooperativeId'>;

/** Writes `terms` without checking the auction's status or publishing the change. */
export function updateAuctionTerms(
  context: WriteContext,
  auctionId: string,
  terms: RevisedTerms,
): void {
  context.store.run(
    `UPDATE auctions SET symbol_id = @symbolId, symbol_version = @symbolVersion,
       commodity = @commodity, starts_at = @startsAt, ends_at = @endsAt, volume_kg = @volumeKg,
       min_bid_kg = @minBidKg, min_price_thb = @minPriceTHB, tick_thb = @tickTHB, seq = seq + 1,
       outbid_rule = @outbidRule, payment_due_days = @paymentDueDays, delivery_radius_km = @deliveryRadiusKm,
       moisture_deduction_kg_per_t = @moistureDeductionKgPerT
     WHERE id = @auctionId`,
    { ...terms, ...terms.saleTerms, auctionId },
  );
}

/** Changes the terms of an auction whose start has not come. */
export function reviseAuction(
  context: AuctionContext,
  auctionId: string,
  terms: RevisedTerms,
): void {
  context.store.transaction(() => {
    const timing = timingOf(findAuction(context, auctionId));
    if (statusDue(timing, context.clock.now()) !== 'scheduled') {
      throw auctionRefusals.auction_locked();
    }
    updateAuctionTerms(context, auctionId, terms);
    putOnMarket(context, auctionId);
  });
}
