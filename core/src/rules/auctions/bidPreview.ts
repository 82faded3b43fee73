import type { AuctionDetail } from '../../contract/auctions/auctions';
import type { Bid, BidRequest } from '../../contract/auctions/bids';
import { Refusal } from '../../contract/common/refusal';
import {
  kgToTonnes,
  satangToBaht,
  tonnesToKg,
  totalTHB,
} from '../common/money';
import { allocate, byRank, valueSatang, type RankedBid } from './allocation';
import { judgeBid, lowestPriceToWin, type BiddingTerms } from './bidding';
import { toBook, toRanked } from './liveAuction';
import { isStanding } from './ownBids';

export const SECOND_LOOK_PERCENT = 20;

export interface BidPreview {
  /** What the server would say to this price and quantity, as the book stands. */
  refusal?: Refusal;
  winsT: number;
  /** The whole quantity at this price. */
  totalTHB: number;
  /** This bid and the buyer's other standing ones, if every rival were withdrawn. */
  mostOwedTHB: number;
  goingPriceTHB: number;
  farAboveGoing: boolean;
}

export const getTerms = (auction: AuctionDetail): BiddingTerms => ({
  minBidKg: tonnesToKg(auction.minBidT),
  minPriceTHB: auction.minPriceTHB,
  tickTHB: auction.tickTHB,
  outbidRule: auction.outbidRule,
  commodity: auction.symbol.commodity,
  weightBasis: auction.symbol.weightBasis,
});

function raisedBid(
  auction: AuctionDetail,
  replacesBidId: string | undefined,
): RankedBid | null | undefined {
  if (replacesBidId === undefined) return undefined;
  const bid = auction.myBids.find(({ id }) => id === replacesBidId);
  return bid && isStanding(bid) ? toRanked(bid) : null;
}

/** The high bid, or the minimum before there is one. */
export const goingPrice = (auction: AuctionDetail): number =>
  auction.highBidTHB ?? auction.minPriceTHB;

export function previewBid(
  auction: AuctionDetail,
  { priceTHB, qtyT, replacesBidId }: BidRequest,
): BidPreview {
  const book = toBook(auction);
  const bid = { seq: auction.seq + 1, priceTHB, qtyKg: tonnesToKg(qtyT) };
  const raises = raisedBid(auction, replacesBidId);
  const verdict = judgeBid(getTerms(auction), book, { ...bid, raises });
  const others = auction.myBids
    .filter(other => isStanding(other) && other.id !== replacesBidId)
    .map(toRanked);
  const goingPriceTHB = goingPrice(auction);
  return {
    ...(verdict instanceof Refusal
      ? { refusal: verdict, winsT: 0 }
      : { winsT: kgToTonnes(verdict) }),
    totalTHB: totalTHB(qtyT, priceTHB),
    mostOwedTHB: satangToBaht(
      valueSatang(allocate([...others, bid], book.volumeKg)),
    ),
    goingPriceTHB,
    farAboveGoing: priceTHB * 100 > goingPriceTHB * (100 + SECOND_LOOK_PERCENT),
  };
}

/** The lowest price at which the reader wins the whole of `qtyT`. */
export const lowestWinningPrice = (
  auction: AuctionDetail,
  qtyT: number,
  replacesBidId?: string,
): number =>
  lowestPriceToWin(
    getTerms(auction),
    toBook(auction),
    tonnesToKg(qtyT),
    raisedBid(auction, replacesBidId) ?? undefined,
  );

/** The bid that the app raises by default: the reader's weakest, which is outbid first. */
export const bidToRaise = (auction: AuctionDetail): Bid | undefined =>
  auction.myBids.filter(isStanding).sort(byRank).pop();

/** What the bid box opens at: the whole lot or the raised bid's quantity, at the lowest price that wins it. */
export function suggestBid(auction: AuctionDetail, raised?: Bid): BidRequest {
  const qtyT = raised?.qtyT ?? auction.volumeT;
  return {
    priceTHB: lowestWinningPrice(auction, qtyT, raised?.id),
    qtyT,
    replacesBidId: raised?.id,
  };
}
