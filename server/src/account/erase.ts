import { isHeld, type DeletionRequest } from '@kwian/core/contract/account';
import { accountRefusals } from '@kwian/core/contract/refusals/account';
import type { Admin } from '../actor';
import { closeAccount } from '../users/closeAccount';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { anonymiseOrders } from '../orders/anonymise';
import { eraseProfile } from '../profile/erase';
import { eraseUploads } from '../uploads/erase';
import { findRequest } from './requests';
import { sweepErasedData } from './sweep';

export function completeDeletion(
  market: Market,
  admin: Admin,
  requestId: string,
): DeletionRequest {
  const { store, clock, publisher } = market;
  store.transaction(() => {
    const { state, holds, userId, email } = findRequest(market, requestId);
    if (state === 'done') throw accountRefusals.deletion_already_done();
    if (isHeld(holds)) throw accountRefusals.deletion_held(holds);

    eraseProfile(market, userId);
    eraseUploads(market, userId, anonymiseOrders(market, userId));
    store.run('DELETE FROM follows WHERE buyer_id = ?', userId);
    store.run('DELETE FROM enquiries WHERE lower(contact) = ?', email);
    closeAccount(market, userId);

    store.run(
      "UPDATE deletion_requests SET state = 'done', completed_at = ? WHERE id = ?",
      clock.now(),
      requestId,
    );
    recordAdminAction(market, admin, {
      action: 'deletion_completed',
      buyerId: userId,
      refId: requestId,
    });
    publisher.changed('admins', 'account', 'cooperatives', 'enquiries');
  });
  sweepErasedData(market);
  return findRequest(market, requestId);
}
