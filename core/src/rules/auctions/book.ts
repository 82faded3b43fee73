import { totalSatang } from '../common/money';
import {
  allocate,
  byRank,
  fillKg,
  type Fill,
  type Margin,
  type RankedBid,
} from './allocation';

interface Loss<B extends RankedBid> {
  readonly bid: B;
  readonly lostKg: number;
}

/**
 * The winning bids of one lot, kept up to date a bid at a time. It forgets a bid
 * that is outbid, as only a withdrawal brings one back: make a new book after one.
 */
export class Book<B extends RankedBid = RankedBid> {
  // Weakest first, so that a new high bid is appended. Only the first can be filled in part.
  private readonly winners: B[] = [];
  private askedKg = 0;
  private askedSatang = 0;

  constructor(
    readonly volumeKg: number,
    standing: readonly B[] = [],
  ) {
    for (const { bid } of allocate(standing, volumeKg).reverse()) this.add(bid);
  }

  get coveredKg(): number {
    return Math.min(this.askedKg, this.volumeKg);
  }

  get highBidTHB(): number | null {
    return this.winners[this.winners.length - 1]?.priceTHB ?? null;
  }

  get margin(): Margin | undefined {
    const weakest = this.winners[0];
    if (!weakest) return undefined;
    const filledKg = weakest.qtyKg - (this.askedKg - this.coveredKg);
    return { seq: weakest.seq, priceTHB: weakest.priceTHB, filledKg };
  }

  get proceedsSatang(): number {
    const weakest = this.winners[0];
    if (!weakest) return 0;
    return (
      this.askedSatang -
      totalSatang(weakest.qtyKg, weakest.priceTHB) +
      totalSatang(this.fillKg(weakest), weakest.priceTHB)
    );
  }

  /** Best first. */
  fills(): Fill<B>[] {
    return this.winners
      .map(bid => ({ bid, filledKg: this.fillKg(bid) }))
      .reverse();
  }

  fillKg(standing: RankedBid): number {
    return fillKg(standing, this.margin);
  }

  weakestBesides(ignored: RankedBid | undefined): B | undefined {
    return this.winners.find(bid => bid.seq !== ignored?.seq);
  }

  /** Takes in a bid that `judgeBid` accepted. Returns the tonnes that other bids lose to it. */
  enter(bid: B, raised?: RankedBid): Loss<B>[] {
    const before = this.margin;
    if (raised && fillKg(raised, before) > 0) this.remove(raised);
    this.add(bid);

    const losses: Loss<B>[] = [];
    for (let weakest = this.winners[0]; weakest; weakest = this.winners[0]) {
      if (weakest === bid) break;
      const keptKg = Math.max(0, this.fillKg(weakest));
      const lostKg = fillKg(weakest, before) - keptKg;
      if (lostKg > 0) losses.push({ bid: weakest, lostKg });
      if (keptKg > 0) break;
      this.remove(weakest);
    }
    return losses;
  }

  private add(bid: B): void {
    this.winners.splice(this.placeOf(bid), 0, bid);
    this.askedKg += bid.qtyKg;
    this.askedSatang += totalSatang(bid.qtyKg, bid.priceTHB);
  }

  private remove(bid: RankedBid): void {
    this.winners.splice(this.placeOf(bid), 1);
    this.askedKg -= bid.qtyKg;
    this.askedSatang -= totalSatang(bid.qtyKg, bid.priceTHB);
  }

  /** The number of winners weaker than `bid`. */
  private placeOf(bid: RankedBid): number {
    let [low, high] = [0, this.winners.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const other = this.winners[middle];
      if (other && byRank(bid, other) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
