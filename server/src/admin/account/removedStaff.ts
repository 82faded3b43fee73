import type { WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { recordAdminAction } from '../../services/auditLog/auditLog';

/**
 * Files a deletion request for each removed staff account whose address is `email`, since
 * they can no longer sign in to file one. Returns false if the audit log has no such address.
 */
export function requestStaffErasure(
  { store, clock }: WriteContext,
  email: string,
): boolean {
  const removedStaff = store.all<{ userId: string }>(
    "SELECT ref_id AS userId FROM audit_log WHERE action = 'staff_removed' AND note = ?",
    email,
  );
  for (const { userId } of removedStaff) {
    store.run(
      `INSERT INTO deletion_requests (id, user_id, created_at) VALUES (?, ?, ?)
       ON CONFLICT (user_id) DO NOTHING`,
      newId(),
      userId,
      clock.now(),
    );
    recordAdminAction({ store, clock }, 'command_line', {
      action: 'deletion_requested',
      buyerId: userId,
      note: email,
    });
  }
  return removedStaff.length > 0;
}
