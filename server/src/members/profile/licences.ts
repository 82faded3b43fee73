import type { ReviewedDetails } from '@kwian/core/contract/members/profile';
import {
  getNextNoticeMs,
  hasExpired,
  isRenewalPending,
  listLicences,
  type Licence,
} from '@kwian/core/rules/members/licences';
import type { CommandContext, WriteContext } from '../../platform/context';
import { notify } from '../../services/notifications/notify';
import { getProfileRow, getSubmittedDetails } from './reading';

// Most licences end on 31 December, so their notices fall due together.
const NOTICE_BATCH_SIZE = 20;

/** A licence whose last day stays keeps its row, so an edit repeats no notice. */
export function trackLicences(
  { store }: WriteContext,
  userId: string,
  inForce: ReviewedDetails,
): void {
  const licences = listLicences(inForce);
  store.run(
    `DELETE FROM licence_expiries WHERE user_id = ? AND (commodity, expires_on) NOT IN (
       SELECT value ->> 'commodity', value ->> 'expiresOn' FROM json_each(?))`,
    userId,
    JSON.stringify(licences),
  );
  for (const licence of licences) {
    store.run(
      `INSERT OR IGNORE INTO licence_expiries (user_id, commodity, expires_on, next_notice_at)
       VALUES (?, ?, ?, ?)`,
      userId,
      licence.commodity,
      licence.expiresOn,
      getNextNoticeMs(licence, -Infinity),
    );
  }
}

function notifyHolder(
  context: CommandContext,
  userId: string,
  licence: Licence,
  nowMs: number,
): void {
  const notice = { refId: userId, facts: licence };
  if (hasExpired(licence, nowMs)) {
    notify(context, userId, { type: 'licence_expired', ...notice });
    return;
  }
  const submitted = getSubmittedDetails(getProfileRow(context, userId));
  if (!isRenewalPending(submitted, licence))
    notify(context, userId, { type: 'licence_expiring', ...notice });
}

export function sendLicenceNotices(context: CommandContext): void {
  const { store, clock } = context;
  const nowMs = clock.now();
  const due = store.all<Licence & { userId: string }>(
    `SELECT user_id AS userId, commodity, expires_on AS expiresOn FROM licence_expiries
     WHERE next_notice_at <= ? LIMIT ?`,
    nowMs,
    NOTICE_BATCH_SIZE,
  );
  if (due.length === 0) return;
  store.transaction(() => {
    for (const { userId, ...licence } of due) {
      store.run(
        'UPDATE licence_expiries SET next_notice_at = ? WHERE user_id = ? AND commodity = ?',
        getNextNoticeMs(licence, nowMs),
        userId,
        licence.commodity,
      );
      notifyHolder(context, userId, licence, nowMs);
    }
  });
}
