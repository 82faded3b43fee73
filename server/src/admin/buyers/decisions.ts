import type { Approval, Rejection } from '@kwian/core/contract/admin/buyers';
import {
  COMMODITIES,
  type Commodity,
} from '@kwian/core/contract/common/fields';
import type { BuyerNotice } from '@kwian/core/contract/notices/buyerNotices';
import { buyerRefusals } from '@kwian/core/contract/refusals/buyers';
import type { AuctionContext } from '../../auctions/context';
import { resumeAutoBids } from '../../auctions/withdraw';
import { holdPapers, releasePapers } from '../../members/profile/papers';
import {
  getDetailsInForce,
  getLastDecidedDetails,
  getProfileRow,
  hasPendingChange,
  toProfile,
  type ProfileRow,
} from '../../members/profile/reading';
import { addRevision, updateDetails } from '../../members/profile/revisions';
import type { Admin } from '../../platform/actor';
import type { CommandContext, WriteContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { notify } from '../../services/notifications/notify';
import { setLimit } from './limits';
import { suspendBuyer } from './suspension';

// A decision names the revision that the admin read. Sent twice, it is made once.

/** Approves a profile or a change. A suspension stays as it is. */
export function approveBuyer(
  context: AuctionContext,
  admin: Admin,
  buyerId: string,
  approval: Approval,
): void {
  const { revision, limitTHB } = approval;
  context.store.transaction(() => {
    const row = getProfileRow(context, buyerId);
    if (row.revision !== revision) throw buyerRefusals.profile_changed();
    if (limitTHB !== undefined) setLimit(context, admin, buyerId, limitTHB);

    const commodities = approval.commodities ?? getDefaultCommodities(row);
    const isRepeat =
      row.review === 'verified' &&
      row.decided_revision === revision &&
      row.approved_commodities === JSON.stringify(commodities);
    if (isRepeat) return;

    const submitted = toProfile(row);
    updateDetails(context, buyerId, submitted, submitted);
    markDecided(context, row);
    context.store.run(
      `UPDATE buyer_profiles SET review = 'verified', reject_reason = NULL, approved_commodities = ?
       WHERE user_id = ?`,
      JSON.stringify(commodities),
      buyerId,
    );
    recordAdminAction(context, admin, {
      action: hasPendingChange(row) ? 'change_approved' : 'buyer_approved',
      buyerId,
      facts: { revision, commodities },
    });
    notifyOfApproval(context, row, commodities);
    resumeAutoBids(context, buyerId);
  });
}

/** Approving a new name or a renewal must not open further commodities. */
const getDefaultCommodities = (row: ProfileRow): Commodity[] =>
  hasPendingChange(row) ? toProfile(row).approvedCommodities : [...COMMODITIES];

/** Rejects the pending change of a verified buyer, or else the profile. */
export function rejectBuyer(
  context: AuctionContext,
  admin: Admin,
  buyerId: string,
  rejection: Rejection,
): void {
  const { revision, reason } = rejection;
  context.store.transaction(() => {
    const row = getProfileRow(context, buyerId);
    if (!isRepeatedRejection(row, rejection)) {
      if (row.revision !== revision) throw buyerRefusals.profile_changed();
      const isChange = hasPendingChange(row);
      if (isChange) revertChange(context, row, reason);
      else rejectProfile(context, row, reason);
      recordAdminAction(context, admin, {
        action: isChange ? 'change_rejected' : 'buyer_rejected',
        buyerId,
        note: reason,
        facts: { revision },
      });
      const type = isChange ? 'change_rejected' : 'rejected';
      notify(context, buyerId, { type, refId: buyerId, facts: {} });
    }
    if (rejection.suspend && row.status !== 'suspended')
      suspendBuyer(context, admin, buyerId, reason);
  });
}

const isRepeatedRejection = (
  row: ProfileRow,
  { revision, reason }: Rejection,
): boolean =>
  (row.revision === revision && row.reject_reason === reason) ||
  (row.revision === revision + 1 && row.change_reject_reason === reason);

/** The approved commodities stay, as the default of a later approval. */
function rejectProfile(
  context: WriteContext,
  row: ProfileRow,
  reason: string,
): void {
  markDecided(context, row);
  context.store.run(
    "UPDATE buyer_profiles SET review = 'rejected', reject_reason = ? WHERE user_id = ?",
    reason,
    row.user_id,
  );
}

/** Restores the approved details as the next revision. */
function revertChange(
  context: WriteContext,
  row: ProfileRow,
  reason: string,
): void {
  addRevision(context, row, { ...toProfile(row), ...getDetailsInForce(row) });
  markDecided(context, getProfileRow(context, row.user_id));
  context.store.run(
    'UPDATE buyer_profiles SET change_reject_reason = ? WHERE user_id = ?',
    reason,
    row.user_id,
  );
}

function markDecided(context: WriteContext, row: ProfileRow): void {
  const decidedBefore = getLastDecidedDetails(context, row);
  holdPapers(context, row.user_id, toProfile(row));
  if (decidedBefore) releasePapers(context, decidedBefore);
  context.store.run(
    'UPDATE buyer_profiles SET decided_revision = revision, change_reject_reason = NULL WHERE user_id = ?',
    row.user_id,
  );
}

/** Tells the buyer what the approval changed, given their profile from before it. */
function notifyOfApproval(
  context: CommandContext,
  before: ProfileRow,
  commodities: Commodity[],
): void {
  const { userId: refId, approvedCommodities, status } = toProfile(before);
  const notifyBuyer = (notice: BuyerNotice): void =>
    notify(context, refId, notice);
  const added = commodities.filter(each => !approvedCommodities.includes(each));
  const removed = approvedCommodities.filter(
    each => !commodities.includes(each),
  );

  if (hasPendingChange(before))
    notifyBuyer({ type: 'change_approved', refId, facts: {} });
  // These two say that bidding is open, so a suspended buyer gets neither.
  if (status === 'pending' || status === 'rejected')
    notifyBuyer({ type: 'verified', refId, facts: { commodities } });
  if (status === 'verified' && added.length > 0)
    notifyBuyer({
      type: 'commodities_added',
      refId,
      facts: { commodities: added },
    });
  if (removed.length > 0)
    notifyBuyer({
      type: 'commodities_removed',
      refId,
      facts: { commodities: removed },
    });
}
