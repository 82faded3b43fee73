import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { canMove, type OrderState } from '@kwian/core/rules/orderStates';
import type { Actor } from '../actor';
import type { Market } from '../market';
import { aboutOrder, announceOrderChange, notifyBothSides } from './announce';
import { countDelivery } from '../cooperatives/deliveryRecord';
import type { OrderRow } from './orderRows';

function recordMove(
  market: Market,
  order: OrderRow,
  move: { to: OrderState; at: number; actorId: string | null },
): OrderRow {
  if (!canMove(order.state, move.to))
    throw orderRefusals.invalid_order_move(order.state);
  market.store.run(
    'UPDATE orders SET state = ? WHERE number = ?',
    move.to,
    order.number,
  );
  market.store.run(
    'INSERT INTO order_moves (order_number, state, moved_at, actor_id) VALUES (?, ?, ?, ?)',
    order.number,
    move.to,
    move.at,
    move.actorId,
  );
  if (order.state === 'awaiting_delivery') {
    countDelivery(market, order.cooperative_id, move.to === 'delivered');
  }
  announceOrderChange(market, order);
  return { ...order, state: move.to };
}

/** Lateness dates from the deadline, however long after it this runs. */
export function markLateIfDue(
  market: Market,
  order: OrderRow,
  now: number,
): OrderRow {
  if (!canMove(order.state, 'late') || now < order.deliver_by) return order;
  notifyBothSides(market, order, {
    type: 'late',
    ...aboutOrder(market, order),
  });
  return recordMove(market, order, {
    to: 'late',
    at: order.deliver_by,
    actorId: null,
  });
}

const lastMovedAt = ({ store }: Market, order: OrderRow): number =>
  store.get<{ at: number | null }>(
    'SELECT max(moved_at) AS at FROM order_moves WHERE order_number = ?',
    order.number,
  )?.at ?? order.created_at;

/** Moves an order inside the caller's transaction. A passed deadline counts even if no job has run. */
export function moveOrder(
  market: Market,
  actor: Actor,
  order: OrderRow,
  to: OrderState,
): void {
  // A timeline runs forwards, even if the clock has stepped back.
  const now = Math.max(market.clock.now(), lastMovedAt(market, order));
  recordMove(market, markLateIfDue(market, order, now), {
    to,
    at: now,
    actorId: actor.userId,
  });
}
