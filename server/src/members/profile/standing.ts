import type { Commodity } from '@kwian/core/contract/common/fields';
import { Refusal } from '@kwian/core/contract/common/refusal';
import type { BuyerStatus } from '@kwian/core/contract/members/profile';
import { biddingRefusal } from '@kwian/core/rules/members/verification';
import type { QueryContext } from '../../platform/context';

export interface BiddingRights {
  /** Why the buyer may not bid on the commodity now, if anything. */
  readonly refusal: Refusal | undefined;
  readonly limitSatang: number | null;
}

interface StandingRow {
  status: BuyerStatus;
  approved_commodities: string;
  limit_satang: number | null;
}

/** Runs for every bid, so it reads one row by its key. */
export function getBiddingRights(
  { store }: QueryContext,
  buyerId: string,
  commodity: Commodity,
): BiddingRights {
  const row = store.get<StandingRow>(
    'SELECT status, approved_commodities, limit_satang FROM buyer_profiles WHERE user_id = ?',
    buyerId,
  );
  const standing = row && {
    status: row.status,
    approvedCommodities: JSON.parse(row.approved_commodities) as Commodity[],
  };
  return {
    refusal: biddingRefusal(standing ?? null, commodity),
    limitSatang: row?.limit_satang ?? null,
  };
}
