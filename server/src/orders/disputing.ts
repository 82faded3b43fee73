import type { DisputeInput, OrderDetail } from '@kwian/core/contract/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import type { Buyer, Seller } from '../actor';
import type { Market } from '../market';
import { notify, notifyCooperative } from '../notifications/notify';
import { newId } from '../store/ids';
import { aboutOrder, announceOrderChange } from './announce';
import { moveOrder } from './moves';
import { findOwnOrder } from './orderRows';
import { attachOrderPhotos } from './photos';
import { orderDetail } from './reading';

export function raiseDispute(
  market: Market,
  buyer: Buyer,
  orderId: string,
  { reason, photoUrls }: DisputeInput,
): OrderDetail {
  return market.store.transaction(() => {
    const order = findOwnOrder(market, buyer, orderId);
    moveOrder(market, buyer, order, 'disputed');
    market.store.run(
      'INSERT INTO disputes (id, order_id, reason, photo_urls, created_at) VALUES (?, ?, ?, ?, ?)',
      newId(),
      orderId,
      reason,
      attachOrderPhotos(market, buyer, order, photoUrls),
      market.clock.now(),
    );
    notifyCooperative(market, order.cooperative_id, {
      type: 'disputed',
      ...aboutOrder(market, order),
    });
    return orderDetail(market, orderId);
  });
}

export function answerDispute(
  market: Market,
  seller: Seller,
  orderId: string,
  { reason, photoUrls }: DisputeInput,
): OrderDetail {
  return market.store.transaction(() => {
    const order = findOwnOrder(market, seller, orderId);
    if (order.state !== 'disputed') throw orderRefusals.dispute_not_open();
    if (order.answered_at !== null)
      throw orderRefusals.dispute_already_answered();
    market.store.run(
      'UPDATE disputes SET answer = ?, answer_photo_urls = ?, answered_at = ? WHERE order_id = ?',
      reason,
      attachOrderPhotos(market, seller, order, photoUrls),
      market.clock.now(),
      orderId,
    );
    notify(market, order.buyer_id, {
      type: 'dispute_answered',
      ...aboutOrder(market, order),
    });
    announceOrderChange(market, order);
    return orderDetail(market, orderId);
  });
}
