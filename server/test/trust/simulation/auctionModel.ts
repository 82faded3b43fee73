import { getNaiveEntryPrice, type NaiveAutoBid } from '../naiveAutoBids';
import { fillsOf, sum, type NaiveBid } from '../naiveRules';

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
  /** The end of the approved rice licence. */
  licenceEndsAt: number;
  hasLicenceEnded(): boolean;
  pendingChange?: { companyName: string; licenceEndsAt: number };
  suspended: boolean;
  erased: boolean;
}

export interface ModelBid extends NaiveBid {
  readonly buyer: ModelBuyer;
  readonly raises?: ModelBid;
  /** Absent on an automatic bid. */
  readonly key?: string;
  id?: string;
  endedAs?: 'replaced' | 'withdrawn';
}

export interface ModelAutoBid extends NaiveAutoBid<ModelBuyer> {
  /** The lot's terms when it was set. */
  readonly signature: string;
  isPassReported?: boolean;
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
  /** Time added by outages, holds and voids. */
  delayMs = 0;
  heldAt: number | null = null;
  outbidRule = 'highest';
  /** The active ones, in the order in which they were set. */
  autoBids: ModelAutoBid[] = [];
  readonly bids: ModelBid[] = [];

  constructor(
    readonly sellerId: string,
    public terms: Terms,
    public startsAt: number,
    readonly scheduleId?: string,
  ) {}

  get endsAt() {
    return (
      this.startsAt +
      (this.terms.durationMin + this.extensions) * MINUTE +
      this.delayMs
    );
  }

  get signature() {
    return JSON.stringify([
      this.startsAt,
      { ...this.terms, symbol: this.terms.symbol.id },
    ]);
  }

  get naiveTerms() {
    return { ...this.terms, outbidRule: this.outbidRule };
  }

  get entryTHB() {
    return getNaiveEntryPrice(this.standing, this.naiveTerms);
  }

  postponeTo(endsAt: number) {
    this.delayMs += Math.max(0, endsAt - this.endsAt);
  }

  getWinningKg(buyer: ModelBuyer) {
    return sum(
      [...this.fills].map(([bid, kg]) => (bid.buyer === buyer ? kg : 0)),
    );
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

  getRightsRefusal(buyer: ModelBuyer) {
    if (buyer.suspended) return 'suspended';
    const { commodity } = this.terms.symbol;
    if (!buyer.approvedFor.includes(commodity)) return 'not_verified';
    return commodity === 'rice' && buyer.hasLicenceEnded()
      ? 'licence_expired'
      : undefined;
  }

  private getLotRefusal(priceTHB: number, qtyKg: number) {
    const { volumeKg, minBidKg, minPriceTHB } = this.terms;
    if (this.isOver) return 'auction_closed';
    if (this.heldAt !== null) return 'auction_on_hold';
    if (qtyKg < minBidKg || qtyKg > volumeKg) return 'quantity_out_of_range';
    return priceTHB < minPriceTHB ? 'below_minimum' : undefined;
  }

  getAutoBidRefusal({ buyer, maxPriceTHB, qtyKg }: ModelAutoBid) {
    const refusal =
      this.getRightsRefusal(buyer) ?? this.getLotRefusal(maxPriceTHB, qtyKg);
    if (refusal) return refusal;
    const ownBids = this.standing.filter(bid => bid.buyer === buyer);
    const winningKg = this.getWinningKg(buyer);
    if (ownBids.length > 1) return 'several_bids';
    if (maxPriceTHB <= ownBids[0]?.priceTHB || qtyKg < winningKg)
      return 'invalid_raise';
    const isCovered = sum(this.fills.values()) === this.terms.volumeKg;
    return isCovered && winningKg === 0 && maxPriceTHB < this.entryTHB
      ? 'price_too_low'
      : undefined;
  }

  getBidRefusal(bid: ModelBid): string | undefined {
    const { buyer, priceTHB, qtyKg, raises } = bid;
    const { volumeKg } = this.terms;
    const refusal =
      this.getRightsRefusal(buyer) ??
      (this.status === 'scheduled'
        ? 'auction_not_started'
        : this.getLotRefusal(priceTHB, qtyKg));
    if (refusal) return refusal;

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
    const isTooLow = displaces && priceTHB < this.entryTHB;
    return isTooLow || after.get(bid) === 0 ? 'price_too_low' : undefined;
  }
}
