import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import {
  describeTonnes,
  formatPriceAmount,
  formatThaiPrice,
  getOtherUnit,
  isQuotedPerKg,
  type PriceUnit,
} from '@kwian/core/format/prices';
import type { BidTerms } from '@kwian/core/rules/auctions/priceWarning';
import { useMemo } from 'react';
import { i18n } from './i18n';
import { useFormat, type Format } from './useFormat';

export type Goods = Pick<SymbolSummary, 'commodity' | 'weightBasis'>;

/** Figures in the units of one symbol, so that no volume or price leaves out a dry basis. */
export interface LotFormat {
  /** "t" or "dry t" */
  unit: string;
  priceUnit: PriceUnit;
  tonnes: (qtyT: number) => string;
  /** "฿61,250/t", or "฿61.25/kg" if that is `priceUnit`. */
  price: (priceTHB: number) => string;
  /** As `price`, where a heading gives the unit. */
  amount: (priceTHB: number) => string;
  /** Only for rubber, whose traders think in baht per kilogram. */
  perKg: (priceTHB: number) => string | undefined;
  /** Only for rubber: the price in the unit that is not `priceUnit`. */
  otherPrice: (priceTHB: number) => string | undefined;
  /** "฿61,250/t (฿61.25/kg)", for running text. */
  priceInFull: (priceTHB: number) => string;
  /** "30 t at ฿15,100/t" */
  terms: (bid: BidTerms) => string;
  /** "30 t at ฿61,250/t (฿61.25/kg)" */
  formatFullTerms: (bid: BidTerms) => string;
  /** "฿/dry kg" */
  formatPriceUnit: (unit?: PriceUnit) => string;
}

type PriceFormatter = (priceTHB: number, unit: PriceUnit) => string;

export function lotFormatFor(
  goods: Goods,
  format: Format,
  priceUnit: PriceUnit = 'tonne',
): LotFormat {
  const { weightBasis } = goods;
  const hasTwoUnits = isQuotedPerKg(goods);
  const otherUnit = getOtherUnit(priceUnit);
  const formatPrice: PriceFormatter = (priceTHB, unit) =>
    unit === 'kg'
      ? format.pricePerKg(priceTHB, weightBasis)
      : format.pricePerTonne(priceTHB, weightBasis);
  const formatTermsPrice =
    format.language === 'th' ? formatThaiPrice : formatPrice;
  const formatBothUnits = (
    priceTHB: number,
    formatter: PriceFormatter,
  ): string =>
    formatter(priceTHB, priceUnit) +
    (hasTwoUnits ? ` (${formatter(priceTHB, otherUnit)})` : '');
  const formatTerms = (qtyT: number, formattedPrice: string): string =>
    i18n.t('auctions.myBids.terms', {
      lng: format.language,
      tonnes: format.localized(describeTonnes(qtyT, weightBasis)),
      price: formattedPrice,
    });
  return {
    unit: format.tonneUnit(weightBasis),
    priceUnit,
    tonnes: qtyT => format.tonnes(qtyT, weightBasis),
    price: priceTHB => formatPrice(priceTHB, priceUnit),
    amount: priceTHB => formatPriceAmount(priceTHB, priceUnit),
    perKg: priceTHB => (hasTwoUnits ? formatPrice(priceTHB, 'kg') : undefined),
    otherPrice: priceTHB =>
      hasTwoUnits ? formatPrice(priceTHB, otherUnit) : undefined,
    priceInFull: priceTHB => formatBothUnits(priceTHB, formatPrice),
    terms: bid =>
      formatTerms(bid.qtyT, formatTermsPrice(bid.priceTHB, priceUnit)),
    formatFullTerms: bid =>
      formatTerms(bid.qtyT, formatBothUnits(bid.priceTHB, formatTermsPrice)),
    formatPriceUnit: (unit = priceUnit) =>
      `฿/${unit === 'kg' ? format.kgUnit(weightBasis) : format.tonneUnit(weightBasis)}`,
  };
}

export function useLotFormat(
  { commodity, weightBasis }: Goods,
  priceUnit?: PriceUnit,
): LotFormat {
  const format = useFormat();
  return useMemo(
    () => lotFormatFor({ commodity, weightBasis }, format, priceUnit),
    [format, commodity, weightBasis, priceUnit],
  );
}
