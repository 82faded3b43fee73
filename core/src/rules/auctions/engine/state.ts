import type { Position } from '../../../contract/auctions/bids';
import { totalSatang } from '../../common/money';
import {
  allocateRanked,
  byRank,
  fillKg,
  valueSatang,
  type Fill,
  type RankedBid,
} from '../allocation';
import type { AuctionTiming } from '../auctionTime';
import type { BiddingTerms } from '../bidding';
import type { Book } from '../book';
import { toPosition } from '../ownBids';

export interface StandingBid extends RankedBid {
  readonly buyerId: string;
}

/** A bid that has no `seq` yet. */
export interface NewBid extends Omit<StandingBid, 'seq'> {
  readonly replaces: StandingBid | undefined;
  readonly idempotencyKey?: string;
}

export interface ActiveAutoBid {
  readonly buyerId: string;
  readonly maxPriceTHB: number;
  readonly qtyKg: number;
  /** Rises with each automatic bid that is set in the lot, and breaks ties between maximums. */
  readonly setOrder: number;
  readonly setAt: number;
  /** The owner has had the one alert that this maximum is passed. */
  readonly isPassReported: boolean;
}

/** Everything that deciding a command needs. Times are milliseconds since the epoch. */
export interface LiveAuctionState extends AuctionTiming {
  readonly terms: BiddingTerms;
  /** The number of the latest public event. Setting a maximum is private, and takes none. */
  readonly seq: number;
  readonly bidCount: number;
  /** No bid is dated before this, even if the clock steps back. */
  readonly lastBidAt: number;
  readonly book: Book<StandingBid>;
  /** The standing bids of each buyer who has ever bid, best first. */
  readonly bidsByBuyer: ReadonlyMap<string, readonly StandingBid[]>;
  readonly autoBids: ReadonlyMap<string, ActiveAutoBid>;
}

export const getStandingBids = (
  state: LiveAuctionState,
  buyerId: string,
): readonly StandingBid[] => state.bidsByBuyer.get(buyerId) ?? [];

export function getWinningKg(state: LiveAuctionState, buyerId: string): number {
  const { margin } = state.book;
  let winningKg = 0;
  for (const bid of getStandingBids(state, buyerId)) {
    const filledKg = fillKg(bid, margin);
    if (filledKg === 0) break;
    winningKg += filledKg;
  }
  return winningKg;
}

/** What the buyer would get if every rival were withdrawn. */
const allocateAlone = (state: LiveAuctionState, buyerId: string): Fill[] =>
  allocateRanked(getStandingBids(state, buyerId), state.book.volumeKg);

export function getPosition(
  state: LiveAuctionState,
  buyerId: string,
): Position | null {
  const { book } = state;
  const fills = allocateAlone(state, buyerId).map(({ bid }) => ({
    bid,
    filledKg: book.fillKg(bid),
  }));
  return fills.length > 0 ? toPosition(fills, book.volumeKg) : null;
}

/** The most that the buyer's standing bids can cost, outbid ones included. */
export const getBidExposureSatang = (
  state: LiveAuctionState,
  buyerId: string,
): number => valueSatang(allocateAlone(state, buyerId));

/** As `getBidExposureSatang`, counting an automatic bid at its maximum. */
export function getExposureSatang(
  state: LiveAuctionState,
  buyerId: string,
): number {
  const autoBid = state.autoBids.get(buyerId);
  // An automatic bid replaces the standing bid, so the two never add up.
  return Math.max(
    getBidExposureSatang(state, buyerId),
    autoBid ? totalSatang(autoBid.qtyKg, autoBid.maxPriceTHB) : 0,
  );
}

/** Everyone who has bid in the lot, or has an active automatic bid on it. */
export const getParticipantIds = (state: LiveAuctionState): Set<string> =>
  new Set([...state.bidsByBuyer.keys(), ...state.autoBids.keys()]);

export function replaceStandingBids(
  state: LiveAuctionState,
  removed: readonly StandingBid[],
  added: readonly StandingBid[],
): Pick<LiveAuctionState, 'book' | 'bidsByBuyer'> {
  const bidsByBuyer = new Map(state.bidsByBuyer);
  for (const { buyerId, seq } of removed) {
    const ownBids = bidsByBuyer.get(buyerId) ?? [];
    bidsByBuyer.set(
      buyerId,
      ownBids.filter(own => own.seq !== seq),
    );
  }
  for (const bid of added) {
    const ownBids = [...(bidsByBuyer.get(bid.buyerId) ?? [])];
    const index = ownBids.findIndex(own => byRank(bid, own) < 0);
    ownBids.splice(index < 0 ? ownBids.length : index, 0, bid);
    bidsByBuyer.set(bid.buyerId, ownBids);
  }
  return { book: state.book.replaceBids(removed, added), bidsByBuyer };
}
