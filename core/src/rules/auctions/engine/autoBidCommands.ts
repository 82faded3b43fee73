import type { AutoBidEndCause } from '../../../contract/auctions/autoBids';
import type { Refusal } from '../../../contract/common/refusal';
import { timingRefusal } from '../auctionTime';
import { judgeAutoBid } from '../bidding';
import type { CommandInputs, SetAutoBidCommand } from './commands';
import { chainTransitions, keepState, type Transition } from './events';
import { placeBids } from './placeBids';
import { addPositionEvents } from './positionEvents';
import {
  getStandingBids,
  type ActiveAutoBid,
  type LiveAuctionState,
} from './state';

export function endAutoBids(
  state: LiveAuctionState,
  buyerIds: Iterable<string>,
  cause: AutoBidEndCause,
): Transition {
  const ownerIds = [...buyerIds].filter(buyerId => state.autoBids.has(buyerId));
  if (ownerIds.length === 0) return keepState(state);
  const autoBids = new Map(state.autoBids);
  for (const buyerId of ownerIds) autoBids.delete(buyerId);
  return {
    state: { ...state, autoBids },
    events: ownerIds.map(buyerId => ({
      type: 'auto_bid_ended',
      buyerId,
      cause,
    })),
  };
}

export function setAutoBid(
  state: LiveAuctionState,
  { buyerId, maxPriceTHB, qtyKg }: SetAutoBidCommand,
  inputs: CommandInputs,
): Transition | Refusal {
  const isAnnounced =
    state.status === 'scheduled' && inputs.nowMs < state.endsAt;
  const refusal =
    (isAnnounced ? undefined : timingRefusal(state, inputs.nowMs)) ??
    judgeAutoBid(state.terms, state.book, {
      maxPriceTHB,
      qtyKg,
      standingBids: getStandingBids(state, buyerId),
    });
  if (refusal) return refusal;

  const setOrders = [...state.autoBids.values()].map(other => other.setOrder);
  const autoBid: ActiveAutoBid = {
    buyerId,
    maxPriceTHB,
    qtyKg,
    setOrder: Math.max(0, ...setOrders) + 1,
    setAt: inputs.nowMs,
    isPassReported: false,
  };
  const autoBids = new Map(state.autoBids).set(buyerId, autoBid);
  const transition = chainTransitions(
    {
      state: { ...state, autoBids },
      events: [{ type: 'auto_bid_set', autoBid }],
    },
    next => placeBids(next, inputs),
  );
  return addPositionEvents(state, transition, { exceptBuyerId: buyerId });
}
