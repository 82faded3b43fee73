import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import type { ReactElement } from 'react';
import { useLotFormat } from '../../i18n/useLotFormat';
import { DetailRow } from '../display/DetailRow';

interface PriceRowProps {
  label: string;
  symbol: SymbolSummary;
  /** Null leaves the row out. */
  priceTHB: number | null;
}

/** A price per tonne, over its price per kilogram for rubber. */
export function PriceRow({
  label,
  symbol,
  priceTHB,
}: PriceRowProps): ReactElement | null {
  const lot = useLotFormat(symbol);
  if (priceTHB === null) return null;
  return (
    <DetailRow
      label={label}
      value={lot.price(priceTHB)}
      hint={lot.perKg(priceTHB)}
    />
  );
}
