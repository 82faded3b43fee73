import {
  fillPath,
  type Route,
  type RouteInput,
} from '@kwian/core/contract/common/route';
import { MINUTE_MS } from '@kwian/core/limits';
import type { HttpRequest } from './transport';

/** No progress is reported while an upload drains from the system's buffer, or an export is built. */
const FILE_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export const requestFor = <R extends Route>(
  route: R,
  { params, query, body, idempotencyKey }: RouteInput<R>,
): HttpRequest => ({
  method: route.method,
  url: fillPath(route, params),
  params: query,
  data: body,
  headers: { 'Idempotency-Key': idempotencyKey },
  idleTimeoutMs:
    (route.accepts ?? route.produces) ? FILE_IDLE_TIMEOUT_MS : undefined,
});
