import type {
  DeliveryInput,
  OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import { weightRefusal } from '@kwian/core/rules/orders/handover';
import type { Buyer, Seller } from '../platform/actor';
import type { CommandContext } from '../platform/context';
import { notify, notifyCooperative } from '../services/notifications/notify';
import { aboutOrder } from './announce';
import { moveOrder } from './moves';
import { findOwnOrder } from './orderRows';
import { attachOrderPhotos } from './photos';
import { orderDetail } from './reading';

export function markDelivered(
  context: CommandContext,
  seller: Seller,
  orderId: string,
  { photoUrls, weighedT, transportReference }: DeliveryInput,
): OrderDetail {
  return context.store.transaction(() => {
    const order = findOwnOrder(context, seller, orderId);
    const refusal = weightRefusal(orderDetail(context, orderId), weighedT);
    if (refusal) throw refusal;
    moveOrder(context, seller, order, 'delivered');
    context.store.run(
      'UPDATE orders SET delivery_photos = ?, weighed_kg = ?, transport_reference = ? WHERE id = ?',
      attachOrderPhotos(context, seller, order, photoUrls),
      weighedT === undefined ? null : tonnesToKg(weighedT),
      transportReference,
      orderId,
    );
    notify(context, order.buyer_id, {
      type: 'delivered',
      ...aboutOrder(context, order),
    });
    return orderDetail(context, orderId);
  });
}

export function confirmReceipt(
  context: CommandContext,
  buyer: Buyer,
  orderId: string,
): OrderDetail {
  return context.store.transaction(() => {
    const order = findOwnOrder(context, buyer, orderId);
    moveOrder(context, buyer, order, 'received');
    notifyCooperative(context, order.cooperative_id, {
      type: 'received',
      ...aboutOrder(context, order),
    });
    return orderDetail(context, orderId);
  });
}
