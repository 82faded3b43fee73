import type { Order } from '@kwian/core/contract/orders/orders';
import type { TFunction } from 'i18next';

export const buyerName = (order: Order, t: TFunction): string =>
  order.buyer?.companyName ?? t('orders.deletedBuyer', { code: order.buyerId });
