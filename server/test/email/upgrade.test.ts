import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { emailRoutes } from '@kwian/core/contract/members/email';
import Database from 'better-sqlite3';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { hashSecret } from '../../src/members/auth/passwords';
import { databasePath, MIGRATIONS_DIR } from '../../src/platform/paths';
import { PASSWORD } from '../support/samples';
import { TestMarket } from '../support/testMarket';

const LOGIN = { email: 'early@example.com', password: PASSWORD };
const RESET_CODE = '12345678';
const market = new TestMarket({});

beforeAll(async () => {
  const db = new Database(databasePath(market.dataDir));
  const releasedMigrations = readdirSync(MIGRATIONS_DIR)
    .filter(file => file < '013')
    .sort();
  for (const file of releasedMigrations)
    db.exec(readFileSync(join(MIGRATIONS_DIR, file), 'utf8'));
  db.exec(`
    PRAGMA user_version = 12;
    INSERT INTO users (id, email, password_hash, role, created_at)
    VALUES ('early', '${LOGIN.email}', '${await hashSecret(PASSWORD)}', 'buyer', 0);
    INSERT INTO reset_codes VALUES ('early', '${await hashSecret(RESET_CODE)}', 5, ${market.clock.now() + 1});
    INSERT INTO notifications VALUES (1, 'early', 'suspended', 'early', '{}', 0, ${market.clock.now()});`);
  db.close();
  await market.start();
});
afterAll(() => market.stop());

it('mails no notice that the first release stored', async () => {
  const user = await market.visitor().signIn(LOGIN);
  expect(await user.call(emailRoutes.sendCode)).toMatchObject({
    isConfirmed: false,
    mailsNotices: true,
  });
  await user.call(emailRoutes.confirm, {
    body: { code: market.mailbox.getLatestCode(LOGIN.email) },
  });
  await market.runJobs();
  expect(market.mailbox.sent).toMatchObject([
    { subject: 'Confirm your e-mail for Kwian' },
  ]);
});

it('takes a reset code that the first release issued', async () => {
  const body = { email: LOGIN.email, code: RESET_CODE, newPassword: PASSWORD };
  expect(
    (await market.visitor().call(authRoutes.resetPassword, { body })).user.id,
  ).toBe('early');
});
