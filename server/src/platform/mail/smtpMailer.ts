import { SECOND_MS } from '@kwian/core/limits';
import { LRUCache } from 'lru-cache';
import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';
import { MailRejectedError, type Mailer } from './mailer';

const SEND_TIMEOUT_MS = 60 * SECOND_MS;
// A phone waits 8 s for the answer that depends on the probe.
const PROBE_TIMEOUT_MS = 5 * SECOND_MS;
const PROBE_TTL_MS = 30 * SECOND_MS;

interface SmtpError extends Error {
  readonly command?: string;
  readonly responseCode?: number;
}

interface SmtpMailer extends Mailer {
  /** Aborts every send that has no signal of its own, so that a hung server cannot delay shutdown. */
  close(): void;
}

/** Leaves out the recipient, since the error is logged and erasure cannot reach a log. */
function toMailError(
  { message, command, responseCode = 0 }: SmtpError,
  recipient: string,
): Error {
  const redactedMessage = message.replaceAll(recipient, 'recipient');
  // A 5xx to any other command is about the market's settings, which the operator can correct.
  const isRejection =
    responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
  return isRejection
    ? new MailRejectedError(redactedMessage)
    : new Error(redactedMessage);
}

/** A reset code opens an account, so it never crosses a network in the clear. */
export const requiresTls = ({ hostname }: URL): boolean =>
  !isLoopback(hostname.replace(/^\[|\]$/g, ''));

/** Mail through the operator's SMTP server, if one is set. */
export function smtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Settings): SmtpMailer | undefined {
  if (!SMTP_URL) return undefined;
  const url = new URL(SMTP_URL);
  if (requiresTls(url)) url.searchParams.set('requireTLS', 'true');

  const transport = createTransport(
    {
      url: url.href,
      connectionTimeout: SEND_TIMEOUT_MS,
      socketTimeout: SEND_TIMEOUT_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const probeTransport = createTransport({
    url: url.href,
    connectionTimeout: PROBE_TIMEOUT_MS,
    socketTimeout: PROBE_TIMEOUT_MS,
  });
  // Any visitor can cause a probe, so callers share one.
  const probes = new LRUCache<string, boolean>({
    max: 1,
    ttl: PROBE_TTL_MS,
    fetchMethod: (): Promise<boolean> =>
      probeTransport.verify().catch(() => false),
  });
  const shutdown = new AbortController();

  return {
    async send(mail, signal = shutdown.signal) {
      await transport
        .sendMail({ ...mail, signal })
        .catch((error: SmtpError) => {
          throw toMailError(error, mail.to);
        });
    },
    isReachable: () => probes.forceFetch('probe'),
    close: () => shutdown.abort(),
  };
}
