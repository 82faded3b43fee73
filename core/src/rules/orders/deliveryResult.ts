import type { OrderDetail } from '../../contract/orders/orders';
import { DAY_MS } from '../../limits';
import { tonnesToKg } from '../common/money';
import { wasEndedByDecision } from './orderValue';
import { sumCountedKg } from './weighing';

/** A delivery that nobody has confirmed or disputed for this long counts as made. */
export const CONFIRMATION_PERIOD_MS = 7 * DAY_MS;
const MIN_COMPLETE_PERCENT = 95;

export type DeliveryResult = 'on_time' | 'failed';

export const isCompleteDelivery = (
  deliveredKg: number,
  qtyT: number,
): boolean => deliveredKg * 100 >= tonnesToKg(qtyT) * MIN_COMPLETE_PERCENT;

/** A passed deadline is excused if the cooperative wins a dispute before delivering, as when nobody came to collect. */
function hasMissedDeadline({ timeline, disputes }: OrderDetail): boolean {
  const outcomes = disputes.map(({ outcome }) => outcome);
  let isLate = false;
  let isDelivered = false;
  for (const { state, event } of timeline) {
    if (event) continue;
    if (state === 'late') isLate = true;
    if (state === 'delivered') isDelivered = true;
    if (state === 'resolved' && outcomes.shift() === 'seller' && !isDelivered) {
      isLate = false;
    }
  }
  return isLate;
}

function wasCompleteInTime({ loads, deliverBy, qtyT }: OrderDetail): boolean {
  if (loads.length === 0) return true;
  const timelyLoads = loads.filter(load => load.createdAt < deliverBy);
  // An order that was marked delivered without a weight may get all its tickets later.
  const countedLoads = timelyLoads.length > 0 ? timelyLoads : loads;
  return isCompleteDelivery(sumCountedKg(countedLoads), qtyT);
}

/** How an order counts in its cooperative's on-time record. Null if it does not, or not yet. */
export function getDeliveryResult(
  order: OrderDetail,
  nowMs: number,
): DeliveryResult | null {
  const { state, deliveredAt } = order;
  const hasLostDispute = order.disputes.some(
    ({ outcome }) => outcome === 'buyer',
  );
  if (hasLostDispute || hasMissedDeadline(order)) return 'failed';
  if (deliveredAt === null) return null;
  const isSettled =
    order.receivedAt !== null ||
    wasEndedByDecision(order) ||
    (state === 'delivered' &&
      nowMs >= Date.parse(deliveredAt) + CONFIRMATION_PERIOD_MS);
  if (!isSettled) return null;
  return wasCompleteInTime(order) ? 'on_time' : 'failed';
}
