import { describe, expect, it } from 'vitest';
import type { QualityLimit } from '../../contract/symbols/definition';
import { measurementRefusal } from './quality';

const open = { unit: '%', min: null, max: null, pricedAt: null, perLot: false };
const LIMITS: QualityLimit[] = [
  { ...open, parameter: 'brokens', max: 4.5 },
  { ...open, parameter: 'purity', min: 92 },
  { ...open, parameter: 'sheet_weight', unit: 'g', min: 800, max: 1200 },
  { ...open, parameter: 'moisture', pricedAt: 15 },
  { ...open, parameter: 'drc', perLot: true },
];

const faults = (...values: [string, number][]) =>
  measurementRefusal(
    LIMITS,
    values.map(([parameter, value]) => ({ parameter, value })),
  )?.toBody('en').fields;

describe('measured quality', () => {
  it.each([
    ['brokens', 4.5],
    ['brokens', 0],
    ['purity', 92],
    ['sheet_weight', 1200],
    ['moisture', 24],
    ['drc', 32],
  ])('passes with %s at %d', (parameter, value) => {
    expect(faults([parameter, value])).toBeUndefined();
  });

  it.each([
    ['brokens', 4.501, 'Brokens max 4.5%'],
    ['purity', 91.9, 'Purity min 92%'],
    ['purity', 101, 'over 100'],
    ['sheet_weight', 799, 'Sheet weight 800–1,200 g'],
    ['drc', 320, 'over 100'],
  ])('fails with %s at %d, naming "%s"', (parameter, value, words) => {
    expect(faults([parameter, value])?.['measurements.0.value']).toContain(
      words,
    );
  });

  it('names every field at fault', () => {
    expect(faults(['purity', 95], ['pri', 50], ['purity', 96])).toEqual({
      'measurements.1.parameter': 'This symbol has no such quality limit',
      'measurements.2.parameter': 'This is listed twice',
    });
  });
});
