import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';
import type { Mailer } from './mailer';

/** Mail through the operator's SMTP server, if one is set. */
export function smtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Settings): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  const url = new URL(SMTP_URL);
  // A reset code opens an account, so it never crosses a network in the clear.
  if (!isLoopback(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
