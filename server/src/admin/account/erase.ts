import {
  isHeld,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import { accountRefusals } from '@kwian/core/contract/refusals/account';
import type { AuctionContext } from '../../auctions/context';
import { eraseBiddingData } from '../../auctions/erase';
import { eraseProfile } from '../../members/profile/erase';
import { findProfileRow } from '../../members/profile/reading';
import { closeAccount } from '../../members/users/closeAccount';
import { anonymiseOrders } from '../../orders/anonymise';
import type { Admin } from '../../platform/actor';
import type { WriteContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { eraseUploads } from '../../services/uploads/erase';
import { eraseDecisionReasons } from './decisionReasons';
import { redactDisputeTexts } from './disputeTexts';
import { eraseReasonsNaming } from './lotReasons';
import { findRequest } from './requests';
import { sweepErasedData } from './sweep';

/** Reads former addresses from the audit log, so call it before the user's notes are redacted. */
function eraseEnquiries(
  { store }: WriteContext,
  userId: string,
  email: string | null,
): void {
  store.run(
    `DELETE FROM enquiries WHERE lower(contact) = ? OR lower(contact) IN (
       SELECT note FROM audit_log WHERE buyer_id = ? AND action IN ('email_changed', 'staff_removed'))`,
    email,
    userId,
  );
}

export function completeDeletion(
  context: AuctionContext,
  admin: Admin,
  requestId: string,
): DeletionRequest {
  const { store, clock } = context;
  store.transaction(() => {
    const { state, holds, userId, email } = findRequest(context, requestId);
    if (state === 'done') throw accountRefusals.deletion_already_done();
    if (isHeld(holds)) throw accountRefusals.deletion_held(holds);

    closeAccount(context, userId);
    eraseEnquiries(context, userId, email);
    if (findProfileRow(context, userId)) {
      eraseReasonsNaming(context, userId);
      eraseDecisionReasons(context, userId);
      redactDisputeTexts(context, userId);
    }
    eraseBiddingData(context, userId);
    eraseProfile(context, userId);
    eraseUploads(context, userId, anonymiseOrders(context, userId));
    store.run('DELETE FROM follows WHERE buyer_id = ?', userId);

    store.run(
      "UPDATE deletion_requests SET state = 'done', completed_at = ? WHERE id = ?",
      clock.now(),
      requestId,
    );
    recordAdminAction(context, admin, {
      action: 'deletion_completed',
      buyerId: userId,
      refId: requestId,
    });
  });
  store.afterCommit(() => sweepErasedData(context));
  return findRequest(context, requestId);
}
