import { commonRefusals } from '@kwian/core/contract/refusal';
import type { Market } from '../market';

export function markRead(
  { store, publisher }: Market,
  userId: string,
  notificationId: string,
): void {
  const found = store.run(
    'UPDATE notifications SET read = 1 WHERE id = ? AND user_id = ?',
    notificationId,
    userId,
  );
  if (!found) throw commonRefusals.not_found();
  publisher.changed({ userId }, 'notifications');
}

export function markAllRead(
  { store, publisher }: Market,
  userId: string,
): void {
  store.run(
    'UPDATE notifications SET read = 1 WHERE user_id = ? AND read = 0',
    userId,
  );
  publisher.changed({ userId }, 'notifications');
}
