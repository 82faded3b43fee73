import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import type { Definition } from '@kwian/core/contract/symbols/definition';
import { formatNumber } from '@kwian/core/format/numbers';
import { DELIVERY_DAYS } from '@kwian/core/limits';
import {
  isCollectedOnly,
  type HaulageTerms,
} from '@kwian/core/rules/offers/haulage';
import { getPricedAtMoisture } from '@kwian/core/rules/offers/saleTerms';
import type { TFunction } from 'i18next';

export interface SaleTermsSource {
  /** An order has no `outbidRule`. */
  terms: Omit<SaleTerms, 'outbidRule'> & Partial<SaleTerms>;
  definition: Pick<Definition, 'limits'>;
}

export interface SaleTermText {
  label: string;
  value: string;
  hint?: string;
}

export const formatPaymentDue = (t: TFunction, days: number): string =>
  days === 0
    ? t('offer.saleTerms.payment.beforeUnloading')
    : t('offer.saleTerms.payment.within', { count: days });

/** One entry for each term that the offer states. */
export function describeSaleTerms(
  t: TFunction,
  { terms, definition }: SaleTermsSource,
): SaleTermText[] {
  const texts: SaleTermText[] = [];
  if (terms.outbidRule) {
    texts.push({
      label: t('offer.saleTerms.outbidRule.label'),
      value: t(`offer.saleTerms.outbidRule.${terms.outbidRule}`),
    });
  }
  if (terms.paymentDueDays !== null) {
    texts.push({
      label: t('offer.saleTerms.payment.label'),
      value: formatPaymentDue(t, terms.paymentDueDays),
    });
  }
  if (terms.deliveryRadiusKm !== null) {
    const km = formatNumber(terms.deliveryRadiusKm);
    texts.push({
      label: t('offer.saleTerms.radius.label'),
      ...(terms.deliveryRadiusKm === 0
        ? { value: t('offer.saleTerms.radius.none') }
        : {
            value: t('offer.saleTerms.radius.upTo', { km }),
            hint: t('offer.saleTerms.radius.hint'),
          }),
    });
  }
  const percent = getPricedAtMoisture(definition);
  if (terms.moistureDeductionKgPerT !== null && percent !== null) {
    texts.push({
      label: t('offer.saleTerms.deduction.label'),
      value: t('offer.saleTerms.deduction.value', {
        kg: terms.moistureDeductionKgPerT,
      }),
      hint: t('offer.saleTerms.deduction.hint', { percent }),
    });
  }
  return texts;
}

/** What a cooperative promises when it publishes on `terms`. */
export function describeCommitment(t: TFunction, terms: HaulageTerms): string {
  const days = DELIVERY_DAYS;
  if (isCollectedOnly(terms)) return t('offer.commit.collected', { days });
  return terms.deliveryRadiusKm === null
    ? t('offer.commit.delivered', { days })
    : t('offer.commit.withinRadius', {
        days,
        km: formatNumber(terms.deliveryRadiusKm),
      });
}
