import { SECOND_MS } from '@kwian/core/limits';
import { useSyncExternalStore } from 'react';
import { useServices } from '../app/useServices';

const TICK_MS = 250;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// One timer serves every countdown, so a list of them changes in a single render.
function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach(tick => tick()), TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** A value derived from the server's time. The component renders only when that value changes. */
export function useServerTime<Value extends string | number | boolean | null>(
  derive: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => derive(clock.now()));
}

/** The server's time in milliseconds, rounded down to a multiple of `everyMs`. */
export const useServerNow = (everyMs = SECOND_MS): number =>
  useServerTime(nowMs => Math.floor(nowMs / everyMs) * everyMs);
