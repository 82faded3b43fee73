import {
  DEFAULT_SALE_TERMS,
  type SaleTerms,
} from '../../contract/auctions/saleTerms';
import type { SaleTermsInput } from '../../contract/offers/offerTerms';
import { offerRefusals } from '../../contract/refusals/offers';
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

/** Clears the terms that have no meaning for `goods`. */
export const fitSaleTerms = (terms: SaleTerms, goods: Goods): SaleTerms => ({
  ...pickSaleTerms(terms),
  ...(goods.deliveryTerms === 'collected' && { deliveryRadiusKm: null }),
  ...(getPricedAtMoisture(goods) === null && { moistureDeductionKgPerT: null }),
});

/** The terms that `input` states, with `current` for those that it leaves out. */
export function resolveSaleTerms(
  input: SaleTermsInput,
  goods: Goods,
  current = DEFAULT_SALE_TERMS,
): SaleTerms {
  // Dropping it would leave the seller counting on a deduction that no order makes.
  if (input.moistureDeductionKgPerT && getPricedAtMoisture(goods) === null) {
    throw offerRefusals.not_priced_at_moisture();
  }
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
