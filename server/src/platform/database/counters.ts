import assert from 'node:assert';
import { Store } from './store';

export function takeNextNumber(store: Store, name: 'lot' | 'order'): number {
  const [counter] = store.runReturning<{ last_value: number }>(
    'UPDATE counters SET last_value = last_value + 1 WHERE name = ? RETURNING last_value',
    name,
  );
  assert(counter, `Counter "${name}" does not exist`);
  return counter.last_value;
}
