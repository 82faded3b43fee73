import { z } from 'zod';
import { formatNumber } from '../../format/numbers';
import type { Localized } from '../../language';
import { MAX_PRICE_THB, MAX_VOLUME_T } from '../../limits';
import { readNumber, type NumberFault } from '../../rules/common/typedInput';
import { REQUIRED, saying } from './issues';

const MAX_TYPED_LENGTH = 40;

const FAULTS: Record<Exclude<NumberFault, 'too_fine'>, Localized> = {
  empty: REQUIRED,
  not_a_number: { en: 'Enter a number', th: 'กรุณากรอกเป็นตัวเลข' },
  ambiguous: {
    en: 'The comma or space is ambiguous. Use a point for decimals (12.5) and commas only for thousands (1,250).',
    th: 'จุลภาคหรือเว้นวรรคทำให้อ่านได้หลายแบบ ใช้จุดสำหรับทศนิยม (12.5) และจุลภาคคั่นหลักพันเท่านั้น (1,250)',
  },
};

interface TypedNumberRules {
  decimals: number;
  min: number;
  max: number;
  /** Unit signs that people type around the figure. */
  unit?: RegExp;
  tooFine?: Localized;
}

/** A JSON number, or the same figure as a person types it. */
export function typedNumber({
  decimals,
  min,
  max,
  unit,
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

  function parseInput(input: number | string): number | NumberFault {
    // Only strings and fractions can be malformed or exceed `decimals`.
    if (typeof input === 'number' && Number.isSafeInteger(input) && input > 0) {
      return input;
    }
    const text = unit ? String(input).replace(unit, '') : String(input);
    return readNumber(text, decimals);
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
  unit: /^\s*(?:฿|thb)|(?:฿|บาท|thb|baht|\.-)\s*$/gi,
  tooFine: {
    en: 'Prices are whole baht per tonne, without satang',
    th: 'ราคาต่อตันต้องเป็นบาทถ้วน ไม่มีสตางค์',
  },
};

export const TONNES_RULES: TypedNumberRules = {
  decimals: 3,
  min: 0.001,
  max: MAX_VOLUME_T,
  unit: /(?:ตัน|tonnes?|t)\s*$/i,
  tooFine: {
    en: 'Tonnes take at most 3 decimals (whole kilograms)',
    th: 'จำนวนตันมีทศนิยมได้ไม่เกิน 3 ตำแหน่ง (กิโลกรัมถ้วน)',
  },
};

/** Whole baht per tonne. */
export const price = typedNumber(PRICE_RULES);

/** Tonnes, to the kilogram. */
export const tonnes = typedNumber(TONNES_RULES);
