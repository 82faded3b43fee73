import { extension, timingRefusal } from '../auctionTime';
import type { CommandInputs } from './commands';
import {
  chainTransitions,
  keepState,
  type PlacedBid,
  type Transition,
} from './events';
import { resolveAutoBids } from './resolveAutoBids';
import {
  replaceStandingBids,
  type LiveAuctionState,
  type NewBid,
} from './state';

/** Places an accepted manual bid, if any, with the automatic bids that now move. */
export function placeBids(
  state: LiveAuctionState,
  { nowMs, canBid }: CommandInputs,
  manualBid?: NewBid,
): Transition {
  if (timingRefusal(state, nowMs)) return keepState(state);
  const newBids = resolveAutoBids(state, canBid, manualBid);
  if (manualBid) newBids.push(manualBid);
  if (newBids.length === 0) return keepState(state);

  const createdAt = Math.max(nowMs, state.lastBidAt);
  const bids = newBids.map<PlacedBid>((bid, index) => ({
    seq: state.seq + 1 + index,
    priceTHB: bid.priceTHB,
    qtyKg: bid.qtyKg,
    buyerId: bid.buyerId,
    replacesSeq: bid.replaces?.seq ?? null,
    createdAt,
    isAutomatic: bid !== manualBid,
    idempotencyKey: bid.idempotencyKey ?? null,
  }));
  const replacedBids = newBids
    .map(bid => bid.replaces)
    .filter(bid => bid !== undefined);
  const { book, bidsByBuyer } = replaceStandingBids(state, replacedBids, bids);
  return chainTransitions(
    {
      state: {
        ...state,
        book,
        bidsByBuyer,
        seq: state.seq + bids.length,
        bidCount: state.bidCount + bids.length,
        lastBidAt: createdAt,
      },
      events: bids.map(bid => ({ type: 'bid_placed', bid })),
    },
    extendIfLate,
  );
}

function extendIfLate(state: LiveAuctionState): Transition {
  const extended = extension(state, state.lastBidAt);
  if (!extended) return keepState(state);
  const seq = state.seq + 1;
  return {
    state: { ...state, ...extended, seq },
    events: [{ type: 'extended', seq, ...extended }],
  };
}
