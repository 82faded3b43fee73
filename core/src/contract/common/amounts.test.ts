import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatBaht,
  formatBahtPerKg,
  formatNumber,
} from '../../format/numbers';
import { MAX_PRICE_THB, MAX_VOLUME_T } from '../../limits';
import {
  kgToTonnes,
  tonnesToKg,
  totalSatang,
  totalTHB,
} from '../../rules/common/money';
import { price, tonnes } from './amounts';
import { parseOrRefuse } from './issues';

const anyKg = fc.integer({ min: 1, max: MAX_VOLUME_T * 1000 });

describe('figures as people type them', () => {
  it.each([
    15100,
    '15,100',
    '15 100',
    '15\u00a0100',
    '฿15,100',
    '๑๕,๑๐๐',
    '15100.00',
    ' 15,100 บาท',
    '15,100.-',
    '\u200b15100',
    '\u206315,100 บาท\u200b',
    '15,100 บาท/ตัน',
    '15100บ.',
    '15,100 บ/ต',
    '15,100 บาทถ้วน',
    '15,100 baht a tonne',
    '15,100.- บาท',
    '15,100 บาทต่อตัน',
    'ตันละ 15,100 บาท',
    '15,100/ตัน',
    'THB 15,100 per tonne',
    '１５,１００',
    '฿15,100/t',
    '฿15,100/dry t',
    '฿15,100/ตันแห้ง',
    '฿15,100/t (฿15.10/kg)',
    '฿15.10/กก.แห้ง (฿15,100/ตันแห้ง)',
  ])('reads the price %j', typed => expect(price.parse(typed)).toBe(15_100));

  it.each([
    ['78.55 บาท/กก.', 78_550],
    ['๗๘.๕๕ บ./กก', 78_550],
    ['฿78.555/kg', 78_555],
    ['฿78.55/dry kg', 78_550],
    ['78 บาท/กก.', 78_000],
    ['78/kg', 78_000],
    ['กก.ละ 60 บาท', 60_000],
    ['โลละ 60', 60_000],
    ['60 บาทต่อกิโลกรัม', 60_000],
  ])('converts %j to a price per tonne', (typed, expected) =>
    expect(price.parse(typed)).toBe(expected),
  );

  it.each([
    12.5,
    '12.5',
    '๑๒.๕',
    '12.500',
    '12.5 t',
    '12.5ตัน',
    '12.5 dry t',
    '12.5 ตันแห้ง',
    '12.5 MT',
    '12,500 กก.',
    '12500 kg',
  ])('reads the quantity %j', typed => expect(tonnes.parse(typed)).toBe(12.5));

  it.each([
    ['12,5', tonnes, /ambiguous/],
    ['0,500', tonnes, /ambiguous/],
    ['15.000', price, /ambiguous/],
    ['12.000 กก.', tonnes, /ambiguous/],
    ['1.2345', tonnes, /at most 3 decimals/],
    ['15.100', price, /whole baht/],
    [15100.5, price, /whole baht/],
    ['1.234,5', tonnes, /Enter a number/],
    ['78.55 บาท', price, /whole baht/],
    ['78.5555 บาท/กก.', price, /whole baht/],
    ['78,55 บาท/กก.', price, /ambiguous/],
    ['12.5 kg', tonnes, /whole kilograms/],
    ['ตันละ 78 บาท/กก.', price, /Enter a number/],
    ['฿15,100/t (฿16.10/kg)', price, /Enter a number/],
    ['750 บาท/กระสอบ', price, /Enter a number/],
    ['US$450/t', price, /Enter a number/],
    ['30 ตัน', price, /Enter a number/],
    ['30 kg', price, /Enter a number/],
    ['฿15,100/t', tonnes, /Enter a number/],
    ['1e3', price, /Enter a number/],
    [-5, price, /from 1 to 10,000,000/],
    [' ', price, /Fill this in/],
  ])('refuses %j by name', (typed, schema, message) => {
    expect(() => parseOrRefuse(schema, typed)).toThrow(message);
  });

  it('reads back every price that it shows per kilogram', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: MAX_PRICE_THB }),
        baht => price.parse(`${formatBahtPerKg(baht)}/กก.`) === baht,
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('reads back every quantity that it shows', () => {
    fc.assert(
      fc.property(
        anyKg,
        kg => tonnesToKg(tonnes.parse(formatNumber(kgToTonnes(kg)))) === kg,
      ),
      { seed: 1 },
    );
  });
});

describe('totals', () => {
  it('round half up to the satang', () => {
    expect(formatBaht(totalTHB(12.345, 61_255))).toBe('฿756,192.98');
    expect(formatBaht(totalTHB(30, 16_000))).toBe('฿480,000');
    expect([61_250, 61_255, 61_000].map(formatBahtPerKg)).toEqual([
      '฿61.25',
      '฿61.255',
      '฿61.00',
    ]);
  });

  it('are exact up to the largest lot and price', () => {
    fc.assert(
      fc.property(
        anyKg,
        fc.integer({ min: 1, max: MAX_PRICE_THB }),
        (kg, baht) =>
          BigInt(totalSatang(kg, baht)) ===
          (BigInt(kg) * BigInt(baht) + 5n) / 10n,
      ),
      { seed: 1 },
    );
  });
});
