import { reserveNumbers } from '../../platform/database/counters';
import { newId } from '../../platform/database/ids';
import type { Store } from '../../platform/database/store';
import type { AuctionTerms, RevisedTerms } from '../terms';

export function insertAuctionRow(store: Store, terms: AuctionTerms): string {
  const id = newId();
  store.run(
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
      lotNumber: reserveNumbers(store, 'lot'),
    },
  );
  return id;
}

export function updateTermsRow(
  store: Store,
  auctionId: string,
  terms: RevisedTerms,
): void {
  store.run(
    `UPDATE auctions SET symbol_id = @symbolId, symbol_version = @symbolVersion,
       commodity = @commodity, starts_at = @startsAt, ends_at = @endsAt, volume_kg = @volumeKg,
       min_bid_kg = @minBidKg, min_price_thb = @minPriceTHB, tick_thb = @tickTHB,
       outbid_rule = @outbidRule, payment_due_days = @paymentDueDays, delivery_radius_km = @deliveryRadiusKm,
       moisture_deduction_kg_per_t = @moistureDeductionKgPerT
     WHERE id = @auctionId`,
    { ...terms, ...terms.saleTerms, auctionId },
  );
}
