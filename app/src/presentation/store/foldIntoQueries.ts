import type { Route } from '@kwian/core/contract/common/route';
import type { Query, QueryClient } from '@tanstack/react-query';

/** Applies a pushed change to every cached answer of a route. `fold` must be idempotent. */
export function foldIntoQueries<Data>(
  client: QueryClient,
  route: Route,
  fold: (data: Data, query: Query) => Data,
): void {
  for (const query of client
    .getQueryCache()
    .findAll({ queryKey: [route.area, route.name] })) {
    const applyFold = (): void => {
      if (query.state.data === undefined) return;
      const data = fold(query.state.data as Data, query);
      // Unlike setQueryData, this leaves a stale query stale.
      if (data !== query.state.data) query.setState({ data });
    };
    applyFold();
    // An answer in flight may predate the change.
    if (query.state.fetchStatus === 'fetching')
      query.promise?.then(applyFold, () => null);
  }
}
