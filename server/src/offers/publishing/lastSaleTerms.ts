import { isDeepStrictEqual } from 'node:util';
import {
  DEFAULT_SALE_TERMS,
  type SaleTerms,
} from '@kwian/core/contract/auctions/saleTerms';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import {
  fitSaleTerms,
  pickSaleTerms,
} from '@kwian/core/rules/offers/saleTerms';
import { toSaleTerms, type SaleTermsRow } from '../../auctions/queries/reading';
import type { Seller } from '../../platform/actor';
import type { QueryContext, WriteContext } from '../../platform/context';

export function getLastSaleTerms(
  context: QueryContext,
  seller: Seller,
): SaleTerms {
  const row = context.store.get<SaleTermsRow>(
    'SELECT * FROM last_sale_terms WHERE cooperative_id = ?',
    seller.cooperativeId,
  );
  return row ? toSaleTerms(row) : DEFAULT_SALE_TERMS;
}

interface SaleTermsChoice {
  symbol: SymbolVersion;
  terms: SaleTerms;
  /** For an edit, which is no choice if it leaves the sale terms as they were. */
  previousTerms?: SaleTerms;
}

/** A term that does not apply to `symbol` keeps its last value: selling rubber does not forget the deduction for paddy. */
export function saveLastSaleTerms(
  context: WriteContext,
  seller: Seller,
  { symbol, terms, previousTerms }: SaleTermsChoice,
): void {
  if (isDeepStrictEqual(pickSaleTerms(terms), previousTerms)) return;
  context.store.run(
    `INSERT OR REPLACE INTO last_sale_terms
       (cooperative_id, outbid_rule, payment_due_days, delivery_radius_km, moisture_deduction_kg_per_t)
     VALUES (@cooperativeId, @outbidRule, @paymentDueDays, @deliveryRadiusKm, @moistureDeductionKgPerT)`,
    {
      ...fitSaleTerms(terms, symbol, getLastSaleTerms(context, seller)),
      cooperativeId: seller.cooperativeId,
    },
  );
}
