import { totalSatang } from '../common/money';
import {
  byRank,
  fillKg,
  type Fill,
  type Margin,
  type Rank,
  type RankedBid,
} from './allocation';

/** The standing bids of one lot, in rank order, with running totals of the winners. Immutable. */
export class Book<B extends RankedBid = RankedBid> {
  // Weakest first, so that a new high bid is appended.
  private bids: B[];
  // The weakest winner, which alone can be filled in part. The bids before it are outbid.
  private marginIndex: number;
  private winnersKg = 0;
  private winnersSatang = 0;

  constructor(
    readonly volumeKg: number,
    standing: readonly B[] = [],
  ) {
    this.bids = [...standing].sort(byRank).reverse();
    this.marginIndex = this.bids.length;
    this.moveMargin();
  }

  get coveredKg(): number {
    return Math.min(this.winnersKg, this.volumeKg);
  }

  get freeKg(): number {
    return this.volumeKg - this.coveredKg;
  }

  get highBidTHB(): number | null {
    return this.bids[this.bids.length - 1]?.priceTHB ?? null;
  }

  get margin(): Margin | undefined {
    const weakest = this.bids[this.marginIndex];
    if (!weakest) return undefined;
    const filledKg = weakest.qtyKg - (this.winnersKg - this.coveredKg);
    return { seq: weakest.seq, priceTHB: weakest.priceTHB, filledKg };
  }

  /** The best bid that is not filled in full. */
  get runnerUp(): B | undefined {
    const isMarginPartial = this.winnersKg > this.volumeKg;
    return this.bids[isMarginPartial ? this.marginIndex : this.marginIndex - 1];
  }

  get proceedsSatang(): number {
    const weakest = this.bids[this.marginIndex];
    if (!weakest) return 0;
    return (
      this.winnersSatang -
      totalSatang(weakest.qtyKg, weakest.priceTHB) +
      totalSatang(this.fillKg(weakest), weakest.priceTHB)
    );
  }

  /** Best first. */
  fills(): Fill<B>[] {
    return this.bids
      .slice(this.marginIndex)
      .map(bid => ({ bid, filledKg: this.fillKg(bid) }))
      .reverse();
  }

  fillKg(standing: RankedBid | undefined): number {
    return standing ? fillKg(standing, this.margin) : 0;
  }

  findWeakestWinner(excluded: RankedBid | undefined): B | undefined {
    const weakest = this.bids[this.marginIndex];
    return weakest?.seq === excluded?.seq
      ? this.bids[this.marginIndex + 1]
      : weakest;
  }

  /** The kilograms that the bids outranking `rank` leave. */
  getKgAvailableAt(rank: Rank): number {
    let availableKg = this.volumeKg;
    for (let index = this.bids.length - 1; availableKg > 0; index--) {
      const bid = this.bids[index];
      if (!bid || byRank(bid, rank) >= 0) return availableKg;
      availableKg -= bid.qtyKg;
    }
    return 0;
  }

  /** The bids ranked between this book's margin and `other`'s: no other fill can differ. */
  getBidsBetweenMargins(other: Book<B>): B[] {
    const { margin } = other;
    const otherIndex = margin ? this.findIndex(margin) : this.marginIndex;
    return this.bids.slice(
      Math.min(this.marginIndex, otherIndex),
      Math.max(this.marginIndex, otherIndex) + 1,
    );
  }

  /** Returns a new book. Each bid of `removed` must be in this one. */
  replaceBids(removed: readonly RankedBid[], added: readonly B[]): Book<B> {
    const next = new Book<B>(this.volumeKg);
    next.bids = this.bids.slice();
    next.marginIndex = this.marginIndex;
    next.winnersKg = this.winnersKg;
    next.winnersSatang = this.winnersSatang;
    for (const bid of removed) next.removeBid(bid);
    for (const bid of added) next.insertBid(bid);
    next.moveMargin();
    return next;
  }

  private insertBid(bid: B): void {
    const index = this.findIndex(bid);
    this.bids.splice(index, 0, bid);
    if (index < this.marginIndex) this.marginIndex++;
    else this.addToTotals(bid, 1);
  }

  private removeBid(bid: RankedBid): void {
    const index = this.findIndex(bid);
    this.bids.splice(index, 1);
    if (index < this.marginIndex) this.marginIndex--;
    else this.addToTotals(bid, -1);
  }

  /** Makes the winners the fewest best bids that cover the lot, or else all the bids. */
  private moveMargin(): void {
    for (;;) {
      const weakestWinner = this.bids[this.marginIndex];
      const bestLoser = this.bids[this.marginIndex - 1];
      if (
        weakestWinner &&
        this.winnersKg - weakestWinner.qtyKg >= this.volumeKg
      ) {
        this.addToTotals(weakestWinner, -1);
        this.marginIndex++;
      } else if (bestLoser && this.winnersKg < this.volumeKg) {
        this.addToTotals(bestLoser, 1);
        this.marginIndex--;
      } else {
        return;
      }
    }
  }

  private addToTotals(bid: RankedBid, sign: 1 | -1): void {
    this.winnersKg += sign * bid.qtyKg;
    this.winnersSatang += sign * totalSatang(bid.qtyKg, bid.priceTHB);
  }

  /** The number of bids weaker than `rank`. */
  private findIndex(rank: Rank): number {
    let [low, high] = [0, this.bids.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const other = this.bids[middle];
      if (other && byRank(rank, other) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
