import type { Bid } from '@kwian/core/contract/bids';
import { commonRefusals, Refusal } from '@kwian/core/contract/refusal';
import { timingRefusal } from '@kwian/core/rules/auctionTime';
import { judgeBid } from '@kwian/core/rules/bidding';
import { tonnesToKg } from '@kwian/core/rules/money';
import { bidSeq } from '@kwian/core/rules/ownBids';
import { biddingRefusal } from '@kwian/core/rules/verification';
import { buyerStanding } from '../profile/standing';
import type { Market } from '../market';
import { acceptBid } from './acceptBid';
import { advanceAuction } from './advance';
import { earlierVerdict, type BidAttempt } from './attempts';
import { bidBySeq, type BidRow } from './bidRows';
import { currentRow, floorOf } from './floor';
import { timingOf } from './reading';

function raisedBid(
  { store }: Market,
  { auctionId, buyerId, request }: BidAttempt,
): BidRow | null | undefined {
  if (request.replacesBidId === undefined) return undefined;
  const seq = bidSeq(auctionId, request.replacesBidId);
  const bid = seq === undefined ? undefined : bidBySeq(store, auctionId, seq);
  return bid?.buyerId === buyerId && bid.endedAs === null ? bid : null;
}

/** Returns a refusal rather than throwing it, as other bids share the transaction. */
export function decideBid(market: Market, attempt: BidAttempt): Bid | Refusal {
  const stored = currentRow(market, attempt.auctionId);
  if (!stored) return commonRefusals.not_found();

  // Not waiting for the job makes "Auction closed" final, even if the clock then steps back.
  const nowMs = market.clock.now();
  const row = advanceAuction(market, stored, nowMs);
  const settled =
    earlierVerdict(market, row, attempt) ??
    biddingRefusal(buyerStanding(market, attempt.buyerId), row.commodity) ??
    timingRefusal(timingOf(row), nowMs);
  if (settled) return settled;

  const raises = raisedBid(market, attempt);
  const { terms, book } = floorOf(market, row);
  const verdict = judgeBid(terms, book, {
    priceTHB: attempt.request.priceTHB,
    qtyKg: tonnesToKg(attempt.request.qtyT),
    raises,
  });
  return verdict instanceof Refusal
    ? verdict
    : acceptBid(market, row, attempt, raises ?? undefined, nowMs);
}
