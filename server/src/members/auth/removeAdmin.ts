import type { ServerContext, WriteContext } from '../../platform/context';
import { deleteLogin } from '../users/closeAccount';
import { endUserSessions } from '../users/sessions';
import { findAccountByEmail } from '../users/users';

/** Deletes an admin's login. Returns false if `email` is not an admin's. */
export function removeAdmin(records: WriteContext, email: string): boolean {
  return records.store.transaction(() => {
    const account = findAccountByEmail(records, email);
    if (account?.role !== 'admin') return false;
    records.store.run(
      'UPDATE users SET former_email = email WHERE id = ?',
      account.id,
    );
    deleteLogin(records, account.id);
    return true;
  });
}

/** `removeAdmin` runs in the CLI process, which cannot reach the server's token cache or sockets. */
export function endRemovedAdminSessions(context: ServerContext): void {
  const removedAdmins = context.store.all<{ id: string }>(
    `SELECT id FROM users WHERE former_email IS NOT NULL
     AND EXISTS (SELECT 1 FROM sessions WHERE user_id = users.id)`,
  );
  for (const { id } of removedAdmins) endUserSessions(context, id);
}
