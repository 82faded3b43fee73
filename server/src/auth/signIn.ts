import type { Login, Session, Signup } from '@kwian/core/contract/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import { redeemInvitation } from '../cooperatives/invitations';
import type { Visitor } from '../http/visitor';
import type { Market } from '../market';
import { hashSecret, matchesHash } from './passwords';
import { commitSession, insertSession } from '../users/sessions';
import { accountByEmail, insertAccount, isUnchanged } from '../users/users';

export async function signUp(
  market: Market,
  { email, password, invitationCode }: Signup,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return commitSession(market, () => {
    const cooperativeId = invitationCode
      ? redeemInvitation(market, invitationCode)
      : null;
    const role = cooperativeId ? 'seller' : 'buyer';
    return insertSession(
      market,
      insertAccount(market, { email, passwordHash, role, cooperativeId }),
    );
  });
}

async function checkPassword(
  market: Market,
  { email, password }: Login,
): Promise<Session> {
  const account = accountByEmail(market, email);
  const matches = await matchesHash(password, account?.passwordHash);
  return commitSession(market, () => {
    if (!account || !matches || !isUnchanged(market, account)) {
      throw authRefusals.invalid_credentials();
    }
    return insertSession(market, account);
  });
}

export async function signIn(
  market: Market,
  login: Login,
  { address, deviceMark }: Visitor,
): Promise<Session> {
  const { limiter, tokens } = market;
  const { email } = login;
  // The owner's phones have an allowance that no stranger at their address can use up.
  if (
    tokens.isDeviceMarkFor(email, deviceMark) &&
    (await limiter.count('knownDeviceSignIns', email)) === 0
  ) {
    return checkPassword(market, login);
  }

  await limiter.spend('anonymous', address);
  // Counted per e-mail and address together: by e-mail alone a stranger could lock the
  // owner out, and by address alone one phone could lock out a carrier's other customers.
  return limiter.limitFailures('passwordGuesses', `${email} ${address}`, () =>
    checkPassword(market, login),
  );
}

/** Marks the phone that a new session goes to, and returns the session. */
export function welcome(
  { tokens }: Market,
  visitor: Visitor,
  session: Session,
): Session {
  visitor.markDevice(tokens.deviceMarkFor(session.user.email));
  return session;
}
