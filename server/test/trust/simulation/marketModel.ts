import {
  DAY,
  MINUTE,
  type ModelAuction,
  type ModelBid,
  type ModelBuyer,
  type ModelSymbol,
} from './auctionModel';
import {
  changeAuction,
  endModelAutoBid,
  notifyParticipants,
  reviewAutoBids,
} from './biddingModel';
import { ModelOrder } from './orderModel';
import type { ModelSchedule } from './scheduleModel';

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
    readonly saw: (event: string) => void,
  ) {}

  /** Does whatever has fallen due. */
  catchUp(now = this.now) {
    this.now = now;
    this.auctions.push(...this.schedules.flatMap(each => each.plan(now)));
    for (const auction of this.auctions) {
      const { status, startsAt, endsAt, heldAt } = auction;
      if (heldAt !== null) this.expireHold(auction);
      else if (status === 'live' && now >= endsAt) this.close(auction);
      else if (status === 'scheduled' && now >= endsAt) this.miss(auction);
      else if (status === 'scheduled' && now >= startsAt) this.open(auction);
      reviewAutoBids(this, auction);
    }
    for (const order of this.orders) order.catchUp(now);
  }

  accept(auction: ModelAuction, bid: ModelBid) {
    endModelAutoBid(auction, bid.buyer);
    changeAuction(this, auction, { manualBid: bid, subject: bid.buyer });
  }

  suspend(buyer: ModelBuyer) {
    buyer.suspended = true;
    for (const auction of this.auctions.filter(each => !each.isOver)) {
      endModelAutoBid(auction, buyer);
      const apply = () => {
        for (const bid of auction.standing) {
          if (bid.buyer === buyer) bid.endedAs = 'withdrawn';
        }
      };
      changeAuction(this, auction, {
        apply,
        subject: buyer,
        reportsGains: true,
      });
    }
  }

  /** Service returns at `now`. Lots that are due open first, and nothing closes. */
  recover(now: number, adminId: string) {
    const downtimeMs = now - this.now;
    this.now = now;
    for (const auction of this.auctions) {
      const { status, startsAt, endsAt } = auction;
      if (status === 'scheduled' && startsAt <= now && now < endsAt)
        this.open(auction);
      if (
        auction.status !== 'live' ||
        auction.heldAt !== null ||
        auction.endsAt >= now + 5 * MINUTE
      )
        continue;
      if (downtimeMs > 30 * MINUTE) auction.heldAt = now;
      else auction.postponeTo(now + 5 * MINUTE);
      const type =
        auction.heldAt === null ? 'auction_postponed' : 'auction_held';
      notifyParticipants(this, auction, type);
      this.tell(adminId, type, auction.id);
    }
  }

  cancel(auction: ModelAuction) {
    for (const buyer of new Set(auction.bids.map(bid => bid.buyer))) {
      this.tell(buyer.id, 'auction_cancelled', auction.id);
      this.saw('bids cancelled');
    }
    for (const bid of auction.standing) bid.endedAs = 'withdrawn';
    auction.status = 'cancelled';
    auction.heldAt = null;
  }

  tell(userId: string, type: string, about: string, keptKg?: number) {
    this.notices.push({ userId, type, about, keptKg });
    this.saw(`notice: ${type}`);
  }

  private expireHold(auction: ModelAuction) {
    if (this.now < auction.heldAt + DAY) return;
    this.cancel(auction);
    this.tell(auction.sellerId, 'auction_cancelled', auction.id);
  }

  private open(auction: ModelAuction) {
    changeAuction(this, auction, { apply: () => (auction.status = 'live') });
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
      if (auction.getWinningKg(buyer) === 0)
        this.tell(buyer.id, 'lost', auction.id);
    }
    this.tell(auction.sellerId, 'auction_result', auction.id);
  }
}
