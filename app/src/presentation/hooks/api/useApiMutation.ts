import {
  AREAS,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@kwian/core/contract/common/route';
import {
  useMutation,
  useQueryClient,
  type MutateOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { invalidateQueries } from '../../store/invalidateQueries';
import { useServices } from '../app/useServices';
import { useSendCommand } from './useSendCommand';

interface Options<R extends Route> {
  /** Discarding this draft ends the command's retries, so that equal values are then a new command. */
  draftKey?: string;
  /** Runs even if the screen has closed meanwhile. The command is pending until it settles. */
  onSuccess?: (answer: RouteOutput<R>, input: RouteInput<R>) => unknown;
}

type Send<R extends Route, Result> = (
  input: RouteInput<R>,
  callbacks?: MutateOptions<RouteOutput<R>, Error, RouteInput<R>>,
) => Result;

export type ApiMutation<R extends Route> = Omit<
  UseMutationResult<RouteOutput<R>, Error, RouteInput<R>>,
  'mutate' | 'mutateAsync'
> & {
  mutate: Send<R, void>;
  mutateAsync: Send<R, Promise<RouteOutput<R>>>;
};

/**
 * A command, sent at once or not at all. A second call while it is pending sends nothing,
 * and one after a lost answer is not applied twice.
 */
export function useApiMutation<R extends Route>(
  route: R,
  { draftKey, onSuccess }: Options<R> = {},
): ApiMutation<R> {
  const { realtime } = useServices();
  const sendCommand = useSendCommand(draftKey);
  const client = useQueryClient();
  const mutation = useMutation({
    mutationFn: (input: RouteInput<R>) => sendCommand(route, input),
    onSuccess,
    // Also after a failure: a refusal hints at an outdated screen, and a lost answer may hide a success.
    onSettled: () => {
      // `data:changed` covers the other areas, unless the socket is down.
      const isLinked = realtime.connection.getState() === 'live';
      void invalidateQueries(client, {
        areas: isLinked ? [route.area] : [...AREAS],
      });
    },
  });

  // `isPending` turns true only on the next render, which a double tap can beat.
  const pending = useRef<Promise<RouteOutput<R>> | null>(null);
  const send = mutation.mutateAsync as ApiMutation<R>['mutateAsync'];
  const mutateAsync = useCallback<ApiMutation<R>['mutateAsync']>(
    (input, callbacks) => {
      pending.current ??= send(input, callbacks).finally(() => {
        pending.current = null;
      });
      return pending.current;
    },
    [send],
  );
  const mutate = useCallback<ApiMutation<R>['mutate']>(
    // The failure is in `error`.
    (input, callbacks) => void mutateAsync(input, callbacks).catch(() => null),
    [mutateAsync],
  );
  return { ...mutation, mutate, mutateAsync };
}
