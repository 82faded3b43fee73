import type { Auction, AuctionDetail } from '../../contract/auctions/auctions';
import type { AutoBid, AutoBidRequest } from '../../contract/auctions/autoBids';
import type { BidRequest, Position } from '../../contract/auctions/bids';
import { Refusal } from '../../contract/common/refusal';
import type { PriceUnit } from '../../format/prices';
import {
  kgToTonnes,
  satangToBaht,
  tonnesToKg,
  totalSatang,
  totalTHB,
} from '../common/money';
import { allocate, valueSatang, type Fill, type RankedBid } from './allocation';
import {
  getEntryPrice,
  judgeAutoBid,
  judgeBid,
  lowestPriceToWin,
  type BiddingTerms,
} from './bidding';
import type { Book } from './book';
import { toBook, toRanked } from './liveAuction';
import { isStanding } from './ownBids';
import {
  getBidWarning,
  getJumpWarning,
  getMaximumWarning,
  type PriceWarning,
} from './priceWarning';

/** Nobody wants to pay more on 49 t to gain 1. */
const SUFFICIENT_SHARE = 0.9;

export interface CommitmentPreview {
  /** What the server would say to this price and quantity, as the book stands. */
  refusal?: Refusal;
  warning?: PriceWarning;
  /** What the buyer would owe in this lot if every rival were withdrawn. */
  mostOwedTHB: number;
  /** How much more of the trading limit this takes. Negative if it frees some. */
  addedExposureTHB: number;
}

export type Holding = Pick<Position, 'winningT' | 'winningTHB'>;

export interface BidPreview extends CommitmentPreview {
  /** What this bid gets before any automatic bid answers it. */
  winsT: number;
  /** The whole quantity at this price. */
  totalTHB: number;
  before: Holding;
  after: Holding;
  /** The tonnes that it takes from the buyer's other bids. */
  displacedOwnT: number;
}

export const getTerms = (
  auction: AuctionDetail,
  priceUnit?: PriceUnit,
): BiddingTerms => ({
  minBidKg: tonnesToKg(auction.minBidT),
  minPriceTHB: auction.minPriceTHB,
  tickTHB: auction.tickTHB,
  outbidRule: auction.outbidRule,
  commodity: auction.symbol.commodity,
  weightBasis: auction.symbol.weightBasis,
  priceUnit,
});

export const getActiveAutoBid = ({
  myAutoBid,
}: Pick<Auction, 'myAutoBid'>): AutoBid | undefined =>
  myAutoBid && myAutoBid.state !== 'ended' ? myAutoBid : undefined;

/** The price to beat under the lot's outbid rule, or the minimum before there is one. */
const getGoingPrice = (auction: Auction): number =>
  (auction.outbidRule === 'lowest'
    ? auction.lowestWinningTHB
    : auction.highBidTHB) ?? auction.minPriceTHB;

function findRaisedBid(
  auction: AuctionDetail,
  replacesBidId: string | undefined,
): RankedBid | null | undefined {
  if (replacesBidId === undefined) return undefined;
  const bid = auction.myBids.find(({ id }) => id === replacesBidId);
  return bid && isStanding(bid) ? toRanked(bid) : null;
}

const getOwnBids = (auction: AuctionDetail): RankedBid[] =>
  auction.myBids.filter(isStanding).map(toRanked);

const getFills = (book: Book, bids: RankedBid[]): Fill[] =>
  bids.map(bid => ({ bid, filledKg: book.fillKg(bid) }));

const sumFilledKg = (fills: Fill[]): number =>
  fills.reduce((kg, fill) => kg + fill.filledKg, 0);

const toHolding = (fills: Fill[]): Holding => ({
  winningT: kgToTonnes(sumFilledKg(fills)),
  winningTHB: satangToBaht(valueSatang(fills)),
});

/** An automatic bid replaces the standing bid, so the two never add up. */
const getMostOwedSatang = (
  auction: Auction,
  bids: RankedBid[],
  autoBid?: AutoBidRequest,
): number =>
  Math.max(
    valueSatang(allocate(bids, tonnesToKg(auction.volumeT))),
    autoBid ? totalSatang(tonnesToKg(autoBid.qtyT), autoBid.maxPriceTHB) : 0,
  );

function previewExposure(
  auction: AuctionDetail,
  bids: RankedBid[],
  autoBid?: AutoBidRequest,
): Pick<CommitmentPreview, 'mostOwedTHB' | 'addedExposureTHB'> {
  const beforeSatang = getMostOwedSatang(
    auction,
    getOwnBids(auction),
    getActiveAutoBid(auction),
  );
  const afterSatang = getMostOwedSatang(auction, bids, autoBid);
  return {
    mostOwedTHB: satangToBaht(afterSatang),
    addedExposureTHB: satangToBaht(afterSatang - beforeSatang),
  };
}

/** The lowest price that gets `qtyT`, except for a last tenth that costs more than the entry price. */
export function getNeededPrice(
  auction: AuctionDetail,
  qtyT: number,
  replacesBidId?: string,
): number {
  const terms = getTerms(auction);
  const book = toBook(auction);
  const raises = findRaisedBid(auction, replacesBidId) ?? undefined;
  const getPrice = (share: number): number =>
    lowestPriceToWin(terms, book, Math.ceil(tonnesToKg(qtyT) * share), raises);
  return Math.min(
    getPrice(1),
    Math.max(getEntryPrice(terms, book), getPrice(SUFFICIENT_SHARE)),
  );
}

export function previewBid(
  auction: AuctionDetail,
  request: BidRequest,
  priceUnit?: PriceUnit,
): BidPreview {
  const { priceTHB, qtyT, replacesBidId } = request;
  const book = toBook(auction);
  const bid = { seq: auction.seq + 1, priceTHB, qtyKg: tonnesToKg(qtyT) };
  const raises = findRaisedBid(auction, replacesBidId);
  const verdict = judgeBid(getTerms(auction, priceUnit), book, {
    ...bid,
    raises,
  });
  const ownBids = getOwnBids(auction);
  const otherBids = ownBids.filter(({ seq }) => seq !== raises?.seq);
  const before = toHolding(getFills(book, ownBids));
  const amounts = {
    ...previewExposure(auction, [...otherBids, bid]),
    totalTHB: totalTHB(qtyT, priceTHB),
    before,
  };
  if (verdict instanceof Refusal)
    return {
      ...amounts,
      refusal: verdict,
      winsT: 0,
      after: before,
      displacedOwnT: 0,
    };

  // The app's book holds winners only, so an outbid bid is not there to be removed.
  const nextBook = book.replaceBids(
    raises && book.fillKg(raises) > 0 ? [raises] : [],
    [bid],
  );
  // A bid that is winning all of these tonnes needs no raise at all.
  const neededTHB =
    raises && book.fillKg(raises) >= bid.qtyKg
      ? raises.priceTHB
      : getNeededPrice(auction, qtyT, replacesBidId);
  return {
    ...amounts,
    warning:
      getBidWarning(request, {
        neededTHB,
        tickTHB: auction.tickTHB,
      }) ?? getJumpWarning(auction, request, neededTHB),
    winsT: kgToTonnes(verdict),
    after: toHolding(getFills(nextBook, [...otherBids, bid])),
    displacedOwnT: kgToTonnes(
      sumFilledKg(getFills(book, otherBids)) -
        sumFilledKg(getFills(nextBook, otherBids)),
    ),
  };
}

export function previewAutoBid(
  auction: AuctionDetail,
  request: AutoBidRequest,
  priceUnit?: PriceUnit,
): CommitmentPreview {
  const { maxPriceTHB, qtyT } = request;
  const standingBids = getOwnBids(auction);
  const refusal = judgeAutoBid(getTerms(auction, priceUnit), toBook(auction), {
    maxPriceTHB,
    qtyKg: tonnesToKg(qtyT),
    standingBids,
  });
  const maximum = { priceTHB: maxPriceTHB, qtyT };
  const goingTHB = getGoingPrice(auction);
  return {
    ...previewExposure(auction, standingBids, request),
    refusal,
    warning: refusal
      ? undefined
      : (getMaximumWarning(maximum, goingTHB) ??
        getJumpWarning(auction, maximum, goingTHB)),
  };
}
