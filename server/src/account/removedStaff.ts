import type { Records } from '../market';
import { newId } from '../store/ids';

/**
 * Files a deletion request for each removed staff account whose address is `email`, since
 * they can no longer sign in to file one. Returns false if the admin record has no such address.
 */
export function requestStaffErasure(
  { store, clock }: Records,
  email: string,
): boolean {
  const removedStaff = store.all<{ userId: string }>(
    "SELECT ref_id AS userId FROM admin_actions WHERE action = 'staff_removed' AND note = ?",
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
  }
  return removedStaff.length > 0;
}
