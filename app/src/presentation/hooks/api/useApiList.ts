import type { Page } from '@kwian/core/contract/common/paging';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kwian/core/contract/common/route';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { listKeyOf } from '../../store/queryKeys';
import { useServices } from '../app/useServices';
import { useQueryVisibility } from './useQueryVisibility';

type ListRoute = Route & { response: z.ZodType<Page<unknown>> };
type ItemOf<R extends ListRoute> =
  RouteOutput<R> extends Page<infer Item> ? Item : never;

export type ApiList<Item, Answer = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<Answer>
> & { items: Item[] };

/** An item that moved down between two fetches is on both pages. The later copy is the newer. */
function dropRepeats<Item>(items: Item[]): Item[] {
  const getKey = (item: Item): unknown => (item as { id?: string }).id ?? item;
  const latest = new Map(items.map(item => [getKey(item), item]));
  return items.filter(item => latest.get(getKey(item)) === item);
}

/** A paged route as one growing list, for `PagedList`. */
export function useApiList<R extends ListRoute>(
  route: R,
  input: RouteInput<R>,
  options: { enabled?: boolean; staleTime?: number } = {},
): ApiList<ItemOf<R>, RouteOutput<R> & Page<ItemOf<R>>> {
  const { api } = useServices();
  const query = useInfiniteQuery({
    ...options,
    ...useQueryVisibility(),
    queryKey: listKeyOf(route, input),
    queryFn: ({ pageParam: cursor }) =>
      api.call<ListRoute>(route, {
        params: input.params,
        query: { ...(input.query as object), cursor },
      }) as Promise<RouteOutput<R> & Page<ItemOf<R>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => dropRepeats(pages?.flatMap((page): ItemOf<R>[] => page.items) ?? []),
    [pages],
  );
  return { ...query, items };
}
