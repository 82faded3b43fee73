import { satangFor, sum } from '../naiveRules';
import { DAY, type ModelAuction, type ModelBid } from './auctionModel';

export type Side = 'buyer' | 'seller';

/** What one order ought to hold, by the written rules alone. */
export class ModelOrder {
  /** Every state that it has been in, the present one last. */
  readonly states = ['awaiting_delivery'];
  readonly loads: {
    id: string;
    isTimely: boolean;
    netKg: number;
    readingKg?: number;
  }[] = [];
  readonly deliverBy: number;
  dueAt: number;
  deliveredAt?: number;
  reductionSatang = 0;
  isCancelled = false;
  hasEndedUndelivered = false;
  isLate = false;

  isWeekUndisputed = false;
  wasEndedByDecision = false;
  hasLostDispute = false;

  constructor(
    readonly auction: ModelAuction,
    readonly bid: ModelBid,
    readonly qtyKg: number,
    private readonly market: {
      tell(userId: string, type: string, about: string): void;
    },
  ) {
    this.deliverBy = this.dueAt = auction.endsAt + 3 * DAY;
  }

  get isFinished() {
    return this.isIn('received', 'resolved');
  }

  get wasReceived() {
    return this.states.includes('received');
  }

  get weighedKg() {
    return sum(this.loads.map(load => load.readingKg ?? load.netKg));
  }

  get finalSatang() {
    if (this.isCancelled || this.hasEndedUndelivered) return 0;
    const isOver = this.deliveredAt || this.wasEndedByDecision;
    const kg = (isOver && this.weighedKg) || this.qtyKg;
    return Math.max(0, satangFor(kg, this.bid.priceTHB) - this.reductionSatang);
  }

  get deliveryResult() {
    if (this.isLate || this.hasLostDispute) return 'failed';
    const isSettled =
      this.wasReceived || this.wasEndedByDecision || this.isWeekUndisputed;
    if (!this.deliveredAt || !isSettled) return null;
    const timelyKg = sum(
      this.loads
        .filter(load => load.isTimely)
        .map(load => load.readingKg ?? load.netKg),
    );
    return (timelyKg || this.weighedKg || this.qtyKg) * 100 >= this.qtyKg * 95
      ? 'on_time'
      : 'failed';
  }

  isIn(...states: string[]) {
    return states.includes(this.states.at(-1));
  }

  move(state: string) {
    this.states.push(state);
    this.isWeekUndisputed = false;
  }

  notify(type: string, ...sides: Side[]) {
    const userIds = { buyer: this.bid.buyer.id, seller: this.auction.sellerId };
    for (const side of sides)
      this.market.tell(userIds[side], type, this.bid.id);
  }

  catchUp(now: number) {
    if (this.isIn('delivered') && now >= this.deliveredAt + 7 * DAY)
      this.isWeekUndisputed = true;
    if (!this.isIn('awaiting_delivery') || now < this.dueAt) return;
    this.move('late');
    this.isLate = true;
    this.notify('late', 'buyer', 'seller');
  }
}

type Orders = { orders: ModelOrder[] };

/** How the database is asked for each kind of record, and what the model says that it holds. */
export const ORDER_RECORDS: Record<
  string,
  [string, (model: Orders) => unknown[][]]
> = {
  orders: [
    `SELECT bid_id, buyer_id, state, deliver_by, due_at, qty_kg, price_thb, total_satang,
       coalesce(final_satang, total_satang), delivery_result, buyer_company IS NULL FROM orders`,
    ({ orders }) =>
      orders.map(order => {
        const { bid, qtyKg } = order;
        return [
          [
            bid.id,
            bid.buyer.id,
            order.states.at(-1),
            order.deliverBy,
            order.dueAt,
          ],
          [qtyKg, bid.priceTHB, satangFor(qtyKg, bid.priceTHB)],
          [order.finalSatang, order.deliveryResult, Number(bid.buyer.erased)],
        ].flat();
      }),
  ],
  timelines: [
    'SELECT bid_id, e.state FROM order_events e JOIN orders ON number = order_number WHERE event IS NULL',
    ({ orders }) =>
      orders.flatMap(({ bid, states }) =>
        states.slice(1).map(state => [bid.id, state]),
      ),
  ],
  'events dated before their close': [
    'SELECT bid_id FROM order_events e JOIN orders o ON number = order_number WHERE e.created_at < o.created_at',
    () => [],
  ],
  'on-time records': [
    'SELECT total(on_time), total(total) FROM delivery_records',
    ({ orders }) => [
      [
        orders.filter(order => order.deliveryResult === 'on_time').length,
        orders.filter(order => order.deliveryResult).length,
      ],
    ],
  ],
};
