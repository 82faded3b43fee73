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

  isReachable(): Promise<boolean> {
    return Promise.resolve(true);
  }

  getMailsTo(email: string): Mail[] {
    return this.sent.filter(({ to }) => to === email);
  }

  /** The code in the latest mail to `email`. */
  getLatestCode(email: string): string {
    const mail = this.getMailsTo(email).at(-1);
    const code = mail?.text.match(/\d{6,}/)?.[0];
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }
}
