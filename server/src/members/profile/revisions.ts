import {
  profileDetailsSchema,
  reviewedDetailsSchema,
  type ProfileDetails,
  type ReviewedDetails,
} from '@kwian/core/contract/members/profile';
import type { Language } from '@kwian/core/language';
import { needsReview } from '@kwian/core/rules/members/profileDetails';
import type { WriteContext } from '../../platform/context';
import { indexNames, rememberIdentifiers } from './duplicates';
import { trackLicences } from './licences';
import { holdPapers, releasePapers } from './papers';
import {
  getDetailsInForce,
  hasBeenApproved,
  toProfile,
  type ProfileRow,
} from './reading';
import { buildSearchText } from './searchKeys';

const toColumns = (
  submitted: ProfileDetails,
  inForce: ReviewedDetails,
): object => ({
  ...submitted,
  ...inForce,
  commodities: JSON.stringify(submitted.commodities),
  documents: JSON.stringify(inForce.documents),
  pendingChange: needsReview(inForce, submitted)
    ? JSON.stringify(reviewedDetailsSchema.parse(submitted))
    : null,
  searchKey: buildSearchText(submitted, inForce),
});

/** Stores `submitted`. Where it differs from `inForce`, it is kept as a pending change. */
export function updateDetails(
  context: WriteContext,
  userId: string,
  submitted: ProfileDetails,
  inForce: ReviewedDetails,
): void {
  context.store.run(
    `UPDATE buyer_profiles SET company_name = @companyName, tax_id = @taxId,
       branch_number = @branchNumber, business_kind = @businessKind, commodities = @commodities,
       contact_name = @contactName, phone = @phone, address = @address, lat = @lat, lng = @lng,
       id_doc_url = @idDocUrl, documents = @documents, pending_change = @pendingChange,
       change_reject_reason = NULL, search_key = @searchKey
     WHERE user_id = @userId`,
    { ...toColumns(submitted, inForce), userId },
  );
  indexNames(context, userId, [submitted, inForce]);
  trackLicences(context, userId, inForce);
}

/** Records `details` under the profile's current revision number. */
function recordRevision(
  context: WriteContext,
  userId: string,
  details: ProfileDetails,
  fingerprints: string[],
): void {
  context.store.run(
    `INSERT INTO profile_revisions (user_id, revision, details, created_at)
     SELECT user_id, revision, ?, updated_at FROM buyer_profiles WHERE user_id = ?`,
    JSON.stringify(profileDetailsSchema.parse(details)),
    userId,
  );
  rememberIdentifiers(context, userId, {
    taxId: [details.taxId],
    // Without its extension.
    phone: details.phone.split(';', 1),
    document: fingerprints,
  });
}

export function insertProfile(
  context: WriteContext,
  userId: string,
  details: ProfileDetails,
  settings: { language: Language; termsVersion: number },
): void {
  const fingerprints = holdPapers(context, userId, details);
  context.store.run(
    `INSERT INTO buyer_profiles (
       user_id, revision, company_name, tax_id, branch_number, business_kind, commodities,
       contact_name, phone, address, lat, lng, id_doc_url, documents, search_key,
       language, terms_version, terms_accepted_at, submitted_at, updated_at)
     VALUES (
       @userId, 1, @companyName, @taxId, @branchNumber, @businessKind, @commodities,
       @contactName, @phone, @address, @lat, @lng, @idDocUrl, @documents, @searchKey,
       @language, @termsVersion, @now, @now, @now)`,
    {
      ...toColumns(details, details),
      ...settings,
      userId,
      now: context.clock.now(),
    },
  );
  recordRevision(context, userId, details, fingerprints);
  indexNames(context, userId, [details]);
  trackLicences(context, userId, details);
}

export function addRevision(
  context: WriteContext,
  row: ProfileRow,
  details: ProfileDetails,
): void {
  const userId = row.user_id;
  const fingerprints = holdPapers(context, userId, details);
  const inForce = hasBeenApproved(row) ? getDetailsInForce(row) : details;
  updateDetails(context, userId, details, inForce);
  context.store.run(
    'UPDATE buyer_profiles SET revision = revision + 1, updated_at = ? WHERE user_id = ?',
    context.clock.now(),
    userId,
  );
  recordRevision(context, userId, details, fingerprints);
  releasePapers(context, toProfile(row));
}
