import {
  authRoutes,
  RESET_CODE_MINUTES,
} from '@kwian/core/contract/members/auth';
import { MINUTE_MS } from '@kwian/core/limits';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { RESET_CODE_ATTEMPTS } from '../../src/members/auth/resetPassword';
import { createLog } from '../../src/platform/system/log';
import { startMarket, type TestMarket } from '../support/testMarket';

const newPassword = 'a new password';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket({ log: createLog('silent') });
});
afterAll(() => market.stop());

const ask = (email: string) =>
  market.visitor().send(authRoutes.requestReset, { body: { email } });

const resetPassword = (email: string, code: string, password = newPassword) =>
  market.visitor().call(authRoutes.resetPassword, {
    body: { email, code, newPassword: password },
  });

async function forgetful() {
  const { email } = await market.signUp();
  await ask(email);
  return { email, code: market.mailbox.getLatestCode(email) };
}

const otherThan = (code: string) =>
  code.replace(/^./, first => (first === '0' ? '1' : '0'));

it('sets a new password with the mailed code, typed in Thai numerals too', async () => {
  const { email, code } = await forgetful();
  const thai = code.replace(/\d/g, digit => '๐๑๒๓๔๕๖๗๘๙'.charAt(Number(digit)));
  const { user } = await resetPassword(
    email,
    `${thai.slice(0, 4)} ${thai.slice(4)}`,
  );
  const again = await market.visitor().signIn({ email, password: newPassword });
  expect(again.userId).toBe(user.id);
});

it("writes the mail in the asker's language", async () => {
  const user = await market.signUp();
  user.language = 'th';
  await user.call(authRoutes.requestReset, { body: { email: user.email } });
  expect(market.mailbox.sent.at(-1)?.text).toContain('รหัสยืนยันของคุณคือ');
});

it('sets one password with a code, even when it comes twice at the same moment', async () => {
  const { email, code } = await forgetful();
  const outcomes = await Promise.allSettled([
    resetPassword(email, code),
    resetPassword(email, code, 'another password'),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

it("refuses a code that has expired, was replaced, or is somebody else's", async () => {
  const [first, second] = [await forgetful(), await forgetful()];
  await expect(resetPassword(first.email, second.code)).rejects.toThrow(
    'invalid_reset_code',
  );
  await ask(first.email);
  await expect(resetPassword(first.email, first.code)).rejects.toThrow(
    'invalid_reset_code',
  );
  await market.advance(RESET_CODE_MINUTES * MINUTE_MS);
  await expect(resetPassword(second.email, second.code)).rejects.toThrow(
    'invalid_reset_code',
  );
});

it.each([
  [RESET_CODE_ATTEMPTS - 1, 'fulfilled'],
  [RESET_CODE_ATTEMPTS, 'rejected'],
])(
  'after %i wrong guesses at once, the right code is %s',
  async (guesses, outcome) => {
    const { email, code } = await forgetful();
    await Promise.allSettled(
      Array.from({ length: guesses }, () =>
        resetPassword(email, otherThan(code)),
      ),
    );
    const [last] = await Promise.allSettled([resetPassword(email, code)]);
    expect(last.status).toBe(outcome);
  },
);

it('does not reveal who has an account, even while mail is failing', async () => {
  const { email, code } = await forgetful();
  const stranger = 'nobody@example.com';
  vi.spyOn(market.mailbox, 'send').mockRejectedValueOnce(
    new Error('SMTP is down'),
  );

  const answers = async (address: string) => [
    (await ask(address)).status,
    await resetPassword(address, otherThan(code)).catch(String),
  ];
  expect(await answers(stranger)).toEqual(await answers(email));
  expect(market.mailbox.sent.map(({ to }) => to)).not.toContain(stranger);
});

it('says when the market sends no mail', async () => {
  const silent = await startMarket({ mail: false });
  onTestFinished(() => silent.stop());
  const body = { email: silent.admin.email };

  expect(await market.visitor().call(authRoutes.resetOptions)).toEqual({
    mailAvailable: true,
  });
  expect(await silent.visitor().call(authRoutes.resetOptions)).toEqual({
    mailAvailable: false,
  });
  expect(
    await silent.visitor().refusal(authRoutes.requestReset, { body }),
  ).toMatchObject({
    code: 'mail_unavailable',
  });
});
