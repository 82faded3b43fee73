export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  send(mail: Mail, signal?: AbortSignal): Promise<void>;
  /** Whether the mail server accepts a connection and the market's credentials. */
  isReachable(): Promise<boolean>;
}

/** The mail server has permanently refused the recipient or the message, so a retry cannot succeed. */
export class MailRejectedError extends Error {}
