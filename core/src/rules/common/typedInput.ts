const THAI_ZERO = '๐'.charCodeAt(0);
// Chat apps and Thai keyboards leave these behind in pasted text.
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Typed figures (numbers, tax IDs, phones, dates) with Thai numerals mapped. */
export const plainDigits = (typed: string): string =>
  typed
    .replace(INVISIBLE, '')
    .replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_ZERO))
    .trim();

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

/**
 * Reads a number as people type it. A separator that does not mark thousands
 * ("12,5") is ambiguous, and extra decimals are refused, never rounded.
 */
export function readNumber(
  typed: string,
  maxDecimals: number,
): number | NumberFault {
  const text = plainDigits(typed);
  if (text === '') return 'empty';
  const [, sign = '', whole = '', fraction = ''] = NUMBER.exec(text) ?? [];
  if (!/\d/.test(whole + fraction)) return 'not_a_number';
  if (!WHOLE_PART.test(whole)) return 'ambiguous';
  if (/[1-9]/.test(fraction.slice(maxDecimals))) return 'too_fine';
  return Number(`${sign}0${whole.replace(/\D/g, '')}.${fraction}`);
}
