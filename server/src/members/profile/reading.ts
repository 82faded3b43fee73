import type { Review } from '@kwian/core/contract/admin/buyers';
import type { Commodity } from '@kwian/core/contract/common/fields';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  BuyerStatus,
  Profile,
  ProfileDetails,
  SupportingDocument,
} from '@kwian/core/contract/members/profile';
import { toIso } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';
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
  language: Language;
  terms_version: number;
  terms_accepted_at: number;
  submitted_at: number;
  updated_at: number;
}

export const toProfile = (row: ProfileRow): Profile => ({
  userId: row.user_id,
  status: row.status,
  revision: row.revision,
  approvedCommodities: JSON.parse(row.approved_commodities) as Commodity[],
  rejectReason: row.reject_reason,
  suspendReason: row.suspend_reason,
  companyName: row.company_name,
  taxId: row.tax_id,
  branchNumber: row.branch_number,
  businessKind: row.business_kind,
  commodities: JSON.parse(row.commodities) as Commodity[],
  contactName: row.contact_name,
  phone: row.phone,
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  idDocUrl: row.id_doc_url,
  documents: JSON.parse(row.documents) as SupportingDocument[],
  language: row.language,
  termsVersion: row.terms_version,
  termsAcceptedAt: toIso(row.terms_accepted_at),
  submittedAt: toIso(row.submitted_at),
  updatedAt: toIso(row.updated_at),
});

export const findProfileRow = (
  context: QueryContext,
  userId: string,
): ProfileRow | undefined =>
  context.store.get('SELECT * FROM buyer_profiles WHERE user_id = ?', userId);

export function profileRow(context: QueryContext, userId: string): ProfileRow {
  const row = findProfileRow(context, userId);
  if (!row) throw commonRefusals.not_found();
  return row;
}

export const profileOf = (context: QueryContext, userId: string): Profile =>
  toProfile(profileRow(context, userId));

/** The details that the last approval or rejection was made on. */
export function lastDecidedDetails(
  context: QueryContext,
  profile: ProfileRow,
): ProfileDetails | null {
  const row = context.store.get<{ details: string }>(
    'SELECT details FROM profile_revisions WHERE user_id = ? AND revision = ?',
    profile.user_id,
    profile.decided_revision,
  );
  return row ? (JSON.parse(row.details) as ProfileDetails) : null;
}
