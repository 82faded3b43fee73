import {
  DEFAULT_SALE_TERMS,
  type SaleTerms,
} from '../../contract/auctions/saleTerms';
import type { SaleTermsInput } from '../../contract/offers/offerTerms';
import type { Definition } from '../../contract/symbols/definition';

type Goods = Pick<Definition, 'limits' | 'deliveryTerms'>;

/** The moisture, in percent, that the price assumes. Null for goods that are not priced at one. */
export const getPricedAtMoisture = ({
  limits,
}: Pick<Definition, 'limits'>): number | null =>
  limits.find(limit => limit.parameter === 'moisture')?.pricedAt ?? null;

export const pickSaleTerms = ({
  outbidRule,
  paymentDueDays,
  deliveryRadiusKm,
  moistureDeductionKgPerT,
}: SaleTerms): SaleTerms => ({
  outbidRule,
  paymentDueDays,
  deliveryRadiusKm,
  moistureDeductionKgPerT,
});

/** Clears the terms that have no meaning for `goods`, or takes them from `fallback`. */
export const fitSaleTerms = (
  terms: SaleTerms,
  goods: Goods,
  fallback = DEFAULT_SALE_TERMS,
): SaleTerms => ({
  ...pickSaleTerms(terms),
  ...(goods.deliveryTerms === 'collected' && {
    deliveryRadiusKm: fallback.deliveryRadiusKm,
  }),
  ...(getPricedAtMoisture(goods) === null && {
    moistureDeductionKgPerT: fallback.moistureDeductionKgPerT,
  }),
});

/** The terms that `input` states, with `current` for those that it leaves out. */
export function resolveSaleTerms(
  input: SaleTermsInput,
  goods: Goods,
  current = DEFAULT_SALE_TERMS,
): SaleTerms {
  const {
    outbidRule = current.outbidRule,
    paymentDueDays = current.paymentDueDays,
    deliveryRadiusKm = current.deliveryRadiusKm,
    moistureDeductionKgPerT = current.moistureDeductionKgPerT,
  } = input;
  return fitSaleTerms(
    { outbidRule, paymentDueDays, deliveryRadiusKm, moistureDeductionKgPerT },
    goods,
  );
}
