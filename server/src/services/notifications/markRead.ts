import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { WriteContext } from '../../platform/context';

export function markRead(
  { store }: WriteContext,
  userId: string,
  notificationId: string,
): void {
  const found = store.run(
    'UPDATE notifications SET read = 1 WHERE id = ? AND user_id = ?',
    notificationId,
    userId,
  );
  if (!found) throw commonRefusals.not_found();
}

export function markAllRead({ store }: WriteContext, userId: string): void {
  store.run(
    'UPDATE notifications SET read = 1 WHERE user_id = ? AND read = 0',
    userId,
  );
}
