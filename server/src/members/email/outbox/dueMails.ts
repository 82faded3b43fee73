import type { Role } from '@kwian/core/contract/common/route';
import type { Language } from '@kwian/core/language';
import { DAY_MS } from '@kwian/core/limits';
import type { QueryContext } from '../../../platform/context';
import { IS_MAIL_WANTED } from './enqueue';

/** A notice older than this is no longer worth a mail. */
export const MAIL_LIFETIME_MS = 2 * DAY_MS;
const SLICE_SIZE = 50;
// Bids have no index by buyer, so only a lot's latest ones are searched.
const RECENT_BID_COUNT = 200;

const IS_OUTBID_UNSEEN = `
  NOT n.read AND EXISTS (
    SELECT 1 FROM auctions a
    WHERE a.id = n.ref_id AND a.status = 'live' AND NOT EXISTS (
      SELECT 1 FROM bids b
      WHERE b.auction_id = a.id AND b.seq > a.seq - ${RECENT_BID_COUNT}
        AND b.buyer_id = n.user_id AND b.created_at > n.created_at))`;

export interface SendableMail {
  readonly notificationId: number;
  readonly attemptCount: number;
  readonly userId: string;
  readonly email: string;
  readonly role: Role;
  readonly language: Language;
  readonly type: string;
  readonly refId: string;
  /** JSON. */
  readonly facts: string;
  readonly createdAt: number;
}

/** The notification ids of the oldest due mails. */
export const listDueIds = ({ store, clock }: QueryContext): number[] =>
  store
    .all<{ notification_id: number }>(
      'SELECT notification_id FROM mail_outbox WHERE due_at <= ? ORDER BY due_at LIMIT ?',
      clock.now(),
      SLICE_SIZE,
    )
    .map(row => row.notification_id);

/** Undefined if the mail is obsolete. The recipient is read now, so a changed address or switch applies to queued mail. */
export const findSendableMail = (
  { store, clock }: QueryContext,
  notificationId: number,
): SendableMail | undefined =>
  store.get(
    `SELECT o.notification_id AS notificationId, o.attempt_count AS attemptCount,
       u.id AS userId, u.email, u.role, coalesce(p.language, u.mail_language) AS language,
       n.type, n.ref_id AS refId, n.facts, n.created_at AS createdAt
     FROM mail_outbox o
     JOIN notifications n ON n.id = o.notification_id
     JOIN users u ON u.id = n.user_id
     LEFT JOIN buyer_profiles p ON p.user_id = u.id
     WHERE o.notification_id = ? AND n.created_at > ? AND ${IS_MAIL_WANTED}
       AND (n.type <> 'outbid' OR (${IS_OUTBID_UNSEEN}))`,
    notificationId,
    clock.now() - MAIL_LIFETIME_MS,
  );
