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
 * Refetches the affected queries of the visible screen, and marks the others stale.
 * A fetch in flight may predate the change. It is left to finish and then repeated,
 * because on a slow link a run of changes would otherwise cancel every fetch.
 */
export async function invalidateQueries(
  client: QueryClient,
  staleData: StaleData,
): Promise<void> {
  const predicate = (query: Query): boolean => isAffected(query, staleData);
  const inFlight = client
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' });
  const options = { cancelRefetch: false };
  await client.invalidateQueries({ predicate }, options);
  await client.invalidateQueries(
    { predicate: query => inFlight.includes(query) },
    options,
  );
}
