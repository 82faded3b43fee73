import { getEntryPrice } from '../bidding';
import { chainTransitions, keepState, type Transition } from './events';
import {
  getWinningKg,
  type ActiveAutoBid,
  type LiveAuctionState,
} from './state';

/** True if the automatic bid lacks tonnes that only a higher maximum would get. */
export function isMaximumPassed(
  state: LiveAuctionState,
  autoBid: ActiveAutoBid,
): boolean {
  const winningKg = getWinningKg(state, autoBid.buyerId);
  if (winningKg >= autoBid.qtyKg) return false;
  const rank = { seq: state.seq + 1, priceTHB: autoBid.maxPriceTHB };
  return (
    autoBid.maxPriceTHB < getEntryPrice(state.terms, state.book) ||
    state.book.getKgAvailableAt(rank) < autoBid.qtyKg
  );
}

/** The buyers whose tonnes may differ between `before` and `after`. */
function findAffectedBuyers(
  before: LiveAuctionState,
  after: Transition,
): Set<string> {
  const { state, events } = after;
  const buyerIds = new Set(
    before.status === 'scheduled' ? state.autoBids.keys() : [],
  );
  for (const bid of state.book.getBidsBetweenMargins(before.book))
    buyerIds.add(bid.buyerId);
  for (const event of events) {
    if (event.type === 'bid_placed') buyerIds.add(event.bid.buyerId);
  }
  return buyerIds;
}

function reportMaximumPassed(
  state: LiveAuctionState,
  autoBid: ActiveAutoBid,
): Transition {
  const { buyerId } = autoBid;
  const autoBids = new Map(state.autoBids).set(buyerId, {
    ...autoBid,
    isPassReported: true,
  });
  return {
    state: { ...state, autoBids },
    events: [{ type: 'maximum_passed', buyerId }],
  };
}

interface ReportOptions {
  /** The buyer whom the command is about, who learns its outcome in another way. */
  readonly exceptBuyerId?: string;
  /** Only a withdrawal or a void gives tonnes back; other gains are a buyer's own doing. */
  readonly reportsGains?: boolean;
}

/** Adds at most one event for each buyer who ends a command with other tonnes than before it. */
export function addPositionEvents(
  before: LiveAuctionState,
  after: Transition,
  { exceptBuyerId, reportsGains }: ReportOptions = {},
): Transition {
  function reportBuyer(state: LiveAuctionState, buyerId: string): Transition {
    const gainKg = getWinningKg(state, buyerId) - getWinningKg(before, buyerId);
    const autoBid = state.autoBids.get(buyerId);
    const hasJustOpened = before.status !== state.status;
    if (
      autoBid &&
      !autoBid.isPassReported &&
      (gainKg < 0 || hasJustOpened) &&
      isMaximumPassed(state, autoBid)
    ) {
      return reportMaximumPassed(state, autoBid);
    }
    if (gainKg < 0) return { state, events: [{ type: 'outbid', buyerId }] };
    return gainKg > 0 && reportsGains
      ? { state, events: [{ type: 'winning_again', buyerId }] }
      : keepState(state);
  }

  let transition = after;
  for (const buyerId of findAffectedBuyers(before, after)) {
    if (buyerId === exceptBuyerId) continue;
    transition = chainTransitions(transition, state =>
      reportBuyer(state, buyerId),
    );
  }
  return transition;
}
