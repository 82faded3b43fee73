import type { BidRequest } from '@kwian/core/contract/bids';
import type { SymbolSummary } from '@kwian/core/contract/definition';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export interface LotFormat {
  /** "t" or "dry t" */
  unit: string;
  tonnes: (qtyT: number) => string;
  price: (priceTHB: number) => string;
  /** Only for rubber, whose traders think in baht per kilogram. */
  perKg: (priceTHB: number) => string | undefined;
  /** "30 t at ฿15,100/t" */
  terms: (bid: Pick<BidRequest, 'priceTHB' | 'qtyT'>) => string;
}

/** Figures in the units of one symbol, so that no volume or price leaves out a dry basis. */
export function useLotFormat({
  commodity,
  weightBasis,
}: Pick<SymbolSummary, 'commodity' | 'weightBasis'>): LotFormat {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const tonnes = (qtyT: number): string => format.tonnes(qtyT, weightBasis);
    const price = (priceTHB: number): string =>
      format.pricePerTonne(priceTHB, weightBasis);
    return {
      unit: format.tonneUnit(weightBasis),
      tonnes,
      price,
      perKg: priceTHB =>
        commodity === 'rubber'
          ? format.pricePerKg(priceTHB, weightBasis)
          : undefined,
      terms: ({ priceTHB, qtyT }) =>
        t('auctions.myBids.terms', {
          tonnes: tonnes(qtyT),
          price: price(priceTHB),
        }),
    };
  }, [t, format, commodity, weightBasis]);
}
