import type { DeskCounts } from '@kwian/core/contract/admin/desk';
import { getRenewalCutoff } from '@kwian/core/rules/members/licences';
import type { QueryContext } from '../../platform/context';

export function getDeskCounts(context: QueryContext): DeskCounts {
  const count = (rows: string, ...values: string[]): number =>
    context.store.get<{ total: number }>(
      `SELECT count(*) AS total FROM ${rows}`,
      ...values,
    )?.total ?? 0;
  return {
    pendingBuyers: count('buyer_profiles WHERE in_queue'),
    verifiedBuyers: count(`buyer_profiles WHERE status = 'verified'`),
    expiringLicences: count(
      '(SELECT DISTINCT user_id FROM licence_expiries WHERE expires_on <= ?)',
      getRenewalCutoff(context.clock.now()),
    ),
    openDisputes: count(`disputes WHERE outcome = 'open'`),
    openDeletions: count(`deletion_requests WHERE state = 'open'`),
    enquiries: count('enquiries'),
    liveAuctions: count(`auctions WHERE status = 'live'`),
    cooperatives: count('cooperatives'),
  };
}
