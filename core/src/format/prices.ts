import type { Commodity } from '../contract/common/fields';
import type { WeightBasis } from '../contract/symbols/definition';
import type { Localized } from '../language';
import { formatBaht, formatBahtPerKg, formatNumber } from './numbers';

/** What a price is quoted per. It is always stored and sent per tonne. */
export type PriceUnit = 'tonne' | 'kg';

export interface LotUnits {
  readonly commodity?: Commodity;
  readonly weightBasis?: WeightBasis;
  /** The reader's choice. Without it, a rubber price is given in both units. */
  readonly priceUnit?: PriceUnit;
}

const THAI_PER_UNIT = { tonne: 'ตันละ', kg: 'กก.ละ' };
const THAI_DRY_NOTE = '(เนื้อยางแห้ง)';

export const getOtherUnit = (unit: PriceUnit): PriceUnit =>
  unit === 'kg' ? 'tonne' : 'kg';

export const isQuotedPerKg = ({ commodity }: LotUnits): boolean =>
  commodity === 'rubber';

export const getDefaultPriceUnit = (lot: LotUnits): PriceUnit =>
  isQuotedPerKg(lot) ? 'kg' : 'tonne';

/** "฿78,550" or "฿78.55" */
export const formatPriceAmount = (priceTHB: number, unit: PriceUnit): string =>
  unit === 'kg' ? formatBahtPerKg(priceTHB) : formatBaht(priceTHB);

/** "78,550" or "78.55" */
export const formatPriceFigure = (priceTHB: number, unit: PriceUnit): string =>
  formatPriceAmount(priceTHB, unit).replace('฿', '');

/** "ตันละ 15,100 บาท" */
export const formatThaiPrice = (priceTHB: number, unit: PriceUnit): string =>
  `${THAI_PER_UNIT[unit]} ${formatPriceFigure(priceTHB, unit)} บาท`;

/** A price for a sentence: "฿15,100 per tonne" or "฿78.55 per kg (฿78,550 per tonne)". */
export function describePrice(
  priceTHB: number,
  units: LotUnits = {},
): Localized {
  const isDry = units.weightBasis === 'dry';
  const formatEnglish = (unit: PriceUnit): string =>
    `${formatPriceAmount(priceTHB, unit)} per ${isDry ? 'dry ' : ''}${unit}`;
  const dryNote = isDry ? ` ${THAI_DRY_NOTE}` : '';
  if (isQuotedPerKg(units) && !units.priceUnit) {
    return {
      en: `${formatEnglish('kg')} (${formatEnglish('tonne')})`,
      th: `${formatThaiPrice(priceTHB, 'kg')} หรือ${formatThaiPrice(priceTHB, 'tonne')}${dryNote}`,
    };
  }
  const unit = units.priceUnit ?? 'tonne';
  return {
    en: formatEnglish(unit),
    th: formatThaiPrice(priceTHB, unit) + dryNote,
  };
}

/** A quantity for a sentence, where Thai has room to spell out a dry basis. */
export function describeTonnes(qtyT: number, basis?: WeightBasis): Localized {
  const figure = formatNumber(qtyT);
  return basis === 'dry'
    ? { en: `${figure} dry t`, th: `${figure} ตัน ${THAI_DRY_NOTE}` }
    : { en: `${figure} t`, th: `${figure} ตัน` };
}
