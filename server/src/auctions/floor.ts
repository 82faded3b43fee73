import { Book } from '@kwian/core/rules/book';
import { kgToTonnes } from '@kwian/core/rules/money';
import type { Market } from '../market';
import type { Store } from '../store/store';
import { latestBids, standingBids, type BidRow } from './bidRows';
import { symbolCodeOf, type AuctionRow } from './reading';

/** A buyer's standing bids in one auction, added up. */
export interface Holding {
  readonly buyerId: string;
  readonly bidderCode: string;
  askedKg: number;
  winningKg: number;
}

/** What judging a bid needs of a live auction, so that no bid reads the earlier ones. */
export class Floor {
  readonly book: Book<BidRow>;
  readonly holdings = new Map<string, Holding>();
  /** The auction's `seq` that this floor reflects. */
  seq: number;
  /** No bid is dated before this, even if the clock steps back. */
  notBeforeMs: number;
  private readonly symbolCode: string;

  constructor(market: Market, row: AuctionRow) {
    const standing = standingBids(market.store, row.id);
    this.seq = row.seq;
    this.notBeforeMs =
      latestBids(market.store, row.id)[0]?.createdAt ?? row.starts_at;
    this.symbolCode = symbolCodeOf(market, row);
    this.book = new Book(row.volume_kg, standing);
    for (const bid of standing) this.count(bid, 1);
  }

  /** Takes in an accepted bid. Returns the other buyers who lose tonnes to it. */
  enter(bid: BidRow, raised: BidRow | undefined): Set<Holding> {
    const outbid = new Set<Holding>();
    if (raised) this.count(raised, -1);
    for (const loss of this.book.enter(bid, raised)) {
      const holding = this.holdingOf(loss.bid);
      holding.winningKg -= loss.lostKg;
      if (holding.buyerId !== bid.buyerId) outbid.add(holding);
    }
    this.count(bid, 1);
    this.notBeforeMs = bid.createdAt;
    return outbid;
  }

  /** What a notice says of a buyer's position. */
  factsOf(holding: Holding): {
    symbolCode: string;
    keptT: number;
    qtyT: number;
  } {
    return {
      symbolCode: this.symbolCode,
      keptT: kgToTonnes(holding.winningKg),
      qtyT: kgToTonnes(holding.askedKg),
    };
  }

  private count(bid: BidRow, sign: 1 | -1): void {
    const holding = this.holdingOf(bid);
    holding.askedKg += sign * bid.qtyKg;
    holding.winningKg += sign * this.book.fillKg(bid);
  }

  private holdingOf({ buyerId, bidderCode }: BidRow): Holding {
    let holding = this.holdings.get(buyerId);
    if (!holding) {
      holding = { buyerId, bidderCode, askedKg: 0, winningKg: 0 };
      this.holdings.set(buyerId, holding);
    }
    return holding;
  }
}

const floorsByStore = new WeakMap<Store, Map<string, Floor>>();

/** The database is the truth: a floor whose `seq` is not the row's is read again. */
export function floorOf(market: Market, row: AuctionRow): Floor {
  const floors = floorsByStore.get(market.store) ?? new Map<string, Floor>();
  const kept = floors.get(row.id);
  if (kept?.seq === row.seq) return kept;
  const floor = new Floor(market, row);
  floorsByStore.set(market.store, floors.set(row.id, floor));
  return floor;
}

export function forgetFloor(market: Market, auctionId: string): void {
  floorsByStore.get(market.store)?.delete(auctionId);
}
