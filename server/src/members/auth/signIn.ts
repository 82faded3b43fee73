import type { Login, Session, Signup } from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { ServerContext } from '../../platform/context';
import type { Visitor } from '../../platform/http/visitor';
import { redeemInvitation } from '../cooperatives/invitations';
import { commitSession, insertSession } from '../users/sessions';
import { accountByEmail, insertAccount, isUnchanged } from '../users/users';
import { hashSecret, matchesHash } from './passwords';

export async function signUp(
  context: ServerContext,
  { email, password, invitationCode }: Signup,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return commitSession(context, () => {
    const cooperativeId = invitationCode
      ? redeemInvitation(context, invitationCode)
      : null;
    const role = cooperativeId ? 'seller' : 'buyer';
    return insertSession(
      context,
      insertAccount(context, { email, passwordHash, role, cooperativeId }),
    );
  });
}

async function checkPassword(
  context: ServerContext,
  { email, password }: Login,
): Promise<Session> {
  const account = accountByEmail(context, email);
  const matches = await matchesHash(password, account?.passwordHash);
  return commitSession(context, () => {
    if (!account || !matches || !isUnchanged(context, account)) {
      throw authRefusals.invalid_credentials();
    }
    return insertSession(context, account);
  });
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
export function welcome(
  { tokens }: ServerContext,
  visitor: Visitor,
  session: Session,
): Session {
  visitor.markDevice(tokens.deviceMarkFor(session.user.email));
  return session;
}
