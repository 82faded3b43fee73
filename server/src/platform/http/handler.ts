import type {
  PathParams,
  Route,
  RouteOutput,
} from '@kwian/core/contract/common/route';
import type { Language } from '@kwian/core/language';
import type { z } from 'zod';
import type { Actor } from '../actor';
import type { ServerContext } from '../context';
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
  readonly language: Language;
}

type Answer<R extends Route> = R extends { produces: string }
  ? string | Buffer
  : RouteOutput<R>;

export interface Handler<Context = ServerContext> {
  readonly route: Route;
  readonly run: (context: Context, call: never) => unknown;
}

/** Binds a route of the contract to its work. To say no, throw a Refusal. */
export const handle = <R extends Route, Context>(
  route: R,
  run: (context: Context, call: Call<R>) => Answer<R> | Promise<Answer<R>>,
): Handler<Context> => ({ route, run });
