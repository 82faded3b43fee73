import { gzip } from 'node:zlib';
import type { Refusal } from '@kwian/core/contract/common/refusal';
import type { Route } from '@kwian/core/contract/common/route';
import type { Language } from '@kwian/core/language';
import type { Response } from 'express';

const JSON_TYPE = 'application/json; charset=utf-8';

/** A shorter body, such as the answer to a bid, fits in one packet as it is. */
export const MIN_COMPRESSED_BYTES = 1200;

// A flat list, which Node writes out without building a table of headers first.
const ALWAYS = Object.entries({
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Strict-Transport-Security': 'max-age=31536000',
}).flat();

type Body = string | Buffer;

/** The answer of a route with `produces`. A `fileName` makes it a download. */
export type FileAnswer = Body | { fileName: string; content: Body };

function sendBody(response: Response, type: string, body: Body): void {
  const length = String(Buffer.byteLength(body));
  const headers = ['Content-Type', type, 'Content-Length', length, ...ALWAYS];
  response.writeHead(response.statusCode, headers).end(body);
}

/** Compresses a long `body` on the thread pool, if the caller accepts gzip. */
function sendText(response: Response, type: string, body: Body): void {
  if (Buffer.byteLength(body) < MIN_COMPRESSED_BYTES)
    return sendBody(response, type, body);
  response.vary('Accept-Encoding');
  if (!response.req.acceptsEncodings('gzip'))
    return sendBody(response, type, body);
  gzip(body, (error, compressed) => {
    if (error) return sendBody(response, type, body);
    sendBody(response.set('Content-Encoding', 'gzip'), type, compressed);
  });
}

function sendFile(response: Response, type: string, file: FileAnswer): void {
  if (typeof file === 'object' && 'fileName' in file) {
    sendFile(response.attachment(file.fileName), type, file.content);
  } else if (type.startsWith('text/')) {
    sendText(response, `${type}; charset=utf-8`, file);
  } else {
    sendBody(response, type, file);
  }
}

export function successStatus(route: Route): number {
  if (!route.response && !route.produces) return 204;
  return route.creates ? 201 : 200;
}

export function sendAnswer(
  response: Response,
  route: Route,
  answer: unknown,
): void {
  response.status(successStatus(route));
  if (route.produces) {
    sendFile(response, route.produces, answer as FileAnswer);
  } else if (route.response) {
    sendText(response, JSON_TYPE, JSON.stringify(answer));
  } else {
    response.writeHead(response.statusCode, ALWAYS).end();
  }
}

export function sendRefusal(
  response: Response,
  refusal: Refusal,
  language: Language,
): void {
  const { status, details } = refusal.reason;
  if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  if (details?.retryAfterSeconds) {
    response.setHeader('Retry-After', details.retryAfterSeconds);
  }
  const body = JSON.stringify(refusal.toBody(language));
  sendText(response.status(status), JSON_TYPE, body);
}
