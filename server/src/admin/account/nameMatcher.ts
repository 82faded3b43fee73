import { findReadyReason } from '@kwian/core/rules/members/decisionReasons';
import { toNameKey } from '@kwian/core/rules/members/names';
import type { QueryContext } from '../../platform/context';

/** A shorter name turns up inside unrelated words. */
const MIN_NAME_KEY_LENGTH = 4;

/** Unapproved names are left out, or anyone could pick one that erases other people's reasons. */
const listApprovedNameKeys = (
  { store }: QueryContext,
  buyerId: string,
): string[] =>
  store
    .all<{ companyName: string; contactName: string }>(
      `SELECT DISTINCT details ->> 'companyName' AS companyName, details ->> 'contactName' AS contactName
       FROM profile_revisions WHERE user_id = @buyerId AND revision IN (
         SELECT facts ->> 'revision' FROM audit_log
         WHERE buyer_id = @buyerId AND action IN ('buyer_approved', 'change_approved'))`,
      { buyerId },
    )
    .flatMap(({ companyName, contactName }) => [companyName, contactName])
    .map(toNameKey)
    .filter(key => key.length >= MIN_NAME_KEY_LENGTH);

/** Returns a predicate for typed reasons that contain a name under which the buyer was ever approved. */
export function createNameMatcher(
  context: QueryContext,
  buyerId: string,
): (reason: string) => boolean {
  const nameKeys = listApprovedNameKeys(context, buyerId);
  return reason => {
    const reasonKey = toNameKey(reason);
    return (
      nameKeys.some(key => reasonKey.includes(key)) && !findReadyReason(reason)
    );
  };
}

/** Returns a function that replaces those names in a text, however they are spaced or punctuated. */
export function createNameRedactor(
  context: QueryContext,
  buyerId: string,
): (text: string) => string {
  // A key has only letters, marks and digits, so it needs no escaping.
  const patterns = listApprovedNameKeys(context, buyerId).map(
    key => new RegExp([...key].join('[^\\p{L}\\p{M}\\p{N}]*'), 'giu'),
  );
  return text =>
    patterns.reduce(
      (redacted, pattern) => redacted.replace(pattern, '[…]'),
      text,
    );
}
