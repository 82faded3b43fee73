import { randomBytes } from 'node:crypto';
import type { CommandContext } from '../platform/context';

/**
 * Leaves a buyer's orders under an anonymous code. Free text and photos go too, as they
 * can name or show the buyer. Returns the photos' paths, for the caller to erase.
 */
export function anonymiseOrders(
  { store, publisher }: CommandContext,
  buyerId: string,
): string[] {
  const orders = store.all<{ cooperative_id: string; photos: string }>(
    `SELECT o.cooperative_id,
       json_array(json(o.delivery_photos), json(d.photo_urls), json(d.answer_photo_urls)) AS photos
     FROM orders o LEFT JOIN disputes d ON d.order_id = o.id WHERE o.buyer_id = ?`,
    buyerId,
  );
  store.run(
    `UPDATE orders SET buyer_code = ?, buyer_company = NULL, buyer_address = NULL, buyer_lat = NULL,
       buyer_lng = NULL, delivery_photos = '[]', transport_reference = NULL
     WHERE buyer_id = ?`,
    `ANON-${randomBytes(4).toString('hex').toUpperCase()}`,
    buyerId,
  );
  store.run(
    `UPDATE disputes SET reason = NULL, answer = NULL, note = NULL, photo_urls = '[]', answer_photo_urls = '[]'
     WHERE order_id IN (SELECT id FROM orders WHERE buyer_id = ?)`,
    buyerId,
  );

  return orders
    .flatMap(order => JSON.parse(order.photos) as (string[] | null)[])
    .flatMap(urls => urls ?? []);
}
