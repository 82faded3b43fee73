import type { Refusal } from '@kwian/core/contract/common/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import {
  getExposureSatang,
  type LiveAuctionState,
} from '@kwian/core/rules/auctions/engine/state';
import { satangToBaht } from '@kwian/core/rules/common/money';
import type { AuctionQueryContext } from '../context';
import { getHeadroomSatang } from '../queries/exposure';

/** Refuses a change that raises the most that the buyer can owe past their limit. */
export function checkTradingLimit(
  context: AuctionQueryContext,
  { buyerId, limitSatang }: { buyerId: string; limitSatang: number | null },
  before: LiveAuctionState,
  after: LiveAuctionState,
): Refusal | undefined {
  if (limitSatang === null) return undefined;
  const addedSatang =
    getExposureSatang(after, buyerId) - getExposureSatang(before, buyerId);
  if (addedSatang <= 0) return undefined;
  const headroomSatang = getHeadroomSatang(context, buyerId, limitSatang);
  return addedSatang > headroomSatang
    ? auctionRefusals.over_limit(
        satangToBaht(headroomSatang),
        satangToBaht(limitSatang),
      )
    : undefined;
}
