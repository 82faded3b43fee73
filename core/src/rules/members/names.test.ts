import { expect, test } from 'vitest';
import { isFullName, toNameKey } from './names';

test.each([
  ['บริษัท โรงสีแสงทอง จำกัด', 'โรงสีเเสงทอง'],
  ['บริษัทโรงสีแสงทองจํากัด (มหาชน)', 'หจก. โรงสี แสงทอง'],
  ['Saeng Thong Mill Co., Ltd.', 'SAENG-THONG  MILL'],
  ['S.K. Rice Company Limited', 'ＳＫ Ri\u200Bce'],
  ['น.ส. มาลี วงศ์', 'นางสาวมาลี  วงศ์'],
  ['Mr. Somchai Jaidee', 'somchai jaidee'],
  ['โรงสี ๙๙', 'โรงสี 99'],
])('%s matches %s', (first, second) => {
  expect(toNameKey(first)).toBe(toNameKey(second));
});

test.each([
  ['Coco Trading', 'Trading'],
  ['โรงสีข้าว', 'โรงสีขาว'],
  ['Mill 1', 'Mill 2'],
])('%s differs from %s', (first, second) => {
  expect(toNameKey(first)).not.toBe(toNameKey(second));
});

test.each([
  ['สมชาย ใจดี', true],
  ['คุณ สมชาย', false],
  ['Mr Somchai', false],
])('whether %s is a full name: %s', (name, expected) => {
  expect(isFullName(name)).toBe(expected);
});
