import type { Order } from '../../contract/orders/orders';
import { bahtToSatang, tonnesToKg, totalSatang } from '../common/money';
import { isFinished } from './orderStates';

type ValuedOrder = Pick<
  Order,
  | 'state'
  | 'qtyT'
  | 'priceTHB'
  | 'weighedT'
  | 'deliveredAt'
  | 'decision'
  | 'cancelledBy'
  | 'reductionTHB'
>;

/** Stays true while a later dispute, such as one over payment, is open. */
export const wasEndedByDecision = ({
  decision,
}: Pick<Order, 'decision'>): boolean =>
  decision !== null && decision.remedy?.kind !== 'extend';

/** The weighed quantity once delivery is over, and the contract's until then or without a weighing. */
export function getFinalKg(order: ValuedOrder): number {
  if (order.cancelledBy) return 0;
  const isDeliveryOver =
    order.deliveredAt !== null ||
    isFinished(order.state) ||
    wasEndedByDecision(order);
  return tonnesToKg((isDeliveryOver ? order.weighedT : null) ?? order.qtyT);
}

export const getFinalSatang = (order: ValuedOrder): number =>
  Math.max(
    0,
    totalSatang(getFinalKg(order), order.priceTHB) -
      bahtToSatang(order.reductionTHB),
  );
