import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import type { Express } from 'express';
import type { Settings } from '../settings';

const TIMEOUTS = {
  headersTimeout: 20 * SECOND_MS,
  // A 1 MB photo takes 160 s at 50 kbit/s.
  requestTimeout: 5 * MINUTE_MS,
  // Longer than a proxy keeps an idle connection, so that the proxy closes it first.
  keepAliveTimeout: 130 * SECOND_MS,
};
const DRAIN_MS = 8 * SECOND_MS;
const IDLE_SWEEP_MS = 20;
// Room for the whole market reconnecting at once.
const BACKLOG = 4096;

/**
 * Express gives each request and response a new prototype, which slows every later use of
 * them. Made from these classes they have it already, which halves the CPU time of a bid.
 */
function messageClasses(app: Express): http.ServerOptions {
  class Request extends http.IncomingMessage {}
  class Response<R extends Request> extends http.ServerResponse<R> {}
  Object.setPrototypeOf(Request.prototype, app.request);
  Object.setPrototypeOf(Response.prototype, app.response);
  app.request = Request.prototype as Express['request'];
  app.response = Response.prototype as Express['response'];
  return { IncomingMessage: Request, ServerResponse: Response };
}

/** An HTTPS server for `app` where a certificate is given, and otherwise a plain one. */
export function createListener(
  app: Express,
  { TLS_CERT_FILE, TLS_KEY_FILE }: Settings,
): http.Server {
  const options = { ...TIMEOUTS, ...messageClasses(app) };
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return http.createServer(options, app);
  const [cert, key] = [readFileSync(TLS_CERT_FILE), readFileSync(TLS_KEY_FILE)];
  return https.createServer({ ...options, cert, key }, app);
}

/** Starts listening, and returns the base URL. */
export async function listen(
  server: http.Server,
  host: string,
  port: number,
): Promise<string> {
  await once(server.listen({ host, port, backlog: BACKLOG }), 'listening');
  const bound = server.address() as AddressInfo;
  const scheme = server instanceof https.Server ? 'https' : 'http';
  const name = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return `${scheme}://${name}:${bound.port}`;
}

/** Takes no new connection, and lets the requests under way finish, for a while. */
export async function drain(server: http.Server): Promise<void> {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  await Promise.race([
    new Promise(closed => server.close(closed)),
    setTimeout(DRAIN_MS, undefined, { ref: false }),
  ]);
  clearInterval(sweep);
  server.closeAllConnections();
}
