import { price, PRICE_RULES, typedNumber } from '../../contract/common/amounts';
import { tonnesToKg } from '../common/money';

/** One baht a kilogram. Hardly any crop sells for less, and none for this much a kilogram. */
const LEAST_LIKELY_THB = 1000;
/** A zero too many or too few is well beyond this factor; a market's move is well within it. */
const FAR_FROM_MARKET = 2;

/** A price as typed, per tonne or per kilogram. */
const priceFigure = typedNumber({
  ...PRICE_RULES,
  decimals: 3,
  min: 0.001,
});

type PriceDoubt =
  | { kind: 'per_kg'; perTonneTHB: number }
  | { kind: 'far_below' | 'far_above'; lastPriceTHB: number };

/** Why a figure typed as baht per tonne may not be what the seller means. */
export function priceDoubt(
  typed: unknown,
  lastPriceTHB: number | null,
): PriceDoubt | undefined {
  const figure = priceFigure.safeParse(typed).data;
  if (figure === undefined) return undefined;
  const isFarBelow = figure * FAR_FROM_MARKET < (lastPriceTHB ?? Infinity);
  if (isFarBelow && figure < LEAST_LIKELY_THB)
    return { kind: 'per_kg', perTonneTHB: Math.round(figure * tonnesToKg(1)) };
  if (lastPriceTHB === null || !price.safeParse(figure).success)
    return undefined;
  if (isFarBelow) return { kind: 'far_below', lastPriceTHB };
  if (figure > lastPriceTHB * FAR_FROM_MARKET)
    return { kind: 'far_above', lastPriceTHB };
  return undefined;
}
