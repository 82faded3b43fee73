import { sum } from '../naiveRules';
import {
  MINUTE,
  type ModelAuction,
  type ModelBid,
  type ModelBuyer,
  type ModelSymbol,
} from './auctionModel';
import { ModelOrder } from './orderModel';
import type { ModelSchedule } from './scheduleModel';

const winningKg = (fills: Map<ModelBid, number>, buyer: ModelBuyer) =>
  sum([...fills].map(([bid, kg]) => (bid.buyer === buyer ? kg : 0)));

/** What the market ought to hold, by its written rules alone. */
export class MarketModel {
  readonly symbols: ModelSymbol[] = [];
  readonly buyers: ModelBuyer[] = [];
  readonly auctions: ModelAuction[] = [];
  readonly schedules: ModelSchedule[] = [];
  readonly orders: ModelOrder[] = [];
  readonly holidays = new Set<string>();
  /** `about` is an auction's id, or for an order the id of its bid. */
  notices: { userId: string; type: string; about: string; keptKg?: number }[] =
    [];

  constructor(
    public now: number,
    private readonly saw: (event: string) => void,
  ) {}

  /** Does whatever has fallen due. */
  catchUp(now = this.now) {
    this.now = now;
    this.auctions.push(...this.schedules.flatMap(each => each.plan(now)));
    for (const auction of this.auctions) {
      const { status, startsAt, endsAt } = auction;
      if (status === 'live' && now >= endsAt) this.close(auction);
      else if (status === 'scheduled' && now >= endsAt) this.miss(auction);
      else if (status === 'scheduled' && now >= startsAt) this.open(auction);
    }
    for (const order of this.orders) order.catchUp(now);
  }

  accept(auction: ModelAuction, bid: ModelBid) {
    this.rebalance(auction, bid.buyer, () => {
      if (bid.raises) bid.raises.endedAs = 'replaced';
      auction.bids.push(bid);
    });
    if (auction.endsAt - this.now > MINUTE) return;
    this.saw(auction.extensions < 10 ? 'extension' : 'no eleventh extension');
    auction.extensions = Math.min(auction.extensions + 1, 10);
  }

  suspend(buyer: ModelBuyer) {
    buyer.suspended = true;
    for (const auction of this.auctions.filter(each => !each.isOver)) {
      this.rebalance(auction, buyer, () => {
        for (const bid of auction.standing) {
          if (bid.buyer === buyer) bid.endedAs = 'withdrawn';
        }
      });
    }
  }

  cancel(auction: ModelAuction) {
    for (const buyer of new Set(auction.bids.map(bid => bid.buyer))) {
      this.tell(buyer.id, 'auction_cancelled', auction.id);
      this.saw('bids cancelled');
    }
    for (const bid of auction.standing) bid.endedAs = 'withdrawn';
    auction.status = 'cancelled';
  }

  tell(userId: string, type: string, about: string, keptKg?: number) {
    this.notices.push({ userId, type, about, keptKg });
    this.saw(`notice: ${type}`);
  }

  private rebalance(
    auction: ModelAuction,
    cause: ModelBuyer,
    change: () => void,
  ) {
    const before = auction.fills;
    change();
    const after = auction.fills;
    for (const buyer of this.buyers.filter(each => each !== cause)) {
      const [hadKg, keptKg] = [before, after].map(fills =>
        winningKg(fills, buyer),
      );
      if (keptKg > hadKg)
        this.tell(buyer.id, 'winning_again', auction.id, keptKg);
      if (keptKg >= hadKg) continue;
      this.notices = this.notices.filter(
        ({ userId, type, about }) =>
          userId !== buyer.id || type !== 'outbid' || about !== auction.id,
      );
      this.tell(buyer.id, 'outbid', auction.id, keptKg);
    }
  }

  private open(auction: ModelAuction) {
    auction.status = 'live';
    for (const { id, follows, erased } of this.buyers) {
      if (follows.has(auction.terms.symbol) && !erased)
        this.tell(id, 'starting', auction.id);
    }
  }

  private miss(auction: ModelAuction) {
    auction.status = 'cancelled';
    this.tell(auction.sellerId, 'auction_missed', auction.id);
  }

  private close(auction: ModelAuction) {
    const { fills, bids } = auction;
    auction.status = 'closed';
    for (const [bid, qtyKg] of [...fills].filter(([, kg]) => kg > 0)) {
      this.orders.push(new ModelOrder(auction, bid, qtyKg, this));
      this.tell(bid.buyer.id, 'won', bid.id);
      if (qtyKg < bid.qtyKg) this.saw('partial fill');
      if (auction.scheduleId) this.saw('run sold');
    }
    for (const buyer of new Set(bids.map(bid => bid.buyer))) {
      if (winningKg(fills, buyer) === 0)
        this.tell(buyer.id, 'lost', auction.id);
    }
    this.tell(auction.sellerId, 'auction_result', auction.id);
  }
}
