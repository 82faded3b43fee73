import type { Area } from '@kwian/core/contract/route';
import type { Query, QueryClient } from '@tanstack/react-query';

/**
 * Refetches what is on screen from these areas, and marks the rest as outdated.
 * A fetch under way may predate the change. It is left to finish and then repeated,
 * because on a slow link a run of changes would otherwise cancel every fetch.
 */
export async function refreshAreas(
  client: QueryClient,
  areas: readonly Area[],
): Promise<void> {
  const refresh = (predicate: (query: Query) => boolean): Promise<void> =>
    client.invalidateQueries({ predicate }, { cancelRefetch: false });
  const inAreas = (query: Query): boolean =>
    areas.some(area => area === query.queryKey[0]);

  const underWay = client
    .getQueryCache()
    .findAll({ predicate: inAreas, fetchStatus: 'fetching' });
  await refresh(inAreas);
  await refresh(query => underWay.includes(query));
}
