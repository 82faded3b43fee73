import type { DeskCounts } from '@kwian/core/contract/desk';
import { renewalHorizon } from '@kwian/core/rules/licences';
import type { Market } from '../market';

export function deskCounts(market: Market): DeskCounts {
  const count = (rows: string, ...values: string[]): number =>
    market.store.get<{ total: number }>(
      `SELECT count(*) AS total FROM ${rows}`,
      ...values,
    )?.total ?? 0;
  return {
    pendingBuyers: count(`buyer_profiles WHERE status = 'pending'`),
    verifiedBuyers: count(`buyer_profiles WHERE status = 'verified'`),
    expiringLicences: count(
      '(SELECT DISTINCT user_id FROM licence_expiries WHERE expires_on <= ?)',
      renewalHorizon(market.clock.now()),
    ),
    openDisputes: count(`disputes WHERE outcome = 'open'`),
    openDeletions: count(`deletion_requests WHERE state = 'open'`),
    enquiries: count('enquiries'),
    liveAuctions: count(`auctions WHERE status = 'live'`),
    cooperatives: count('cooperatives'),
  };
}
