// The auction rules, written the slow and obvious way. Nothing here may come from core.

export interface NaiveBid {
  readonly priceTHB: number;
  readonly qtyKg: number;
}

export const sum = (numbers: Iterable<number>) =>
  [...numbers].reduce((total, number) => total + number, 0);

/** Each bid gets what the better and the earlier ones leave. Give them in order of arrival. */
export function fillsOf<Bid extends NaiveBid>(
  standing: Bid[],
  volumeKg: number,
) {
  return new Map(
    standing.map((bid, arrival) => {
      const ahead = standing.filter(
        (other, otherArrival) =>
          other.priceTHB > bid.priceTHB ||
          (other.priceTHB === bid.priceTHB && otherArrival < arrival),
      );
      const leftKg = volumeKg - sum(ahead.map(other => other.qtyKg));
      return [bid, Math.max(0, Math.min(bid.qtyKg, leftKg))];
    }),
  );
}

export const roundedHalfUp = (dividend: number, divisor: number) =>
  Number((2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)));

export const satangFor = (qtyKg: number, priceTHB: number) =>
  roundedHalfUp(qtyKg * priceTHB * 100, 1000);
