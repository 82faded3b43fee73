import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { canMove, type OrderState } from '@kwian/core/rules/orders/orderStates';
import { countDelivery } from '../members/cooperatives/deliveryRecord';
import type { Actor } from '../platform/actor';
import type {
  CommandContext,
  QueryContext,
  WriteContext,
} from '../platform/context';
import { aboutOrder, notifyBothSides } from './announce';
import type { OrderRow } from './orderRows';

function recordMove(
  context: WriteContext,
  order: OrderRow,
  move: { to: OrderState; at: number; actorId: string | null },
): OrderRow {
  if (!canMove(order.state, move.to))
    throw orderRefusals.invalid_order_move(order.state);
  context.store.run(
    'UPDATE orders SET state = ? WHERE number = ?',
    move.to,
    order.number,
  );
  context.store.run(
    'INSERT INTO order_moves (order_number, state, moved_at, actor_id) VALUES (?, ?, ?, ?)',
    order.number,
    move.to,
    move.at,
    move.actorId,
  );
  if (order.state === 'awaiting_delivery') {
    countDelivery(context, order.cooperative_id, move.to === 'delivered');
  }
  return { ...order, state: move.to };
}

/** Lateness dates from the deadline, however long after it this runs. */
export function markLateIfDue(
  context: CommandContext,
  order: OrderRow,
  now: number,
): OrderRow {
  if (!canMove(order.state, 'late') || now < order.deliver_by) return order;
  notifyBothSides(context, order, {
    type: 'late',
    ...aboutOrder(context, order),
  });
  return recordMove(context, order, {
    to: 'late',
    at: order.deliver_by,
    actorId: null,
  });
}

const lastMovedAt = ({ store }: QueryContext, order: OrderRow): number =>
  store.get<{ at: number | null }>(
    'SELECT max(moved_at) AS at FROM order_moves WHERE order_number = ?',
    order.number,
  )?.at ?? order.created_at;

/** Moves an order inside the caller's transaction. A passed deadline counts even if no job has run. */
export function moveOrder(
  context: CommandContext,
  actor: Actor,
  order: OrderRow,
  to: OrderState,
): void {
  // A timeline runs forwards, even if the clock has stepped back.
  const now = Math.max(context.clock.now(), lastMovedAt(context, order));
  recordMove(context, markLateIfDue(context, order, now), {
    to,
    at: now,
    actorId: actor.userId,
  });
}
