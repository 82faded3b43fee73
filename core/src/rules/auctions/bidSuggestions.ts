import type { AuctionDetail } from '../../contract/auctions/auctions';
import type { AutoBidRequest } from '../../contract/auctions/autoBids';
import type { Bid, BidRequest } from '../../contract/auctions/bids';
import { kgToTonnes } from '../common/money';
import { byRank } from './allocation';
import { getActiveAutoBid, getNeededPrice, previewBid } from './bidPreview';
import { toBook, toRanked } from './liveAuction';
import { isStanding } from './ownBids';
import type { BidTerms } from './priceWarning';

/** The bid that the app raises by default: the reader's weakest, which is outbid first. */
export const findBidToRaise = (auction: AuctionDetail): Bid | undefined =>
  auction.myBids.filter(isStanding).sort(byRank).pop();

/** The tonnes that a further bid can take before it displaces one of the reader's own. */
export function getAddableT(auction: AuctionDetail): number {
  const weakest = auction.myBids
    .filter(bid => bid.filledT > 0)
    .map(toRanked)
    .sort(byRank)
    .pop();
  if (!weakest) return auction.volumeT;
  const book = toBook(auction);
  return kgToTonnes(book.getKgAvailableAt(weakest) - book.fillKg(weakest));
}

/** The raised bid's quantity, else the buyer's last for these goods, else the smallest bid. */
export const suggestQuantity = (
  auction: AuctionDetail,
  { raised, lastQtyT = 0 }: { raised?: Bid; lastQtyT?: number },
): number =>
  raised?.qtyT ??
  Math.max(auction.minBidT, Math.min(lastQtyT, getAddableT(auction)));

/** The cheapest bid that gets `qtyT`. Undefined if it would add nothing to the reader's tonnes. */
export function suggestBid(
  auction: AuctionDetail,
  qtyT: number,
  raised?: Bid,
): BidRequest | undefined {
  const request = {
    priceTHB: getNeededPrice(auction, qtyT, raised?.id),
    qtyT,
    replacesBidId: raised?.id,
  };
  const { refusal, before, after } = previewBid(auction, request);
  // A refused quantity keeps its price, so that submitting it names the fault.
  return refusal || after.winningT > before.winningT ? request : undefined;
}

/** An automatic bid as it stands, lifted to the needed price if it is passed, or else a new one from `draft`. */
export function suggestAutoBid(
  auction: AuctionDetail,
  draft: BidTerms,
): AutoBidRequest {
  const current = getActiveAutoBid(auction);
  if (current && current.state !== 'passed')
    return { maxPriceTHB: current.maxPriceTHB, qtyT: current.qtyT };

  const standing = findBidToRaise(auction);
  const qtyT = current?.qtyT ?? Math.max(draft.qtyT, standing?.filledT ?? 0);
  const previousTHB = current?.maxPriceTHB ?? standing?.priceTHB;
  return {
    maxPriceTHB: Math.max(
      draft.priceTHB,
      getNeededPrice(auction, qtyT, standing?.id),
      previousTHB === undefined ? 0 : previousTHB + auction.tickTHB,
    ),
    qtyT,
  };
}
