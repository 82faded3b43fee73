import type { Cooperative } from '@kwian/core/contract/members/cooperatives';
import type { OfferNotice } from '@kwian/core/contract/notices/offerNotices';
import type { AdminAction } from '@kwian/core/contract/services/auditLog';
import { findCooperative } from '../members/cooperatives/reading';
import type { Admin } from '../platform/actor';
import type { CommandContext } from '../platform/context';
import { recordAdminAction } from '../services/auditLog/auditLog';
import { notifyCooperative } from '../services/notifications/notify';

/**
 * Suspends a cooperative for `reason`, or with null reinstates it. `reconcileOffers` then
 * calls off or restores its lots. Asking for the state that it has changes nothing.
 */
export function setSuspension(
  context: CommandContext,
  admin: Admin,
  refId: string,
  reason: string | null,
): Cooperative {
  const { store, clock } = context;
  const cooperative = findCooperative(context, refId);
  const { name, suspension } = cooperative;
  if ((suspension === null) === (reason === null)) return cooperative;
  store.run(
    'UPDATE cooperatives SET suspended_at = ?, suspension_reason = ? WHERE id = ?',
    reason === null ? null : clock.now(),
    reason,
    refId,
  );
  store.run(
    'UPDATE schedules SET replan_at = 0 WHERE cooperative_id = ? AND (in_use OR keeps_runs)',
    refId,
  );
  const notice: OfferNotice & { type: AdminAction } =
    reason === null
      ? { type: 'cooperative_reinstated', refId, facts: {} }
      : { type: 'cooperative_suspended', refId, facts: { reason } };
  notifyCooperative(context, refId, notice);
  recordAdminAction(context, admin, {
    action: notice.type,
    refId,
    note: reason === null ? name : `${name}: ${reason}`,
  });
  return findCooperative(context, refId);
}
