import type { BuyerFile } from '@kwian/core/contract/admin/buyers';

const MATCHES_ANOTHER = {
  tone: 'warning',
  label: 'admin.buyers.duplicate',
} as const;
const MATCHES_SUSPENDED = {
  tone: 'danger',
  label: 'admin.buyers.suspendedDuplicate',
} as const;

export function duplicateFlag({
  duplicates,
}: BuyerFile): typeof MATCHES_ANOTHER | typeof MATCHES_SUSPENDED | undefined {
  if (duplicates.length === 0) return undefined;
  return duplicates.some(({ status }) => status === 'suspended')
    ? MATCHES_SUSPENDED
    : MATCHES_ANOTHER;
}

export const isResubmitted = (buyer: BuyerFile): boolean =>
  buyer.review === 'pending' && buyer.lastDecided !== null;
