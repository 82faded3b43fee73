import type { Commodity } from '../../contract/common/fields';
import type { Refusal } from '../../contract/common/refusal';
import type { BuyerStatus } from '../../contract/members/profile';
import { buyerRefusals } from '../../contract/refusals/buyers';
import {
  hasExpired,
  isRenewalPending,
  listLicencesInForce,
  type LicenceHolder,
} from './licences';

export interface Standing extends LicenceHolder {
  readonly status: BuyerStatus;
  /** The commodities that an admin approved, not those that the buyer named. */
  readonly approvedCommodities: readonly Commodity[];
  readonly termsVersion: number;
  readonly requiredTermsVersion: number;
}

export const needsConsent = (standing: Standing): boolean =>
  standing.termsVersion < standing.requiredTermsVersion;

function checkLicence(
  holder: LicenceHolder,
  commodity: Commodity,
  nowMs: number,
): Refusal | undefined {
  const licence = listLicencesInForce(holder).find(
    each => each.commodity === commodity,
  );
  if (!licence || !hasExpired(licence, nowMs)) return undefined;
  return buyerRefusals.licence_expired(
    licence.expiresOn,
    isRenewalPending(holder, licence),
  );
}

/** Why a buyer may not bid on a commodity, if anything. A Profile is a Standing. */
export function biddingRefusal(
  standing: Standing | null,
  commodity: Commodity,
  nowMs: number,
): Refusal | undefined {
  if (!standing) return buyerRefusals.not_verified('no_profile');
  if (standing.status === 'suspended') return buyerRefusals.suspended();
  if (standing.status !== 'verified')
    return buyerRefusals.not_verified(standing.status);
  if (!standing.approvedCommodities.includes(commodity)) {
    // Only rice and rubber have a trading licence.
    return buyerRefusals.not_verified(
      commodity === 'other' ? 'needs_approval' : 'needs_licence',
    );
  }
  if (needsConsent(standing))
    return buyerRefusals.terms_not_accepted(standing.requiredTermsVersion);
  return checkLicence(standing, commodity, nowMs);
}
