import type { ServerContext, WriteContext } from '../../platform/context';
import { endSessionsOf } from './sessions';

/** Deletes a user's credentials and notifications. Call it inside a transaction. */
export function deleteLogin(
  { store, clock }: WriteContext,
  userId: string,
): void {
  store.run(
    `UPDATE users SET email = NULL, password_hash = NULL, removed_at = ?
     WHERE id = ? AND removed_at IS NULL`,
    clock.now(),
    userId,
  );
  store.run('DELETE FROM reset_codes WHERE user_id = ?', userId);
  store.run('DELETE FROM notifications WHERE user_id = ?', userId);
}

/** Deletes a login, revokes its tokens and disconnects its sockets. */
export function closeAccount(context: ServerContext, userId: string): void {
  context.store.transaction(() => {
    deleteLogin(context, userId);
    endSessionsOf(context, userId);
  });
}
