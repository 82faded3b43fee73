import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  PasswordChange,
  Session,
} from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { Actor } from '../../platform/actor';
import type { ServerContext } from '../../platform/context';
import { endUserSessions } from '../users/sessions';
import { getAccount, isUnchanged } from '../users/users';
import { hashSecret, matchesHash } from './passwords';
import { openSession } from './signIn';

interface Replacement {
  readonly passwordHash: string;
  readonly idempotencyKey?: string;
  readonly keptSessionId?: string;
}

/** Ends everything that the old password opened. Call it inside a transaction. */
export function replacePassword(
  context: ServerContext,
  userId: string,
  { passwordHash, idempotencyKey, keptSessionId }: Replacement,
): void {
  const { store } = context;
  store.run(
    'UPDATE users SET password_hash = ?, password_request_key = ? WHERE id = ?',
    passwordHash,
    idempotencyKey,
    userId,
  );
  store.run(
    'DELETE FROM reset_codes WHERE user_id = ? AND NOT is_used',
    userId,
  );
  store.run('DELETE FROM email_confirmations WHERE user_id = ?', userId);
  endUserSessions(context, userId, keptSessionId);
}

/** A repeat under the same key changes nothing, and starts another session. */
export async function changePassword(
  context: ServerContext,
  { userId, sessionId }: Actor,
  { currentPassword, newPassword, keepSession }: PasswordChange,
  idempotencyKey: string | undefined,
): Promise<Session> {
  await context.limiter.spend('passwordGuesses', userId);
  const account = getAccount(context, userId);
  if (await matchesHash(currentPassword, account.passwordHash)) {
    const passwordHash = await hashSecret(newPassword);
    const keptSessionId = keepSession ? sessionId : undefined;
    context.store.transaction(() => {
      if (!isUnchanged(context, account)) return;
      replacePassword(context, userId, {
        passwordHash,
        idempotencyKey,
        keptSessionId,
      });
    });
  } else if (account.passwordRequestKey !== idempotencyKey) {
    throw authRefusals.wrong_password();
  }

  const { email, passwordRequestKey } = getAccount(context, userId);
  const session = await openSession(context, { email, password: newPassword });
  if (session) return session;
  throw passwordRequestKey === idempotencyKey
    ? authRefusals.password_already_changed()
    : commonRefusals.unauthorized();
}
