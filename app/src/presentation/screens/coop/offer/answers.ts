import { optional, photoUrls } from '@kwian/core/contract/common/fields';
import { REQUIRED, saying } from '@kwian/core/contract/common/issues';
import {
  checkSmallestBid,
  termsFields,
} from '@kwian/core/contract/offers/offerTerms';
import { recurrence } from '@kwian/core/contract/offers/schedules';
import {
  qualityFigure,
  type QualityLimit,
} from '@kwian/core/contract/symbols/definition';
import type { Localized } from '@kwian/core/language';
import { priceDoubt } from '@kwian/core/rules/auctions/priceDoubt';
import { startRefusal } from '@kwian/core/rules/offers/offers';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import { measuredValueFault } from '@kwian/core/rules/symbols/quality';
import { z } from 'zod';

// Each step's share of the contract's offer, with the checks that need the symbol or the time.

const lotFields = termsFields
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

export const lotSchema = (limits: QualityLimit[]): typeof lotFields =>
  lotFields.superRefine(({ measured }, context) =>
    measured.forEach(({ parameter, value }, index) => {
      const limit = limits.find(each => each.parameter === parameter);
      const fault =
        limit && value !== undefined && measuredValueFault(limit, value);
      if (fault) context.addIssue(saying(fault, ['measured', index, 'value']));
    }),
  );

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

const priceFields = termsFields
  .pick({ minPriceTHB: true, tickTHB: true })
  .extend({
    /** A minimum that looked like a slip, and that the seller has said is none. */
    confirmedTHB: z.number().nullable(),
  });
export type PriceAnswers = z.input<typeof priceFields>;
export type PriceTerms = z.output<typeof priceFields>;

export const priceSchema = (lastPriceTHB: number | null): typeof priceFields =>
  priceFields.refine(
    ({ minPriceTHB, confirmedTHB }) =>
      minPriceTHB === confirmedTHB || !priceDoubt(minPriceTHB, lastPriceTHB),
    saying(DOUBTFUL_PRICE, ['minPriceTHB']),
  );

const timingFields = termsFields.pick({ durationMin: true }).extend({
  when: z.enum(['now', 'once', ...recurrence.options]),
  day: z.string(),
  weekday: z.number().nullable(),
  startTime: z.string(),
  skipsHolidays: z.boolean(),
  /** Days whose run the edited schedule has held or skipped. They get no other. */
  spentDays: z.array(z.string()).default([]),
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

export const timingSchema = (nowMs: number): typeof timingFields =>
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
