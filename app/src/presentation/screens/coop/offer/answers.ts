import { optional, photoUrls } from '@kwian/core/contract/common/fields';
import { REQUIRED, saying } from '@kwian/core/contract/common/issues';
import {
  checkSmallestBid,
  checkTick,
  saleTermsFields,
  termsFields,
} from '@kwian/core/contract/offers/offerTerms';
import { recurrence } from '@kwian/core/contract/offers/schedules';
import {
  qualityFigure,
  type QualityLimit,
} from '@kwian/core/contract/symbols/definition';
import type { Localized } from '@kwian/core/language';
import { priceDoubt } from '@kwian/core/rules/auctions/priceDoubt';
import {
  getVolumeRefusal,
  startRefusal,
  type VolumeLimit,
} from '@kwian/core/rules/offers/offers';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import { isTickDoubtful } from '@kwian/core/rules/offers/tick';
import { measuredValueFault } from '@kwian/core/rules/symbols/quality';
import { z } from 'zod';

// Each step's share of the contract's offer, with the checks that need the symbol or the time.

export const lotFields = termsFields
  .pick({ volumeT: true, minBidT: true, cropYear: true, note: true })
  .extend({
    photoUrls,
    measured: z.array(
      z.object({ parameter: z.string(), value: optional(qualityFigure) }),
    ),
  })
  .superRefine(checkSmallestBid);
export type LotAnswers = z.input<typeof lotFields>;
export type LotTerms = z.output<typeof lotFields>;

export const createLotSchema = (
  limits: QualityLimit[],
  volumeLimit?: VolumeLimit | null,
): typeof lotFields =>
  lotFields.superRefine(({ volumeT, measured }, context) => {
    const refusal = volumeLimit && getVolumeRefusal(volumeT, volumeLimit);
    if (refusal) context.addIssue(saying(refusal.reason, ['volumeT']));
    measured.forEach(({ parameter, value }, index) => {
      const limit = limits.find(each => each.parameter === parameter);
      const fault =
        limit && value !== undefined && measuredValueFault(limit, value);
      if (fault) context.addIssue(saying(fault, ['measured', index, 'value']));
    });
  });

/** One entry for each of the symbol's limits, keeping what was typed for it. */
export const measuredAgainst = (
  limits: QualityLimit[],
  lot: LotAnswers,
): LotAnswers => ({
  ...lot,
  measured: limits.map(({ parameter }) => ({
    parameter,
    value: lot.measured.find(each => each.parameter === parameter)?.value ?? '',
  })),
});

const DOUBTFUL_PRICE: Localized = {
  en: 'Correct this price, or confirm that you mean it',
  th: 'กรุณาแก้ไขราคา หรือยืนยันว่าต้องการราคานี้',
};

const DOUBTFUL_TICK: Localized = {
  en: 'Correct this tick, or confirm that you mean it',
  th: 'กรุณาแก้ไขตัวเลข หรือยืนยันว่าต้องการตามนี้',
};

export const priceFields = termsFields
  .pick({ minPriceTHB: true, tickTHB: true })
  .extend({
    ...saleTermsFields.shape,
    /** A minimum and a tick that looked like slips, and that the seller has confirmed. */
    confirmedTHB: z.number().nullable(),
    confirmedTickTHB: z.number().nullish(),
  });
export type PriceAnswers = z.input<typeof priceFields>;
export type PriceTerms = z.output<typeof priceFields>;

export const createPriceSchema = (
  lastPriceTHB: number | null,
): typeof priceFields =>
  priceFields.superRefine((terms, context) => {
    const { minPriceTHB, tickTHB, confirmedTHB, confirmedTickTHB } = terms;
    // The tick is judged against the minimum, so it waits until that is settled.
    if (minPriceTHB !== confirmedTHB && priceDoubt(minPriceTHB, lastPriceTHB)) {
      context.addIssue(saying(DOUBTFUL_PRICE, ['minPriceTHB']));
    } else if (
      tickTHB !== confirmedTickTHB &&
      isTickDoubtful(tickTHB, minPriceTHB)
    ) {
      context.addIssue(saying(DOUBTFUL_TICK, ['tickTHB']));
    } else {
      checkTick(terms, context);
    }
  });

export const timingFields = termsFields.pick({ durationMin: true }).extend({
  when: z.enum(['now', 'once', ...recurrence.options]),
  day: z.string(),
  weekday: z.number().nullable(),
  startTime: z.string(),
  skipsHolidays: z.boolean(),
});
export type TimingAnswers = z.input<typeof timingFields>;
export type Timing = z.output<typeof timingFields>;
export type When = Timing['when'];

export const repeats = (when: When | undefined): when is 'daily' | 'weekly' =>
  when === 'daily' || when === 'weekly';

/** What each way of opening needs to know. */
export const ASKED: Record<When, readonly ('day' | 'weekday' | 'startTime')[]> =
  {
    now: [],
    once: ['day', 'startTime'],
    daily: ['startTime'],
    weekly: ['weekday', 'startTime'],
  };

export const createTimingSchema = (nowMs: number): typeof timingFields =>
  timingFields.superRefine((timing, context) => {
    const missing = ASKED[timing.when].filter(
      field => (timing[field] ?? '') === '',
    );
    for (const field of missing) context.addIssue(saying(REQUIRED, [field]));
    if (timing.when !== 'once' || missing.length > 0) return;
    const refusal = startRefusal(
      bangkokInstantMs(timing.day, timing.startTime),
      nowMs,
    );
    if (refusal) context.addIssue(saying(refusal.reason, ['startTime']));
  });
