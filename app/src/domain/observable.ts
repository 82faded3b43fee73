import type { Unsubscribe } from './device';

/** A value that changes over time. */
export interface Observable<Value> {
  getState: () => Value;
  subscribe: (listener: (value: Value, previous: Value) => void) => Unsubscribe;
}
