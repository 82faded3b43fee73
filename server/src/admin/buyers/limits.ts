import { bahtToSatang } from '@kwian/core/rules/common/money';
import { getProfileRow } from '../../members/profile/reading';
import type { Admin } from '../../platform/actor';
import type { CommandContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { notify } from '../../services/notifications/notify';

/** A limit below what the buyer has committed takes back no bid. Null removes the limit. */
export function setLimit(
  context: CommandContext,
  admin: Admin,
  buyerId: string,
  limitTHB: number | null,
): void {
  const limitSatang = limitTHB === null ? null : bahtToSatang(limitTHB);
  context.store.transaction(() => {
    if (getProfileRow(context, buyerId).limit_satang === limitSatang) return;
    context.store.run(
      'UPDATE buyer_profiles SET limit_satang = ? WHERE user_id = ?',
      limitSatang,
      buyerId,
    );
    const facts = { limitTHB };
    recordAdminAction(context, admin, { action: 'limit_set', buyerId, facts });
    notify(context, buyerId, { type: 'limit_changed', refId: buyerId, facts });
  });
}
