import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { THAI_NUMBER_WORDS } from '../../rules/common/thaiNumberWords';
import { plainDigits, searchKey } from '../../rules/common/typedInput';
import { hasValidCheckDigit } from '../../rules/members/taxId';
import { REQUIRED, saying } from './issues';

const MAX_TYPED_LENGTH = 80;
const BRANCH_DIGITS = 5;
const SEPARATORS = /[\s.\p{Dash}]/gu;

const removeSeparators = (text: string): string => text.replace(SEPARATORS, '');

const typedText = z
  .string()
  .max(MAX_TYPED_LENGTH, { abort: true })
  .overwrite(plainDigits)
  .refine(text => removeSeparators(text) !== '', {
    ...saying(REQUIRED),
    abort: true,
  });

const typedDigits = typedText.overwrite(removeSeparators);

/** A company's tax ID or a person's citizen ID, as 13 bare digits. A label pasted with it is dropped. */
export const taxId = typedDigits
  .overwrite(typed => typed.replace(/^\D+/, ''))
  .refine(digits => /^\d{13}$/.test(digits), {
    ...saying({
      en: 'A tax ID has 13 digits',
      th: 'เลขประจำตัวผู้เสียภาษีต้องมี 13 หลัก',
    }),
    abort: true,
  })
  .refine(
    hasValidCheckDigit,
    saying({
      en: 'The check digit does not match. Look for a mistyped digit in the tax ID.',
      th: 'เลขประจำตัวผู้เสียภาษีไม่ถูกต้อง กรุณาตรวจว่าพิมพ์ผิดหลักใดหรือไม่',
    }),
  );

const HEAD_OFFICE =
  /^(?:สาขา)?(?:0+)?(?:สำนักงานใหญ่|สนงใหญ่|สนญ|headoffice|headquarters?|hq|ho)+0*$/;
const NUMBERED_BRANCH =
  /^(?:(?:เลขที่|รหัส)?สาขา(?:ลำดับ|เลข)?(?:ที่)?(?:ออกใบกำกับภาษี(?:คือ)?(?:สาขาที่)?)?|branch(?:no|number|code|id)?)(\d+$|\d{5}(?=\D+$))/;
/** Five digits with a leading zero, unlike a postcode, are the number whatever words surround them, as in "สาขาขอนแก่น (00002)". */
const FIVE_DIGITS_IN_WORDS = /^(\D*)(0\d{4})(\D*)$/;
/** These are never padded, because "1.5" and "1-5" do not mean branch 15. */
const SEPARATED_DIGITS = new RegExp(`\\d${SEPARATORS.source}+\\d`, 'u');

/** A figure in a branch's name, as in "สาขาพระราม 2", is not its number. */
function readBranchDigits(typed: string): string {
  const text = searchKey(typed).replace(/[():#/]/g, '');
  if (HEAD_OFFICE.test(text)) return '0';
  const [, before = '', digits, after = ''] =
    FIVE_DIGITS_IN_WORDS.exec(text) ?? [];
  if (digits && !HEAD_OFFICE.test(before + after)) return digits;
  const speltNumber = THAI_NUMBER_WORDS.get(text.replace(/^สาขาที่/, ''));
  if (speltNumber) return String(speltNumber);
  return NUMBERED_BRANCH.exec(text)?.[1] ?? typed;
}

/** Five digits, or the branch as an invoice prints it; 00000 is the head office. */
export const branchNumber = typedText
  .overwrite(typed => {
    const digits = readBranchDigits(removeSeparators(typed));
    return SEPARATED_DIGITS.test(typed)
      ? digits
      : digits.padStart(BRANCH_DIGITS, '0');
  })
  .refine(
    digits => /^\d{5}$/.test(digits),
    saying({
      en: 'A branch number has 5 digits; 00000 is the head office',
      th: 'เลขที่สาขามี 5 หลัก สำนักงานใหญ่ใช้ 00000',
    }),
  );

const WITH_EXTENSION =
  /^(.*\d)[\s,;(]*(?:ต่อ|กด|extension|ext|x|#)[\s.=:]*(.*?)\)?$/i;

/**
 * A mobile or landline in E.164 form, followed by any extension as ";ext=12" (RFC 3966).
 * Without a country code it is Thai.
 */
export const phone = typedText.transform((typed, context): string => {
  const [, line = typed, extension] = WITH_EXTENSION.exec(typed) ?? [];
  const parsed = parsePhoneNumberFromString(removeSeparators(line), {
    defaultCountry: 'TH',
  });
  if (parsed?.isValid() && !parsed.ext) {
    if (!extension) return parsed.number;
    if (/^\d{1,6}$/.test(extension)) return `${parsed.number};ext=${extension}`;
  }
  context.addIssue(
    saying({
      en: 'Enter a phone number, such as 081 234 5678',
      th: 'กรุณากรอกเบอร์โทรให้ถูกต้อง เช่น 081 234 5678',
    }),
  );
  return z.NEVER;
});
