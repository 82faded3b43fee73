import { AREAS } from '@kwian/core/contract/common/route';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { CACHE_STORAGE_KEY, type UserStorage } from '../../domain/session';

/** Raise this when an answer's shape changes, so that older copies are dropped. */
const CACHE_VERSION = '2';
/** Thai takes three bytes a character, and Android may fail to read a value over 2 MB. */
const MAX_SAVED_CHARACTERS = 400_000;

type SavedQuery = DehydratedState['queries'][number];

function firstPageOnly({ queryKey, state }: SavedQuery): unknown {
  if (queryKey[3] !== 'pages') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** The last good answer, marked as outdated so that the next start asks again. */
const asLastAnswer = (query: SavedQuery): SavedQuery => ({
  ...query,
  state: {
    ...query.state,
    data: firstPageOnly(query),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: true,
  },
});

function serializeNewest(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(asLastAnswer)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: SavedQuery[] = [];
  let characters = 0;
  for (const query of newestFirst) {
    characters += JSON.stringify(query).length;
    if (characters > MAX_SAVED_CHARACTERS) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Keeps the routes' latest answers for a start without a network. Photos and mutations are never kept. */
export const savedCacheOptions = (
  storage: UserStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister: createAsyncStoragePersister({
    storage,
    key: CACHE_STORAGE_KEY,
    serialize: serializeNewest,
  }),
  buster: CACHE_VERSION,
  // Its age would be judged by the phone's clock, which may be wrong by years.
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a query whose last refetch failed, which is when it is needed.
    shouldDehydrateQuery: ({ queryKey: [area], state }) =>
      typeof state.data === 'object' && AREAS.some(known => known === area),
  },
});
