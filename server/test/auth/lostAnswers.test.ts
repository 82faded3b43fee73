import {
  authRoutes,
  RESET_CODE_MINUTES,
} from '@kwian/core/contract/members/auth';
import { MINUTE_MS } from '@kwian/core/limits';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import type { Client } from '../support/client';
import { PASSWORD } from '../support/samples';
import { startMarket, type TestMarket } from '../support/testMarket';

const NEW_PASSWORD = 'a new password';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

describe('a repeated sign-up', () => {
  const signUp = (body, idempotencyKey?: string, target = market) =>
    target.visitor().call(authRoutes.signup, {
      body: { password: PASSWORD, ...body },
      idempotencyKey,
    });

  async function joinCooperative(email: string, target = market) {
    const body = {
      email,
      invitationCode: await target.invitation(await target.cooperative()),
    };
    return { body, user: (await signUp(body, undefined, target)).user };
  }

  it('signs in the clerk who used the invitation', async () => {
    const { body, user } = await joinCooperative('clerk@example.com');
    expect((await signUp(body)).user).toEqual(user);
  });

  it('still refuses a used invitation to anyone else', async () => {
    const { body } = await joinCooperative('first@example.com');
    await expect(
      signUp({ ...body, email: 'second@example.com' }),
    ).rejects.toThrow('invitation_used');
  });

  it("counts a wrong password against the account's sign-in guesses", async () => {
    const limited = await startMarket({
      environment: { RATE_LIMIT_SCALE: '0.1' },
    });
    onTestFinished(() => limited.stop());
    const { body } = await joinCooperative('clerk@example.com', limited);
    const guessPassword = () =>
      signUp({ ...body, password: 'a wrong guess' }, undefined, limited);
    await expect(guessPassword()).rejects.toThrow('email_taken');
    await expect(guessPassword()).rejects.toThrow('rate_limited');
  });

  it('signs a buyer in under the same key, even at the same moment', async () => {
    const body = { email: 'trader@example.com' };
    const [first, second] = await Promise.all([
      signUp(body, 'key'),
      signUp(body, 'key'),
    ]);
    expect(second.user).toEqual(first.user);
  });

  it('is refused under another key', async () => {
    const body = { email: 'miller@example.com' };
    await signUp(body, 'key');
    await expect(signUp(body, 'another key')).rejects.toThrow('email_taken');
  });
});

describe('a password change that keeps its session', () => {
  const changePassword = (
    user: Client,
    idempotencyKey = 'key',
    newPassword = NEW_PASSWORD,
  ) =>
    user.call(authRoutes.changePassword, {
      body: { currentPassword: PASSWORD, newPassword, keepSession: true },
      idempotencyKey,
    });

  async function loseAnswer() {
    const user = await market.signUp();
    await changePassword(user);
    return user;
  }

  it('succeeds again when repeated', async () => {
    const user = await loseAnswer();
    expect(await user.use(await changePassword(user)).renew()).toBe(true);
  });

  it('succeeds twice at the same moment', async () => {
    const user = await market.signUp();
    for (const session of await Promise.all([
      changePassword(user),
      changePassword(user),
    ])) {
      expect(await user.use(session).renew()).toBe(true);
    }
  });

  it('still ends the other sessions', async () => {
    const user = await market.signUp();
    const tablet = await market.signInAgain(user);
    await changePassword(user);
    expect(await tablet.renew()).toBe(false);
  });

  it('says which password holds when repeated with another', async () => {
    await expect(
      changePassword(await loseAnswer(), 'key', 'a third password'),
    ).rejects.toThrow('password_already_changed');
  });

  it('refuses the old password under another key', async () => {
    await expect(
      changePassword(await loseAnswer(), 'another key'),
    ).rejects.toThrow('wrong_password');
  });
});

describe('a repeated reset', () => {
  async function requestReset() {
    const { email, userId } = await market.signUp();
    await market.visitor().call(authRoutes.requestReset, { body: { email } });
    const code = market.mailbox.getLatestCode(email);
    const resetPassword = (newPassword = NEW_PASSWORD) =>
      market
        .visitor()
        .call(authRoutes.resetPassword, { body: { email, code, newPassword } });
    return { email, userId, resetPassword };
  }

  it("signs in, though the first came in the code's last minute", async () => {
    const { userId, resetPassword } = await requestReset();
    market.clock.advance(RESET_CODE_MINUTES * MINUTE_MS - 1);
    await resetPassword();
    market.clock.advance(MINUTE_MS);
    expect((await resetPassword()).user.id).toBe(userId);
  });

  it('sets no second password, and says that the first holds', async () => {
    const { email, userId, resetPassword } = await requestReset();
    await resetPassword();
    await expect(resetPassword('a third password')).rejects.toThrow(
      'already set a new password',
    );
    expect(
      (await market.visitor().signIn({ email, password: NEW_PASSWORD })).userId,
    ).toBe(userId);
  });
});
