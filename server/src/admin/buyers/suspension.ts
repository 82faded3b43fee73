import { buyerRefusals } from '@kwian/core/contract/refusals/buyers';
import type { AuctionContext } from '../../auctions/context';
import { withdrawBids } from '../../auctions/withdraw';
import { getProfileRow } from '../../members/profile/reading';
import type { Admin } from '../../platform/actor';
import type { CommandContext, WriteContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { notify } from '../../services/notifications/notify';

export function suspendBuyer(
  context: AuctionContext,
  admin: Admin,
  buyerId: string,
  reason: string,
): void {
  context.store.transaction(() => {
    if (getProfileRow(context, buyerId).status === 'suspended')
      throw buyerRefusals.already_suspended();
    setSuspension(context, buyerId, reason);
    withdrawBids(context, buyerId);
    recordAdminAction(context, admin, {
      action: 'buyer_suspended',
      buyerId,
      note: reason,
    });
    notify(context, buyerId, { type: 'suspended', refId: buyerId, facts: {} });
  });
}

/** The buyer returns to wherever their review stands, which need not be verified. */
export function reinstateBuyer(
  context: CommandContext,
  admin: Admin,
  buyerId: string,
  reason: string,
): void {
  context.store.transaction(() => {
    if (getProfileRow(context, buyerId).status !== 'suspended')
      throw buyerRefusals.not_suspended();
    setSuspension(context, buyerId, null);
    recordAdminAction(context, admin, {
      action: 'buyer_reinstated',
      buyerId,
      note: reason,
    });
    notify(context, buyerId, { type: 'reinstated', refId: buyerId, facts: {} });
  });
}

function setSuspension(
  context: WriteContext,
  buyerId: string,
  reason: string | null,
): void {
  context.store.run(
    'UPDATE buyer_profiles SET suspend_reason = ? WHERE user_id = ?',
    reason,
    buyerId,
  );
}
