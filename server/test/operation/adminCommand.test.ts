import { readdirSync } from 'node:fs';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { allRoutes } from '@kwian/core/contract/routes';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runCommand } from '../../src/cli/commands';
import { allHandlers } from '../../src/handlers';
import { readSettings } from '../../src/platform/settings';
import { runAdmin } from '../support/program';
import { startMarket, type TestMarket } from '../support/testMarket';
import { scratchDir } from './scratchDir';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket({ now: Date.now(), mail: false });
});
afterAll(() => market.stop());

const admin = async (...words: string[]) =>
  runCommand(market.server.context.settings, words);

it('makes an admin from a piped password, beside the running server', async () => {
  const login = {
    email: 'second@example.com',
    password: 'รหัสผ่าน with spaces ',
  };
  const create = (input: string) =>
    runAdmin(market.dataDir, ['create', 'Second@example.com'], input);

  expect(await create('short')).toEqual({
    code: 1,
    output: 'Use a password of at least 8 characters\n',
  });
  expect(await create(`${login.password}\r\n`)).toEqual({
    code: 0,
    output: 'Made the admin second@example.com.\n',
  });
  expect((await market.visitor().signIn(login)).session.user.role).toBe(
    'admin',
  );
});

it('issues a reset code where there is no mail', async () => {
  const { email, userId } = await market.signUp();
  const [code = ''] = (await admin('reset-code', email)).split(' ');
  const body = { email, code, newPassword: 'a new password' };
  const { user } = await market
    .visitor()
    .call(authRoutes.resetPassword, { body });

  expect(user.id).toBe(userId);
  await expect(admin('reset-code', 'nobody@example.com')).rejects.toThrow(
    'No account',
  );
});

it('sets the rate, by the rules of the admin area', async () => {
  await admin('rate', '35.25');
  await expect(admin('rate', '3525')).rejects.toThrow('from 10 to 100');
  expect((await market.admin.call(rateRoutes.get)).thbPerUsd).toBe(35.25);
});

it('verifies closed auctions, and names a tampered order', async () => {
  const auction = await market.offer((await market.cooperative()).seller);
  const [winner, other] = [await market.buyer(), await market.buyer()];
  await market.bid(winner, auction, 30, 16_000);
  await market.close(auction);
  expect(await admin('verify')).toBe('Every order agrees with its bids.');

  market.store.run('UPDATE orders SET buyer_id = ?', other.userId);
  await expect(admin('verify')).rejects.toThrow(
    `has buyerId ${other.userId} in place of ${winner.userId}`,
  );
});

it('prints an OpenAPI document of exactly the routes that are served', async () => {
  const { paths } = JSON.parse(await admin('openapi'));
  const documented = Object.values<object>(paths).flatMap(path =>
    Object.values(path).map(each => each.operationId),
  );
  const served = allHandlers.map(({ route }) => `${route.area}.${route.name}`);

  expect(documented).toHaveLength(allRoutes.length);
  expect(documented.sort()).toEqual(served.sort());
  expect(paths['/auctions/{id}/bids'].post).toMatchObject({
    security: [{ bearer: [] }],
    parameters: [{ name: 'id' }, { name: 'Idempotency-Key' }],
    requestBody: {
      content: {
        'application/json': { schema: { required: ['priceTHB', 'qtyT'] } },
      },
    },
    responses: {
      201: {
        content: {
          'application/json': {
            schema: { properties: { filledT: { type: 'number' } } },
          },
        },
      },
    },
  });
});

it('explains itself, and takes no mistyped folder for a market', async () => {
  await expect(admin('backup')).rejects.toThrow('backup FOLDER');
  const DATA_DIR = scratchDir();
  expect(() => runCommand(readSettings({ DATA_DIR }), ['verify'])).toThrow(
    'There is no market in',
  );
  expect(readdirSync(DATA_DIR)).toEqual([]);
});
