import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  EmailSettings,
  MailPreferences,
} from '@kwian/core/contract/members/email';
import type { ServerContext, WriteContext } from '../../platform/context';
import { findConfirmation } from './confirmations';

interface SettingsRow {
  email: string;
  email_confirmed_at: number | null;
  mails_notices: 0 | 1;
}

export function getEmailSettings(
  context: ServerContext,
  userId: string,
): EmailSettings {
  const row = context.store.get<SettingsRow>(
    'SELECT email, email_confirmed_at, mails_notices FROM users WHERE id = ? AND removed_at IS NULL',
    userId,
  );
  if (!row) throw commonRefusals.unauthorized();
  const isConfirmed = row.email_confirmed_at !== null;
  const codeSentTo = findConfirmation(context, userId)?.email ?? null;
  const isCodeUsed = isConfirmed && codeSentTo === row.email;
  return {
    email: row.email,
    isConfirmed,
    codeSentTo: isCodeUsed ? null : codeSentTo,
    mailsNotices: row.mails_notices === 1,
    marketSendsMail: context.mailer !== undefined,
  };
}

export function setMailPreferences(
  { store }: WriteContext,
  userId: string,
  { mailsNotices, language }: MailPreferences,
): void {
  store.run(
    `UPDATE users SET mails_notices = coalesce(?, mails_notices), mail_language = coalesce(?, mail_language)
     WHERE id = ?`,
    mailsNotices === undefined ? null : Number(mailsNotices),
    language,
    userId,
  );
}
