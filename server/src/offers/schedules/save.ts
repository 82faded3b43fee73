import { isDeepStrictEqual } from 'node:util';
import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { MINUTES_PER_DAY } from '@kwian/core/contract/offers/offerTerms';
import {
  MAX_SCHEDULES_PER_COOPERATIVE,
  type ScheduleEditInput,
  type ScheduleInput,
  type ScheduleTermsInput,
} from '@kwian/core/contract/offers/schedules';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import type { RunPattern } from '@kwian/core/rules/offers/runDays';
import type { AuctionContext } from '../../auctions/context';
import { toSaleTerms } from '../../auctions/queries/reading';
import type { Seller } from '../../platform/actor';
import type { WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { saveEvidence } from '../lots';
import { notifyCalledOff } from '../publishing/announcements';
import { recordCommitment } from '../publishing/commitments';
import { saveLastSaleTerms } from '../publishing/lastSaleTerms';
import {
  getReviewedSymbol,
  toLotTerms,
  type LotTerms,
} from '../publishing/lotTerms';
import { mergeTerms } from '../publishing/mergeTerms';
import { reviseRuns } from './reviseRuns';
import {
  findOwnSchedule,
  findSchedule,
  getRunPattern,
  getScheduleTerms,
  type ScheduleRow,
} from './rows';
import { findNextRun, findRuns } from './runs';
import { syncRuns } from './syncRuns';

/** Everything that an edit of a schedule can change, by the request's field names. */
interface ScheduleValues extends LotTerms, Required<RunPattern> {
  readonly symbolId: string;
}

const toScheduleValues = (
  input: ScheduleTermsInput,
  symbol: SymbolVersion,
  currentSaleTerms?: SaleTerms,
): ScheduleValues => ({
  ...toLotTerms(input, symbol, currentSaleTerms),
  symbolId: symbol.id,
  recurrence: input.recurrence,
  weekday: input.recurrence === 'weekly' ? (input.weekday ?? null) : null,
  startTime: input.startTime,
  skipsHolidays: input.skipsHolidays ?? false,
});

function saveSchedule(
  context: WriteContext,
  seller: Seller,
  { id, symbol }: { id: string; symbol: SymbolVersion },
  values: ScheduleValues,
): ScheduleRow {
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
      ...values,
      id,
      cooperativeId: seller.cooperativeId,
      commitmentId: recordCommitment(context, seller),
      symbolVersion: symbol.version,
      volumeKg: tonnesToKg(values.volumeT),
      minBidKg: tonnesToKg(values.minBidT),
      skipsHolidays: Number(values.skipsHolidays),
      now: context.clock.now(),
    },
  );
  return findSchedule(context, id);
}

/** Returns the new schedule's id. Call it in a transaction. */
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
  const symbol = getReviewedSymbol(context, input);
  const terms = toScheduleValues(input, symbol);
  const schedule = saveSchedule(
    context,
    seller,
    { id: newId(), symbol },
    terms,
  );
  saveLastSaleTerms(context, seller, { symbol, terms });
  syncRuns(context, schedule.id);
  const [firstRun] = findRuns(context, schedule.id);
  if (firstRun) {
    saveEvidence(
      context,
      seller,
      { auctionId: firstRun.row.id, symbol },
      input,
    );
  }
  return schedule.id;
}

/** Other goods or other times make what followers were told untrue, so the next sync announces the schedule anew. */
function resetAnnouncement(
  context: WriteContext,
  before: ScheduleRow,
  after: ScheduleRow,
): void {
  const hasOtherGoods = before.symbol_id !== after.symbol_id;
  if (
    !hasOtherGoods &&
    isDeepStrictEqual(getRunPattern(before), getRunPattern(after))
  )
    return;
  const nextRun = hasOtherGoods && findNextRun(findRuns(context, before.id));
  if (nextRun) notifyCalledOff(context, nextRun.row, 'schedule_called_off');
  context.store.run(
    'UPDATE schedules SET is_announced = 0 WHERE id = ?',
    before.id,
  );
}

export function editSchedule(
  context: AuctionContext,
  seller: Seller,
  id: string,
  input: ScheduleEditInput,
): ScheduleRow {
  return context.store.transaction(() => {
    const before = findOwnSchedule(context, seller, id);
    if (before.state === 'ended') throw offerRefusals.schedule_ended();
    const symbol = getReviewedSymbol(context, input);
    const previousTerms = toSaleTerms(before);
    const terms = mergeTerms<ScheduleValues>(context, {
      subjectId: id,
      revision: input.revision,
      current: {
        ...getScheduleTerms(before),
        ...getRunPattern(before),
      },
      edited: toScheduleValues(input, symbol, previousTerms),
      groups: [['recurrence', 'weekday']],
    });
    if (terms.recurrence === 'daily' && terms.durationMin > MINUTES_PER_DAY) {
      throw commonRefusals.edit_conflict(['recurrence', 'durationMin']);
    }
    const after = saveSchedule(context, seller, { id, symbol }, terms);
    saveLastSaleTerms(context, seller, { symbol, terms, previousTerms });
    resetAnnouncement(context, before, after);
    reviseRuns(context, { before, after });
    syncRuns(context, id);
    return after;
  });
}
