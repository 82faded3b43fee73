import {
  takesIdempotencyKey,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@kwian/core/contract/common/route';
import { use, useState } from 'react';
import { createStore } from 'zustand';
import {
  isRefusedWith,
  Refused,
  Unreachable,
  type Api,
} from '../../../domain/api';
import {
  EarlierAttemptApplied,
  OutcomeUnknown,
} from '../../../domain/commandErrors';
import {
  CommandKeys,
  getKeysEntryName,
  type OpenKey,
} from '../../store/CommandKeys';
import { DraftContext } from '../../store/draftStore';
import { useServices } from '../app/useServices';
import { useDraft } from '../session/useDraft';

const hasCode = (error: unknown, code: string): boolean =>
  error instanceof Refused && error.body.code === code;

function createSender(api: Api, keys: CommandKeys): Api['call'] {
  async function sendWithKey<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<RouteOutput<R>> {
    const idempotencyKey = await keys.acquire(route, input.params);
    try {
      const answer = await api.call(route, { ...input, idempotencyKey });
      keys.release(route, input.params);
      return answer;
    } catch (error) {
      const isReused = hasCode(error, 'idempotency_key_reused');
      if (isReused || hasCode(error, 'already_applied'))
        keys.release(route, input.params);
      if (!isReused) throw error;
      // A PUT replaces what its earlier attempt stored, whereas a POST would add to it.
      if (route.method === 'PUT') return sendWithKey(route, input);
      throw new EarlierAttemptApplied(
        `${route.path} was applied with other values`,
      );
    }
  }

  return async (route, input) => {
    if (!takesIdempotencyKey(route)) return api.call(route, input);
    try {
      return await (input.idempotencyKey
        ? api.call(route, input)
        : sendWithKey(route, input));
    } catch (error) {
      const isUnknown =
        error instanceof Unreachable || isRefusedWith(error, 500);
      throw isUnknown ? new OutcomeUnknown(String(error)) : error;
    }
  };
}

/** `api.call` for commands: adds an Idempotency-Key, unless the input has its own. */
export function useSendCommand(draftKey?: string): Api['call'] {
  const { api, clock } = useServices();
  const drafts = use(DraftContext);
  // Before sign-in nothing is stored, so the keys last as long as the screen.
  const [send] = useState(() =>
    createSender(
      api,
      new CommandKeys(drafts ?? createStore(() => ({})), clock, draftKey),
    ),
  );
  return send;
}

/** Whether the draft has been sent to `route` without a known success, also before a restart. */
export function useWasDraftSent(draftKey: string, route: Route): boolean {
  const { draft: openKeys = {} } = useDraft<Record<string, OpenKey>>(
    getKeysEntryName(draftKey),
  );
  return Object.values(openKeys).some(key => key.routeName === route.name);
}
