import { randomInt } from 'node:crypto';
import {
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  type PasswordReset,
  type Session,
} from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { Language } from '@kwian/core/language';
import { MINUTE_MS } from '@kwian/core/limits';
import type { ServerContext, WriteContext } from '../../platform/context';
import { commitSession } from '../users/sessions';
import { accountByEmail } from '../users/users';
import { replacePassword } from './changePassword';
import { hashSecret, matchesHash } from './passwords';
import { resetMail } from './resetMail';

export const RESET_CODE_ATTEMPTS = 5;

/** Replaces the account's reset code; there is none if `email` has no account. */
export async function issueResetCode(
  { store, clock }: WriteContext,
  email: string,
): Promise<string | undefined> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(
    RESET_CODE_DIGITS,
    '0',
  );
  const codeHash = await hashSecret(code);
  const issued = store.run(
    `INSERT OR REPLACE INTO reset_codes (user_id, code_hash, attempts_left, expires_at)
     SELECT id, ?, ?, ? FROM users WHERE email = ?`,
    codeHash,
    RESET_CODE_ATTEMPTS,
    clock.now() + RESET_CODE_MINUTES * MINUTE_MS,
    email,
  );
  return issued ? code : undefined;
}

export async function mailResetCode(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  const { mailer, log } = context;
  if (!mailer) throw authRefusals.mail_unavailable();
  await context.limiter.spend('resetMails', email);
  const code = await issueResetCode(context, email);
  if (!code) return;
  // Not awaited: the wait, or a failure, would reveal that the account exists.
  mailer
    .send(resetMail(email, code, language))
    .catch((error: unknown) => log.error({ err: error }, 'mail not sent'));
}

export async function resetPassword(
  context: ServerContext,
  { email, code, newPassword }: PasswordReset,
): Promise<Session> {
  const { store, clock } = context;
  // The attempt is spent before it is checked, so that parallel guesses count too.
  const codeHash = store.runReturning<{ code_hash: string }>(
    `UPDATE reset_codes SET attempts_left = attempts_left - 1
     WHERE user_id = (SELECT id FROM users WHERE email = ?) AND attempts_left > 0 AND expires_at > ?
     RETURNING code_hash`,
    email,
    clock.now(),
  )[0]?.code_hash;
  if (!(await matchesHash(code, codeHash))) {
    throw authRefusals.invalid_reset_code();
  }
  const passwordHash = await hashSecret(newPassword);
  return commitSession(context, () => {
    const account = accountByEmail(context, email);
    const stillUnused = store.get(
      'SELECT 1 FROM reset_codes WHERE user_id = ? AND code_hash = ?',
      account?.id,
      codeHash,
    );
    if (!account || !stillUnused) throw authRefusals.invalid_reset_code();
    return replacePassword(context, account, passwordHash);
  });
}
