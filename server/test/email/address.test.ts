import { accountRoutes } from '@kwian/core/contract/admin/account';
import { authRoutes } from '@kwian/core/contract/members/auth';
import {
  CONFIRMATION_CODE_MINUTES,
  emailRoutes,
} from '@kwian/core/contract/members/email';
import { MINUTE_MS } from '@kwian/core/limits';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { CONFIRMATION_ATTEMPTS } from '../../src/members/email/confirmations';
import { RATE_LIMITS } from '../../src/platform/access/rateLimiter';
import { MailRejectedError } from '../../src/platform/mail/mailer';
import { createLog } from '../../src/platform/system/log';
import type { Client } from '../support/client';
import { PASSWORD } from '../support/samples';
import { startMarket, type TestMarket } from '../support/testMarket';
import { confirmEmail } from './confirmEmail';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket({ log: createLog('silent') });
});
afterAll(() => market.stop());

const confirmAddress = (user: Client, code: string) =>
  user.call(emailRoutes.confirm, { body: { code } });
const changeAddress = (
  user: Client,
  email: string,
  currentPassword = PASSWORD,
) => user.call(emailRoutes.change, { body: { email, currentPassword } });
const signIn = (email: string) =>
  market.visitor().signIn({ email, password: PASSWORD });

async function requestCode() {
  const user = await market.signUp();
  await user.call(emailRoutes.sendCode);
  return { user, code: market.mailbox.getLatestCode(user.email) };
}

async function beginChange(user: Client) {
  const newEmail = `new.${user.email}`;
  await changeAddress(user, newEmail);
  return { user, newEmail, code: market.mailbox.getLatestCode(newEmail) };
}

describe('confirming an address', () => {
  it('is not part of signing up', async () => {
    const user = await market.signUp();
    expect(await user.call(emailRoutes.get)).toEqual({
      email: user.email,
      isConfirmed: false,
      codeSentTo: null,
      mailsNotices: true,
      marketSendsMail: true,
    });
    expect(market.mailbox.getMailsTo(user.email)).toEqual([]);
  });

  it('takes the mailed code, and takes it again after a lost answer', async () => {
    const { user, code } = await requestCode();
    const settings = await confirmAddress(user, code);
    expect(settings).toMatchObject({ isConfirmed: true, codeSentTo: null });
    expect(await confirmAddress(user, code)).toEqual(settings);
  });

  it('mails the same code when asked twice', async () => {
    const { user } = await requestCode();
    await user.call(emailRoutes.sendCode);
    const [first, second] = market.mailbox.getMailsTo(user.email);
    expect(second).toEqual(first);
  });

  it("refuses another user's code", async () => {
    const [{ user }, { code }] = [await requestCode(), await requestCode()];
    await expect(confirmAddress(user, code)).rejects.toThrow(
      'invalid_confirmation_code',
    );
  });

  it('refuses an expired code', async () => {
    const { user, code } = await requestCode();
    market.clock.advance(CONFIRMATION_CODE_MINUTES * MINUTE_MS);
    await expect(confirmAddress(user, code)).rejects.toThrow(
      'invalid_confirmation_code',
    );
  });

  it.each([
    [CONFIRMATION_ATTEMPTS - 1, 200],
    [CONFIRMATION_ATTEMPTS, 422],
  ])(
    'answers the right code after %i wrong ones with %i',
    async (length, status) => {
      const { user, code } = await requestCode();
      await Promise.allSettled(
        Array.from({ length }, () => confirmAddress(user, '00000000')),
      );
      expect(
        await user.send(emailRoutes.confirm, { body: { code } }),
      ).toMatchObject({ status });
    },
  );

  it.each([
    [new Error('Connection refused'), 'mail_not_sent'],
    [new MailRejectedError('550 No such user'), 'email_undeliverable'],
  ])('reports "%s" as %s, and awaits no code', async (error, code) => {
    const user = await market.signUp();
    vi.spyOn(market.mailbox, 'send').mockRejectedValueOnce(error);
    expect(await user.refusal(emailRoutes.sendCode)).toMatchObject({ code });
    expect((await user.call(emailRoutes.get)).codeSentTo).toBeNull();
  });

  it('limits the mails that one account can cause', async () => {
    const limited = await startMarket({
      environment: { RATE_LIMIT_SCALE: '1' },
    });
    onTestFinished(() => limited.stop());
    const { count } = RATE_LIMITS.confirmationMails;
    for (let index = 0; index < count; index++)
      await limited.admin.call(emailRoutes.sendCode);
    await expect(
      changeAddress(limited.admin, 'other@example.com'),
    ).rejects.toThrow('rate_limited');
  });
});

describe('changing an address', () => {
  it('needs the password', async () => {
    await expect(
      changeAddress(await market.signUp(), 'x@example.com', 'a guess'),
    ).rejects.toThrow('wrong_password');
  });

  it('keeps the old login until the new address is confirmed', async () => {
    const { user, newEmail } = await beginChange(await market.signUp());
    expect(await user.call(emailRoutes.get)).toMatchObject({
      email: user.email,
      codeSentTo: newEmail,
    });
    expect((await signIn(user.email)).userId).toBe(user.userId);
    await expect(signIn(newEmail)).rejects.toThrow('invalid_credentials');
  });

  it('moves the login once confirmed', async () => {
    const { user, newEmail, code } = await beginChange(await market.signUp());
    expect(await confirmAddress(user, code)).toMatchObject({
      email: newEmail,
      isConfirmed: true,
    });
    expect((await signIn(newEmail)).userId).toBe(user.userId);
    await expect(signIn(user.email)).rejects.toThrow('invalid_credentials');
  });

  it('tells the former address once, if it was confirmed', async () => {
    const { user, code } = await beginChange(
      await confirmEmail(market, await market.signUp()),
    );
    await confirmAddress(user, code);
    await confirmAddress(user, code);
    expect(market.mailbox.getMailsTo(user.email)).toMatchObject([
      { subject: 'Your Kwian e-mail was changed' },
    ]);
  });

  it('voids a reset code that went to the former address', async () => {
    const { user, newEmail, code } = await beginChange(await market.signUp());
    await user.call(authRoutes.requestReset, { body: { email: user.email } });
    const body = {
      email: newEmail,
      code: market.mailbox.getLatestCode(user.email),
      newPassword: 'taken over',
    };
    await confirmAddress(user, code);
    await expect(user.call(authRoutes.resetPassword, { body })).rejects.toThrow(
      'invalid_reset_code',
    );
  });

  it("refuses another account's address", async () => {
    await expect(
      changeAddress(await market.signUp(), market.admin.email),
    ).rejects.toThrow('email_taken');
  });

  it('refuses an address that was taken while its code was awaited', async () => {
    const { user, newEmail, code } = await beginChange(await market.signUp());
    await market.signUp(newEmail);
    await expect(confirmAddress(user, code)).rejects.toThrow('email_taken');
  });

  it.each([
    ['on request', emailRoutes.cancelCode, undefined],
    [
      'by a new password',
      authRoutes.changePassword,
      {
        currentPassword: PASSWORD,
        newPassword: 'something new',
        keepSession: true,
      },
    ],
  ])('is cancelled %s', async (_, route, body) => {
    const { user, code } = await beginChange(await market.signUp());
    await user.call(route, { body });
    await expect(confirmAddress(user, code)).rejects.toThrow(
      'invalid_confirmation_code',
    );
  });

  it('leaves no awaited address behind an erased user', async () => {
    const { user, newEmail } = await beginChange(await market.signUp());
    const params = await user.call(accountRoutes.requestDeletion);
    await market.admin.call(accountRoutes.completeDeletion, { params });
    expect(market.store.db.serialize().includes(newEmail)).toBe(false);
  });

  it('takes effect at once, and can be repeated, in a market without SMTP', async () => {
    const silent = await startMarket({ mail: false });
    onTestFinished(() => silent.stop());
    const settings = await changeAddress(silent.admin, ' Desk@Example.com');
    expect(settings).toMatchObject({
      email: 'desk@example.com',
      isConfirmed: false,
      marketSendsMail: false,
    });
    expect(await changeAddress(silent.admin, 'desk@example.com')).toEqual(
      settings,
    );
  });
});
