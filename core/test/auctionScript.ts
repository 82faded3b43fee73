import { Refusal } from '../src/contract/common/refusal';
import { MINUTE_MS } from '../src/limits';
import { byRank } from '../src/rules/auctions/allocation';
import type { BiddingTerms } from '../src/rules/auctions/bidding';
import { Book } from '../src/rules/auctions/book';
import { applyCommand } from '../src/rules/auctions/engine/applyCommand';
import type { AuctionCommand } from '../src/rules/auctions/engine/commands';
import {
  getStandingBids,
  getWinningKg,
  type LiveAuctionState,
  type StandingBid,
} from '../src/rules/auctions/engine/state';
import { kgToTonnes, tonnesToKg } from '../src/rules/common/money';

export const ENDS_AT = 30 * MINUTE_MS;

/** A live lot of 50 t, from 15,000 by 100, that opened at time 0. */
export function createState(
  changes: Partial<LiveAuctionState> = {},
  terms: Partial<BiddingTerms> = {},
): LiveAuctionState {
  return {
    status: 'live',
    startsAt: 0,
    endsAt: ENDS_AT,
    extensions: 0,
    heldAt: null,
    seq: 1,
    bidCount: 0,
    lastBidAt: 0,
    terms: {
      minBidKg: 1000,
      minPriceTHB: 15_000,
      tickTHB: 100,
      outbidRule: 'highest',
      ...terms,
    },
    book: new Book(50_000),
    bidsByBuyer: new Map(),
    autoBids: new Map(),
    ...changes,
  };
}

export const applyAt = (
  state: LiveAuctionState,
  command: AuctionCommand,
  nowMs = 0,
) => applyCommand(state, command, { nowMs, canBid: () => true });

function parseStep(state: LiveAuctionState, step: string): AuctionCommand {
  const buyerId = step.charAt(0);
  const [qtyT, priceTHB] = (step.match(/[\d.]+/g) ?? []).map(Number);
  const qtyKg = tonnesToKg(qtyT);
  if (step === 'open') return { type: 'advance' };
  if (step.endsWith('suspended')) return { type: 'withdraw', buyerId };
  if (step.includes(' to '))
    return { type: 'set_auto_bid', buyerId, qtyKg, maxPriceTHB: priceTHB };
  const replacesSeq = step.includes('raises')
    ? (getStandingBids(state, buyerId)[0]?.seq ?? 0)
    : undefined;
  return { type: 'bid', buyerId, qtyKg, priceTHB, replacesSeq };
}

const NOTICE_VERBS = {
  outbid: 'keeps',
  maximum_passed: 'is passed with',
  winning_again: 'regains',
};

/** Applies steps such as "A 30 @ 15000", "A raises 30 @ 15200", "A 30 to 16000" and "A suspended". */
export function playScript(script: string, initialState = createState()) {
  let state = initialState;
  const messages: string[] = [];
  for (const step of script.split('; ')) {
    const result = applyAt(state, parseStep(state, step));
    if (result instanceof Refusal) {
      const neededTHB = result.reason.details?.neededTHB;
      messages.push(
        `${step.charAt(0)} ${neededTHB ? `needs ${neededTHB}` : result.code}`,
      );
      continue;
    }
    ({ state } = result);
    for (const event of result.events) {
      if (!(event.type in NOTICE_VERBS && 'buyerId' in event)) continue;
      const winningT = kgToTonnes(getWinningKg(state, event.buyerId));
      messages.push(`${event.buyerId} ${NOTICE_VERBS[event.type]} ${winningT}`);
    }
  }
  const { book } = state;
  const describeFill = (bid: StandingBid) =>
    `${bid.buyerId} ${kgToTonnes(book.fillKg(bid))}`;
  const standingBids = [...state.bidsByBuyer.values()].flat().sort(byRank);
  return {
    state,
    messages,
    /** The winners' tonnes, then each refusal and notice. */
    outcome: [
      book
        .fills()
        .map(({ bid }) => describeFill(bid))
        .join(', '),
      ...messages,
    ],
    /** Every standing bid, with its fill and price. */
    standing: standingBids
      .map(bid => `${describeFill(bid)} @ ${bid.priceTHB}`)
      .join(', '),
  };
}
