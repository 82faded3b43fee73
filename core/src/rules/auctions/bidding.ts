import type { Refusal } from '../../contract/common/refusal';
import { auctionRefusals } from '../../contract/refusals/auctions';
import type { WeightBasis } from '../../contract/symbols/definition';
import { kgToTonnes } from '../common/money';
import type { RankedBid } from './allocation';
import type { Book } from './book';

export interface BiddingTerms {
  readonly minBidKg: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
  /** Names the unit in refusals. */
  readonly weightBasis?: WeightBasis;
}

interface Proposal {
  readonly priceTHB: number;
  readonly qtyKg: number;
  /** The bid to raise; null when the buyer named one that is not a standing bid of theirs. */
  readonly raises?: RankedBid | null;
}

/** The tonnes that a bid can have without taking any from another. */
const freeKg = (book: Book, raises: RankedBid | undefined): number =>
  book.volumeKg - book.coveredKg + (raises ? book.fillKg(raises) : 0);

const displacingPriceTHB = (terms: BiddingTerms, book: Book): number =>
  book.highBidTHB === null
    ? terms.minPriceTHB
    : book.highBidTHB + terms.tickTHB;

/**
 * The kilograms that a bid would win, or why it is refused. The buyer's standing
 * (`biddingRefusal`) and the time (`timingRefusal`) are checked first, in that order.
 */
export function judgeBid(
  terms: BiddingTerms,
  book: Book,
  { priceTHB, qtyKg, raises }: Proposal,
): number | Refusal {
  if (qtyKg < terms.minBidKg || qtyKg > book.volumeKg) {
    return auctionRefusals.quantity_out_of_range(
      kgToTonnes(terms.minBidKg),
      kgToTonnes(book.volumeKg),
      terms.weightBasis,
    );
  }
  if (priceTHB < terms.minPriceTHB) {
    return auctionRefusals.below_minimum(terms.minPriceTHB, terms.weightBasis);
  }
  if (raises === null) return auctionRefusals.invalid_raise();
  if (raises && (priceTHB <= raises.priceTHB || qtyKg < book.fillKg(raises))) {
    return auctionRefusals.invalid_raise(
      {
        priceTHB: raises.priceTHB,
        winningT: kgToTonnes(book.fillKg(raises)),
      },
      terms.weightBasis,
    );
  }

  const availableKg = freeKg(book, raises);
  const neededTHB = displacingPriceTHB(terms, book);
  if (qtyKg <= availableKg || priceTHB >= neededTHB) return qtyKg;
  const weakest = book.weakestBesides(raises);
  const displaces = weakest !== undefined && priceTHB > weakest.priceTHB;
  return displaces || availableKg === 0
    ? auctionRefusals.price_too_low(neededTHB, terms.weightBasis)
    : availableKg;
}

/** The lowest price at which a bid wins the whole of `qtyKg`. */
export function lowestPriceToWin(
  terms: BiddingTerms,
  book: Book,
  qtyKg: number,
  raises?: RankedBid,
): number {
  if (qtyKg > freeKg(book, raises)) return displacingPriceTHB(terms, book);
  return raises ? raises.priceTHB + 1 : terms.minPriceTHB;
}
