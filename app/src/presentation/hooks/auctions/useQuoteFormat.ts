import { getDefaultPriceUnit, type PriceUnit } from '@kwian/core/format/prices';
import {
  useLotFormat,
  type Goods,
  type LotFormat,
} from '../../i18n/useLotFormat';
import { useDraft } from '../session/useDraft';

interface PriceUnitSetting {
  priceUnit: PriceUnit;
  setPriceUnit: (unit: PriceUnit) => void;
}

/** Rubber is quoted per kilogram until the user switches, which the phone remembers. */
export function usePriceUnit(goods: Goods): PriceUnitSetting {
  const { draft, saveDraft } = useDraft<PriceUnit>(
    `priceUnit:${goods.commodity}`,
  );
  return {
    priceUnit: draft ?? getDefaultPriceUnit(goods),
    setPriceUnit: saveDraft,
  };
}

/** As `useLotFormat`, with prices in the unit that the user trades these goods in. */
export const useQuoteFormat = (goods: Goods): LotFormat =>
  useLotFormat(goods, usePriceUnit(goods).priceUnit);
