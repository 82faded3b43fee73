import type { Route } from '@kwian/core/contract/common/route';
import type { AnyCall, Handler } from '../http/handler';

const returnsSameResource = (query: Route, command: Route): boolean =>
  query.method === 'GET' &&
  query.response === command.response &&
  (query.access === 'public' ||
    (command.access !== 'public' &&
      command.access.every(role => query.access.includes(role))));

/**
 * Unless `handler` has its own `replay`, a repeated command is answered by the GET route that
 * returns the same resource, so that the answer is current and no answer has to be stored.
 */
export function addDefaultReplay<Context>(
  handler: Handler<Context>,
  handlers: readonly Handler<Context>[],
): Handler<Context> {
  const { route } = handler;
  if (handler.replay) return handler;
  if (!route.response) return { ...handler, replay: () => undefined };
  const reader = handlers.find(other =>
    returnsSameResource(other.route, route),
  );
  if (!reader) return handler;
  return {
    ...handler,
    replay: (context, call: AnyCall, resultId) =>
      reader.run(context, {
        ...call,
        params: { ...call.params, ...(resultId && { id: resultId }) },
        query: reader.route.query?.parse({}),
      } as never),
  };
}
