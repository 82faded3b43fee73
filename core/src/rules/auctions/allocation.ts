import { totalSatang } from '../common/money';

export interface RankedBid {
  readonly seq: number;
  readonly priceTHB: number;
  readonly qtyKg: number;
}

export interface Fill<B extends RankedBid = RankedBid> {
  readonly bid: B;
  readonly filledKg: number;
}

/** The weakest winning bid, which decides the fill of every other. */
export interface Margin {
  readonly seq: number;
  readonly priceTHB: number;
  readonly filledKg: number;
}

export type Rank = Pick<RankedBid, 'seq' | 'priceTHB'>;

/** Negative when `a` is served before `b`: the higher price, then the earlier bid. */
export const byRank = (a: Rank, b: Rank): number =>
  b.priceTHB - a.priceTHB || a.seq - b.seq;

/** Shares a lot among standing bids. Returns the winners, best first. */
export const allocate = <B extends RankedBid>(
  standing: readonly B[],
  volumeKg: number,
): Fill<B>[] => allocateRanked([...standing].sort(byRank), volumeKg);

/** As `allocate`, for bids that are already sorted best first. */
export function allocateRanked<B extends RankedBid>(
  ranked: readonly B[],
  volumeKg: number,
): Fill<B>[] {
  const fills: Fill<B>[] = [];
  let leftKg = volumeKg;
  for (const bid of ranked) {
    if (leftKg === 0) break;
    const filledKg = Math.min(bid.qtyKg, leftKg);
    fills.push({ bid, filledKg });
    leftKg -= filledKg;
  }
  return fills;
}

/** What a standing bid gets, without looking at the others. */
export function fillKg(bid: RankedBid, margin: Margin | undefined): number {
  if (!margin || byRank(bid, margin) > 0) return 0;
  return bid.seq === margin.seq ? margin.filledKg : bid.qtyKg;
}

/** Each winner pays their own price. */
export const valueSatang = (fills: readonly Fill[]): number =>
  fills.reduce(
    (sum, { bid, filledKg }) => sum + totalSatang(filledKg, bid.priceTHB),
    0,
  );

/** The average price per tonne, weighted by tonnes and rounded half up. */
export function clearingPriceSatang(fills: readonly Fill[]): number | null {
  let soldKg = 0;
  let kgTimesBaht = 0;
  for (const { bid, filledKg } of fills) {
    soldKg += filledKg;
    kgTimesBaht += filledKg * bid.priceTHB;
  }
  if (soldKg === 0) return null;
  // Dividing before scaling keeps the largest lots within exact integers.
  const remainder = kgTimesBaht % soldKg;
  const wholeBaht = (kgTimesBaht - remainder) / soldKg;
  return (
    wholeBaht * 100 + Math.floor((remainder * 200 + soldKg) / (2 * soldKg))
  );
}
