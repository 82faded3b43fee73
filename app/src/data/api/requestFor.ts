import {
  fillPath,
  type Route,
  type RouteInput,
} from '@kwian/core/contract/common/route';
import { MINUTE_MS } from '@kwian/core/limits';
import type { AxiosRequestConfig } from 'axios';

/** A megabyte on a weak signal. */
export const FILE_TIMEOUT_MS = 2 * MINUTE_MS;

export const requestFor = <R extends Route>(
  route: R,
  { params, query, body, idempotencyKey }: RouteInput<R>,
): AxiosRequestConfig => ({
  method: route.method,
  url: fillPath(route, params),
  params: query,
  data: body,
  headers: { 'Idempotency-Key': idempotencyKey },
  timeout: (route.accepts ?? route.produces) ? FILE_TIMEOUT_MS : undefined,
});
