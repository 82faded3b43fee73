import type { Commodity } from '@kwian/core/contract/common/fields';
import type { Refusal } from '@kwian/core/contract/common/refusal';
import {
  TERMS_VERSION,
  type ReviewedDetails,
  type SupportingDocument,
} from '@kwian/core/contract/members/profile';
import {
  biddingRefusal,
  type Standing,
} from '@kwian/core/rules/members/verification';
import type { QueryContext } from '../../platform/context';
import type { ProfileRow } from './reading';

export interface BiddingRights {
  /** Why the buyer may not bid on the commodity now, if anything. */
  readonly refusal: Refusal | undefined;
  readonly limitSatang: number | null;
}

export type StandingRow = Pick<
  ProfileRow,
  | 'status'
  | 'approved_commodities'
  | 'documents'
  | 'pending_change'
  | 'terms_version'
  | 'limit_satang'
>;

export const SELECT_STANDING = `
  SELECT status, approved_commodities, documents, pending_change, terms_version, limit_satang
  FROM buyer_profiles WHERE user_id = ?`;

export function toStanding(row: StandingRow): Standing {
  const approvedDetails = {
    documents: JSON.parse(row.documents) as SupportingDocument[],
  };
  const submitted =
    row.pending_change === null
      ? approvedDetails
      : (JSON.parse(row.pending_change) as ReviewedDetails);
  return {
    status: row.status,
    approvedCommodities: JSON.parse(row.approved_commodities) as Commodity[],
    approvedDetails,
    documents: submitted.documents,
    termsVersion: row.terms_version,
    requiredTermsVersion: TERMS_VERSION,
  };
}

export function getBiddingRights(
  { store, clock }: QueryContext,
  buyerId: string,
  commodity: Commodity,
): BiddingRights {
  const row = store.getCached<StandingRow>(
    'buyer_profiles',
    SELECT_STANDING,
    buyerId,
  );
  const standing = row ? toStanding(row) : null;
  return {
    refusal: biddingRefusal(standing, commodity, clock.now()),
    limitSatang: row?.limit_satang ?? null,
  };
}
