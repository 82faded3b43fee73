import { SECOND_MS } from '@kwian/core/limits';
import type { Store } from '../../platform/database/store';

interface Skip {
  readonly minimum: number;
  /** More than a market can use up, averaged over the time between two restores. */
  readonly perSecond: number;
}

const LOT_SKIP: Skip = { minimum: 1000, perSecond: 2 };
const ORDER_SKIP: Skip = { minimum: 1000, perSecond: 10 };
const EVENT_SKIP: Skip = { minimum: 1_000_000, perSecond: 10_000 };

/**
 * Moves every sequence past the values that were handed out after the snapshot. Nothing records
 * those, so the skip grows with the snapshot's age: a second restore also passes the first one's.
 */
export function skipNumbers(store: Store, snapshotAgeMs: number): void {
  const getCount = ({ minimum, perSecond }: Skip): number =>
    minimum + Math.ceil((Math.max(0, snapshotAgeMs) * perSecond) / SECOND_MS);

  const skipCounter =
    'UPDATE counters SET last_value = last_value + ? WHERE name = ?';
  store.run(skipCounter, getCount(LOT_SKIP), 'lot');
  store.run(skipCounter, getCount(ORDER_SKIP), 'order');
  // A bid's id is its auction and seq.
  store.run(
    "UPDATE auctions SET seq = seq + ? WHERE status IN ('scheduled', 'live')",
    getCount(EVENT_SKIP),
  );
  // A phone asks for the notifications after the last id that it has seen.
  store.run(
    "UPDATE sqlite_sequence SET seq = seq + CAST(? AS INTEGER) WHERE name = 'notifications'",
    getCount(EVENT_SKIP),
  );
}
