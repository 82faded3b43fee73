import { z } from 'zod';
import { formatNumber } from '../../format/numbers';
import type { Localized } from '../../language';
import { MAX_PRICE_THB, MAX_VOLUME_T } from '../../limits';
import {
  plainDigits,
  readNumber,
  type NumberFault,
} from '../../rules/common/typedInput';
import { UNITS } from '../../rules/common/units';
import { REQUIRED, saying } from './issues';

const MAX_TYPED_LENGTH = 60;
/** "฿61,250/t (฿61.25/kg)" */
const RESTATED_FIGURE = /^([^(]+)\(([^()]+)\)$/;

const FAULTS: Record<Exclude<NumberFault, 'too_fine'>, Localized> = {
  empty: REQUIRED,
  not_a_number: { en: 'Enter a number', th: 'กรุณากรอกเป็นตัวเลข' },
  ambiguous: {
    en: 'The comma, point or space is ambiguous. Use a point for decimals (12.5) and commas only for thousands (1,250).',
    th: 'จุด จุลภาค หรือเว้นวรรคทำให้อ่านได้หลายแบบ ใช้จุดสำหรับทศนิยม (12.5) และจุลภาคคั่นหลักพันเท่านั้น (1,250)',
  },
};

interface TypedNumberRules {
  decimals: number;
  min: number;
  max: number;
  /** The field's own unit, as one of UNITS. */
  unit?: RegExp;
  /** A figure in this unit is converted, by 10 to the power of `exponent`. */
  otherUnit?: { unit: RegExp; exponent: number };
  tooFine?: Localized;
}

/** A JSON number, or the same figure as a person types it. */
export function typedNumber({
  decimals,
  min,
  max,
  unit,
  otherUnit,
  tooFine = decimals === 0
    ? { en: 'Enter a whole number', th: 'กรุณากรอกจำนวนเต็ม' }
    : {
        en: `At most ${decimals} decimals`,
        th: `ทศนิยมไม่เกิน ${decimals} ตำแหน่ง`,
      },
}: TypedNumberRules): z.ZodType<number, number | string> {
  const faults = { ...FAULTS, too_fine: tooFine };
  const [least, most] = [formatNumber(min), formatNumber(max)];
  const outOfRange = {
    en: `Enter a number from ${least} to ${most}`,
    th: `กรุณากรอกตัวเลขตั้งแต่ ${least} ถึง ${most}`,
  };

  function parseFigure(text: string): number | NumberFault {
    const value = readNumber(unit ? text.replace(unit, '') : text, decimals);
    if (value !== 'not_a_number' || !otherUnit) return value;
    return readNumber(
      text.replace(otherUnit.unit, ''),
      decimals,
      otherUnit.exponent,
    );
  }

  function parseInput(input: number | string): number | NumberFault {
    if (typeof input === 'number') {
      // Only fractions can exceed `decimals`.
      const isWhole = Number.isSafeInteger(input) && input > 0;
      return isWhole ? input : readNumber(String(input), decimals);
    }
    const text = plainDigits(input).replace(/\s+/g, ' ');
    const [, figure = text, restated = figure] =
      RESTATED_FIGURE.exec(text) ?? [];
    const value = parseFigure(figure.trim());
    return value === parseFigure(restated.trim()) ? value : 'not_a_number';
  }

  return z
    .union([z.number(), z.string().max(MAX_TYPED_LENGTH)])
    .transform((input, context) => {
      const value = parseInput(input);
      if (typeof value === 'number' && value >= min && value <= max)
        return value;
      context.addIssue(
        saying(typeof value === 'number' ? outOfRange : faults[value]),
      );
      return z.NEVER;
    });
}

export const PRICE_RULES: TypedNumberRules = {
  decimals: 0,
  min: 1,
  max: MAX_PRICE_THB,
  unit: UNITS.bahtPerTonne,
  otherUnit: { unit: UNITS.bahtPerKg, exponent: 3 },
  tooFine: {
    en: 'Prices are whole baht per tonne, without satang',
    th: 'ราคาต่อตันต้องเป็นบาทถ้วน ไม่มีสตางค์',
  },
};

export const TONNES_RULES: TypedNumberRules = {
  decimals: 3,
  min: 0.001,
  max: MAX_VOLUME_T,
  unit: UNITS.tonnes,
  otherUnit: { unit: UNITS.kg, exponent: -3 },
  tooFine: {
    en: 'Tonnes take at most 3 decimals (whole kilograms)',
    th: 'จำนวนตันมีทศนิยมได้ไม่เกิน 3 ตำแหน่ง (กิโลกรัมถ้วน)',
  },
};

/** For a field in kilograms, which also converts a figure in tonnes. */
export const KG_UNITS: Pick<TypedNumberRules, 'unit' | 'otherUnit'> = {
  unit: UNITS.kg,
  otherUnit: { unit: UNITS.tonnes, exponent: 3 },
};

/** Whole baht per tonne. */
export const price = typedNumber(PRICE_RULES);

/** Tonnes, to the kilogram. */
export const tonnes = typedNumber(TONNES_RULES);
