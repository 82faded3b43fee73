import type { Mail, Mailer } from '../../src/platform/mail/mailer';

/** Keeps mail in place of sending it. */
export class Mailbox implements Mailer {
  readonly sent: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  send(mail: Mail): Promise<void> {
    this.sent.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  /** The code in the latest mail to `email`. */
  resetCodeFor(email: string): string {
    const mail = this.sent.filter(({ to }) => to === email).at(-1);
    const code = mail?.text.match(/\d{6,}/)?.[0];
    if (!code) throw new Error(`No reset code was mailed to ${email}`);
    return code;
  }
}
