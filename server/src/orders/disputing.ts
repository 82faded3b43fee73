import type {
  DisputeInput,
  OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import type { Buyer, Seller } from '../platform/actor';
import type { CommandContext } from '../platform/context';
import { newId } from '../platform/database/ids';
import { notify, notifyCooperative } from '../services/notifications/notify';
import { aboutOrder } from './announce';
import { moveOrder } from './moves';
import { findOwnOrder } from './orderRows';
import { attachOrderPhotos } from './photos';
import { orderDetail } from './reading';

export function raiseDispute(
  context: CommandContext,
  buyer: Buyer,
  orderId: string,
  { reason, photoUrls }: DisputeInput,
): OrderDetail {
  return context.store.transaction(() => {
    const order = findOwnOrder(context, buyer, orderId);
    moveOrder(context, buyer, order, 'disputed');
    context.store.run(
      'INSERT INTO disputes (id, order_id, reason, photo_urls, created_at) VALUES (?, ?, ?, ?, ?)',
      newId(),
      orderId,
      reason,
      attachOrderPhotos(context, buyer, order, photoUrls),
      context.clock.now(),
    );
    notifyCooperative(context, order.cooperative_id, {
      type: 'disputed',
      ...aboutOrder(context, order),
    });
    return orderDetail(context, orderId);
  });
}

export function answerDispute(
  context: CommandContext,
  seller: Seller,
  orderId: string,
  { reason, photoUrls }: DisputeInput,
): OrderDetail {
  return context.store.transaction(() => {
    const order = findOwnOrder(context, seller, orderId);
    if (order.state !== 'disputed') throw orderRefusals.dispute_not_open();
    if (order.answered_at !== null)
      throw orderRefusals.dispute_already_answered();
    context.store.run(
      'UPDATE disputes SET answer = ?, answer_photo_urls = ?, answered_at = ? WHERE order_id = ?',
      reason,
      attachOrderPhotos(context, seller, order, photoUrls),
      context.clock.now(),
      orderId,
    );
    notify(context, order.buyer_id, {
      type: 'dispute_answered',
      ...aboutOrder(context, order),
    });
    return orderDetail(context, orderId);
  });
}
