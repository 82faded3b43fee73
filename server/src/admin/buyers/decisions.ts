import type { Approval, Rejection } from '@kwian/core/contract/admin/buyers';
import {
  COMMODITIES,
  type Commodity,
} from '@kwian/core/contract/common/fields';
import { buyerRefusals } from '@kwian/core/contract/refusals/buyers';
import { holdPapers, releasePapers } from '../../members/profile/papers';
import {
  lastDecidedDetails,
  profileRow,
  toProfile,
  type ProfileRow,
} from '../../members/profile/reading';
import type { Admin } from '../../platform/actor';
import type { CommandContext, WriteContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { notify } from '../../services/notifications/notify';

interface Decision {
  review: 'verified' | 'rejected';
  revision: number;
  commodities: Commodity[];
  reason?: string;
}

export const approval = ({
  revision,
  commodities = [...COMMODITIES],
}: Approval): Decision => ({
  review: 'verified',
  revision,
  commodities,
});

export const rejection = ({ revision, reason }: Rejection): Decision => ({
  review: 'rejected',
  revision,
  commodities: [],
  reason,
});

/** Decides on the revision that the admin saw. A suspension stays as it is. */
export function decide(
  context: CommandContext,
  admin: Admin,
  userId: string,
  decision: Decision,
): void {
  const { review, revision, commodities, reason } = decision;
  context.store.transaction(() => {
    const profile = profileRow(context, userId);
    if (profile.revision !== revision) throw buyerRefusals.profile_changed();
    if (isRepeat(profile, decision)) return;

    storeDecision(context, profile, decision);
    recordAdminAction(context, admin, {
      action: review === 'verified' ? 'buyer_approved' : 'buyer_rejected',
      buyerId: userId,
      note: reason,
      facts: { revision, commodities },
    });
    // The notice of an approval says that bidding is open.
    if (review === 'rejected' || profile.status !== 'suspended')
      notify(context, userId, { type: review, refId: userId, facts: {} });
  });
}

const isRepeat = (profile: ProfileRow, decision: Decision): boolean =>
  profile.decided_revision === decision.revision &&
  profile.approved_commodities === JSON.stringify(decision.commodities) &&
  profile.reject_reason === (decision.reason ?? null);

function storeDecision(
  context: WriteContext,
  profile: ProfileRow,
  decision: Decision,
): void {
  const decidedBefore = lastDecidedDetails(context, profile);
  holdPapers(context, profile.user_id, toProfile(profile));
  if (decidedBefore) releasePapers(context, decidedBefore);
  context.store.run(
    `UPDATE buyer_profiles
     SET review = ?, approved_commodities = ?, reject_reason = ?, decided_revision = revision
     WHERE user_id = ?`,
    decision.review,
    JSON.stringify(decision.commodities),
    decision.reason,
    profile.user_id,
  );
}
