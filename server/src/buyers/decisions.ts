import type { Approval, Rejection } from '@kwian/core/contract/buyers';
import { COMMODITIES, type Commodity } from '@kwian/core/contract/fields';
import { buyerRefusals } from '@kwian/core/contract/refusals/buyers';
import type { Admin } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { notify } from '../notifications/notify';
import { announceProfileChange } from '../profile/announce';
import { holdPapers, releasePapers } from '../profile/papers';
import {
  lastDecidedDetails,
  profileRow,
  toProfile,
  type ProfileRow,
} from '../profile/reading';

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
  market: Market,
  admin: Admin,
  userId: string,
  decision: Decision,
): void {
  const { review, revision, commodities, reason } = decision;
  market.store.transaction(() => {
    const profile = profileRow(market, userId);
    if (profile.revision !== revision) throw buyerRefusals.profile_changed();
    if (isRepeat(profile, decision)) return;

    storeDecision(market, profile, decision);
    recordAdminAction(market, admin, {
      action: review === 'verified' ? 'buyer_approved' : 'buyer_rejected',
      buyerId: userId,
      note: reason,
      facts: { revision, commodities },
    });
    // The notice of an approval says that bidding is open.
    if (review === 'rejected' || profile.status !== 'suspended')
      notify(market, userId, { type: review, refId: userId, facts: {} });
    announceProfileChange(market, userId);
  });
}

const isRepeat = (profile: ProfileRow, decision: Decision): boolean =>
  profile.decided_revision === decision.revision &&
  profile.approved_commodities === JSON.stringify(decision.commodities) &&
  profile.reject_reason === (decision.reason ?? null);

function storeDecision(
  market: Market,
  profile: ProfileRow,
  decision: Decision,
): void {
  const decidedBefore = lastDecidedDetails(market, profile);
  holdPapers(market, profile.user_id, toProfile(profile));
  if (decidedBefore) releasePapers(market, decidedBefore);
  market.store.run(
    `UPDATE buyer_profiles
     SET review = ?, approved_commodities = ?, reject_reason = ?, decided_revision = revision
     WHERE user_id = ?`,
    decision.review,
    JSON.stringify(decision.commodities),
    decision.reason,
    profile.user_id,
  );
}
