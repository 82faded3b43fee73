import type { BidRequest } from '@kwian/core/contract/auctions/bids';
import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import { useMemo } from 'react';
import { i18n } from './i18n';
import { useFormat, type Format } from './useFormat';

type Goods = Pick<SymbolSummary, 'commodity' | 'weightBasis'>;
type BidTerms = Pick<BidRequest, 'priceTHB' | 'qtyT'>;

/** Figures in the units of one symbol, so that no volume or price leaves out a dry basis. */
export interface LotFormat {
  /** "t" or "dry t" */
  unit: string;
  tonnes: (qtyT: number) => string;
  price: (priceTHB: number) => string;
  /** Only for rubber, whose traders think in baht per kilogram. */
  perKg: (priceTHB: number) => string | undefined;
  /** "฿61,250/t (฿61.25/kg)", for running text. */
  priceInFull: (priceTHB: number) => string;
  /** "30 t at ฿15,100/t" */
  terms: (bid: BidTerms) => string;
  /** "30 t at ฿61,250/t (฿61.25/kg)" */
  formatFullTerms: (bid: BidTerms) => string;
}

export function lotFormatFor(
  { commodity, weightBasis }: Goods,
  format: Format,
): LotFormat {
  const tonnes = (qtyT: number): string => format.tonnes(qtyT, weightBasis);
  const price = (priceTHB: number): string =>
    format.pricePerTonne(priceTHB, weightBasis);
  const perKg = (priceTHB: number): string | undefined =>
    commodity === 'rubber'
      ? format.pricePerKg(priceTHB, weightBasis)
      : undefined;
  const formatFullPrice = (priceTHB: number): string => {
    const pricePerKg = perKg(priceTHB);
    return pricePerKg ? `${price(priceTHB)} (${pricePerKg})` : price(priceTHB);
  };
  const formatTerms = (qtyT: number, formattedPrice: string): string =>
    i18n.t('auctions.myBids.terms', {
      lng: format.language,
      tonnes: tonnes(qtyT),
      price: formattedPrice,
    });
  return {
    unit: format.tonneUnit(weightBasis),
    tonnes,
    price,
    perKg,
    priceInFull: formatFullPrice,
    terms: bid => formatTerms(bid.qtyT, price(bid.priceTHB)),
    formatFullTerms: bid =>
      formatTerms(bid.qtyT, formatFullPrice(bid.priceTHB)),
  };
}

export function useLotFormat({ commodity, weightBasis }: Goods): LotFormat {
  const format = useFormat();
  return useMemo(
    () => lotFormatFor({ commodity, weightBasis }, format),
    [format, commodity, weightBasis],
  );
}
