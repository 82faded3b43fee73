import { setImmediate } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import type {
  CommandContext,
  ServerContext,
  WriteContext,
} from '../../../platform/context';
import { MailRejectedError, type Mailer } from '../../../platform/mail/mailer';
import { findSendableMail, listDueIds, type SendableMail } from './dueMails';
import { composeNoticeMail } from './noticeMail';

const MAX_CONNECTIONS = 3;

const getRetryDelayMs = (attemptCount: number): number =>
  Math.min(2 ** attemptCount * MINUTE_MS, HOUR_MS);

function dequeueMail({ store }: WriteContext, notificationId: number): void {
  store.run(
    'DELETE FROM mail_outbox WHERE notification_id = ?',
    notificationId,
  );
}

function recordSuccess(
  context: WriteContext,
  { notificationId, type, refId, userId }: SendableMail,
): void {
  const { store, clock } = context;
  store.transaction(() => {
    dequeueMail(context, notificationId);
    // A passed maximum also tells the buyer that they were outbid.
    if (type !== 'outbid' && type !== 'maximum_passed') return;
    // The user may have been erased during the send.
    store.run(
      `INSERT OR IGNORE INTO mailed_outbids (user_id, auction_id, created_at)
       SELECT id, ?, ? FROM users WHERE id = ? AND removed_at IS NULL`,
      refId,
      clock.now(),
      userId,
    );
  });
}

/** Resolves to false if the mail must be retried. */
async function sendMail(
  context: CommandContext,
  mailer: Mailer,
  mail: SendableMail,
): Promise<boolean> {
  const { notificationId } = mail;
  try {
    await mailer.send(composeNoticeMail(mail));
    recordSuccess(context, mail);
    return true;
  } catch (error) {
    context.log.error({ err: error, notificationId }, 'mail not sent');
    if (!(error instanceof MailRejectedError)) return false;
    dequeueMail(context, notificationId);
    return true;
  }
}

function scheduleRetry(
  { store, clock }: WriteContext,
  { notificationId, attemptCount }: SendableMail,
): void {
  store.run(
    'UPDATE mail_outbox SET attempt_count = attempt_count + 1, due_at = ? WHERE notification_id = ?',
    clock.now() + getRetryDelayMs(attemptCount),
    notificationId,
  );
}

/** Returns the next mails to send, and drops the obsolete ones before them. */
function claimMails(context: WriteContext, dueIds: number[]): SendableMail[] {
  const mails: SendableMail[] = [];
  context.store.transaction(() => {
    for (const notificationId of dueIds) {
      const mail = findSendableMail(context, notificationId);
      if (mail) mails.push(mail);
      else dequeueMail(context, notificationId);
      if (mails.length === MAX_CONNECTIONS) break;
    }
    // Before the attempt, so that a full disk stops mail instead of repeating it.
    for (const mail of mails) scheduleRetry(context, mail);
  });
  return mails;
}

/** Sends until nothing is due or the mail server fails. Delivery is at least once. */
export async function sendDueMails(context: ServerContext): Promise<void> {
  const { mailer } = context;
  if (!mailer) return;
  let dueIds = listDueIds(context);
  while (dueIds.length > 0) {
    const results = await Promise.all(
      claimMails(context, dueIds).map(mail => sendMail(context, mailer, mail)),
    );
    if (results.includes(false)) return;
    await setImmediate();
    dueIds = listDueIds(context);
  }
}
