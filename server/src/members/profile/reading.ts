import type { Review } from '@kwian/core/contract/admin/buyers';
import type { Commodity } from '@kwian/core/contract/common/fields';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import {
  TERMS_VERSION,
  type BuyerStatus,
  type Profile,
  type ProfileDetails,
  type ReviewedDetails,
  type SupportingDocument,
} from '@kwian/core/contract/members/profile';
import { toIso } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';
import { satangToBaht } from '@kwian/core/rules/common/money';
import type { QueryContext } from '../../platform/context';

export interface ProfileRow {
  user_id: string;
  review: Review;
  reject_reason: string | null;
  suspend_reason: string | null;
  status: BuyerStatus;
  approved_commodities: string;
  revision: number;
  decided_revision: number | null;
  company_name: string;
  tax_id: string;
  branch_number: string | null;
  business_kind: Profile['businessKind'];
  commodities: string;
  contact_name: string;
  phone: string;
  address: string;
  lat: number | null;
  lng: number | null;
  id_doc_url: string;
  documents: string;
  /** JSON of the ReviewedDetails that were submitted since the last approval. */
  pending_change: string | null;
  change_reject_reason: string | null;
  limit_satang: number | null;
  language: Language;
  terms_version: number;
  terms_accepted_at: number;
  submitted_at: number;
  updated_at: number;
}

export const hasBeenApproved = (row: ProfileRow): boolean =>
  row.approved_commodities !== '[]';

/** Whether a verified buyer has a change that awaits review. */
export const hasPendingChange = (row: ProfileRow): boolean =>
  row.review === 'verified' && row.pending_change !== null;

/** As last approved, or as submitted if the buyer has never been approved. */
export const getDetailsInForce = (row: ProfileRow): ReviewedDetails => ({
  companyName: row.company_name,
  taxId: row.tax_id,
  contactName: row.contact_name,
  idDocUrl: row.id_doc_url,
  documents: JSON.parse(row.documents) as SupportingDocument[],
});

export const getSubmittedDetails = (row: ProfileRow): ReviewedDetails =>
  row.pending_change === null
    ? getDetailsInForce(row)
    : (JSON.parse(row.pending_change) as ReviewedDetails);

export const toProfile = (row: ProfileRow): Profile => ({
  userId: row.user_id,
  status: row.status,
  revision: row.revision,
  approvedCommodities: JSON.parse(row.approved_commodities) as Commodity[],
  approvedDetails: hasPendingChange(row) ? getDetailsInForce(row) : null,
  limitTHB: row.limit_satang === null ? null : satangToBaht(row.limit_satang),
  rejectReason: row.reject_reason,
  changeRejectReason: row.change_reject_reason,
  suspendReason: row.suspend_reason,
  ...getSubmittedDetails(row),
  branchNumber: row.branch_number,
  businessKind: row.business_kind,
  commodities: JSON.parse(row.commodities) as Commodity[],
  phone: row.phone,
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  language: row.language,
  termsVersion: row.terms_version,
  termsAcceptedAt: toIso(row.terms_accepted_at),
  requiredTermsVersion: TERMS_VERSION,
  submittedAt: toIso(row.submitted_at),
  updatedAt: toIso(row.updated_at),
});

export const findProfileRow = (
  context: QueryContext,
  userId: string,
): ProfileRow | undefined =>
  context.store.get('SELECT * FROM buyer_profiles WHERE user_id = ?', userId);

export function getProfileRow(
  context: QueryContext,
  userId: string,
): ProfileRow {
  const row = findProfileRow(context, userId);
  if (!row) throw commonRefusals.not_found();
  return row;
}

export const getProfile = (context: QueryContext, userId: string): Profile =>
  toProfile(getProfileRow(context, userId));

export function findRevision(
  context: QueryContext,
  userId: string,
  revision: number | null,
): ProfileDetails | null {
  const row = context.store.get<{ details: string }>(
    'SELECT details FROM profile_revisions WHERE user_id = ? AND revision = ?',
    userId,
    revision,
  );
  return row ? (JSON.parse(row.details) as ProfileDetails) : null;
}

/** The details that the last approval or rejection was made on. */
export const getLastDecidedDetails = (
  context: QueryContext,
  profile: ProfileRow,
): ProfileDetails | null =>
  findRevision(context, profile.user_id, profile.decided_revision);
