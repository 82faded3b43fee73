import type { BuyerFile } from '@kwian/core/contract/admin/buyers';

const FLAGS = {
  identifier: { tone: 'warning', label: 'admin.buyers.duplicate' },
  name: { tone: 'warning', label: 'admin.buyers.duplicateName' },
  suspended: { tone: 'danger', label: 'admin.buyers.suspendedDuplicate' },
} as const;

/** The gravest way in which a buyer matches another account. */
export function duplicateFlag({
  duplicates,
  erasedMatch,
}: BuyerFile): (typeof FLAGS)[keyof typeof FLAGS] | undefined {
  if (erasedMatch || duplicates.some(({ status }) => status === 'suspended'))
    return FLAGS.suspended;
  const shared = duplicates.flatMap(({ shares }) => shares);
  if (shared.includes('companyName') || shared.includes('contactName'))
    return FLAGS.name;
  return shared.length > 0 ? FLAGS.identifier : undefined;
}

export const isResubmitted = (buyer: BuyerFile): boolean =>
  buyer.review === 'pending' && buyer.lastDecided !== null;

export const hasBeenApproved = (buyer: BuyerFile): boolean =>
  buyer.approvedCommodities.length > 0;

export const awaitsReview = (buyer: BuyerFile): boolean =>
  buyer.review === 'pending' || buyer.approvedDetails !== null;

/** The name that the buyer trades under, which a pending change does not alter. */
export const getTradingName = (buyer: BuyerFile): string =>
  (buyer.approvedDetails ?? buyer).companyName;
