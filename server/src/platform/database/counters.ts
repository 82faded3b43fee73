import assert from 'node:assert';
import type { Store } from './store';

/** Reserves `count` consecutive numbers, and returns the first. */
export function reserveNumbers(
  store: Store,
  name: 'lot' | 'order',
  count = 1,
): number {
  const [counter] = store.runReturning<{ last_value: number }>(
    'UPDATE counters SET last_value = last_value + ? WHERE name = ? RETURNING last_value',
    count,
    name,
  );
  assert(counter, `Counter "${name}" does not exist`);
  return counter.last_value - count + 1;
}
