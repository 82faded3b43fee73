import { expect, it } from 'vitest';
import { isTickDoubtful } from './tick';

it.each([
  [100, 6100, false],
  [100, 1000, false],
  [2250, 45_000, false],
  [2251, 45_000, true],
  [22_500, 45_000, true],
])(
  'a tick of %i on a minimum of %i is doubtful: %s',
  (tick, minimum, expected) => {
    expect(isTickDoubtful(tick, minimum)).toBe(expected);
  },
);
