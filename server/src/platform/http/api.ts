import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import {
  takesIdempotencyKey,
  type Role,
  type Route,
} from '@kwian/core/contract/common/route';
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Actor } from '../actor';
import type { CommandContext, ServerContext } from '../context';
import { addDefaultReplay } from '../idempotency/defaultReplay';
import { runOnce } from '../idempotency/runOnce';
import { asRefusal } from './asRefusal';
import type { Handler } from './handler';
import { preferredLanguage } from './language';
import type { Metrics } from './metrics';
import { readFile } from './readFile';
import { readIdempotencyKey, readJson } from './readInput';
import { sendAnswer, sendRefusal } from './respond';
import { rateLimitOf } from './routeLimits';
import { visitorAt } from './visitor';

const BEARER = /^Bearer +/i;

/** The `recordKey` of a request that has no Idempotency-Key. */
const ignoreKey = (): void => undefined;

async function authorise(
  context: ServerContext,
  request: Request,
  roles: readonly Role[],
): Promise<Actor> {
  const token = request.headers.authorization?.replace(BEARER, '');
  const actor = token && (await context.tokens.identify(token));
  if (!actor) throw commonRefusals.unauthorized();
  if (!roles.includes(actor.role)) throw commonRefusals.forbidden();
  return actor;
}

/** Checks access, then limits, then input, and only then runs the route's work. */
async function answer<Context extends ServerContext>(
  context: Context,
  handler: Handler<Context>,
  request: Request,
  response: Response,
): Promise<unknown> {
  const { route } = handler;
  const actor =
    route.access === 'public'
      ? undefined
      : await authorise(context, request, route.access);
  const caller = actor?.userId ?? ipKeyGenerator(request.ip ?? '');
  const limit = rateLimitOf(route);
  try {
    if (limit) await context.limiter.spend(limit, caller);
    const call = {
      actor,
      visitor: actor ? undefined : visitorAt(caller, response),
      params: request.params,
      query: route.query && parseOrRefuse(route.query, request.query),
      body: route.body && parseOrRefuse(route.body, await readJson(request)),
      file: route.accepts && (await readFile(request, response)),
      idempotencyKey: takesIdempotencyKey(route)
        ? readIdempotencyKey(request)
        : undefined,
      recordKey: ignoreKey,
      language: preferredLanguage(request.headers['accept-language']),
    };
    const runHandler = (): unknown => {
      // The session may have ended while the body was arriving, or the read was waiting.
      if (actor && !context.tokens.actorOf(actor.sessionId))
        throw commonRefusals.unauthorized();
      return runOnce(context, handler, call);
    };
    // A file is made off this thread, and must not hold up its account's other reads.
    return await (limit === 'reads' && !route.produces
      ? context.readScheduler.schedule(caller, runHandler)
      : runHandler());
  } catch (error) {
    // A refused read waits its account's turn, so that a loop of them cannot fill the thread.
    if (limit === 'reads') await context.readScheduler.delayRefusal(caller);
    throw error;
  }
}

function refuse(
  { log }: CommandContext,
  error: unknown,
  during: string,
  response: Response,
): void {
  // An unread body would stall the connection before the refusal got through.
  response.req.resume();
  const language = preferredLanguage(response.req.headers['accept-language']);
  sendRefusal(response, asRefusal(error, log, during), language);
}

function serve<Context extends ServerContext>(
  context: Context,
  handler: Handler<Context>,
  metrics: Metrics | undefined,
): RequestHandler {
  // The pattern, never the address itself, whose query may hold a tax ID.
  const route = `${handler.route.method} ${handler.route.path}`;
  return async (request, response) => {
    const startedAt = performance.now();
    try {
      const body = await answer(context, handler, request, response);
      sendAnswer(response, handler.route, body);
    } catch (error) {
      refuse(context, error, route, response);
    }
    const status = response.statusCode;
    const ms = performance.now() - startedAt;
    metrics?.observeRequest(route, status, ms);
    context.log.debug({ route, status, ms }, 'request');
  };
}

export function createApi<Context extends ServerContext>(
  context: Context,
  handlers: readonly Handler<Context>[],
  metrics: Metrics | undefined,
): Express {
  const app = express()
    .disable('x-powered-by')
    .set('trust proxy', context.settings.TRUST_PROXY);
  for (const handler of handlers) {
    const { method, path } = handler.route;
    const verb = method.toLowerCase() as Lowercase<Route['method']>;
    app[verb](
      path,
      serve(context, addDefaultReplay(handler, handlers), metrics),
    );
  }
  const unknownPath: RequestHandler = () => {
    throw commonRefusals.not_found();
  };
  const unrouted: ErrorRequestHandler = (error, _request, response, next) =>
    response.headersSent
      ? next(error)
      : refuse(context, error, 'routing', response);
  return app.use(unknownPath, unrouted);
}
