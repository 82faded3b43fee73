import { phone } from '@kwian/core/contract/common/identity';
import type {
  ProfileDetails,
  ReviewedDetails,
} from '@kwian/core/contract/members/profile';
import { formatPhone } from '@kwian/core/format/identity';
import { searchKey } from '@kwian/core/rules/common/typedInput';

/** What a buyer is found by. No key holds a line break, so no match spans two details. */
export function buildSearchText(
  submitted: ProfileDetails,
  inForce: ReviewedDetails,
): string {
  const values = [submitted, inForce]
    .flatMap(({ companyName, contactName, taxId }) => [
      companyName,
      contactName,
      taxId,
    ])
    .concat(submitted.phone, formatPhone(submitted.phone));
  return [...new Set(values.map(searchKey))].join('\n');
}

/** A search as typed, and as the phone number that it may be. */
export const buildSearchKeys = (
  search: string,
): { key: string; phone: string | undefined } => ({
  key: searchKey(search),
  phone: phone.safeParse(search).data,
});
