import { expect, it } from 'vitest';
import { createPriceSchema } from './typedPrice';

it.each([
  ['rubber', 'kg', '78.55', 78_550],
  ['rubber', 'kg', '๗๘.๕๕๕', 78_555],
  ['rubber', 'kg', '๗๘๘.๒๕', 788_250],
  ['rubber', 'kg', 'กก.ละ 78.55 บาท', 78_550],
  ['rubber', 'kg', '78,550', 78_550],
  ['rubber', 'kg', '฿78,550/t', 78_550],
  ['rubber', 'kg', '78.5555', undefined],
  ['rubber', 'kg', '78,55', undefined],
  ['rubber', 'kg', '', undefined],
  ['rubber', 'tonne', '78,550', 78_550],
  ['rubber', 'tonne', '79', 79_000],
  ['rubber', 'tonne', '๗๘๘.๒๕', 788_250],
  ['rubber', 'tonne', '785', 785],
  ['rice', 'tonne', '79', 79],
  ['rice', 'tonne', '78.55', undefined],
] as const)(
  '%s per %s: %j is %j a tonne',
  (commodity, priceUnit, typed, expected) => {
    const schema = createPriceSchema({
      commodity,
      priceUnit,
      minPriceTHB: 78_000,
    });
    expect(schema.safeParse(typed).data).toBe(expected);
  },
);
