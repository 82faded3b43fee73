import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { StaffMember } from '@kwian/core/contract/members/cooperatives';
import { toIso } from '@kwian/core/format/time';
import type { Admin } from '../../platform/actor';
import type { QueryContext, ServerContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { closeAccount } from '../users/closeAccount';

export function listStaff(
  context: QueryContext,
  cooperativeId: string,
): StaffMember[] {
  return context.store
    .all<{ id: string; email: string; created_at: number }>(
      `SELECT id, email, created_at FROM users
       WHERE cooperative_id = ? AND removed_at IS NULL ORDER BY email`,
      cooperativeId,
    )
    .map(row => ({
      userId: row.id,
      email: row.email,
      joinedAt: toIso(row.created_at),
    }));
}

export function removeStaff(
  context: ServerContext,
  admin: Admin,
  cooperativeId: string,
  userId: string,
): void {
  context.store.transaction(() => {
    const member = listStaff(context, cooperativeId).find(
      each => each.userId === userId,
    );
    if (!member) throw commonRefusals.not_found();
    closeAccount(context, userId);
    // With the login gone, this entry is what names the author of their commitments.
    recordAdminAction(context, admin, {
      action: 'staff_removed',
      // So that erasing them takes the note away.
      buyerId: userId,
      refId: userId,
      note: member.email,
    });
  });
}
