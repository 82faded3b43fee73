import {
  MAX_SCHEDULES_PER_COOPERATIVE,
  type ScheduleInput,
  type ScheduleTermsInput,
} from '@kwian/core/contract/offers/schedules';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import type { AuctionContext } from '../../auctions/context';
import type { Seller } from '../../platform/actor';
import type { WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { saveEvidence } from '../lots';
import { recordCommitment } from '../publishing/commitments';
import { getReviewedSymbol, toLotTerms } from '../publishing/lotTerms';
import { planRuns } from './plan';
import { reviseRuns } from './reviseRuns';
import { findSchedule, ownSchedule, termsOf, type ScheduleRow } from './rows';
import { runsFromToday } from './runs';

function saveSchedule(
  context: WriteContext,
  seller: Seller,
  id: string,
  input: ScheduleTermsInput,
  current?: ScheduleRow,
): ScheduleRow {
  const { symbol, ...terms } = toLotTerms(
    input,
    getReviewedSymbol(context, input),
    current && termsOf(context, current),
  );
  context.store.run(
    `INSERT INTO schedules (id, cooperative_id, commitment_id, symbol_id, symbol_version,
       recurrence, weekday, start_time, duration_min, skips_holidays,
       volume_kg, min_bid_kg, min_price_thb, tick_thb, crop_year, note, created_at,
       outbid_rule, payment_due_days, delivery_radius_km, moisture_deduction_kg_per_t)
     VALUES (@id, @cooperativeId, @commitmentId, @symbolId, @symbolVersion,
       @recurrence, @weekday, @startTime, @durationMin, @skipsHolidays,
       @volumeKg, @minBidKg, @minPriceTHB, @tickTHB, @cropYear, @note, @now,
       @outbidRule, @paymentDueDays, @deliveryRadiusKm, @moistureDeductionKgPerT)
     ON CONFLICT (id) DO UPDATE SET
       commitment_id = @commitmentId, symbol_id = @symbolId, symbol_version = @symbolVersion,
       recurrence = @recurrence, weekday = @weekday, start_time = @startTime,
       duration_min = @durationMin, skips_holidays = @skipsHolidays,
       volume_kg = @volumeKg, min_bid_kg = @minBidKg, min_price_thb = @minPriceTHB,
       tick_thb = @tickTHB, crop_year = @cropYear, note = @note,
       outbid_rule = @outbidRule, payment_due_days = @paymentDueDays,
       delivery_radius_km = @deliveryRadiusKm, moisture_deduction_kg_per_t = @moistureDeductionKgPerT`,
    {
      ...terms,
      id,
      cooperativeId: seller.cooperativeId,
      commitmentId: recordCommitment(context, seller),
      symbolId: symbol.id,
      symbolVersion: symbol.version,
      recurrence: input.recurrence,
      weekday: input.recurrence === 'weekly' ? input.weekday : null,
      startTime: input.startTime,
      skipsHolidays: input.skipsHolidays ? 1 : 0,
      now: context.clock.now(),
    },
  );
  return findSchedule(context, id);
}

/** Returns the new schedule's id. Runs inside `publishOnce`. */
export function publishSchedule(
  context: AuctionContext,
  seller: Seller,
  input: ScheduleInput,
): string {
  const inUse = context.store.all(
    'SELECT 1 FROM schedules WHERE cooperative_id = ? AND in_use = 1',
    seller.cooperativeId,
  );
  if (inUse.length >= MAX_SCHEDULES_PER_COOPERATIVE) {
    throw offerRefusals.too_many_schedules(MAX_SCHEDULES_PER_COOPERATIVE);
  }
  const schedule = saveSchedule(context, seller, newId(), input);
  planRuns(context, schedule.id);
  const [firstRun] = runsFromToday(context, schedule.id);
  if (firstRun) {
    const { symbol } = termsOf(context, schedule);
    saveEvidence(context, seller, { auctionId: firstRun.id, symbol }, input);
  }
  return schedule.id;
}

export function editSchedule(
  context: AuctionContext,
  seller: Seller,
  id: string,
  input: ScheduleTermsInput,
): ScheduleRow {
  return context.store.transaction(() => {
    const before = ownSchedule(context, seller, id);
    if (before.state === 'ended') throw offerRefusals.schedule_ended();
    const after = saveSchedule(context, seller, id, input, before);
    reviseRuns(context, before, after);
    planRuns(context, id);
    return after;
  });
}
