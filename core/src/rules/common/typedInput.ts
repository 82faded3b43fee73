const THAI_ZERO = '๐'.charCodeAt(0);

const LINE_BREAK = /\r\n?|[\v\f\u0085\p{Zl}\p{Zp}]/gu;
/** Tabs, line breaks and the joiners inside an emoji are invisible too, but they are content. */
const CONTENT_OR_INVISIBLE =
  /([\t\n]|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F)?(?:\u200D(?=\p{Extended_Pictographic}))?)|[\p{Default_Ignorable_Code_Point}\p{Cf}\p{Cc}]/gu;
const FULL_WIDTH = /[\uFF01-\uFF5E]/g;

/** Typed or pasted text, trimmed and without the invisible characters that chat apps leave in it. */
export const cleanText = (typed: string): string =>
  typed.replace(LINE_BREAK, '\n').replace(CONTENT_OR_INVISIBLE, '$1').trim();

/** Typed figures (numbers, tax IDs, phones, dates) with Thai and full-width numerals mapped. */
export const plainDigits = (typed: string): string =>
  cleanText(typed)
    .replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_ZERO))
    // Only these are normalized, because NFKC also splits the Thai vowel sara am.
    .replace(FULL_WIDTH, character => character.normalize('NFKC'));

/** The form in which a search and the text it searches are compared. */
export const searchKey = (typed: string): string =>
  plainDigits(typed)
    .toLowerCase()
    .replace(/เเ/g, 'แ')
    .replace(/\u0E4D([\u0E48-\u0E4B]?)\u0E32/g, '$1\u0E33')
    .replace(/[\s-]+/g, '');

export type NumberFault = 'empty' | 'not_a_number' | 'ambiguous' | 'too_fine';

const NUMBER = /^(-?)([\d,\s]*)(?:\.(\d*))?$/;
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)$/;
/** "15.000". In a field with fewer than three decimals, the point may be a mistyped comma. */
const POINT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;

/**
 * Reads a number as people type it, times 10 to the power of `exponent`. A separator that does
 * not mark thousands ("12,5") is ambiguous, and extra decimals are refused, never rounded.
 */
export function readNumber(
  typed: string,
  maxDecimals: number,
  exponent = 0,
): number | NumberFault {
  const text = plainDigits(typed);
  if (text === '') return 'empty';
  const [, sign = '', whole = '', fraction = ''] = NUMBER.exec(text) ?? [];
  if (!/\d/.test(whole + fraction)) return 'not_a_number';
  if (!WHOLE_PART.test(whole)) return 'ambiguous';
  const wholeDigits = whole.replace(/\D/g, '');
  const keptLength = Math.max(0, wholeDigits.length + exponent + maxDecimals);
  if (/[1-9]/.test((wholeDigits + fraction).slice(keptLength)))
    return 'too_fine';
  if (maxDecimals + exponent < 3 && POINT_BEFORE_THREE_DIGITS.test(text))
    return 'ambiguous';
  return Number(`${sign}0${wholeDigits}.${fraction}e${exponent}`);
}
