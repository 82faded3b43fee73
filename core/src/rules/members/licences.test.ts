import { expect, test } from 'vitest';
import { bangkokStamp } from '../../format/time';
import {
  getLicenceState,
  getNextNoticeMs,
  listLicences,
  listUndatedCommodities,
} from './licences';

const licence = { commodity: 'rubber', expiresOn: '2027-03-31' } as const;

test.each([
  ['2027-02-28T23:59:59+07:00', 'valid'],
  ['2027-03-01T00:00:00+07:00', 'expiring'],
  ['2027-03-31T23:59:59+07:00', 'expiring'],
  ['2027-04-01T00:00:00+07:00', 'expired'],
])('at %s a licence good until 31 March is %s', (now, state) => {
  expect(getLicenceState(licence, Date.parse(now))).toBe(state);
});

test('notices fall due 30 days, 7 days and a day before the last day, and the day after', () => {
  const dueTimes = [];
  let dueMs = getNextNoticeMs(licence, -Infinity);
  while (dueMs !== null) {
    dueTimes.push(bangkokStamp(dueMs));
    dueMs = getNextNoticeMs(licence, dueMs);
  }
  expect(dueTimes).toEqual([
    '2027-03-01 00:00',
    '2027-03-24 00:00',
    '2027-03-30 00:00',
    '2027-04-01 00:00',
  ]);
});

test('other documents and undated licences never end', () => {
  const photo = { url: '/uploads/a', number: null };
  const documents = [
    { ...photo, kind: 'por_por_20', expiresOn: '2020-01-01' },
    { ...photo, kind: 'rice_licence', expiresOn: null },
  ] as const;
  expect(listLicences({ documents })).toEqual([]);
});

test('a licence that is removed or has no date is reported as undated', () => {
  const rice = {
    kind: 'rice_licence',
    url: '/uploads/a',
    number: null,
    expiresOn: '2027-03-31',
  } as const;
  const rubber = { ...rice, kind: 'rubber_licence', expiresOn: null } as const;
  expect(
    listUndatedCommodities({ documents: [rice], approvedDetails: null }),
  ).toEqual([]);
  expect(
    listUndatedCommodities({
      documents: [rubber],
      approvedDetails: { documents: [rice] },
    }),
  ).toEqual(['rubber', 'rice']);
});
