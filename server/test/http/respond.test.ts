import { createServer } from 'node:http';
import type { Route } from '@kwian/core/contract/common/route';
import express from 'express';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { drain, listen } from '../../src/platform/http/listener';
import {
  MIN_COMPRESSED_BYTES,
  sendAnswer,
} from '../../src/platform/http/respond';

const JSON_ROUTE = { response: z.string() };
const LONG_TEXT = 'ข้าวหอมมะลิ'.repeat(MIN_COMPRESSED_BYTES);

let next: { route: Partial<Route>; answer: unknown };
let url: string;
const server = createServer(
  express().use((_request, response) =>
    sendAnswer(response, next.route as Route, next.answer),
  ),
);
beforeAll(async () => {
  url = await listen(server, '127.0.0.1', 0);
});
afterAll(() => drain(server));

function fetchAnswer(
  route: Partial<Route>,
  answer: unknown,
  encoding = 'gzip',
) {
  next = { route, answer };
  return fetch(url, { headers: { 'accept-encoding': encoding } });
}

describe('compression', () => {
  test('shrinks a long answer, which arrives whole and with its status', async () => {
    const reply = await fetchAnswer(
      { ...JSON_ROUTE, creates: true },
      LONG_TEXT,
    );
    expect(reply.status).toBe(201);
    expect(Number(reply.headers.get('content-length'))).toBeLessThan(1000);
    expect(await reply.json()).toBe(LONG_TEXT);
  });

  test.each([
    ['a short answer', JSON_ROUTE, 'accepted', 'gzip'],
    ['a photo', { produces: 'image/jpeg' }, Buffer.from(LONG_TEXT), 'gzip'],
    ['a caller that does not ask', JSON_ROUTE, LONG_TEXT, 'identity'],
    ['a caller that refuses gzip', JSON_ROUTE, LONG_TEXT, 'br, gzip;q=0'],
  ])('is skipped for %s', async (_, route, answer, encoding) => {
    const reply = await fetchAnswer(route, answer, encoding);
    expect(reply.headers.get('content-encoding')).toBeNull();
  });
});

test('a named file keeps its type, and its name is escaped in the header', async () => {
  const fileName = 'ใบ"\r\n.pdf';
  const { headers } = await fetchAnswer(
    { produces: 'application/pdf' },
    { fileName, content: Buffer.from('%PDF') },
  );
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain(
    `filename*=UTF-8''${encodeURIComponent(fileName)}`,
  );
});
