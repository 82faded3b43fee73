import type { z } from 'zod';
import { DAY_MS } from '../../limits';

export const ROLES = ['buyer', 'admin', 'seller'] as const;
export type Role = (typeof ROLES)[number];

/** Each area is one file of routes, and one topic of the `data:changed` event. */
export const AREAS = [
  'account',
  'auctions',
  'auth',
  'bids',
  'buyers',
  'cooperatives',
  'desk',
  'disputes',
  'email',
  'enquiries',
  'holidays',
  'notifications',
  'offers',
  'orders',
  'profile',
  'rate',
  'schedules',
  'symbols',
  'system',
  'uploads',
] as const;
export type Area = (typeof AREAS)[number];

interface RouteSpec {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly path: string;
  readonly summary: string;
  readonly access: 'public' | readonly Role[];
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** Absent for an answer without a body, which is a 204. */
  readonly response?: z.ZodType;
  /** Answers 201 in place of 200. */
  readonly creates?: true;
  readonly accepts?: 'multipart/form-data';
  /** The media type of an answer that is not JSON. */
  readonly produces?: string;
  /** The handler applies the Idempotency-Key itself. Other signed-in commands need no flag. */
  readonly idempotent?: true;
}

export interface Route extends RouteSpec {
  readonly area: Area;
  readonly name: string;
}

type Routes<Specs> = {
  readonly [Name in keyof Specs]: Specs[Name] & Pick<Route, 'area' | 'name'>;
};

/** Declares an area's routes once, for the server, the app and the OpenAPI document. */
export function defineRoutes<const Specs extends Record<string, RouteSpec>>(
  area: Area,
  specs: Specs,
): Routes<Specs> {
  return Object.fromEntries(
    Object.entries(specs).map(([name, spec]) => [
      name,
      { ...spec, area, name },
    ]),
  ) as Routes<Specs>;
}

type ParamNames<Path extends string> =
  Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | ParamNames<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;

export type PathParams<R extends Route> = Record<ParamNames<R['path']>, string>;

/** What a caller sends. */
export type RouteInput<R extends Route> = ([ParamNames<R['path']>] extends [
  never,
]
  ? { params?: Record<string, string> }
  : { params: PathParams<R> }) &
  (R extends { query: infer Query }
    ? { query?: z.input<Query> }
    : { query?: Record<string, unknown> }) &
  (R extends { body: infer Body }
    ? { body: z.input<Body> }
    : { body?: unknown }) & {
    idempotencyKey?: string;
  };

/** What the server answers. */
export type RouteOutput<R extends Route> = R extends {
  response: infer Response;
}
  ? z.output<Response>
  : R extends { produces: 'text/csv' }
    ? string
    : void;

export const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;

export const takesIdempotencyKey = (route: Route): boolean =>
  route.idempotent ?? (route.method !== 'GET' && route.access !== 'public');

export const fillPath = (
  route: Route,
  params: Record<string, string> = {},
): string =>
  route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
