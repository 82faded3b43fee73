import type { Market } from '../market';
import { endSessionsOf } from './sessions';

/** Removes a login for good, with its tokens, sockets and notifications. */
export function closeAccount(market: Market, userId: string): void {
  const { store, clock } = market;
  store.transaction(() => {
    store.run(
      `UPDATE users SET email = NULL, password_hash = NULL, removed_at = ?
       WHERE id = ? AND removed_at IS NULL`,
      clock.now(),
      userId,
    );
    store.run('DELETE FROM reset_codes WHERE user_id = ?', userId);
    store.run('DELETE FROM notifications WHERE user_id = ?', userId);
    endSessionsOf(market, userId);
  });
}
