import type { Market } from '../market';
import { attachPhotos } from '../uploads/attach';
import type { OrderRow, Party } from './orderRows';

/** Lets both sides of the order see the photos, and returns their list as it is stored. */
export function attachOrderPhotos(
  market: Market,
  party: Party,
  order: OrderRow,
  urls: string[],
): string {
  const distinct = [...new Set(urls)];
  attachPhotos(market, party, distinct, {
    userId: order.buyer_id,
    cooperativeId: order.cooperative_id,
  });
  return JSON.stringify(distinct);
}
