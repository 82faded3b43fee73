import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  PasswordChange,
  Session,
  User,
} from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { Actor } from '../../platform/actor';
import type { ServerContext } from '../../platform/context';
import {
  commitSession,
  endSessionsOf,
  insertSession,
  type Grant,
} from '../users/sessions';
import { accountById, isUnchanged } from '../users/users';
import { hashSecret, matchesHash } from './passwords';

/** Ends everything that the old password opened, and grants one new session. */
export function replacePassword(
  context: ServerContext,
  user: User,
  passwordHash: string,
): Grant {
  const { store } = context;
  store.run(
    'UPDATE users SET password_hash = ? WHERE id = ?',
    passwordHash,
    user.id,
  );
  store.run('DELETE FROM reset_codes WHERE user_id = ?', user.id);
  endSessionsOf(context, user.id);
  return insertSession(context, user);
}

export async function changePassword(
  context: ServerContext,
  { userId }: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<Session> {
  await context.limiter.spend('passwordGuesses', userId);
  const account = accountById(context, userId);
  if (!account) throw commonRefusals.unauthorized();
  if (!(await matchesHash(currentPassword, account.passwordHash))) {
    throw authRefusals.wrong_password();
  }
  const passwordHash = await hashSecret(newPassword);
  return commitSession(context, () => {
    if (!isUnchanged(context, account)) throw commonRefusals.unauthorized();
    return replacePassword(context, account, passwordHash);
  });
}
