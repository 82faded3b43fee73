import type { StaffMember } from '@kwian/core/contract/cooperatives';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { toIso } from '@kwian/core/format/time';
import type { Admin } from '../actor';
import { closeAccount } from '../users/closeAccount';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';

export function staffOf(market: Market, cooperativeId: string): StaffMember[] {
  return market.store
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
  market: Market,
  admin: Admin,
  cooperativeId: string,
  userId: string,
): void {
  market.store.transaction(() => {
    const member = staffOf(market, cooperativeId).find(
      each => each.userId === userId,
    );
    if (!member) throw commonRefusals.not_found();
    closeAccount(market, userId);
    // With the login gone, this entry is what names the author of their commitments.
    recordAdminAction(market, admin, {
      action: 'staff_removed',
      // So that erasing them takes the note away.
      buyerId: userId,
      refId: userId,
      note: member.email,
    });
    market.publisher.changed('admins', 'cooperatives');
  });
}
