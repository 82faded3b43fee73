import type { WriteContext } from '../platform/context';
import { attachPhotos } from '../services/uploads/attach';
import type { OrderRow, Party } from './orderRows';

/** Lets both sides of the order see the photos, and returns them without repeats. */
export function attachOrderPhotos(
  context: WriteContext,
  party: Party,
  order: OrderRow,
  urls: string[],
): string[] {
  const distinct = [...new Set(urls)];
  attachPhotos(context, party, distinct, {
    userId: order.buyer_id,
    cooperativeId: order.cooperative_id,
  });
  return distinct;
}
