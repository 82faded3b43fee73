import type { DeliveryInput, OrderDetail } from '@kwian/core/contract/orders';
import { weightRefusal } from '@kwian/core/rules/handover';
import { tonnesToKg } from '@kwian/core/rules/money';
import type { Buyer, Seller } from '../actor';
import type { Market } from '../market';
import { notify, notifyCooperative } from '../notifications/notify';
import { aboutOrder } from './announce';
import { moveOrder } from './moves';
import { findOwnOrder } from './orderRows';
import { attachOrderPhotos } from './photos';
import { orderDetail } from './reading';

export function markDelivered(
  market: Market,
  seller: Seller,
  orderId: string,
  { photoUrls, weighedT, transportReference }: DeliveryInput,
): OrderDetail {
  return market.store.transaction(() => {
    const order = findOwnOrder(market, seller, orderId);
    const refusal = weightRefusal(orderDetail(market, orderId), weighedT);
    if (refusal) throw refusal;
    moveOrder(market, seller, order, 'delivered');
    market.store.run(
      'UPDATE orders SET delivery_photos = ?, weighed_kg = ?, transport_reference = ? WHERE id = ?',
      attachOrderPhotos(market, seller, order, photoUrls),
      weighedT === undefined ? null : tonnesToKg(weighedT),
      transportReference,
      orderId,
    );
    notify(market, order.buyer_id, {
      type: 'delivered',
      ...aboutOrder(market, order),
    });
    return orderDetail(market, orderId);
  });
}

export function confirmReceipt(
  market: Market,
  buyer: Buyer,
  orderId: string,
): OrderDetail {
  return market.store.transaction(() => {
    const order = findOwnOrder(market, buyer, orderId);
    moveOrder(market, buyer, order, 'received');
    notifyCooperative(market, order.cooperative_id, {
      type: 'received',
      ...aboutOrder(market, order),
    });
    return orderDetail(market, orderId);
  });
}
