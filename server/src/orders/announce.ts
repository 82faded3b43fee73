import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import type { Notice } from '@kwian/core/contract/services/notifications';
import type { CommandContext, QueryContext } from '../platform/context';
import { notify, notifyCooperative } from '../services/notifications/notify';
import { getLotFacts } from '../symbols/lotFacts';
import type { OrderRow } from './orderRows';
import { orderReference } from './reference';

/** The part of a notice that names its order. */
export const aboutOrder = (
  context: QueryContext,
  order: OrderRow,
): { refId: string; facts: LotFacts & { reference: string } } => ({
  refId: order.id,
  facts: {
    ...getLotFacts(context, order.auction_id),
    reference: orderReference(order.number),
  },
});

export function notifyBothSides(
  context: CommandContext,
  order: OrderRow,
  notice: Notice,
): void {
  notify(context, order.buyer_id, notice);
  notifyCooperative(context, order.cooperative_id, notice);
}
