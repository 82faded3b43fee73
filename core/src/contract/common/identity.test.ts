import fc from 'fast-check';
import { stdnum } from 'stdnum';
import { describe, expect, test } from 'vitest';
import {
  formatPhone,
  formatTaxId,
  maskTaxId,
  toTelUrl,
} from '../../format/identity';
import { branchNumber, phone, taxId } from './identity';
import { parseOrRefuse } from './issues';

describe('a tax ID', () => {
  test.each([
    '0105536112014',
    '0-1055-36112-01-4',
    '0 1055 36112 01 4',
    '๐-๑๐๕๕-๓๖๑๑๒-๐๑-๔',
    'เลขประจำตัวผู้เสียภาษี: 0105536112014',
    '\u20630105536112014',
    '\u200B0–1055–36112–01–4 ',
  ])('is read from %s', typed => {
    expect(taxId.parse(typed)).toBe('0105536112014');
  });

  test.each([
    ['0994000617723', 'check digit'],
    ['1234567890123', 'check digit'],
    ['010553611201', '13 digits'],
    ['01055361120144', '13 digits'],
    ['O105536112014', '13 digits'],
    [' ', 'Fill this in'],
  ])('%j is refused by name', (typed, cause) => {
    expect(() => parseOrRefuse(taxId, typed)).toThrow(cause);
  });

  test('is accepted exactly when stdnum accepts it', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{12}$/), front => {
        for (const last of '0123456789') {
          expect(taxId.safeParse(front + last).success).toBe(
            stdnum.TH?.tin?.validate(front + last).isValid,
          );
        }
      }),
      { seed: 13, numRuns: 200 },
    );
  });

  test("is masked only when it is a person's", () => {
    expect(maskTaxId('0105536112014')).toBe('0-1055-36112-01-4');
    expect(maskTaxId('3100600445635')).toBe('x-xxxx-xxxxx-63-5');
    expect(formatTaxId('3100600445635')).toBe('3-1006-00445-63-5');
  });
});

describe('a phone number', () => {
  test.each([
    ['081-234-5678', '+66812345678'],
    ['+66 81 234 5678', '+66812345678'],
    ['+66 081 234 5678', '+66812345678'],
    ['+66 (0)81 234 5678', '+66812345678'],
    ['66812345678', '+66812345678'],
    ['๐๘๑๒๓๔๕๖๗๘', '+66812345678'],
    ['02-123-4567', '+6621234567'],
    ['(043) 511 234', '+6643511234'],
    ['02-123-4567 ต่อ 12', '+6621234567;ext=12'],
    ['โทร. ๐ ๒๑๒๓ ๔๕๖๗ ต่อ ๑๒', '+6621234567;ext=12'],
    ['02-123-4567 #12', '+6621234567;ext=12'],
    ['02 123 4567 (ext. 12)', '+6621234567;ext=12'],
    ['+66 2 123 4567 x12', '+6621234567;ext=12'],
    ['+6621234567;ext=12', '+6621234567;ext=12'],
    ['\u202A081 234 5678\u202C', '+66812345678'],
    ['+65 6123 4567', '+6561234567'],
  ])('%s is read as %s, also from its printed form', (typed, stored) => {
    expect(phone.parse(typed)).toBe(stored);
    expect(phone.parse(formatPhone(stored))).toBe(stored);
  });

  test.each([
    '081234',
    '081-234-567',
    '08123456789',
    'call me',
    '081 234 5678, 089 999 9999',
    '02-123-4567-9',
    '02-123-4567 ต่อ 12, 13',
    '02-123-4567 ต่อ 12-14',
    '081-234-567 ต่อ 8',
  ])('%s is refused', typed => {
    expect(() => parseOrRefuse(phone, typed)).toThrow('Enter a phone number');
  });
});

test('a branch number is padded to five digits, and no longer', () => {
  expect(['0', '๑๒', '00003'].map(typed => branchNumber.parse(typed))).toEqual([
    '00000',
    '00012',
    '00003',
  ]);
  expect(() => parseOrRefuse(branchNumber, '123456')).toThrow('5 digits');
});

test.each([
  ['สำนักงานใหญ่', '00000'],
  ['(ส\u0E4D\u0E32นักงานใหญ่)', '00000'],
  ['สำนักงานใหญ่ (00000)', '00000'],
  ['สนญ.', '00000'],
  ['Head office', '00000'],
  ['สำนักงานใหญ่ (Head Office)', '00000'],
  ['สำนักงานใหญ่/Head Office', '00000'],
  ['สาขาขอนแก่น (00002)', '00002'],
  ['สาขา/Branch 00001', '00001'],
  ['สาขาที่ 1', '00001'],
  ['สาขาที่หนึ่ง', '00001'],
  ['สาขาที่ ยี่สิบเอ็ด', '00021'],
  ['สาขาที่สามสิบ', '00030'],
  ['สาขา ๐๐๐๑๒', '00012'],
  ['สาขาที่ 00002 (ขอนแก่น)', '00002'],
  ['สาขาที่ออกใบกำกับภาษี: 00003', '00003'],
  ['Branch No. 3', '00003'],
  ['000 15', '00015'],
])('the branch %s is read as %s', (typed, expected) => {
  expect(branchNumber.parse(typed)).toBe(expected);
});

test.each([
  'สาขาพระราม 2',
  'สาขาขอนแก่น',
  'สาขาสามพราน',
  'สาขาขอนแก่น 40000',
  'สาขา',
  'สำนักงานใหญ่ 00001',
  '()',
  '1.5',
  '1 5',
  'สาขาที่ 1-5',
])('the branch %s has no certain number', typed => {
  expect(() => parseOrRefuse(branchNumber, typed)).toThrow('5 digits');
});

test('an extension is dialled after a pause', () => {
  expect(toTelUrl('+6621234567;ext=12')).toBe('tel:+6621234567,12');
});
