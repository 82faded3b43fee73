import { randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  RESET_CODE_MINUTES,
  type PasswordReset,
  type Session,
} from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { Language } from '@kwian/core/language';
import { MINUTE_MS } from '@kwian/core/limits';
import type { ServerContext, WriteContext } from '../../platform/context';
import { replacePassword } from './changePassword';
import { hashSecret, matchesHash } from './passwords';
import { resetMail } from './resetMail';
import { openSession } from './signIn';

export const RESET_CODE_ATTEMPTS = 5;
const RESET_CODE_MS = RESET_CODE_MINUTES * MINUTE_MS;

/** Replaces the account's reset code; there is none if `email` has no account. */
export async function issueResetCode(
  { store, clock }: WriteContext,
  email: string,
): Promise<string | undefined> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const codeHash = await hashSecret(code);
  const issued = store.run(
    `INSERT OR REPLACE INTO reset_codes (user_id, code_hash, attempts_left, expires_at)
     SELECT id, ?, ?, ? FROM users WHERE email = ?`,
    codeHash,
    RESET_CODE_ATTEMPTS,
    clock.now() + RESET_CODE_MS,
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

/** Returns the hash of the account's reset code if `code` matches it. */
async function checkResetCode(
  { store, clock }: WriteContext,
  email: string,
  code: string,
): Promise<string> {
  // The attempt is spent before it is checked, so that parallel guesses count too.
  const codeHash = store.runReturning<{ code_hash: string }>(
    `UPDATE reset_codes SET attempts_left = attempts_left - 1
     WHERE user_id = (SELECT id FROM users WHERE email = ?) AND attempts_left > 0 AND expires_at > ?
     RETURNING code_hash`,
    email,
    clock.now(),
  )[0]?.code_hash;
  const matches = await matchesHash(code, codeHash);
  if (!codeHash || !matches) throw authRefusals.invalid_reset_code();
  return codeHash;
}

/** Sets the password, unless the code has been used or replaced since it was checked. */
function redeemResetCode(
  context: ServerContext,
  email: string,
  codeHash: string,
  passwordHash: string,
): void {
  const { store, clock } = context;
  store.transaction(() => {
    const row = store.get<{ user_id: string; is_used: 0 | 1 }>(
      `SELECT user_id, is_used FROM reset_codes
       WHERE user_id = (SELECT id FROM users WHERE email = ?) AND code_hash = ?`,
      email,
      codeHash,
    );
    if (!row) throw authRefusals.invalid_reset_code();
    if (row.is_used) return;
    // Renewed, so that a reset on the last attempt or in the last minute can be repeated too.
    store.run(
      'UPDATE reset_codes SET is_used = 1, attempts_left = ?, expires_at = ? WHERE user_id = ?',
      RESET_CODE_ATTEMPTS,
      clock.now() + RESET_CODE_MS,
      row.user_id,
    );
    replacePassword(context, row.user_id, { passwordHash });
  });
}

/** A code sets one password. A repeat with that same password only signs in again. */
export async function resetPassword(
  context: ServerContext,
  { email, code, newPassword }: PasswordReset,
): Promise<Session> {
  const codeHash = await checkResetCode(context, email, code);
  redeemResetCode(context, email, codeHash, await hashSecret(newPassword));
  const session = await openSession(context, { email, password: newPassword });
  if (!session) throw authRefusals.invalid_reset_code(true);
  return session;
}
