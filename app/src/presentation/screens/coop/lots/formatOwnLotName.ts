import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatLotNumber } from '@kwian/core/format/lotName';
import type { Language } from '@kwian/core/language';

/** "Lot 142 · Hom Mali rice": staff need no cooperative's name on their own lots. */
export const formatOwnLotName = (
  { lotNumber, symbol }: Pick<Auction, 'lotNumber' | 'symbol'>,
  language: Language,
): string =>
  `${formatLotNumber(lotNumber, language)} · ${symbol.name[language]}`;
