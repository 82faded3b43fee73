import type { Definition } from '../../contract/symbols/definition';
import { MAX_CODE_LENGTH } from '../../contract/symbols/definitionInput';
import { plainDigits, searchKey } from '../common/typedInput';
import { GOODS_FORMS } from './goodsForms';

/** Equal for definitions that promise the same, however they are named or ordered. */
export function termsKey(definition: Definition): string {
  const { form, limits, packaging, weightBasis, deliveryTerms } = definition;
  return JSON.stringify([
    form,
    weightBasis,
    deliveryTerms,
    limits
      .map(({ parameter, unit, min, max, pricedAt }) =>
        [searchKey(parameter), searchKey(unit), min, max, pricedAt].join(),
      )
      .sort(),
    packaging.map(({ kind, kg }) => [kind, kg].join()).sort(),
  ]);
}

const shareAWording = (
  ours: (string | null)[],
  theirs: (string | null)[],
): boolean =>
  ours.some(our =>
    theirs.some(their => our && their && searchKey(our) === searchKey(their)),
  );

/**
 * Whether two definitions with equal terms are one product. RSS 1 and RSS 3 differ
 * in grade alone, and two other crops can differ in name alone.
 */
export const namesSameGoods = (a: Definition, b: Definition): boolean =>
  shareAWording([a.grade, a.gradeInThai], [b.grade, b.gradeInThai]) &&
  (a.commodity !== 'other' ||
    shareAWording([a.name.th, a.name.en], [b.name.th, b.name.en]));

const ABBREVIATIONS: [RegExp, string][] = [
  [/หอมมะลิ|hom\s*mali|jasmine/gi, ' HM '],
  [/เหนียว|glutinous|sticky/gi, ' GL '],
  [/ปทุม|pathum(?:\s*thani)?/gi, ' PT '],
  [/ขาว|เจ้า|white/gi, ' WH '],
  [/ไรซ์เบอร์รี่|riceberry/gi, ' RB '],
  [/สังข์หยด|sang\s*yod/gi, ' SY '],
  [/อินทรีย์|organic/gi, ' ORG '],
  [/สำปะหลัง|มันเส้น/g, ' CASSAVA '],
  [/ข้าวโพด/g, ' MAIZE '],
  [/ปาล์ม/g, ' PALM '],
  [/อ้อย/g, ' CANE '],
  [/ถั่วเหลือง/g, ' SOY '],
  [/กาแฟ/g, ' COFFEE '],
  [/กข\.?\s*/g, ' RD'],
  [/100\s*%|grade/gi, ' '],
];

function codeWords(typed: string): string[] {
  const abbreviated = ABBREVIATIONS.reduce(
    (words, [pattern, short]) => words.replace(pattern, short),
    plainDigits(typed),
  );
  return abbreviated.toUpperCase().match(/[A-Z\d]+/g) ?? [];
}

const wholeWordsWithin = (code: string, length: number): string =>
  code.slice(0, `${code}-`.lastIndexOf('-', length));

/** The first code for this definition that `isTaken` lets through. */
export function suggestCode(
  { commodity, form, grade, name, deliveryTerms }: Definition,
  isTaken: (code: string) => boolean,
): string {
  const gradeWords = codeWords(grade);
  // A grade such as "1" does not say what the goods are, and another crop's grade never does.
  const nameWordCount = gradeWords.some(word => /[A-Z]/.test(word)) ? 0 : 2;
  const words = new Set([
    ...GOODS_FORMS[form].codeStem.split('-'),
    ...codeWords(name.en).slice(0, commodity === 'other' ? 1 : nameWordCount),
    ...gradeWords,
    ...(deliveryTerms === 'collected' ? ['EXW'] : []),
  ]);
  const base = [...words].join('-');
  for (let attempt = 1; ; attempt += 1) {
    // A bare number would read as a grade: RUB-RSS-4.
    const suffix = attempt === 1 ? '' : `-X${attempt}`;
    const code =
      wholeWordsWithin(base, MAX_CODE_LENGTH - suffix.length) + suffix;
    if (!isTaken(code)) return code;
  }
}
