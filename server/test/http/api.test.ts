import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { authRoutes } from '@kwian/core/contract/members/auth';
import {
  MAX_BODY_BYTES,
  systemRoutes,
} from '@kwian/core/contract/services/system';
import { MAX_UPLOAD_BYTES } from '@kwian/core/contract/services/uploads';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { photoForm } from '../support/samples';
import {
  OPENING_TIME,
  startMarket,
  type TestMarket,
} from '../support/testMarket';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

it('answers health, reachability and time to anyone, uncached', async () => {
  const visitor = market.visitor();
  const { status, headers } = await visitor.send(systemRoutes.health);
  expect(status).toBe(200);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('x-powered-by')).toBeNull();
  expect((await visitor.request('HEAD', '/ping')).status).toBe(204);
  expect(await visitor.call(systemRoutes.time)).toEqual({
    serverTime: OPENING_TIME,
  });
});

it('checks the token, then the role, then the input', async () => {
  const callers = [market.visitor(), await market.signUp(), market.admin];
  const refusals = await Promise.all(
    callers.map(caller =>
      caller.refusal(enquiryRoutes.list, { query: { limit: 101 } }),
    ),
  );
  expect(refusals.map(({ status }) => status)).toEqual([401, 403, 422]);
});

it('reads a missing body as an empty one, and names each field', async () => {
  expect(await market.visitor().refusal(authRoutes.login)).toMatchObject({
    status: 422,
    fields: { email: 'Fill this in', password: 'Fill this in' },
  });
});

const misnamed = new FormData();
misnamed.append('picture', new Blob(['x']));

it.each([
  ['an unknown path', '/nowhere', undefined, 404, 'not_found'],
  [
    'a broken escape',
    '/notifications/%E0%A4/read',
    undefined,
    422,
    'malformed_request',
  ],
  ['broken JSON', '/enquiries', '{"name":', 422, 'malformed_request'],
  ['JSON that is no object', '/enquiries', 'null', 422, 'invalid_input'],
  [
    'a body over the limit',
    '/enquiries',
    ' '.repeat(MAX_BODY_BYTES + 1),
    413,
    'body_too_large',
  ],
  ['a huge body', '/enquiries', ' '.repeat(5e6), 413, 'body_too_large'],
  ['an upload without a form', '/uploads', {}, 422, 'file_missing'],
  ['an upload in another field', '/uploads', misnamed, 422, 'file_missing'],
  [
    'an upload over the limit',
    '/uploads',
    photoForm(Buffer.alloc(MAX_UPLOAD_BYTES + 1)),
    413,
    'file_too_large',
  ],
])('refuses %s in JSON', async (_what, path, body, status, code) => {
  expect(await market.admin.request('POST', path, { body })).toMatchObject({
    status,
    body: { code },
  });
});

it('refuses an overlong Idempotency-Key', async () => {
  const idempotencyKey = 'k'.repeat(129);
  await expect(
    market.bid(await market.signUp(), { id: 'any' }, 1, 15_000, {
      idempotencyKey,
    }),
  ).rejects.toThrow('at most 128 characters');
});

it.each([
  ['th', 'th'],
  ['TH-th', 'th'],
  ['th-TH,th;q=0.9,en;q=0.8', 'th'],
  ['lo, en;q=0.5, th;q=0.7', 'th'],
  ['en-GB,th;q=0.9', 'en'],
  ['th;q=0', 'en'],
  ['*', 'en'],
])(
  'words a refusal for Accept-Language "%s" in %s',
  async (header, language) => {
    const headers = { 'accept-language': header };
    const { body } = await market
      .visitor()
      .request('GET', '/orders', { headers });
    expect(body).toEqual({
      code: 'unauthorized',
      message: language === 'th' ? 'กรุณาเข้าสู่ระบบอีกครั้ง' : 'Sign in again',
    });
  },
);
