import { AREAS } from '@kwian/core/contract/common/route';
import { DAY_MS, SECOND_MS } from '@kwian/core/limits';
import { QueryClient } from '@tanstack/react-query';
import { isPassing } from '../../domain/api';

const CACHE_LIFETIME_MS = 7 * DAY_MS;
const RETRY_EVERY_MS = 5 * SECOND_MS;

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // A failure shows at once, and the query then tries again for as long as it is on screen.
        retry: false,
        refetchInterval: ({ state }) =>
          isPassing(state.error) && RETRY_EVERY_MS,
      },
      // Any other setting holds a mutation back while offline and sends it later.
      mutations: { networkMode: 'always', retry: 0, gcTime: 0 },
    },
  });
  for (const area of AREAS) {
    client.setQueryDefaults([area], { gcTime: CACHE_LIFETIME_MS });
  }
  return client;
}
