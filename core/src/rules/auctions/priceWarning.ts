import type { BidRequest } from '../../contract/auctions/bids';
import { totalTHB } from '../common/money';

const BID_WARNING_PERCENT = 1;
const BID_WARNING_TICKS = 5;
const MAXIMUM_WARNING_PERCENT = 10;
const RETYPE_PERCENT = 20;

export type BidTerms = Pick<BidRequest, 'priceTHB' | 'qtyT'>;

/** A price that is high enough to be a typing error. */
export interface PriceWarning {
  /** The price that it was compared with. */
  readonly referenceTHB: number;
  /** What the whole quantity costs beyond `referenceTHB`. */
  readonly excessTHB: number;
  readonly needsRetyping: boolean;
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
