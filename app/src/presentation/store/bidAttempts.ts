import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import {
  autoBidRoutes,
  type AutoBid,
  type AutoBidRequest,
} from '@kwian/core/contract/auctions/autoBids';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import type { Api } from '../../domain/api';

export type BidCommand =
  | { kind: 'bid'; request: BidRequest }
  | { kind: 'auto_bid'; request: AutoBidRequest }
  | { kind: 'stop_auto_bid' };

/** What the buyer confirmed. Its key makes any number of deliveries one command. */
export type Attempt = BidCommand & {
  auctionId: string;
  idempotencyKey: string;
  symbol: SymbolSummary;
  /** Absent from a bid that the first release stored, as is `sentAt`. */
  lot?: LotFacts;
  sentAt?: string;
};

export interface AttemptOutcome {
  isApplied: boolean;
  bid?: Bid;
  autoBid?: AutoBid;
  /** `message` is present if the refusal itself arrived. */
  refusal?: { code: string; refusedAt?: string; message?: string };
}

export async function sendAttempt(
  api: Api,
  attempt: Attempt,
): Promise<AttemptOutcome> {
  const { auctionId, idempotencyKey } = attempt;
  const input = { params: { id: auctionId }, idempotencyKey };
  switch (attempt.kind) {
    case 'bid': {
      const bid = await api.call(auctionRoutes.bid, {
        ...input,
        body: attempt.request,
      });
      return { isApplied: true, bid };
    }
    case 'auto_bid': {
      const autoBid = await api.call(autoBidRoutes.setAutoBid, {
        ...input,
        body: attempt.request,
      });
      return { isApplied: true, autoBid };
    }
    case 'stop_auto_bid':
      await api.call(autoBidRoutes.stopAutoBid, input);
      return { isApplied: true };
  }
}

/** Asks whether an attempt was applied. If it was not, the server makes sure that it never is. */
export async function resolveAttempt(
  api: Api,
  { kind, auctionId, idempotencyKey }: Attempt,
): Promise<AttemptOutcome> {
  const input = { params: { id: auctionId }, body: { idempotencyKey } };
  if (kind === 'bid') {
    const { bid, refusal } = await api.call(auctionRoutes.resolveBid, input);
    return { isApplied: bid !== null, bid: bid ?? undefined, refusal };
  }
  const { isApplied, autoBid } = await api.call(
    autoBidRoutes.resolveAutoBid,
    input,
  );
  return { isApplied, autoBid: autoBid ?? undefined };
}
