import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../limits';
import { gainOverMinimumTHB, startRefusal } from './offers';

describe('gainOverMinimumTHB', () => {
  it.each([
    [790_000, 50, 15_000, 40_000],
    [756_192.98, 12.345, 61_000, 3_147.98],
    [30_032, 2.002, 15_001, 0],
    [0, 0, 15_000, 0],
  ])(
    '%d baht for %d t from %d gains %d',
    (proceedsTHB, coveredT, minPriceTHB, gain) => {
      expect(gainOverMinimumTHB({ proceedsTHB, coveredT, minPriceTHB })).toBe(
        gain,
      );
    },
  );
});

describe('startRefusal', () => {
  it.each([
    [-MINUTE_MS - 1, 'start_in_past'],
    [-MINUTE_MS, undefined],
    [90 * DAY_MS, undefined],
    [90 * DAY_MS + 1, 'start_too_far'],
  ])('a start %d ms from now: %s', (startsAtMs, code) => {
    expect(startRefusal(startsAtMs, 0)?.code).toBe(code);
  });
});
