import type { AuctionDetail } from '../../contract/auctions/auctions';
import type { BidRequest } from '../../contract/auctions/bids';
import { totalTHB } from '../common/money';
import { isStanding } from './ownBids';

const BID_WARNING_PERCENT = 1;
const BID_WARNING_TICKS = 5;
const MAXIMUM_WARNING_PERCENT = 10;
const JUMP_WARNING_PERCENT = 10;
const RETYPE_PERCENT = 20;

export type BidTerms = Pick<BidRequest, 'priceTHB' | 'qtyT'>;

/** A price that is high enough to be a typing error. */
export interface PriceWarning {
  /** The price that it was compared with. */
  readonly referenceTHB: number;
  /** What the whole quantity costs beyond `referenceTHB`. */
  readonly excessTHB: number;
  readonly needsRetyping: boolean;
  /** Present if the error may be a rival's: the bid that jumped from `referenceTHB`. */
  readonly jumpTHB?: number;
}

const exceedsBy = (
  percent: number,
  priceTHB: number,
  referenceTHB: number,
): boolean => priceTHB * 100 > referenceTHB * (100 + percent);

const toWarning = (
  { priceTHB, qtyT }: BidTerms,
  referenceTHB: number,
): PriceWarning => ({
  referenceTHB,
  excessTHB: totalTHB(qtyT, priceTHB - referenceTHB),
  needsRetyping: exceedsBy(RETYPE_PERCENT, priceTHB, referenceTHB),
});

/** A bid pays its own price, so a small excess over `neededTHB` is already a loss. */
export function getBidWarning(
  bid: BidTerms,
  { neededTHB, tickTHB }: { neededTHB: number; tickTHB: number },
): PriceWarning | undefined {
  const overTHB = bid.priceTHB - neededTHB;
  const isHigh =
    overTHB * 100 >= neededTHB * BID_WARNING_PERCENT &&
    overTHB >= tickTHB * BID_WARNING_TICKS;
  return isHigh || exceedsBy(RETYPE_PERCENT, bid.priceTHB, neededTHB)
    ? toWarning(bid, neededTHB)
    : undefined;
}

/** A maximum is meant to lie above the going price, so it gets a wider margin. */
export const getMaximumWarning = (
  maximum: BidTerms,
  goingTHB: number,
): PriceWarning | undefined =>
  exceedsBy(MAXIMUM_WARNING_PERCENT, maximum.priceTHB, goingTHB)
    ? toWarning(maximum, goingTHB)
    : undefined;

/** The highest price that needs no earlier bid to make it plausible. */
function getBasePrice(auction: AuctionDetail): number {
  const { ladder, myBids, bidCount } = auction;
  const isLadderTruncated = bidCount > ladder.length;
  return Math.max(
    auction.minPriceTHB,
    Math.round(auction.lastClearingPrice?.priceTHB ?? 0),
    isLadderTruncated ? Math.min(...ladder.map(bid => bid.priceTHB)) : 0,
    ...myBids.filter(isStanding).map(bid => bid.priceTHB),
  );
}

/** A rival's typing error becomes the price to beat, `neededTHB`, so a bid that follows it shows no excess. */
export function getJumpWarning(
  auction: AuctionDetail,
  bid: BidTerms,
  neededTHB: number,
): PriceWarning | undefined {
  const prices = [...auction.ladder, ...auction.book]
    .filter(({ isVoided }) => !isVoided)
    .map(({ priceTHB }) => priceTHB)
    .filter(priceTHB => priceTHB <= Math.min(neededTHB, bid.priceTHB))
    .sort((a, b) => a - b);
  let referenceTHB = getBasePrice(auction);
  for (const priceTHB of prices) {
    const isJump =
      exceedsBy(JUMP_WARNING_PERCENT, priceTHB, referenceTHB) &&
      priceTHB - referenceTHB >= auction.tickTHB * BID_WARNING_TICKS;
    if (isJump)
      return {
        ...toWarning(bid, referenceTHB),
        needsRetyping: false,
        jumpTHB: priceTHB,
      };
    referenceTHB = Math.max(referenceTHB, priceTHB);
  }
  return undefined;
}
