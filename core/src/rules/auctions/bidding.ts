import type { OutbidRule } from '../../contract/auctions/saleTerms';
import type { Refusal } from '../../contract/common/refusal';
import { auctionRefusals } from '../../contract/refusals/auctions';
import type { LotUnits } from '../../format/prices';
import { kgToTonnes } from '../common/money';
import type { RankedBid } from './allocation';
import type { Book } from './book';

/** The units are those of the refusals' messages. */
export interface BiddingTerms extends LotUnits {
  readonly minBidKg: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
  readonly outbidRule: OutbidRule;
}

interface Proposal {
  readonly priceTHB: number;
  readonly qtyKg: number;
  /** The bid to raise; null when the buyer named one that is not a standing bid of theirs. */
  readonly raises?: RankedBid | null;
}

/** The tonnes that a bid can have without taking any from another. */
const getFreeKg = (book: Book, raises: RankedBid | undefined): number =>
  book.freeKg + book.fillKg(raises);

/** The lowest price at which a bid may displace another. */
export function getEntryPrice(terms: BiddingTerms, book: Book): number {
  const priceToBeat =
    terms.outbidRule === 'lowest' ? book.margin?.priceTHB : book.highBidTHB;
  return priceToBeat ? priceToBeat + terms.tickTHB : terms.minPriceTHB;
}

/** Refuses a bid or a maximum that is outside the lot's own limits. */
function checkLotLimits(
  terms: BiddingTerms,
  book: Book,
  { priceTHB, qtyKg }: Proposal,
): Refusal | undefined {
  if (qtyKg < terms.minBidKg || qtyKg > book.volumeKg) {
    return auctionRefusals.quantity_out_of_range(
      kgToTonnes(terms.minBidKg),
      kgToTonnes(book.volumeKg),
      terms.weightBasis,
    );
  }
  if (priceTHB < terms.minPriceTHB) {
    return auctionRefusals.below_minimum(terms.minPriceTHB, terms);
  }
  return undefined;
}

function checkRaise(
  terms: BiddingTerms,
  book: Book,
  { priceTHB, qtyKg, raises }: Proposal,
): Refusal | undefined {
  if (raises && (priceTHB <= raises.priceTHB || qtyKg < book.fillKg(raises))) {
    return auctionRefusals.invalid_raise(
      {
        priceTHB: raises.priceTHB,
        winningT: kgToTonnes(book.fillKg(raises)),
      },
      terms,
    );
  }
  return undefined;
}

/**
 * The kilograms that a bid would win, or why it is refused. The buyer's standing
 * (`biddingRefusal`) and the time (`timingRefusal`) are checked first, in that order.
 */
export function judgeBid(
  terms: BiddingTerms,
  book: Book,
  { priceTHB, qtyKg, raises }: Proposal,
): number | Refusal {
  const refusal = checkLotLimits(terms, book, { priceTHB, qtyKg });
  if (refusal) return refusal;
  if (raises === null) return auctionRefusals.invalid_raise();
  const raiseRefusal = checkRaise(terms, book, { priceTHB, qtyKg, raises });
  if (raiseRefusal) return raiseRefusal;

  const availableKg = getFreeKg(book, raises);
  const neededTHB = getEntryPrice(terms, book);
  if (qtyKg <= availableKg) return qtyKg;
  // Under `lowest`, higher bids may keep a part of the lot.
  if (priceTHB >= neededTHB)
    return Math.min(qtyKg, book.getKgAvailableAt({ seq: Infinity, priceTHB }));
  const weakest = book.findWeakestWinner(raises);
  const displaces = weakest !== undefined && priceTHB > weakest.priceTHB;
  return displaces || availableKg === 0
    ? auctionRefusals.price_too_low(neededTHB, terms)
    : availableKg;
}

/** The price of the best bid that must give way for `qtyKg` to be filled. */
function findPriceToBeat(
  book: Book,
  qtyKg: number,
  raises: RankedBid | undefined,
): number {
  let spareKg = book.volumeKg - qtyKg;
  for (const { bid, filledKg } of book.fills()) {
    if (bid.seq !== raises?.seq) spareKg -= filledKg;
    if (spareKg < 0) return bid.priceTHB;
  }
  return 0;
}

/** The lowest price at which a bid wins the whole of `qtyKg`. */
export function lowestPriceToWin(
  terms: BiddingTerms,
  book: Book,
  qtyKg: number,
  raises?: RankedBid,
): number {
  const lowestValidTHB = raises ? raises.priceTHB + 1 : terms.minPriceTHB;
  if (qtyKg <= getFreeKg(book, raises)) return lowestValidTHB;
  return Math.max(
    lowestValidTHB,
    getEntryPrice(terms, book),
    findPriceToBeat(book, qtyKg, raises) + 1,
  );
}

interface AutoBidProposal {
  readonly maxPriceTHB: number;
  readonly qtyKg: number;
  /** The buyer's standing bids in the lot. */
  readonly standingBids: readonly RankedBid[];
}

/** Why a maximum is refused, if it is. The buyer's standing and the time are checked first. */
export function judgeAutoBid(
  terms: BiddingTerms,
  book: Book,
  { maxPriceTHB, qtyKg, standingBids }: AutoBidProposal,
): Refusal | undefined {
  const [standing] = standingBids;
  const proposal = { priceTHB: maxPriceTHB, qtyKg, raises: standing };
  const refusal =
    checkLotLimits(terms, book, proposal) ??
    (standingBids.length > 1
      ? auctionRefusals.several_bids()
      : checkRaise(terms, book, proposal));
  if (refusal) return refusal;
  const neededTHB = getEntryPrice(terms, book);
  return getFreeKg(book, standing) === 0 && maxPriceTHB < neededTHB
    ? auctionRefusals.price_too_low(neededTHB, terms)
    : undefined;
}
