import type { AuctionDetail } from '../src/contract/auctions/auctions';
import type { BiddingTerms } from '../src/rules/auctions/bidding';
import {
  getStandingBids,
  type StandingBid,
} from '../src/rules/auctions/engine/state';
import { kgToTonnes } from '../src/rules/common/money';
import { createState, playScript } from './auctionScript';

/** The bidding fields of an auction as buyer A reads it after `script`. */
export function getDetailAfter(
  script: string,
  terms: Partial<BiddingTerms> = {},
): AuctionDetail {
  const initialState = createState({}, terms);
  const state = script ? playScript(script, initialState).state : initialState;
  const { book } = state;
  const toBid = (bid: StandingBid) => ({
    ...bid,
    id: `bid-${bid.seq}`,
    state: 'active',
    qtyT: kgToTonnes(bid.qtyKg),
    filledT: kgToTonnes(book.fillKg(bid)),
  });
  const ladder = ['A', 'B', 'C', 'D']
    .flatMap(buyerId => getStandingBids(state, buyerId))
    .map(toBid);
  return {
    ...state.terms,
    symbol: {
      commodity: terms.commodity ?? 'rice',
      weightBasis: terms.weightBasis,
    },
    seq: state.seq,
    volumeT: kgToTonnes(book.volumeKg),
    minBidT: kgToTonnes(state.terms.minBidKg),
    highBidTHB: book.highBidTHB,
    lowestWinningTHB: book.margin?.priceTHB ?? null,
    book: book.fills().map(({ bid }) => toBid(bid)),
    ladder,
    bidCount: ladder.length,
    lastClearingPrice: null,
    myBids: getStandingBids(state, 'A').map(toBid),
    myAutoBid: null,
  } as unknown as AuctionDetail;
}

export const withAutoBid = (
  auction: AuctionDetail,
  qtyT: number,
  maxPriceTHB: number,
  state: 'active' | 'passed' = 'active',
): AuctionDetail => ({
  ...auction,
  myAutoBid: { qtyT, maxPriceTHB, state, endCause: null, setAt: '' },
});
