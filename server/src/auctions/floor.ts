import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import type { BiddingTerms } from '@kwian/core/rules/auctions/bidding';
import { Book } from '@kwian/core/rules/auctions/book';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import type { QueryContext } from '../platform/context';
import { getLotFacts } from '../symbols/lotFacts';
import type { AuctionQueryContext } from './context';
import { everyBid, type BidRow } from './queries/bidRows';
import { auctionById, termsOf, type AuctionRow } from './queries/reading';

/** A buyer who has bid in an auction, with their standing bids added up. */
interface Bidder {
  readonly buyerId: string;
  readonly bidderCode: string;
  readonly idempotencyKeys: Set<string | null>;
  askedKg: number;
  winningKg: number;
}

/** What judging a bid needs of a live auction, so that no bid reads the earlier ones. */
export class Floor {
  readonly terms: BiddingTerms;
  readonly book: Book<BidRow>;
  readonly bidders = new Map<string, Bidder>();
  /** No bid is dated before this, even if the clock steps back. */
  notBeforeMs: number;
  private readonly goods: LotFacts;

  constructor(
    context: QueryContext,
    public row: AuctionRow,
  ) {
    const bids = everyBid(context.store, row.id);
    const standing = bids.filter(bid => bid.endedAs === null);
    this.notBeforeMs = row.starts_at;
    this.goods = getLotFacts(context, row.id);
    this.terms = { ...termsOf(row), weightBasis: this.goods.weightBasis };
    this.book = new Book(row.volume_kg, standing);
    for (const bid of bids) this.note(bid);
    for (const bid of standing) this.count(bid, 1);
  }

  /** Takes in an accepted bid. Returns the other buyers who lose tonnes to it. */
  enter(bid: BidRow, raised: BidRow | undefined): Set<Bidder> {
    const outbid = new Set<Bidder>();
    if (raised) this.count(raised, -1);
    for (const loss of this.book.enter(bid, raised)) {
      const bidder = this.bidderOf(loss.bid);
      bidder.winningKg -= loss.lostKg;
      if (bidder.buyerId !== bid.buyerId) outbid.add(bidder);
    }
    this.count(bid, 1);
    this.note(bid);
    return outbid;
  }

  /** What a notice says of a buyer's position. */
  factsOf(bidder: Bidder): LotFacts & { keptT: number; qtyT: number } {
    return {
      keptT: kgToTonnes(bidder.winningKg),
      qtyT: kgToTonnes(bidder.askedKg),
      ...this.goods,
    };
  }

  private note(bid: BidRow): void {
    this.bidderOf(bid).idempotencyKeys.add(bid.idempotencyKey);
    this.notBeforeMs = bid.createdAt;
  }

  private count(bid: BidRow, sign: 1 | -1): void {
    const bidder = this.bidderOf(bid);
    bidder.askedKg += sign * bid.qtyKg;
    bidder.winningKg += sign * this.book.fillKg(bid);
  }

  private bidderOf({ buyerId, bidderCode }: BidRow): Bidder {
    let bidder = this.bidders.get(buyerId);
    if (!bidder) {
      bidder = {
        buyerId,
        bidderCode,
        idempotencyKeys: new Set(),
        askedKg: 0,
        winningKg: 0,
      };
      this.bidders.set(buyerId, bidder);
    }
    return bidder;
  }
}

/** The database is the truth: a floor whose `seq` is not the row's is read again. */
export function floorOf(context: AuctionQueryContext, row: AuctionRow): Floor {
  const floors = context.engine.states;
  const kept = floors.get(row.id);
  if (kept?.row.seq === row.seq) return kept;
  const floor = new Floor(context, row);
  floors.set(row.id, floor);
  return floor;
}

/** As `auctionById`, at a tenth of the cost for an auction that has a floor. */
export function currentRow(
  context: AuctionQueryContext,
  auctionId: string,
): AuctionRow | undefined {
  const kept = context.engine.states.get(auctionId)?.row;
  const stored = context.store.get<{ seq: number }>(
    'SELECT seq FROM auctions WHERE id = ?',
    auctionId,
  );
  return kept?.seq === stored?.seq ? kept : auctionById(context, auctionId);
}

export function forgetFloor(
  context: AuctionQueryContext,
  auctionId: string,
): void {
  context.engine.states.delete(auctionId);
}
