import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@kwian/core/limits';
import type { ServerContext, WriteContext } from '../../../platform/context';
import { HEADLINES } from './headlines';

/** Time for a buyer who is watching to read the notice or bid again. */
export const OUTBID_DELAY_MS = MINUTE_MS;
export const ENQUEUE_SLICE_SIZE = 200;

/** Holds for a notification `n` whose user `u` is to get it by mail. */
export const IS_MAIL_WANTED = `
  u.email_confirmed_at IS NOT NULL AND u.mails_notices AND (n.type <> 'outbid' OR NOT EXISTS (
    SELECT 1 FROM mailed_outbids WHERE user_id = n.user_id AND auction_id = n.ref_id))`;

interface NoticeRow {
  id: number;
  type: string;
  created_at: number;
  is_wanted: 0 | 1;
}

/** Returns how many notifications the cursor has passed. */
function enqueueSlice({ store }: WriteContext): number {
  const rows = store.all<NoticeRow>(
    `SELECT n.id, n.type, n.created_at, ${IS_MAIL_WANTED} AS is_wanted
     FROM notifications n CROSS JOIN users u ON u.id = n.user_id
     WHERE n.id > (SELECT notification_id FROM mail_cursor)
     ORDER BY n.id LIMIT ?`,
    ENQUEUE_SLICE_SIZE,
  );
  const lastRow = rows.at(-1);
  if (!lastRow) return 0;
  store.transaction(() => {
    for (const { id, type, created_at, is_wanted } of rows) {
      if (!is_wanted || !HEADLINES.has(type)) continue;
      store.run(
        'INSERT INTO mail_outbox (notification_id, due_at) VALUES (?, ?)',
        id,
        created_at + (type === 'outbid' ? OUTBID_DELAY_MS : 0),
      );
    }
    store.run('UPDATE mail_cursor SET notification_id = ?', lastRow.id);
  });
  return rows.length;
}

/** Follows the notifications table with a stored cursor, so a bid does no work for mail and a crash loses none. */
export async function enqueueNewNotices(context: ServerContext): Promise<void> {
  if (!context.mailer) return;
  while (enqueueSlice(context) === ENQUEUE_SLICE_SIZE) await setImmediate();
}
