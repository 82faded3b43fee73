import type { Commodity } from '@kwian/core/contract/fields';
import type { BuyerStatus } from '@kwian/core/contract/profile';
import type { Standing } from '@kwian/core/rules/verification';
import type { Market } from '../market';

/** Read for every bid, so it takes only what `biddingRefusal` needs. */
export function buyerStanding(market: Market, userId: string): Standing | null {
  const row = market.store.get<{ status: BuyerStatus; approved: string }>(
    'SELECT status, approved_commodities AS approved FROM buyer_profiles WHERE user_id = ?',
    userId,
  );
  if (!row) return null;
  return {
    status: row.status,
    approvedCommodities: JSON.parse(row.approved) as Commodity[],
  };
}
