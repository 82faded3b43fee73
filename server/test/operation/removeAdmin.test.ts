import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { SECOND_MS } from '@kwian/core/limits';
import { afterAll, expect, it } from 'vitest';
import { runCommand } from '../../src/cli/commands';
import { createAdmin } from '../../src/members/auth/createAdmin';
import { PASSWORD } from '../support/samples';
import { startMarket } from '../support/testMarket';

const market = await startMarket();
afterAll(() => market.stop());

async function signInNewAdmin(email: string) {
  const login = { email, password: PASSWORD };
  await createAdmin(market.server.context, login);
  return market.visitor().signIn(login);
}

const runRemove = async (email: string) =>
  runCommand(market.server.context.settings, ['remove', email]);

it('rejects the password of a removed admin', async () => {
  const { email } = await signInNewAdmin('password@example.com');
  await runRemove(' Password@Example.com');

  const response = await market
    .visitor()
    .send(authRoutes.login, { body: { email, password: PASSWORD } });
  expect(response.status).toBe(401);
});

it('revokes an access token that the running server has cached', async () => {
  const admin = await signInNewAdmin('token@example.com');
  await admin.call(deskRoutes.counts);
  await runRemove(admin.email);
  await market.advance(SECOND_MS);

  expect((await admin.send(deskRoutes.counts)).status).toBe(401);
});

it("keeps the removed admin's address in the admin record", async () => {
  const admin = await signInNewAdmin('record@example.com');
  await admin.call(rateRoutes.set, { body: { thbPerUsd: 35 } });
  await runRemove(admin.email);

  const { items } = await market.admin.call(deskRoutes.auditLog, {});
  expect(items.slice(0, 2)).toMatchObject([
    {
      action: 'admin_removed',
      source: 'command_line',
      note: 'record@example.com',
    },
    { action: 'rate_set', adminEmail: 'record@example.com' },
  ]);
});

it('refuses to remove a buyer', async () => {
  const { email } = await market.signUp();
  await expect(runRemove(email)).rejects.toThrow(
    `No admin has the address ${email}.`,
  );
});
