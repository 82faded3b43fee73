import type { BidTotals } from '../../contract/auctions/bids';
import type { Refusal } from '../../contract/common/refusal';
import { auctionRefusals } from '../../contract/refusals/auctions';
import type { CommitmentPreview } from './bidPreview';

/** What the commitment leaves of the trading limit. Undefined without one. */
export function getHeadroomAfter(
  { addedExposureTHB }: CommitmentPreview,
  totals: BidTotals | undefined,
): number | undefined {
  const headroomTHB = totals?.headroomTHB ?? null;
  return headroomTHB === null ? undefined : headroomTHB - addedExposureTHB;
}

/** The server's refusal of a commitment that does not fit the trading limit. */
export function checkHeadroom(
  { addedExposureTHB }: CommitmentPreview,
  totals: BidTotals | undefined,
): Refusal | undefined {
  const { headroomTHB = null, limitTHB = null } = totals ?? {};
  if (headroomTHB === null || limitTHB === null) return undefined;
  return addedExposureTHB > Math.max(0, headroomTHB)
    ? auctionRefusals.over_limit(headroomTHB, limitTHB)
    : undefined;
}
