import type { Refusal } from '../../contract/common/refusal';
import type { Remedy } from '../../contract/orders/dispute';
import type { Order, OrderDetail } from '../../contract/orders/orders';
import { orderRefusals } from '../../contract/refusals/orders';
import { DAY_MS } from '../../limits';
import { bahtToSatang, satangToBaht } from '../common/money';
import { isFinished, type Side } from './orderStates';
import { previewFinalSatang } from './orderValue';

const SELLER_DISPUTE_DAYS = 30;
const MAX_EXTENSION_DAYS = 90;

/** Whether loads and readings can be added, corrected or removed. */
export const canEditLoads = ({ state, receivedAt }: Order): boolean =>
  !isFinished(state) && receivedAt === null;

export function getDisputeRefusal(
  order: Order,
  side: Side,
  nowMs: number,
): Refusal | undefined {
  const { state } = order;
  if (order.cancelledBy) return orderRefusals.order_cancelled();
  const isOpenToSide =
    side === 'buyer'
      ? state === 'late' || state === 'delivered'
      : state !== 'disputed';
  if (!isOpenToSide) return orderRefusals.invalid_order_move(state);
  if (!order.buyer) return orderRefusals.order_buyer_deleted();

  // An order that a decision ended has no receipt, so its days count from that decision.
  const finishedAt = order.receivedAt ?? order.decision?.decidedAt;
  const hasExpired =
    isFinished(state) &&
    finishedAt !== undefined &&
    nowMs > Date.parse(finishedAt) + SELLER_DISPUTE_DAYS * DAY_MS;
  return hasExpired
    ? orderRefusals.dispute_too_late(SELLER_DISPUTE_DAYS)
    : undefined;
}

export const getDeclineDeadlineMs = ({ createdAt }: Order): number =>
  Date.parse(createdAt) + DAY_MS;

export function getDeclineRefusal(
  order: OrderDetail,
  nowMs: number,
): Refusal | undefined {
  if (order.cancelledBy) return orderRefusals.order_cancelled();
  if (order.qtyT >= order.minBidT)
    return orderRefusals.cannot_decline('large_enough');
  if (nowMs > getDeclineDeadlineMs(order))
    return orderRefusals.cannot_decline('too_late');
  if (order.state !== 'awaiting_delivery')
    return orderRefusals.invalid_order_move(order.state);
  return order.loads.length > 0 || order.decision
    ? orderRefusals.cannot_decline('under_way')
    : undefined;
}

export function getRemedyRefusal(
  order: Order,
  remedy: Remedy,
  nowMs: number,
): Refusal | undefined {
  switch (remedy.kind) {
    case 'cancel':
      return undefined;
    case 'reduce': {
      const valueSatang = previewFinalSatang(order);
      return bahtToSatang(remedy.amountTHB) > valueSatang
        ? orderRefusals.reduction_too_large(satangToBaht(valueSatang))
        : undefined;
    }
    case 'extend': {
      if (order.receivedAt) return orderRefusals.invalid_order_move('received');
      const deadlineMs = Date.parse(remedy.deliverBy);
      // The current deadline is allowed: it tells both sides to carry on as agreed.
      const isInRange =
        deadlineMs > nowMs &&
        deadlineMs >= Date.parse(order.deliverBy) &&
        deadlineMs <= nowMs + MAX_EXTENSION_DAYS * DAY_MS;
      return isInRange
        ? undefined
        : orderRefusals.invalid_new_deadline(MAX_EXTENSION_DAYS);
    }
  }
}
