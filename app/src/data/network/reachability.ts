import { SECOND_MS } from '@kwian/core/limits';
import { createStore } from 'zustand/vanilla';
import type { Network, Unsubscribe } from '../../domain/device';
import type { Observable } from '../../domain/observable';

const PROBE_EVERY_MS = 2 * SECOND_MS;

export interface Reachability {
  online: Observable<boolean>;
  /** Notes that a request is leaving. Call the result with whether the server answered it. */
  track(): (answered: boolean) => void;
  /** Aborts when the phone loses its network, so that no request lingers until it returns. */
  untilNetworkLost(): AbortSignal;
  /** Follows the phone's network, and calls `probe` for as long as the server is silent. */
  watch(network: Network, probe: () => void): Unsubscribe;
}

export function createReachability(): Reachability {
  const online = createStore<boolean>(() => true);
  let hasNetwork = true;
  let requests = new AbortController();
  let sent = 0;
  let latestAnswered = 0;

  return {
    online,
    track() {
      const turn = ++sent;
      return answered => {
        // A request that left during an outage may time out after later ones have got through.
        if (!answered && turn < latestAnswered) return;
        if (answered) latestAnswered = Math.max(latestAnswered, turn);
        online.setState(answered && hasNetwork);
      };
    },
    untilNetworkLost: () => requests.signal,
    watch(network, probe) {
      const probeIfSilent = (): void => {
        if (hasNetwork && !online.getState()) probe();
      };
      const timer = setInterval(probeIfSilent, PROBE_EVERY_MS);
      const stopListening = network.onChange(connected => {
        hasNetwork = connected;
        if (connected) return probeIfSilent();
        online.setState(false);
        requests.abort();
        requests = new AbortController();
      });
      return () => {
        clearInterval(timer);
        stopListening();
      };
    },
  };
}
