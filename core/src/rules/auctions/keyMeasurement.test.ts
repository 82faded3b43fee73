import { expect, it } from 'vitest';
import { findKeyMeasurement } from './keyMeasurement';

const limits = [
  { parameter: 'grain_length', unit: 'mm' },
  { parameter: 'moisture', unit: '%' },
  { parameter: 'drc', unit: '%' },
];

it.each([
  [3, { parameter: 'drc', unit: '%', value: 7 }],
  [2, { parameter: 'moisture', unit: '%', value: 7 }],
  [1, { parameter: 'grain_length', unit: 'mm', value: 7 }],
  [0, undefined],
])(
  'of the first %i parameters, the key measurement is %j',
  (count, expected) => {
    const measurements = limits
      .slice(0, count)
      .map(({ parameter }) => ({ parameter, value: 7 }));
    expect(findKeyMeasurement(measurements, limits)).toEqual(expected);
  },
);
