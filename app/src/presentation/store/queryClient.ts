import { AREAS, type Area } from '@kwian/core/contract/common/route';
import { DAY_MS } from '@kwian/core/limits';
import { QUERY_RETRY_INTERVAL_MS } from '@kwian/core/rules/common/reconnection';
import { QueryClient } from '@tanstack/react-query';
import { isPassing } from '../../domain/api';
import type { Observable } from '../../domain/observable';
import type { Connection } from '../../domain/realtime';

const CACHE_LIFETIME_MS = 7 * DAY_MS;

/** The socket reports every change to these, so a screen that opens need not ask again. */
const PUSHED_AREAS: readonly Area[] = ['bids', 'profile', 'notifications'];

export function createQueryClient(
  connection?: Observable<Connection>,
): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // A failure shows at once, and the query then tries again for as long as it is on screen.
        retry: false,
        // The socket's reconnection refetches, and spreads the requests out.
        refetchOnReconnect: false,
        refetchInterval: ({ state }) =>
          isPassing(state.error) && QUERY_RETRY_INTERVAL_MS,
      },
      // Any other setting holds a mutation back while offline and sends it later.
      mutations: { networkMode: 'always', retry: 0, gcTime: 0 },
    },
  });
  for (const area of AREAS) {
    client.setQueryDefaults([area], {
      gcTime: CACHE_LIFETIME_MS,
      staleTime: () =>
        PUSHED_AREAS.includes(area) && connection?.getState() === 'live'
          ? Infinity
          : 0,
    });
  }
  return client;
}
