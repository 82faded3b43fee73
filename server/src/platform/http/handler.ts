import type {
  PathParams,
  Route,
  RouteOutput,
} from '@kwian/core/contract/common/route';
import type { Language } from '@kwian/core/language';
import type { z } from 'zod';
import type { Actor } from '../actor';
import type { ServerContext } from '../context';
import type { FileAnswer } from './respond';
import type { Visitor } from './visitor';

/** A request that has passed its route's access rule, limits and schemas. */
interface Call<R extends Route> {
  readonly actor: R['access'] extends readonly (infer Allowed)[]
    ? Extract<Actor, { role: Allowed }>
    : undefined;
  readonly visitor: R['access'] extends 'public' ? Visitor : undefined;
  readonly params: PathParams<R>;
  readonly query: R extends { query: infer Query }
    ? z.output<Query>
    : undefined;
  readonly body: R extends { body: infer Body } ? z.output<Body> : undefined;
  /** The bytes of a multipart route's `file` field. */
  readonly file: R extends { accepts: string } ? Buffer : undefined;
  readonly idempotencyKey: string | undefined;
  /**
   * An asynchronous command calls this inside the transaction that applies it, which
   * commits the Idempotency-Key with it. A synchronous command must not: that is automatic.
   */
  readonly recordKey: (resultId?: string) => void;
  readonly language: Language;
}

/** What the calls of all routes have in common. */
export interface AnyCall {
  readonly actor: Actor | undefined;
  readonly params: object;
  readonly body: unknown;
  readonly file: Buffer | undefined;
  readonly idempotencyKey: string | undefined;
}

type Answer<R extends Route> = R extends { produces: string }
  ? FileAnswer
  : RouteOutput<R>;

export interface Handler<Context = ServerContext> {
  readonly route: Route;
  readonly run: (context: Context, call: never) => unknown;
  readonly replay?: (
    context: Context,
    call: never,
    resultId: string,
  ) => unknown;
}

/**
 * Binds a route of the contract to its work. To say no, throw a Refusal. `replay` answers a
 * repeated Idempotency-Key from current data, given the `id` of the first answer. A command
 * needs one only if no GET route has its response schema.
 */
export const handle = <R extends Route, Context>(
  route: R,
  run: (context: Context, call: Call<R>) => Answer<R> | Promise<Answer<R>>,
  replay?: (
    context: NoInfer<Context>,
    call: Call<R>,
    resultId: string,
  ) => Answer<R> | Promise<Answer<R>>,
): Handler<Context> => ({ route, run, replay });
