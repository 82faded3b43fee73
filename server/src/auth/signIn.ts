import type { Login, Session, Signup } from '@kwian/core/contract/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import { redeemInvitation } from '../cooperatives/invitations';
import type { Market } from '../market';
import { hashSecret, matchesHash } from './passwords';
import { commitSession, insertSession } from './sessions';
import { accountByEmail, insertAccount, isUnchanged } from './users';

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

export async function signIn(
  market: Market,
  { email, password }: Login,
  address: string,
): Promise<Session> {
  // Counted per e-mail and address together: by e-mail alone a stranger could lock the
  // owner out, and by address alone one phone could lock out a carrier's other customers.
  const guesser = `${email} ${address}`;
  await market.limiter.spend('passwordGuesses', guesser);
  const account = accountByEmail(market, email);
  const matches = await matchesHash(password, account?.passwordHash);
  const session = await commitSession(market, () => {
    if (!account || !matches || !isUnchanged(market, account)) {
      throw authRefusals.invalid_credentials();
    }
    return insertSession(market, account);
  });
  await market.limiter.forgive('passwordGuesses', guesser);
  return session;
}
