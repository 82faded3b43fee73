import { authRoutes } from '@kwian/core/contract/members/auth';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/platform/access/rateLimiter';
import type { Reply } from '../support/client';
import { PASSWORD } from '../support/samples';
import { startMarket, type TestMarket } from '../support/testMarket';

const SCALE = 0.2;
const GUESSES = RATE_LIMITS.passwordGuesses.count * SCALE;
const BIDDER = 'bidder@example.com';

let market: TestMarket;
beforeEach(async () => {
  market = await startMarket({
    environment: { RATE_LIMIT_SCALE: String(SCALE) },
  });
});
afterEach(() => market.stop());

const cookieOf = ({ headers }: Reply) =>
  headers.get('set-cookie')?.split(';')[0];
const signUp = (email: string) =>
  market
    .visitor()
    .send(authRoutes.signup, { body: { email, password: PASSWORD } });
const signIn = (password: string, cookie = '') =>
  market.visitor().request('POST', authRoutes.login.path, {
    body: { email: BIDDER, password },
    headers: { cookie },
  });

async function statusesOf(count: number, send: () => Promise<Reply>) {
  const replies = await Promise.all(Array.from({ length: count }, send));
  return replies.map(({ status }) => status);
}

const guessesHeard = async (count: number, cookie?: string) =>
  (await statusesOf(count, () => signIn('a guess', cookie))).filter(
    status => status === 401,
  ).length;

it('lets a known phone in while a stranger uses up every limit of its address', async () => {
  await signUp(BIDDER);
  const welcome = await signIn(PASSWORD);
  expect(welcome.headers.get('set-cookie')).toMatch(
    /HttpOnly; Secure; SameSite=Strict/,
  );
  const strangers = cookieOf(await signUp('stranger@example.com'));

  expect(
    await guessesHeard(RATE_LIMITS.anonymous.count * SCALE, strangers),
  ).toBe(GUESSES);
  expect((await signUp('neighbour@example.com')).status).toBe(429);
  expect((await signIn(PASSWORD)).status).toBe(429);
  expect((await signIn(PASSWORD, `other=1; ${cookieOf(welcome)}`)).status).toBe(
    200,
  );
});

it('gives whoever takes a known phone one more allowance of guesses, and no way in', async () => {
  const cookie = cookieOf(await signUp(BIDDER));
  expect(await guessesHeard(5 * GUESSES, cookie)).toBe(2 * GUESSES);
  expect(cookieOf(await signIn('a guess'))).toBeUndefined();
});

it('does not count right passwords, even many at once', async () => {
  await signUp(BIDDER);
  expect(
    new Set(await statusesOf(3 * GUESSES, () => signIn(PASSWORD))),
  ).toEqual(new Set([200]));
});
