import { Refusal } from '../../../contract/common/refusal';
import { auctionRefusals } from '../../../contract/refusals/auctions';
import {
  isFinished,
  MIN_LEFT_AFTER_VOID_MS,
  statusDue,
  timingRefusal,
} from '../auctionTime';
import { judgeBid } from '../bidding';
import { endAutoBids } from './autoBidCommands';
import type { BidCommand, CommandInputs, VoidCommand } from './commands';
import { chainTransitions, keepState, type Transition } from './events';
import { placeBids } from './placeBids';
import { addPositionEvents } from './positionEvents';
import {
  getStandingBids,
  replaceStandingBids,
  type LiveAuctionState,
} from './state';

export function placeManualBid(
  state: LiveAuctionState,
  { buyerId, priceTHB, qtyKg, replacesSeq, idempotencyKey }: BidCommand,
  inputs: CommandInputs,
): Transition | Refusal {
  const raises =
    replacesSeq === undefined
      ? undefined
      : (getStandingBids(state, buyerId).find(bid => bid.seq === replacesSeq) ??
        null);
  const verdict =
    timingRefusal(state, inputs.nowMs) ??
    judgeBid(state.terms, state.book, { priceTHB, qtyKg, raises });
  if (verdict instanceof Refusal) return verdict;

  const bid = {
    buyerId,
    priceTHB,
    qtyKg,
    replaces: raises ?? undefined,
    idempotencyKey,
  };
  const transition = chainTransitions(
    endAutoBids(state, [buyerId], 'manual_bid'),
    next => placeBids(next, inputs, bid),
  );
  return addPositionEvents(state, transition, { exceptBuyerId: buyerId });
}

/** For a suspension. A closed auction keeps the buyer's bids. */
export function withdrawBuyer(
  state: LiveAuctionState,
  buyerId: string,
  inputs: CommandInputs,
): Transition {
  if (isFinished(state.status)) return keepState(state);
  const ended = endAutoBids(state, [buyerId], 'suspended');
  const bids = getStandingBids(state, buyerId);
  if (bids.length === 0) return ended;

  const seq = state.seq + 1;
  const transition = chainTransitions(
    ended,
    next => ({
      state: { ...next, ...replaceStandingBids(next, bids, []), seq },
      events: [{ type: 'bids_withdrawn', seq, buyerId }],
    }),
    next => placeBids(next, inputs),
  );
  return addPositionEvents(state, transition, {
    exceptBuyerId: buyerId,
    reportsGains: true,
  });
}

export function voidBid(
  state: LiveAuctionState,
  { bid, restoredBid, reason }: VoidCommand,
  inputs: CommandInputs,
): Transition | Refusal {
  const { buyerId } = bid;
  if (isFinished(statusDue(state, inputs.nowMs)))
    return auctionRefusals.auction_closed();
  if (!getStandingBids(state, buyerId).some(({ seq }) => seq === bid.seq)) {
    return auctionRefusals.bid_not_standing();
  }

  const seq = state.seq + 1;
  // A held auction gets its time when it resumes.
  const endsAt =
    state.heldAt === null
      ? Math.max(state.endsAt, inputs.nowMs + MIN_LEFT_AFTER_VOID_MS)
      : state.endsAt;
  const transition = chainTransitions(
    {
      state: {
        ...state,
        ...replaceStandingBids(state, [bid], restoredBid ? [restoredBid] : []),
        seq,
        endsAt,
      },
      events: [
        { type: 'bid_voided', bid, restoredSeq: restoredBid?.seq ?? null },
        {
          type: 'incident',
          kind: 'voided',
          seq,
          endsAt,
          reason,
          voidedSeq: bid.seq,
        },
      ],
    },
    next => endAutoBids(next, [buyerId], 'voided'),
    next => placeBids(next, inputs),
  );
  return addPositionEvents(state, transition, {
    exceptBuyerId: buyerId,
    reportsGains: true,
  });
}
