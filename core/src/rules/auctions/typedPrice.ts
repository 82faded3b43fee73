import { z } from 'zod';
import { bidRequestSchema } from '../../contract/auctions/bids';
import { typedNumber } from '../../contract/common/amounts';
import type { Commodity } from '../../contract/common/fields';
import {
  formatPriceFigure,
  getOtherUnit,
  isQuotedPerKg,
  type PriceUnit,
} from '../../format/prices';
import { MAX_PRICE_THB } from '../../limits';
import { tonnesToKg } from '../common/money';
import { UNITS } from '../common/units';

type TypedPrice = number | string;
type PriceSchema = z.ZodType<number, TypedPrice>;

const KG_PER_TONNE = tonnesToKg(1);
/** The two units differ by a factor of 1,000, so at most one reading is within this one. */
const PLAUSIBLE_FACTOR = 3;

/** Each yields baht per tonne. */
const PRICE_SCHEMAS: Record<PriceUnit, PriceSchema> = {
  tonne: bidRequestSchema.shape.priceTHB,
  kg: typedNumber({
    decimals: 3,
    min: 0,
    max: MAX_PRICE_THB / KG_PER_TONNE,
    unit: UNITS.bahtPerKg,
    otherUnit: { unit: UNITS.bahtPerTonne, exponent: -3 },
  }).transform(perKg => Math.round(perKg * KG_PER_TONNE)),
};

export interface PriceField {
  readonly commodity: Commodity;
  readonly minPriceTHB: number;
  readonly priceUnit: PriceUnit;
}

/** The field's own unit, unless a rubber price makes sense only in the other. */
export function detectPriceUnit(typed: unknown, field: PriceField): PriceUnit {
  const { priceUnit, minPriceTHB } = field;
  if (!isQuotedPerKg(field)) return priceUnit;
  const otherUnit = getOtherUnit(priceUnit);
  const otherTHB = PRICE_SCHEMAS[otherUnit].safeParse(typed).data;
  if (otherTHB === undefined) return priceUnit;
  const ownTHB = PRICE_SCHEMAS[priceUnit].safeParse(typed).data;
  if (ownTHB === undefined) return otherUnit;
  const isPlausible = (priceTHB: number): boolean =>
    priceTHB * PLAUSIBLE_FACTOR >= minPriceTHB &&
    priceTHB <= minPriceTHB * PLAUSIBLE_FACTOR;
  return isPlausible(otherTHB) && !isPlausible(ownTHB) ? otherUnit : priceUnit;
}

/** Parses what a bidder types into baht per tonne. */
export const createPriceSchema = (field: PriceField): PriceSchema =>
  z
    .transform((typed: TypedPrice): TypedPrice => {
      const unit = detectPriceUnit(typed, field);
      return unit === field.priceUnit
        ? typed
        : formatPriceFigure(PRICE_SCHEMAS[unit].parse(typed), field.priceUnit);
    })
    .pipe(PRICE_SCHEMAS[field.priceUnit]);
