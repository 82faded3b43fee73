import type { Refusal } from '@kwian/core/contract/common/refusal';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { getDeliveryResult } from '@kwian/core/rules/orders/deliveryResult';
import { SIDES } from '@kwian/core/rules/orders/orderStates';
import {
  getFinalKg,
  getFinalSatang,
} from '@kwian/core/rules/orders/orderValue';
import { updateDeliveryRecord } from '../members/cooperatives/deliveryRecord';
import type { Actor } from '../platform/actor';
import type { CommandContext, WriteContext } from '../platform/context';
import { notifySide } from './announce';
import { findOrder, findVisibleOrder, type OrderRow } from './orderRows';
import { toOrderDetail } from './queries/detail';
import { moveOrder, type EventSource } from './timeline';

/** `row` and `order` show the order as it was before the command. */
export interface OrderChange extends EventSource {
  order: OrderDetail;
}

/** Stores what follows from an order's loads and disputes. The write also refreshes its screens. */
export function updateDerivedValues(
  context: WriteContext,
  orderId: string,
): OrderDetail {
  const row = findOrder(context, orderId);
  const order = toOrderDetail(context, row);
  const result = getDeliveryResult(order, context.clock.now());
  context.store.run(
    'UPDATE orders SET final_kg = ?, final_satang = ?, delivery_result = ? WHERE number = ?',
    getFinalKg(order),
    getFinalSatang(order),
    result,
    row.number,
  );
  updateDeliveryRecord(
    context,
    row.cooperative_id,
    row.delivery_result,
    result,
  );
  return order;
}

/** Lateness dates from the deadline, however long after it this runs. */
export function markLate(context: CommandContext, row: OrderRow): void {
  moveOrder(context, { row, actor: null, nowMs: row.due_at }, 'late');
  for (const side of SIDES) notifySide(context, row, side, 'late', {});
}

/** Runs one command on an order atomically. A passed deadline counts even if no job has run. */
export function changeOrder(
  context: CommandContext,
  actor: Actor,
  orderId: string,
  applyChange: (change: OrderChange) => void,
): OrderDetail {
  return context.store.transaction(() => {
    let row = findVisibleOrder(context, actor, orderId);
    const clockMs = context.clock.now();
    if (row.state === 'awaiting_delivery' && clockMs >= row.due_at) {
      markLate(context, row);
      row = { ...row, state: 'late' };
    }
    const order = toOrderDetail(context, row);
    // A timeline runs forwards, even if the clock has stepped back.
    const nowMs = Math.max(
      clockMs,
      ...order.timeline.map(({ at }) => Date.parse(at)),
    );
    applyChange({ row, order, actor, nowMs });
    return updateDerivedValues(context, orderId);
  });
}

/** Explains why `order` takes no such command now. */
export const getStateRefusal = (order: OrderDetail): Refusal =>
  order.cancelledBy
    ? orderRefusals.order_cancelled()
    : orderRefusals.invalid_order_move(
        order.receivedAt ? 'received' : order.state,
      );
