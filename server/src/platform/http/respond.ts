import type { ServerResponse } from 'node:http';
import type { Refusal } from '@kwian/core/contract/common/refusal';
import type { Route } from '@kwian/core/contract/common/route';
import type { Language } from '@kwian/core/language';

const JSON_TYPE = 'application/json; charset=utf-8';

// A flat list, which Node writes out without building a table of headers first.
const ALWAYS = Object.entries({
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Strict-Transport-Security': 'max-age=31536000',
}).flat();

function send(
  response: ServerResponse,
  status: number,
  type: string,
  body: string | Buffer,
): void {
  const length = String(Buffer.byteLength(body));
  const headers = ['Content-Type', type, 'Content-Length', length, ...ALWAYS];
  response.writeHead(status, headers).end(body);
}

export function successStatus(route: Route): number {
  if (!route.response && !route.produces) return 204;
  return route.creates ? 201 : 200;
}

export function sendAnswer(
  response: ServerResponse,
  route: Route,
  answer: unknown,
): void {
  const status = successStatus(route);
  if (route.produces) {
    const type = route.produces.startsWith('text/')
      ? `${route.produces}; charset=utf-8`
      : route.produces;
    send(response, status, type, answer as string | Buffer);
  } else if (route.response) {
    send(response, status, JSON_TYPE, JSON.stringify(answer));
  } else {
    response.writeHead(status, ALWAYS).end();
  }
}

export function sendRefusal(
  response: ServerResponse,
  refusal: Refusal,
  language: Language,
): void {
  const { status, details } = refusal.reason;
  if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  if (details?.retryAfterSeconds) {
    response.setHeader('Retry-After', details.retryAfterSeconds);
  }
  send(response, status, JSON_TYPE, JSON.stringify(refusal.toBody(language)));
}
