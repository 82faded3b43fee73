import type { LotFacts } from '../contract/notices/defineNotice';
import type { SymbolSummary } from '../contract/symbols/definition';
import type { Language } from '../language';

export const toLotFacts = ({
  lotNumber,
  symbol,
  cooperative,
}: {
  lotNumber: number;
  symbol: SymbolSummary;
  cooperative: { name: string };
}): LotFacts => ({
  lotNumber,
  goodsName: symbol.name,
  cooperativeName: cooperative.name,
  symbolCode: symbol.code,
  commodity: symbol.commodity,
  weightBasis: symbol.weightBasis,
});

export const formatLotNumber = (
  lotNumber: number,
  language: Language,
): string => ({ en: `Lot ${lotNumber}`, th: `ล็อต ${lotNumber}` })[language];

/** "Lot 142 · Hom Mali rice", where the reader knows the cooperative. */
export const formatShortLotName = (
  { lotNumber, goodsName }: Pick<LotFacts, 'lotNumber' | 'goodsName'>,
  language: Language,
): string => `${formatLotNumber(lotNumber, language)} · ${goodsName[language]}`;

/** "Lot 142 · Hom Mali rice · Thung Kula Cooperative". The number leads, so truncation keeps it. */
export const formatLotName = (lot: LotFacts, language: Language): string =>
  `${formatShortLotName(lot, language)} · ${lot.cooperativeName}`;
