import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { findBidToRaise } from '@kwian/core/rules/auctions/bidSuggestions';
import { isStanding } from '@kwian/core/rules/auctions/ownBids';
import { useCallback, useState } from 'react';

export interface BidTarget {
  /** The standing bid that the bid box replaces, if any. */
  raised: Bid | undefined;
  /** The bid that the buyer chose to raise, null for an extra bid, or undefined without a choice. */
  chosenId: string | null | undefined;
  choose: (bidId: string | null | undefined) => void;
}

/** The box raises a standing bid unless the buyer chooses to add one, so that nobody buys twice by accident. */
export function useBidTarget(auction: AuctionDetail): BidTarget {
  const latestBidId = auction.myBids[0]?.id;
  const [choice, setChoice] = useState<{
    bidId?: string | null;
    latestBidId?: string;
  }>({});
  // A choice lasts until the buyer's next bid.
  const chosenId =
    choice.latestBidId === latestBidId ? choice.bidId : undefined;
  const chosen = auction.myBids.find(
    bid => bid.id === chosenId && isStanding(bid),
  );
  return {
    raised: chosenId === null ? undefined : (chosen ?? findBidToRaise(auction)),
    chosenId,
    choose: useCallback(
      bidId => setChoice({ bidId, latestBidId }),
      [latestBidId],
    ),
  };
}
