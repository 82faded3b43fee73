import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { EmailChange } from '@kwian/core/contract/members/email';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { Language } from '@kwian/core/language';
import type { Actor } from '../../platform/actor';
import type { ServerContext, WriteContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { matchesHash } from '../auth/passwords';
import { findAccountByEmail, getAccount, isUnchanged } from '../users/users';
import { composeAddressChangedMail } from './addressMails';
import {
  cancelConfirmation,
  checkConfirmationCode,
  mailConfirmationCode,
} from './confirmations';
import { getEmailSettings } from './emailSettings';

/** Call it inside a transaction. */
function replaceAddress(
  context: WriteContext,
  actor: Actor,
  email: string,
): void {
  const { store } = context;
  const { userId } = actor;
  if (findAccountByEmail(context, email)) throw authRefusals.email_taken();
  // Audit entries and commitments show their author's current address.
  recordAdminAction(context, actor, {
    action: 'email_changed',
    buyerId: actor.role === 'admin' ? undefined : userId,
    note: getAccount(context, userId).email,
  });
  store.run(
    'UPDATE users SET email = ?, email_confirmed_at = NULL WHERE id = ?',
    email,
    userId,
  );
  // Whoever reads the former address must not be able to open the account.
  store.run('DELETE FROM reset_codes WHERE user_id = ?', userId);
}

/** With SMTP the current address stays the login until the new one is confirmed, so a typo locks nobody out. */
export async function changeAddress(
  context: ServerContext,
  actor: Actor,
  { email, currentPassword }: EmailChange,
  language: Language,
): Promise<void> {
  const { userId } = actor;
  await context.limiter.spend('passwordGuesses', userId);
  const account = getAccount(context, userId);
  if (!(await matchesHash(currentPassword, account.passwordHash))) {
    throw authRefusals.wrong_password();
  }
  if (!isUnchanged(context, account)) throw commonRefusals.unauthorized();

  const holder = findAccountByEmail(context, email);
  if (holder?.id === userId) return cancelConfirmation(context, userId);
  if (holder) throw authRefusals.email_taken();
  if (context.mailer)
    return mailConfirmationCode(context, account, email, language);
  context.store.transaction(() => replaceAddress(context, actor, email));
}

export async function sendCode(
  context: ServerContext,
  userId: string,
  language: Language,
): Promise<void> {
  const { email, isConfirmed, codeSentTo } = getEmailSettings(context, userId);
  if (isConfirmed && !codeSentTo) return;
  await mailConfirmationCode(
    context,
    getAccount(context, userId),
    codeSentTo ?? email,
    language,
  );
}

/** Notices are mailed in `language` from now on. */
export function confirmAddress(
  context: ServerContext,
  actor: Actor,
  code: string,
  language: Language,
): void {
  const { userId } = actor;
  const { store, clock, mailer, log } = context;
  const email = checkConfirmationCode(context, userId, code);
  const former = getEmailSettings(context, userId);
  const isChange = email !== former.email;
  store.transaction(() => {
    if (isChange) replaceAddress(context, actor, email);
    store.run(
      'UPDATE users SET email_confirmed_at = ?, mail_language = ? WHERE id = ?',
      clock.now(),
      language,
      userId,
    );
  });
  if (isChange && former.isConfirmed) {
    mailer
      ?.send(composeAddressChangedMail(former.email, language))
      .catch((error: unknown) => log.error({ err: error }, 'mail not sent'));
  }
}
