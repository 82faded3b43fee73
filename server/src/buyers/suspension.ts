import { buyerRefusals } from '@kwian/core/contract/refusals/buyers';
import type { Admin } from '../actor';
import { withdrawBids } from '../auctions/withdraw';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { notify } from '../notifications/notify';
import { announceProfileChange } from '../profile/announce';
import { profileRow } from '../profile/reading';

export function suspend(
  market: Market,
  admin: Admin,
  buyerId: string,
  reason: string,
): void {
  market.store.transaction(() => {
    if (profileRow(market, buyerId).status === 'suspended')
      throw buyerRefusals.already_suspended();
    setSuspension(market, buyerId, reason);
    withdrawBids(market, buyerId);
    recordAdminAction(market, admin, {
      action: 'buyer_suspended',
      buyerId,
      note: reason,
    });
    notify(market, buyerId, { type: 'suspended', refId: buyerId, facts: {} });
  });
}

/** The buyer returns to wherever their review stands, which need not be verified. */
export function reinstate(
  market: Market,
  admin: Admin,
  buyerId: string,
  reason: string,
): void {
  market.store.transaction(() => {
    if (profileRow(market, buyerId).status !== 'suspended')
      throw buyerRefusals.not_suspended();
    setSuspension(market, buyerId, null);
    recordAdminAction(market, admin, {
      action: 'buyer_reinstated',
      buyerId,
      note: reason,
    });
    notify(market, buyerId, { type: 'reinstated', refId: buyerId, facts: {} });
  });
}

function setSuspension(
  market: Market,
  buyerId: string,
  reason: string | null,
): void {
  market.store.run(
    'UPDATE buyer_profiles SET suspend_reason = ? WHERE user_id = ?',
    reason,
    buyerId,
  );
  announceProfileChange(market, buyerId);
}
