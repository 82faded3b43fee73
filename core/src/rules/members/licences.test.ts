import { expect, test } from 'vitest';
import { licenceState } from './licences';

const licence = {
  kind: 'rubber_licence',
  url: '/uploads/a',
  number: null,
  expiresOn: '2027-03-31',
} as const;

test.each([
  ['2027-02-28T23:59:59+07:00', undefined],
  ['2027-03-01T00:00:00+07:00', 'expiring'],
  ['2027-03-31T23:59:59+07:00', 'expiring'],
  ['2027-04-01T00:00:00+07:00', 'expired'],
])('at %s a licence good until 31 March is %s', (now, state) => {
  expect(licenceState(licence, Date.parse(now))).toBe(state);
});

test('a document that is not a licence needs no renewing', () => {
  expect(
    licenceState({ ...licence, kind: 'por_por_20' }, Date.parse('2030-01-01')),
  ).toBeUndefined();
});
