import { expect, it } from 'vitest';
import {
  getBidWarning,
  getMaximumWarning,
  type PriceWarning,
} from './priceWarning';

function getLevel(warning: PriceWarning | undefined) {
  if (!warning) return 'none';
  return warning.needsRetyping ? 'retype' : 'warning';
}

it('states the excess of a swapped digit in baht', () => {
  expect(
    getBidWarning(
      { priceTHB: 87_600, qtyT: 12.5 },
      { neededTHB: 78_600, tickTHB: 50 },
    ),
  ).toEqual({ referenceTHB: 78_600, excessTHB: 112_500, needsRetyping: false });
});

it.each([
  [15_149, 10, 'none'],
  [15_150, 10, 'warning'],
  [15_499, 100, 'none'],
  [15_500, 100, 'warning'],
  [18_000, 100, 'warning'],
  [18_001, 100, 'retype'],
  [18_001, 1000, 'retype'],
])(
  'a bid of %i where 15,000 is needed, with a tick of %i: %s',
  (priceTHB, tickTHB, level) => {
    expect(
      getLevel(
        getBidWarning({ priceTHB, qtyT: 1 }, { neededTHB: 15_000, tickTHB }),
      ),
    ).toBe(level);
  },
);

it.each([
  [16_500, 'none'],
  [16_501, 'warning'],
  [18_001, 'retype'],
])('a maximum of %i with 15,000 going: %s', (priceTHB, level) => {
  expect(getLevel(getMaximumWarning({ priceTHB, qtyT: 1 }, 15_000))).toBe(
    level,
  );
});
