import type { PasswordChange, Session, User } from '@kwian/core/contract/auth';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { Actor } from '../actor';
import type { Market } from '../market';
import { hashSecret, matchesHash } from './passwords';
import {
  commitSession,
  endSessionsOf,
  insertSession,
  type Grant,
} from '../users/sessions';
import { accountById, isUnchanged } from '../users/users';

/** Ends everything that the old password opened, and grants one new session. */
export function replacePassword(
  market: Market,
  user: User,
  passwordHash: string,
): Grant {
  const { store } = market;
  store.run(
    'UPDATE users SET password_hash = ? WHERE id = ?',
    passwordHash,
    user.id,
  );
  store.run('DELETE FROM reset_codes WHERE user_id = ?', user.id);
  endSessionsOf(market, user.id);
  return insertSession(market, user);
}

export async function changePassword(
  market: Market,
  { userId }: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<Session> {
  await market.limiter.spend('passwordGuesses', userId);
  const account = accountById(market, userId);
  if (!account) throw commonRefusals.unauthorized();
  if (!(await matchesHash(currentPassword, account.passwordHash))) {
    throw authRefusals.wrong_password();
  }
  const passwordHash = await hashSecret(newPassword);
  return commitSession(market, () => {
    if (!isUnchanged(market, account)) throw commonRefusals.unauthorized();
    return replacePassword(market, account, passwordHash);
  });
}
