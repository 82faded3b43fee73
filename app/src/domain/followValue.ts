import type { Unsubscribe } from './device';
import type { Observable } from './observable';

/** Calls `listener` with the current value, then with each change. */
export function followValue<Value>(
  source: Observable<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(source.getState());
  return source.subscribe(value => listener(value));
}
