import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { plainDigits } from '../../rules/common/typedInput';
import { hasValidCheckDigit } from '../../rules/members/taxId';
import { REQUIRED, saying } from './issues';

const MAX_TYPED_LENGTH = 40;
const BRANCH_DIGITS = 5;
const SEPARATORS = /[\s.\-\u2010-\u2015\u2212]/g;

const typedDigits = z
  .string()
  .max(MAX_TYPED_LENGTH, { abort: true })
  .overwrite(typed => plainDigits(typed).replace(SEPARATORS, ''))
  .refine(digits => digits !== '', { ...saying(REQUIRED), abort: true });

/** A company's tax ID or a person's citizen ID, as 13 bare digits. */
export const taxId = typedDigits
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

/** Five digits, as on an invoice; 00000 is the head office. */
export const branchNumber = typedDigits
  .overwrite(digits => digits.padStart(BRANCH_DIGITS, '0'))
  .refine(
    digits => /^\d{5}$/.test(digits),
    saying({
      en: 'A branch number has 5 digits; 00000 is the head office',
      th: 'เลขที่สาขามี 5 หลัก สำนักงานใหญ่ใช้ 00000',
    }),
  );

/** A mobile or landline in E.164 form. Without a country code it is Thai. */
export const phone = typedDigits.transform((digits, context): string => {
  const parsed = parsePhoneNumberFromString(digits, {
    defaultCountry: 'TH',
  });
  if (parsed?.isValid() && !parsed.ext) return parsed.number;
  context.addIssue(
    saying({
      en: 'Enter a phone number, such as 081 234 5678',
      th: 'กรุณากรอกเบอร์โทรให้ถูกต้อง เช่น 081 234 5678',
    }),
  );
  return z.NEVER;
});
