import type { Review } from '@kwian/core/contract/admin/buyers';
import {
  profileDetailsSchema,
  TERMS_VERSION,
  type ProfileDetails,
  type ProfileInput,
} from '@kwian/core/contract/members/profile';
import type { Language } from '@kwian/core/language';
import { mergeOrRefuse } from '@kwian/core/rules/common/merge';
import {
  hasChanged,
  needsReview,
  needsVerification,
  toDetails,
} from '@kwian/core/rules/members/profileDetails';
import type { QueryContext, WriteContext } from '../../platform/context';
import {
  findProfileRow,
  findRevision,
  hasPendingChange,
  toProfile,
  type ProfileRow,
} from './reading';
import { addRevision, insertProfile } from './revisions';

/** Submits or edits a profile. `spoken` is the language of a new one that names none. */
export function saveProfile(
  context: WriteContext,
  userId: string,
  input: ProfileInput,
  spoken: Language,
): void {
  context.store.transaction(() => {
    const current = findProfileRow(context, userId);
    if (current) {
      editProfile(context, current, mergeDetails(context, current, input));
      if (input.termsVersion) acceptTerms(context, userId, input.termsVersion);
    } else {
      insertProfile(context, userId, toDetails(input), {
        language: spoken,
        // A client that names no version accepts the terms in force when it signs up.
        termsVersion: input.termsVersion ?? TERMS_VERSION,
      });
    }
    if (input.language) setLanguage(context, userId, input.language);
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

/** Accepting the same or an earlier version changes nothing. */
export function acceptTerms(
  context: WriteContext,
  userId: string,
  version: number,
): void {
  context.store.run(
    `UPDATE buyer_profiles SET terms_version = @version, terms_accepted_at = @now
     WHERE user_id = @userId AND terms_version < @version`,
    { userId, version, now: context.clock.now() },
  );
}

/** An edit that names no revision replaces the details. */
function mergeDetails(
  context: QueryContext,
  row: ProfileRow,
  input: ProfileInput,
): ProfileDetails {
  const { revision = row.revision } = input;
  if (revision === row.revision) return toDetails(input);
  return mergeOrRefuse({
    base: findRevision(context, row.user_id, revision) ?? undefined,
    mine: toDetails(input),
    theirs: profileDetailsSchema.parse(toProfile(row)),
    groups: [['lat', 'lng']],
  });
}

function editProfile(
  context: WriteContext,
  row: ProfileRow,
  details: ProfileDetails,
): void {
  const before = toProfile(row);
  // Sending the same details again changes nothing, except that it answers a rejection.
  const resubmits = row.review === 'rejected';
  if (!resubmits && !hasChanged(before, details)) return;

  addRevision(context, row, details);
  if (resubmits || needsVerification(before, details))
    joinQueue(context, row, 'pending');
  else if (needsReview(before, details)) joinQueue(context, row, row.review);
}

/** A profile that is already waiting keeps its position. */
function joinQueue(
  context: WriteContext,
  row: ProfileRow,
  review: Review,
): void {
  const isWaiting = row.review === 'pending' || hasPendingChange(row);
  context.store.run(
    'UPDATE buyer_profiles SET review = ?, reject_reason = NULL, submitted_at = ? WHERE user_id = ?',
    review,
    isWaiting ? row.submitted_at : context.clock.now(),
    row.user_id,
  );
}
