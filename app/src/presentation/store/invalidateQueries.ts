import type { StaleData } from '@kwian/core/contract/events';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { ApiQueryKey } from './queryKeys';

function isAffected(query: Query, { areas, ids }: StaleData): boolean {
  const [area, , input] = query.queryKey as ApiQueryKey;
  if (!areas.includes(area)) return false;
  const changedIds = ids?.[area];
  const pathParams = Object.values(input.params ?? {});
  // A query without path parameters is a list or a total, which any change may alter.
  if (!changedIds || pathParams.length === 0) return true;
  return pathParams.some(value => changedIds.includes(value));
}

/**
 * Refetches the matching queries of the visible screen, and marks the others stale.
 * A fetch in flight may predate the change. It is left to finish and then repeated,
 * because on a slow link a run of changes would otherwise cancel every fetch.
 */
export async function refetchQueries(
  client: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  const inFlight = client
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' });
  const options = { cancelRefetch: false };
  await Promise.allSettled([
    client.invalidateQueries({ predicate }, options),
    ...inFlight.map(query => Promise.resolve(query.promise)),
  ]);
  await client.invalidateQueries(
    { predicate: query => inFlight.includes(query) },
    options,
  );
}

export const invalidateQueries = (
  client: QueryClient,
  staleData: StaleData,
): Promise<void> =>
  refetchQueries(client, query => isAffected(query, staleData));

/** True if the screen in front shows the query, as opposed to a background task using it. */
export const isOnScreen = (query: Query): boolean =>
  query.observers.some(({ options }) => !options.meta?.isBackground);
