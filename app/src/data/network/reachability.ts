import { SECOND_MS } from '@kwian/core/limits';
import { createStore } from 'zustand/vanilla';
import type { Network, Unsubscribe } from '../../domain/device';
import type { Observable } from '../../domain/observable';

const PROBE_EVERY_MS = 2 * SECOND_MS;

export interface Reachability {
  online: Observable<boolean>;
  /** Notes that a request is leaving. Call the result with whether the server answered it. */
  track(): (answered: boolean) => void;
  /** While the socket receives pings, a failed request does not make the app offline. */
  setSocketLive(isLive: boolean): void;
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
  let isAnswering = true;
  let isSocketLive = false;
  const updateOnline = (): void =>
    online.setState(hasNetwork && (isAnswering || isSocketLive));

  return {
    online,
    track() {
      const turn = ++sent;
      return answered => {
        // A request that left during an outage may time out after later ones have got through.
        if (!answered && turn < latestAnswered) return;
        if (answered) latestAnswered = Math.max(latestAnswered, turn);
        isAnswering = answered;
        updateOnline();
      };
    },
    setSocketLive(isLive) {
      isSocketLive = isLive;
      updateOnline();
    },
    untilNetworkLost: () => requests.signal,
    watch(network, probe) {
      const probeIfSilent = (): void => {
        if (hasNetwork && !isAnswering) probe();
      };
      const timer = setInterval(probeIfSilent, PROBE_EVERY_MS);
      const stopListening = network.onChange(connected => {
        hasNetwork = connected;
        if (!connected) isAnswering = false;
        updateOnline();
        if (connected) return probeIfSilent();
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
