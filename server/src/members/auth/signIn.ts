import type { Login, Session } from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { ServerContext } from '../../platform/context';
import type { Visitor } from '../../platform/http/visitor';
import { commitSession, insertSession } from '../users/sessions';
import { findAccountByEmail, isUnchanged } from '../users/users';
import { matchesHash } from './passwords';

/** Resolves to undefined for wrong credentials. The caller limits the guesses. */
export async function openSession(
  context: ServerContext,
  { email, password }: Login,
): Promise<Session | undefined> {
  const account = findAccountByEmail(context, email);
  const matches = await matchesHash(password, account?.passwordHash);
  if (!account || !matches || !isUnchanged(context, account)) return undefined;
  return commitSession(context, () => insertSession(context, account));
}

async function checkPassword(
  context: ServerContext,
  login: Login,
): Promise<Session> {
  const session = await openSession(context, login);
  if (!session) throw authRefusals.invalid_credentials();
  return session;
}

export async function signIn(
  context: ServerContext,
  login: Login,
  { address, deviceMark }: Visitor,
): Promise<Session> {
  const { limiter, tokens } = context;
  const { email } = login;
  // The owner's phones have an allowance that no stranger at their address can use up.
  if (
    tokens.isDeviceMarkFor(email, deviceMark) &&
    (await limiter.count('knownDeviceSignIns', email)) === 0
  ) {
    return checkPassword(context, login);
  }

  await limiter.spend('anonymous', address);
  // Counted per e-mail and address together: by e-mail alone a stranger could lock the
  // owner out, and by address alone one phone could lock out a carrier's other customers.
  return limiter.limitFailures('passwordGuesses', `${email} ${address}`, () =>
    checkPassword(context, login),
  );
}

/** Marks the phone that a new session goes to, and returns the session. */
export function markDevice(
  { tokens }: ServerContext,
  visitor: Visitor,
  session: Session,
): Session {
  visitor.markDevice(tokens.deviceMarkFor(session.user.email));
  return session;
}
