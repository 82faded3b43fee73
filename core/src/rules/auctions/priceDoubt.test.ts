import { expect, it } from 'vitest';
import { priceDoubt } from './priceDoubt';

it.each([
  ['85', null, { kind: 'per_kg', perTonneTHB: 85_000 }],
  ['๖๑.๒๕ บาท', 60_000, { kind: 'per_kg', perTonneTHB: 61_250 }],
  ['8.055', null, { kind: 'per_kg', perTonneTHB: 8055 }],
  ['8,550', 85_000, { kind: 'far_below', lastPriceTHB: 85_000 }],
  ['150,000', 15_000, { kind: 'far_above', lastPriceTHB: 15_000 }],
  ['14,300', 15_800, undefined],
  ['900', 1100, undefined],
  ['6100', null, undefined],
  ['', 15_000, undefined],
  ['85,5', 85_000, undefined],
])('a minimum of %j after a clearing price of %j', (typed, last, doubt) => {
  expect(priceDoubt(typed, last)).toEqual(doubt);
});
