import { randomUUID } from 'node:crypto';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { CONFIRMATION_CODE_MINUTES } from '@kwian/core/contract/members/email';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { Language } from '@kwian/core/language';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import type {
  QueryContext,
  ServerContext,
  WriteContext,
} from '../../platform/context';
import { MailRejectedError } from '../../platform/mail/mailer';
import { isUnchanged, type Account } from '../users/users';
import { composeConfirmationMail } from './addressMails';

export const CONFIRMATION_ATTEMPTS = 5;
// A phone waits 8 s for the answer.
const SEND_TIMEOUT_MS = 6 * SECOND_MS;

interface Confirmation {
  readonly email: string;
  readonly nonce: string;
}

/** The confirmation whose code still works. It outlives its use, so that confirming can be repeated. */
export const findConfirmation = (
  { store, clock }: QueryContext,
  userId: string,
): Confirmation | undefined =>
  store.get(
    `SELECT email, nonce FROM email_confirmations
     WHERE user_id = ? AND attempts_left > 0 AND expires_at > ?`,
    userId,
    clock.now(),
  );

/** Mails a code to `email`: the same code again, if an earlier one for that address still works. */
export async function mailConfirmationCode(
  context: ServerContext,
  account: Account,
  email: string,
  language: Language,
): Promise<void> {
  const { store, clock, mailer, limiter, tokens, log } = context;
  if (!mailer) throw authRefusals.mail_unavailable();
  await limiter.spend('confirmationMails', account.id);
  await limiter.spend('confirmationMails', email);

  const earlier = findConfirmation(context, account.id);
  const nonce = earlier?.email === email ? earlier.nonce : randomUUID();
  const mail = composeConfirmationMail(
    email,
    tokens.getConfirmationCode(nonce),
    language,
  );
  try {
    await mailer.send(mail, AbortSignal.timeout(SEND_TIMEOUT_MS));
  } catch (error) {
    log.error({ err: error }, 'mail not sent');
    throw error instanceof MailRejectedError
      ? authRefusals.email_undeliverable()
      : authRefusals.mail_not_sent();
  }

  if (!isUnchanged(context, account)) throw commonRefusals.unauthorized();
  store.run(
    `INSERT OR REPLACE INTO email_confirmations (user_id, email, nonce, attempts_left, expires_at)
     VALUES (?, ?, ?, ?, ?)`,
    account.id,
    email,
    nonce,
    CONFIRMATION_ATTEMPTS,
    clock.now() + CONFIRMATION_CODE_MINUTES * MINUTE_MS,
  );
}

/** Returns the address that `code` was sent to. A wrong code costs an attempt. */
export function checkConfirmationCode(
  context: ServerContext,
  userId: string,
  code: string,
): string {
  const confirmation = findConfirmation(context, userId);
  if (!confirmation) throw authRefusals.invalid_confirmation_code();
  if (code === context.tokens.getConfirmationCode(confirmation.nonce)) {
    return confirmation.email;
  }
  context.store.run(
    'UPDATE email_confirmations SET attempts_left = attempts_left - 1 WHERE user_id = ?',
    userId,
  );
  throw authRefusals.invalid_confirmation_code();
}

export function cancelConfirmation(
  { store }: WriteContext,
  userId: string,
): void {
  store.run('DELETE FROM email_confirmations WHERE user_id = ?', userId);
}

export function deleteExpiredConfirmations({
  store,
  clock,
}: WriteContext): void {
  store.run(
    'DELETE FROM email_confirmations WHERE expires_at <= ?',
    clock.now(),
  );
}
