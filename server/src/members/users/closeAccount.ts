import type { ServerContext, WriteContext } from '../../platform/context';
import { endUserSessions } from './sessions';

// An outbox row holds only the id of a notification, and is dropped without it.
const LOGIN_TABLES = [
  'reset_codes',
  'email_confirmations',
  'notifications',
  'mailed_outbids',
];

/** Deletes a user's credentials and notifications. Call it inside a transaction. */
export function deleteLogin(
  { store, clock }: WriteContext,
  userId: string,
): void {
  store.run(
    `UPDATE users SET email = NULL, email_confirmed_at = NULL,
       password_hash = NULL, password_request_key = NULL, removed_at = ?
     WHERE id = ? AND removed_at IS NULL`,
    clock.now(),
    userId,
  );
  for (const table of LOGIN_TABLES) {
    store.run(`DELETE FROM ${table} WHERE user_id = ?`, userId);
  }
}

/** Deletes a login, revokes its tokens and disconnects its sockets. */
export function closeAccount(context: ServerContext, userId: string): void {
  context.store.transaction(() => {
    deleteLogin(context, userId);
    endUserSessions(context, userId);
  });
}
