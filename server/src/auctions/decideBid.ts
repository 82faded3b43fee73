import type { Bid } from '@kwian/core/contract/auctions/bids';
import { commonRefusals, Refusal } from '@kwian/core/contract/common/refusal';
import { timingRefusal } from '@kwian/core/rules/auctions/auctionTime';
import { judgeBid } from '@kwian/core/rules/auctions/bidding';
import { bidSeq } from '@kwian/core/rules/auctions/ownBids';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import { getBiddingRights } from '../members/profile/standing';
import type { QueryContext } from '../platform/context';
import { acceptBid } from './acceptBid';
import { advanceAuction } from './advance';
import { earlierVerdict, type BidAttempt } from './attempts';
import type { AuctionContext } from './context';
import { currentRow, floorOf } from './floor';
import { bidBySeq, type BidRow } from './queries/bidRows';
import { timingOf } from './queries/reading';

function raisedBid(
  { store }: QueryContext,
  { auctionId, buyerId, request }: BidAttempt,
): BidRow | null | undefined {
  if (request.replacesBidId === undefined) return undefined;
  const seq = bidSeq(auctionId, request.replacesBidId);
  const bid = seq === undefined ? undefined : bidBySeq(store, auctionId, seq);
  return bid?.buyerId === buyerId && bid.endedAs === null ? bid : null;
}

/** Returns a refusal rather than throwing it, as other bids share the transaction. */
export function decideBid(
  context: AuctionContext,
  attempt: BidAttempt,
): Bid | Refusal {
  const stored = currentRow(context, attempt.auctionId);
  if (!stored) return commonRefusals.not_found();

  // Not waiting for the job makes "Auction closed" final, even if the clock then steps back.
  const nowMs = context.clock.now();
  const row = advanceAuction(context, stored, nowMs);
  const settled =
    earlierVerdict(context, row, attempt) ??
    getBiddingRights(context, attempt.buyerId, row.commodity).refusal ??
    timingRefusal(timingOf(row), nowMs);
  if (settled) return settled;

  const raises = raisedBid(context, attempt);
  const { terms, book } = floorOf(context, row);
  const verdict = judgeBid(terms, book, {
    priceTHB: attempt.request.priceTHB,
    qtyKg: tonnesToKg(attempt.request.qtyT),
    raises,
  });
  return verdict instanceof Refusal
    ? verdict
    : acceptBid(context, row, attempt, raises ?? undefined, nowMs);
}
