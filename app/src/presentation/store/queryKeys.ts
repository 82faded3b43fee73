import type {
  Area,
  Route,
  RouteInput,
} from '@kwian/core/contract/common/route';

export type ApiQueryKey = readonly [
  area: Area,
  name: string,
  input: RouteInput<Route>,
  shape?: 'pages',
];

export const queryKeyOf = <R extends Route>(
  route: R,
  input: RouteInput<R>,
): ApiQueryKey => [route.area, route.name, input];

/** A paged list is cached in another shape than a single page of the same route. */
export const listKeyOf = <R extends Route>(
  route: R,
  input: RouteInput<R>,
): ApiQueryKey => [route.area, route.name, input, 'pages'];
