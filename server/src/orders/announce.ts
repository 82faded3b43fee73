import type { Notice } from '@kwian/core/contract/notifications';
import type { Market } from '../market';
import { notify, notifyCooperative } from '../notifications/notify';
import { symbolSummary } from '../symbols/versions';
import type { OrderRow } from './orderRows';
import { orderReference } from './reference';

/** The part of a notice that names its order. */
export const aboutOrder = (
  market: Market,
  order: OrderRow,
): { refId: string; facts: { symbolCode: string; reference: string } } => ({
  refId: order.id,
  facts: {
    symbolCode: symbolSummary(market, order.symbol_id, order.symbol_version)
      .code,
    reference: orderReference(order.number),
  },
});

export function notifyBothSides(
  market: Market,
  order: OrderRow,
  notice: Notice,
): void {
  notify(market, order.buyer_id, notice);
  notifyCooperative(market, order.cooperative_id, notice);
}

/** Refreshes every screen that shows the order, or a deletion request that it holds up. */
export function announceOrderChange(
  { publisher }: Market,
  order: OrderRow,
): void {
  publisher.changed({ userId: order.buyer_id }, 'orders', 'account');
  publisher.changed({ cooperativeId: order.cooperative_id }, 'orders');
  publisher.changed('admins', 'disputes', 'desk', 'account');
}
