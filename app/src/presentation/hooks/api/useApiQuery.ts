import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kwian/core/contract/common/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isRefusedWith } from '../../../domain/api';
import { queryKeyOf } from '../../store/queryKeys';
import { useServices } from '../app/useServices';
import { useQueryVisibility } from './useQueryVisibility';

interface Options {
  enabled?: boolean;
  /** How long an answer serves newly opened screens without being asked for again. */
  staleTime?: number;
  /** For an answer that changes without an event. */
  refetchInterval?: number;
  /** Keeps the answer current while its screen is hidden. */
  isBackground?: boolean;
}

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: Options,
): UseQueryResult<RouteOutput<R>>;
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: Options & { notFoundAsNull: true },
): UseQueryResult<RouteOutput<R> | null>;
/** One route's answer: cached, kept for offline use, and refetched when its area changes. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  {
    notFoundAsNull,
    isBackground,
    ...options
  }: Options & { notFoundAsNull?: true } = {},
): UseQueryResult<RouteOutput<R> | null> {
  const { api } = useServices();
  return useQuery({
    ...options,
    ...useQueryVisibility(isBackground),
    queryKey: queryKeyOf(route, input),
    queryFn: () =>
      api.call(route, input).catch((error: unknown) => {
        if (notFoundAsNull && isRefusedWith(error, 404)) return null;
        throw error;
      }),
  });
}
