import type { RouteInput } from '@kwian/core/contract/common/route';
import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
import type { Client } from '../support/client';
import type { TestMarket } from '../support/testMarket';

export const COMPLAINT = 'ความชื้นเกินกำหนด วัดได้ 18%';

const WAY_TO: Record<OrderState, OrderState[]> = {
  awaiting_delivery: [],
  late: ['late'],
  delivered: ['delivered'],
  received: ['delivered', 'received'],
  disputed: ['delivered', 'disputed'],
  resolved: ['delivered', 'disputed', 'resolved'],
};

/** One buyer's orders from one cooperative. */
export class OrderScene {
  constructor(
    readonly market: TestMarket,
    readonly buyer: Client,
    readonly seller: Client,
  ) {}

  static async in(
    market: TestMarket,
    details?: Parameters<TestMarket['buyer']>[0],
  ) {
    const { seller } = await market.cooperative({
      contactName: 'Malee',
      phone: '043 511 222',
    });
    return new OrderScene(market, await market.buyer(details), seller);
  }

  read({ id }: { id: string }, reader = this.buyer) {
    return reader.call(orderRoutes.get, { params: { id } });
  }

  async won(
    qtyT = 30,
    priceTHB = 16_000,
    terms: Parameters<TestMarket['offer']>[1] = {},
  ) {
    const auction = await this.market.offer(this.seller, {
      durationMin: 2,
      volumeT: Math.max(qtyT, 50),
      ...terms,
    });
    await this.market.bid(this.buyer, auction, qtyT, priceTHB);
    return this.close(auction);
  }

  /** The last 0.5 t of a lot whose smallest bid is 15 t. */
  async winSmallFill() {
    const auction = await this.market.offer(this.seller, {
      durationMin: 2,
      minBidT: 15,
    });
    await this.market.bid(this.buyer, auction, 15, 15_000);
    await this.market.bid(await this.market.buyer(), auction, 49.5, 15_100);
    return this.close(auction);
  }

  addLoad(
    { id }: { id: string },
    body: RouteInput<typeof orderRoutes.addLoad>['body'],
  ) {
    return this.seller.call(orderRoutes.addLoad, { params: { id }, body });
  }

  disputeAsSeller({ id }: { id: string }) {
    return this.seller.call(orderRoutes.disputeAsSeller, {
      params: { id },
      body: { reason: 'We have not been paid' },
    });
  }

  async decide(
    order: { id: string },
    body: RouteInput<typeof disputeRoutes.resolve>['body'],
  ) {
    const params = { id: (await this.read(order)).dispute.id };
    return (
      await this.market.admin.call(disputeRoutes.resolve, { params, body })
    ).order;
  }

  async findSymbolId(code: string) {
    const { items } = await this.buyer.call(symbolRoutes.list);
    return items.find(symbol => symbol.code === code).id;
  }

  private async close(auction: { id: string }) {
    await this.market.close(auction);
    const { items } = await this.buyer.call(orderRoutes.list, {
      query: { auctionId: auction.id },
    });
    return this.read(items[0]);
  }

  async orderIn(state: OrderState) {
    let order = await this.won();
    for (const step of WAY_TO[state]) {
      if (step === 'late') await this.market.advanceTo(order.deliverBy);
      else await this.attempt(order, step);
      order = await this.read(order);
    }
    return order;
  }

  /** The reply to whoever may ask for that move. */
  attempt(order: OrderDetail, to: OrderState) {
    const params = { id: order.id };
    switch (to) {
      case 'delivered':
        return this.seller.send(orderRoutes.deliver, {
          params,
          body: { photoUrls: [] },
        });
      case 'received':
        return this.buyer.send(orderRoutes.receive, { params });
      case 'disputed':
        return this.buyer.send(orderRoutes.dispute, {
          params,
          body: { reason: COMPLAINT },
        });
      case 'resolved':
        return this.market.admin.send(disputeRoutes.resolve, {
          params: { id: order.dispute?.id ?? 'none' },
          body: { outcome: 'buyer', note: 'The lab confirms it' },
        });
      default:
        throw new Error(`Nobody asks for ${to}`);
    }
  }

  async noticesAbout({ id }: { id: string }, user: Client) {
    const all = await this.market.notifications(user);
    return all
      .filter(({ refId }) => refId === id)
      .map(({ type }) => type)
      .reverse();
  }
}
