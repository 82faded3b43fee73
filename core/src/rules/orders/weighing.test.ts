import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCountedKg, type WeighingTerms } from './weighing';

const moisture = {
  parameter: 'moisture',
  unit: '%',
  min: null,
  max: null,
  pricedAt: 15,
  perLot: false,
};
const TERMS: Record<string, WeighingTerms> = {
  latex: {
    definition: { weightBasis: 'dry', limits: [] },
    moistureDeductionKgPerT: null,
  },
  paddy: {
    definition: { weightBasis: 'as_weighed', limits: [moisture] },
    moistureDeductionKgPerT: 15,
  },
  'paddy without a deduction': {
    definition: { weightBasis: 'as_weighed', limits: [moisture] },
    moistureDeductionKgPerT: null,
  },
};

it.each([
  ['latex', { netT: 30.3, drcPercent: 31 }, 9393],
  ['latex', { netT: 9.4 }, 9400],
  ['latex', { netT: 0.05, drcPercent: 29 }, 15],
  ['paddy', { netT: 90, moisturePercent: 18 }, 85_950],
  ['paddy', { netT: 10, moisturePercent: 15.4 }, 9940],
  ['paddy', { netT: 1, moisturePercent: 15.1 }, 999],
  ['paddy', { netT: 10, moisturePercent: 12 }, 10_000],
  ['paddy', { netT: 10, drcPercent: 31 }, 10_000],
  ['paddy', { netT: 10, moisturePercent: 100 }, 0],
  ['paddy without a deduction', { netT: 90, moisturePercent: 18 }, 90_000],
])('counts %s weighed as %j as %i kg', (goods, weighing, expectedKg) => {
  expect(getCountedKg(TERMS[goods], weighing)).toBe(expectedKg);
});

it('agrees with exact integer arithmetic', () => {
  const roundHalfUp = (kg: number, tenThousandths: number) =>
    Number((BigInt(kg) * BigInt(tenThousandths) + 5000n) / 10_000n);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e8 }),
      fc.integer({ min: 1500, max: 8000 }),
      (kg, hundredths) => {
        const percent = hundredths / 100;
        const weighing = {
          netT: kg / 1000,
          drcPercent: percent,
          moisturePercent: percent,
        };
        const paddy = { ...TERMS.paddy, moistureDeductionKgPerT: 10 };
        expect(getCountedKg(TERMS.latex, weighing)).toBe(
          roundHalfUp(kg, hundredths),
        );
        expect(getCountedKg(paddy, weighing)).toBe(
          roundHalfUp(kg, 11_500 - hundredths),
        );
      },
    ),
  );
});
