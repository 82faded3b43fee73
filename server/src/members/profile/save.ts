import {
  TERMS_VERSION,
  type Profile,
  type ProfileDetails,
  type ProfileInput,
} from '@kwian/core/contract/members/profile';
import type { Language } from '@kwian/core/language';
import {
  hasChanged,
  needsReview,
  toDetails,
} from '@kwian/core/rules/members/profileDetails';
import type { WriteContext } from '../../platform/context';
import { rememberIdentifiers } from './duplicates';
import { trackLicences } from './licences';
import { holdPapers, releasePapers } from './papers';
import {
  findProfileRow,
  profileOf,
  toProfile,
  type ProfileRow,
} from './reading';
import { searchableText } from './searchKeys';

/** Submits or edits a profile. `spoken` is the language of a new one that names none. */
export function saveProfile(
  context: WriteContext,
  userId: string,
  input: ProfileInput,
  spoken: Language,
): Profile {
  return context.store.transaction(() => {
    const current = findProfileRow(context, userId);
    if (current) edit(context, current, toDetails(input));
    else addRevision(context, userId, toDetails(input), spoken);

    if (input.language) setLanguage(context, userId, input.language);
    return profileOf(context, userId);
  });
}

export function setLanguage(
  context: WriteContext,
  userId: string,
  language: Language,
): void {
  context.store.run(
    'UPDATE buyer_profiles SET language = ? WHERE user_id = ?',
    language,
    userId,
  );
}

function edit(
  context: WriteContext,
  row: ProfileRow,
  details: ProfileDetails,
): void {
  const before = toProfile(row);
  const { userId } = before;
  acceptCurrentTerms(context, userId);

  // Sending the same details again changes nothing, except that it answers a rejection.
  const resubmits = row.review === 'rejected';
  if (!resubmits && !hasChanged(before, details)) return;

  addRevision(context, userId, details, before.language);
  releasePapers(context, before);
  if (resubmits || needsReview(before, details)) joinQueue(context, userId);
}

function acceptCurrentTerms(context: WriteContext, userId: string): void {
  context.store.run(
    `UPDATE buyer_profiles SET terms_version = @version, terms_accepted_at = @now
     WHERE user_id = @userId AND terms_version <> @version`,
    { userId, version: TERMS_VERSION, now: context.clock.now() },
  );
}

/** A profile that is already waiting keeps its place. */
function joinQueue(context: WriteContext, userId: string): void {
  context.store.run(
    `UPDATE buyer_profiles SET review = 'pending', reject_reason = NULL, submitted_at = ?
     WHERE user_id = ? AND review <> 'pending'`,
    context.clock.now(),
    userId,
  );
}

const UPSERT_DETAILS = `
  INSERT INTO buyer_profiles (
    user_id, revision, company_name, tax_id, branch_number, business_kind, commodities,
    contact_name, phone, address, lat, lng, id_doc_url, documents, search_key,
    language, terms_version, terms_accepted_at, submitted_at, updated_at)
  VALUES (
    @userId, 1, @companyName, @taxId, @branchNumber, @businessKind, @commodities,
    @contactName, @phone, @address, @lat, @lng, @idDocUrl, @documents, @searchKey,
    @language, @termsVersion, @now, @now, @now)
  ON CONFLICT (user_id) DO UPDATE SET
    revision = revision + 1, company_name = @companyName, tax_id = @taxId,
    branch_number = @branchNumber, business_kind = @businessKind, commodities = @commodities,
    contact_name = @contactName, phone = @phone, address = @address, lat = @lat, lng = @lng,
    id_doc_url = @idDocUrl, documents = @documents, search_key = @searchKey, updated_at = @now`;

function addRevision(
  context: WriteContext,
  userId: string,
  details: ProfileDetails,
  language: Language,
): void {
  const fingerprints = holdPapers(context, userId, details);
  context.store.run(UPSERT_DETAILS, {
    ...details,
    userId,
    language,
    commodities: JSON.stringify(details.commodities),
    documents: JSON.stringify(details.documents),
    searchKey: searchableText(details),
    termsVersion: TERMS_VERSION,
    now: context.clock.now(),
  });
  context.store.run(
    `INSERT INTO profile_revisions (user_id, revision, details, created_at)
     SELECT user_id, revision, ?, updated_at FROM buyer_profiles WHERE user_id = ?`,
    JSON.stringify(details),
    userId,
  );
  rememberIdentifiers(context, userId, {
    taxId: [details.taxId],
    phone: [details.phone],
    document: fingerprints,
  });
  trackLicences(context, userId, details.documents);
}
