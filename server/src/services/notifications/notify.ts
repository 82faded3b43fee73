import type { Notice } from '@kwian/core/contract/services/notifications';
import { toIso } from '@kwian/core/format/time';
import type { CommandContext } from '../../platform/context';
import { audienceRoom } from '../../platform/realtime/rooms';
import { countUnread } from './reading';

/** Stores a notice and sends it. An outbid takes the place of its auction's last one. */
export function notify(
  { store, clock, publisher }: CommandContext,
  userId: string,
  notice: Notice,
): void {
  const now = clock.now();
  const id = store.insert(
    `INSERT OR REPLACE INTO notifications (user_id, type, ref_id, facts, created_at)
     VALUES (?, ?, ?, ?, ?)`,
    userId,
    notice.type,
    notice.refId,
    JSON.stringify(notice.facts),
    now,
  );
  publisher.toUser(userId, 'notification:new', {
    id: String(id),
    userId,
    read: false,
    createdAt: toIso(now),
    ...notice,
  });
  publisher.publishLatest(
    audienceRoom({ userId }),
    'notifications:unread',
    userId,
    () => ({ count: countUnread({ store, clock }, userId) }),
  );
}

/** Notifies each member of a cooperative's staff. */
export function notifyCooperative(
  context: CommandContext,
  cooperativeId: string,
  notice: Notice,
): void {
  const staff = context.store.all<{ id: string }>(
    'SELECT id FROM users WHERE cooperative_id = ? AND removed_at IS NULL',
    cooperativeId,
  );
  for (const { id } of staff) notify(context, id, notice);
}
