import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import type { Notification } from '@kwian/core/contract/services/notifications';
import { toIso } from '@kwian/core/format/time';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';

/** A badge shows no more than this, so counting stops here. */
const MAX_UNREAD_COUNT = 999;

interface NotificationRow {
  id: number;
  user_id: string;
  type: string;
  ref_id: string;
  facts: string;
  read: 0 | 1;
  created_at: number;
}

const toNotification = (row: NotificationRow): Notification =>
  ({
    id: String(row.id),
    userId: row.user_id,
    type: row.type,
    refId: row.ref_id,
    facts: JSON.parse(row.facts) as unknown,
    read: row.read === 1,
    createdAt: toIso(row.created_at),
  }) as Notification;

export function listNotifications(
  { store }: QueryContext,
  userId: string,
  { cursor, limit, after = 0 }: PageQuery & { after?: number },
): Page<Notification> {
  const [before] = readCursor(cursor, [Number.MAX_SAFE_INTEGER]);
  // Merging the two halves of one index spares every outbid a write to a second.
  const rows = store.all<NotificationRow>(
    `SELECT * FROM notifications WHERE user_id = :userId AND read = 0 AND id < :before AND id > :after
     UNION ALL
     SELECT * FROM notifications WHERE user_id = :userId AND read = 1 AND id < :before AND id > :after
     ORDER BY id DESC LIMIT :limit + 1`,
    { userId, before, after, limit },
  );
  return toPage(rows, limit, row => [row.id], toNotification);
}

export const countUnread = ({ store }: QueryContext, userId: string): number =>
  store.get<{ count: number }>(
    `SELECT count(*) AS count
     FROM (SELECT 1 FROM notifications WHERE user_id = ? AND read = 0 LIMIT ?)`,
    userId,
    MAX_UNREAD_COUNT,
  )?.count ?? 0;
