import assert from 'node:assert';
import type { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import { commonRefusals, Refusal } from '@kwian/core/contract/common/refusal';
import type { RouteOutput } from '@kwian/core/contract/common/route';
import { bidId, bidSeq } from '@kwian/core/rules/auctions/ownBids';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import {
  abandonKey,
  checkNotAbandoned,
  type RequestKey,
} from './abandonedKeys';
import { logAttempt } from './attemptLog';
import type { AuctionContext, AuctionQueryContext } from './context';
import { enqueueRequest } from './enqueueRequest';
import { bidByKey, toBid, type BidRow } from './queries/bidRows';
import { getCurrentRow } from './queries/reading';

export interface BidSubmission extends RequestKey {
  readonly request: BidRequest;
}

function findBidByKey(
  { store, engine }: AuctionQueryContext,
  { auctionId, buyerId, idempotencyKey }: RequestKey,
): BidRow | undefined {
  if (idempotencyKey === undefined) return undefined;
  // `bids` has no index on the key, so a new key must not cause a scan.
  const isNewKey =
    engine.findLoaded(auctionId)?.seenKeys.has(idempotencyKey) === false;
  return isNewKey
    ? undefined
    : bidByKey(store, auctionId, buyerId, idempotencyKey);
}

function replayBid(
  context: AuctionContext,
  { auctionId, request }: BidSubmission,
  bid: BidRow,
): Bid | Refusal {
  const raisedId = bid.replacesSeq
    ? bidId(auctionId, bid.replacesSeq)
    : undefined;
  const isSameRequest =
    bid.priceTHB === request.priceTHB &&
    bid.qtyKg === tonnesToKg(request.qtyT) &&
    raisedId === request.replacesBidId;
  if (!isSameRequest) return commonRefusals.idempotency_key_reused();
  context.engine.execute(auctionId, { type: 'advance' });
  return toBid(context.store, getCurrentRow(context, auctionId), bid);
}

/** Requires an open transaction. */
export function decideBid(
  context: AuctionContext,
  submission: BidSubmission,
): Bid | Refusal {
  const { auctionId, buyerId, idempotencyKey, request } = submission;
  const earlierBid = findBidByKey(context, submission);
  if (earlierBid) return replayBid(context, submission, earlierBid);

  const { priceTHB, qtyT, replacesBidId } = request;
  const outcome =
    checkNotAbandoned(context.store, submission) ??
    context.engine.execute(auctionId, {
      type: 'bid',
      buyerId,
      priceTHB,
      qtyKg: tonnesToKg(qtyT),
      // No bid has seq 0, so the id of another auction's bid is refused as an invalid raise.
      replacesSeq:
        replacesBidId === undefined
          ? undefined
          : (bidSeq(auctionId, replacesBidId) ?? 0),
      idempotencyKey,
    });
  if (outcome instanceof Refusal) return outcome;

  const { row, bidderCodes } = outcome.auction;
  // The manual bid is numbered after the automatic ones that it sets off.
  const bid = outcome.events.findLast(
    event => event.type === 'bid_placed',
  )?.bid;
  const bidderCode = bidderCodes.get(buyerId);
  assert(bid && bidderCode, 'An accepted bid has an event and a bidder code');
  return toBid(context.store, row, {
    bidderCode,
    endedAs: null,
    isVoided: 0,
    ...bid,
  });
}

export async function placeBid(
  context: AuctionContext,
  submission: BidSubmission,
): Promise<Bid> {
  const verdict = await enqueueRequest(context, () =>
    decideBid(context, submission),
  );
  if (!(verdict instanceof Refusal)) return verdict;
  const { request, ...key } = submission;
  logAttempt(context, {
    ...key,
    kind: 'bid',
    priceTHB: request.priceTHB,
    qtyT: request.qtyT,
    code: verdict.code,
  });
  throw verdict;
}

/** The bid that a key made. If there is none, the key can never make one. */
export function resolveBid(
  context: AuctionContext,
  key: RequestKey,
): RouteOutput<typeof auctionRoutes.resolveBid> {
  const row = getCurrentRow(context, key.auctionId);
  const bid = findBidByKey(context, key);
  if (bid) return { bid: toBid(context.store, row, bid) };
  abandonKey(context.store, row, key);
  return { bid: null, refusal: context.attemptLog.findRefusal(key) };
}
