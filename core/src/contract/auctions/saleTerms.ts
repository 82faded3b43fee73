import { z } from 'zod';

export const OUTBID_RULES = ['highest', 'lowest'] as const;
/** Which winning bid a displacing bid must beat by a tick. */
export const outbidRuleSchema = z.enum(OUTBID_RULES);
export type OutbidRule = z.output<typeof outbidRuleSchema>;

/** A cooperative's optional terms. Null means that the offer does not state one. */
export const saleTermsSchema = z.object({
  outbidRule: outbidRuleSchema,
  /** Days from delivery to payment; 0 means before unloading. */
  paymentDueDays: z.number().int().nullable(),
  /** Straight-line distance beyond which the buyer collects. */
  deliveryRadiusKm: z.number().int().nullable(),
  /** Deducted for each point of moisture above the one that the goods are priced at. */
  moistureDeductionKgPerT: z.number().int().nullable(),
});
export type SaleTerms = z.output<typeof saleTermsSchema>;

export const DEFAULT_SALE_TERMS: SaleTerms = {
  outbidRule: 'highest',
  paymentDueDays: null,
  deliveryRadiusKm: null,
  moistureDeductionKgPerT: null,
};
