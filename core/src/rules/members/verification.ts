import type { Commodity } from '../../contract/common/fields';
import type { Refusal } from '../../contract/common/refusal';
import type { BuyerStatus } from '../../contract/members/profile';
import { buyerRefusals } from '../../contract/refusals/buyers';

export interface Standing {
  readonly status: BuyerStatus;
  /** The commodities that an admin approved, not those that the buyer named. */
  readonly approvedCommodities: readonly Commodity[];
}

/** Why a buyer may not bid on a commodity, if anything. A Profile is a Standing. */
export function biddingRefusal(
  standing: Standing | null,
  commodity: Commodity,
): Refusal | undefined {
  if (!standing) return buyerRefusals.not_verified('no_profile');
  if (standing.status === 'suspended') return buyerRefusals.suspended();
  if (standing.status !== 'verified')
    return buyerRefusals.not_verified(standing.status);
  if (standing.approvedCommodities.includes(commodity)) return undefined;
  // Only rice and rubber have a trading licence.
  return buyerRefusals.not_verified(
    commodity === 'other' ? 'needs_approval' : 'needs_licence',
  );
}
