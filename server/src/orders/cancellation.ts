import type { Role } from '@kwian/core/contract/common/route';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { getDeclineRefusal } from '@kwian/core/rules/orders/orderActions';
import { getOtherSide } from '@kwian/core/rules/orders/orderStates';
import type { CommandContext, WriteContext } from '../platform/context';
import { notifySide } from './announce';
import { changeOrder } from './changeOrder';
import type { Party } from './orderRows';
import { moveOrder } from './timeline';

export function markCancelled(
  { store }: WriteContext,
  orderId: string,
  cancelledBy: Role,
): void {
  store.run(
    'UPDATE orders SET cancelled_by = ? WHERE id = ?',
    cancelledBy,
    orderId,
  );
}

export const declineOrder = (
  context: CommandContext,
  party: Party,
  orderId: string,
): OrderDetail =>
  changeOrder(context, party, orderId, change => {
    const refusal = getDeclineRefusal(change.order, change.nowMs);
    if (refusal) throw refusal;
    moveOrder(context, change, 'resolved');
    markCancelled(context, orderId, party.role);
    notifySide(
      context,
      change.row,
      getOtherSide(party.role),
      'order_declined',
      {},
    );
  });
