import { fillsOf, type NaiveBid } from '../naiveRules';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface ModelSymbol {
  readonly id: string;
  readonly commodity: 'rice' | 'rubber';
  version: number;
  retired: boolean;
}

export interface ModelBuyer {
  readonly id: string;
  readonly follows: Set<ModelSymbol>;
  /** Empty while the profile waits for review. */
  approvedFor: string[];
  suspended: boolean;
  erased: boolean;
}

export interface ModelBid extends NaiveBid {
  readonly buyer: ModelBuyer;
  readonly raises?: ModelBid;
  readonly key: string;
  id?: string;
  endedAs?: 'replaced' | 'withdrawn';
}

export interface Terms {
  readonly symbol: ModelSymbol;
  readonly version: number;
  readonly volumeKg: number;
  readonly minBidKg: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
  readonly durationMin: number;
}

export class ModelAuction {
  /** The server chooses it. */
  id?: string;
  status: 'scheduled' | 'live' | 'closed' | 'cancelled' = 'scheduled';
  extensions = 0;
  readonly bids: ModelBid[] = [];

  constructor(
    readonly sellerId: string,
    public terms: Terms,
    public startsAt: number,
    readonly scheduleId?: string,
  ) {}

  get endsAt() {
    return this.startsAt + (this.terms.durationMin + this.extensions) * MINUTE;
  }

  get isOver() {
    return this.status === 'closed' || this.status === 'cancelled';
  }

  get standing() {
    return this.bids.filter(bid => !bid.endedAs);
  }

  get fills() {
    return fillsOf(this.standing, this.terms.volumeKg);
  }

  get highestTHB() {
    return Math.max(0, ...this.standing.map(bid => bid.priceTHB)) || null;
  }

  refusalOf(bid: ModelBid): string | undefined {
    const { buyer, priceTHB, qtyKg, raises } = bid;
    const { symbol, volumeKg, minBidKg, minPriceTHB, tickTHB } = this.terms;
    if (buyer.suspended) return 'suspended';
    if (!buyer.approvedFor.includes(symbol.commodity)) return 'not_verified';
    if (this.status === 'scheduled') return 'auction_not_started';
    if (this.isOver) return 'auction_closed';
    if (qtyKg < minBidKg || qtyKg > volumeKg) return 'quantity_out_of_range';
    if (priceTHB < minPriceTHB) return 'below_minimum';

    const before = this.fills;
    if (raises) {
      const isOwn = raises.buyer === buyer && before.has(raises);
      if (!isOwn || priceTHB <= raises.priceTHB || qtyKg < before.get(raises))
        return 'invalid_raise';
    }
    const others = this.standing.filter(other => other !== raises);
    const after = fillsOf([...others, bid], volumeKg);
    const displaces = others.some(
      other => after.get(other) < before.get(other),
    );
    const isTooLow = displaces && priceTHB < this.highestTHB + tickTHB;
    return isTooLow || after.get(bid) === 0 ? 'price_too_low' : undefined;
  }
}
