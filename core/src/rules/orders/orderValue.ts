import type { Decision } from '../../contract/orders/dispute';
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
  | 'cancelledBy'
  | 'reductionTHB'
> & { decision: Pick<Decision, 'outcome' | 'remedy'> | null };

/** Stays true while a later dispute, such as one over payment, is open. */
export const wasEndedByDecision = ({
  decision,
}: Pick<ValuedOrder, 'decision'>): boolean =>
  decision !== null && decision.remedy?.kind !== 'extend';

/** The buyer won a dispute that ended the order as it stood, with nothing delivered. */
const hasEndedUndelivered = ({
  decision,
  deliveredAt,
  weighedT,
}: ValuedOrder): boolean =>
  decision?.outcome === 'buyer' &&
  decision.remedy === null &&
  deliveredAt === null &&
  weighedT === null;

/** The weighed quantity once delivery is over, and the contract's until then or without a weighing. */
export function getFinalKg(order: ValuedOrder): number {
  if (order.cancelledBy || hasEndedUndelivered(order)) return 0;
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

/** The final value if the open dispute were decided now, before any new reduction. */
export const previewFinalSatang = (
  order: ValuedOrder,
  decision: ValuedOrder['decision'] = null,
): number => getFinalSatang({ ...order, state: 'resolved', decision });
