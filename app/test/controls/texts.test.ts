import { expect, jest, test } from '@jest/globals';
import type { Localized } from '@kwian/core/language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import {
  i18n,
  isLocalized,
  type TextTree,
} from '../../src/presentation/i18n/i18n';
import { texts } from '../../src/presentation/i18n/texts';
import { formatFor } from '../../src/presentation/i18n/useFormat';

const entriesOf = (tree: TextTree, path = ''): [string, Localized][] =>
  Object.entries(tree).flatMap(([key, node]) =>
    isLocalized(node)
      ? [[path + key, node]]
      : entriesOf(node, `${path}${key}.`),
  );

const entries = new Map(entriesOf(texts));
const keysWhere = (isFaulty: (text: Localized, key: string) => boolean) =>
  [...entries].filter(([key, text]) => isFaulty(text, key)).map(([key]) => key);
const placeholders = (text: string) =>
  [...new Set(text.match(/{{\w+/g))].sort().join();

test('every text has Thai and English, with the same placeholders', () => {
  expect(entries.size).toBeGreaterThan(100);
  expect(keysWhere(({ en, th }) => !en.trim() || !th.trim())).toEqual([]);
  expect(
    keysWhere(({ en, th }) => placeholders(en) !== placeholders(th)),
  ).toEqual([]);
});

test('every plural has both forms', () => {
  const lacks = (key: string, form: string) =>
    !entries.has(key.replace(/_(one|other)$/, form));
  expect(
    keysWhere((_, key) => lacks(key, '_one') || lacks(key, '_other')),
  ).toEqual([]);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined is not a constructor');
  });
  const bids = (lng: string, count: number) =>
    i18n.t('auctions.bidCount', { lng, count });

  expect([bids('en', 1), bids('en', 2), bids('th', 1)]).toEqual([
    '1 bid',
    '2 bids',
    '1 ข้อเสนอ',
  ]);
  expect(missing).toHaveBeenCalled();
  missing.mockRestore();
});

test('days turn at midnight in Bangkok, and Thai years are Buddhist', () => {
  const lateEvening = Date.parse('2027-02-01T16:59:00Z');
  const dayTime = (language: 'en' | 'th', aheadMs: number) =>
    formatFor(language).dayTime(lateEvening + aheadMs, lateEvening);

  expect(dayTime('en', 0)).toBe('Today 23:59');
  expect(dayTime('en', MINUTE_MS)).toBe('Tomorrow 00:00');
  expect(dayTime('en', -DAY_MS)).toBe('Yesterday 23:59');
  expect(dayTime('en', 3 * DAY_MS)).toBe('Thu 4 Feb 23:59');
  expect(dayTime('th', 30 * DAY_MS)).toBe('พ. 3 มี.ค. 23:59 น.');
  expect(dayTime('th', -30 * DAY_MS)).toBe('2 ม.ค. 2570 23:59 น.');
});

test.each([
  [2 * DAY_MS + 4 * HOUR_MS + MINUTE_MS, '2 d 4 h'],
  [DAY_MS + MINUTE_MS, '1 d'],
  [90 * MINUTE_MS, '1 h 30 min'],
  [-1, '0 s'],
])('%i ms reads as %s', (ms, words) => {
  expect(formatFor('en').duration(ms)).toBe(words);
});
