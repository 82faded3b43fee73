import { expect, test } from 'vitest';
import { MAX_PRICE_THB, MAX_VOLUME_T } from '../../limits';
import { tonnesToKg } from '../common/money';
import { clearingPriceSatang, valueSatang } from './allocation';

const fills = (...sales: [qtyT: number, priceTHB: number][]) =>
  sales.map(([qtyT, priceTHB], seq) => ({
    bid: { seq, priceTHB, qtyKg: tonnesToKg(qtyT) },
    filledKg: tonnesToKg(qtyT),
  }));

test('proceeds are the sum of the orders, each rounded half up to the satang', () => {
  expect(valueSatang(fills([12.345, 61_255]))).toBe(756_192_98);
  expect(valueSatang(fills([12.345, 61_255], [12.345, 61_255]))).toBe(
    1_512_385_96,
  );
});

test.each([
  ['nothing sold', fills(), null],
  ['weighted by tonnes', fills([30, 16_000], [20, 15_500]), 15_800_00],
  ['a third rounds down', fills([1, 15_001], [2, 15_000]), 15_000_33],
  ['half a satang rounds up', fills([1, 15_001], [7, 15_000]), 15_000_13],
  [
    'the largest lot at the highest price',
    fills(
      [MAX_VOLUME_T / 2, MAX_PRICE_THB],
      [MAX_VOLUME_T / 2, MAX_PRICE_THB - 1],
    ),
    9_999_999_50,
  ],
])('the clearing price: %s', (_, sold, satang) => {
  expect(clearingPriceSatang(sold)).toBe(satang);
});
