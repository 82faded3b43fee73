import { randomBytes } from 'node:crypto';
import type { WriteContext } from '../platform/context';

const BY_ORDER_ID =
  'order_id IN (SELECT id FROM orders WHERE buyer_id = @buyerId)';
const BY_ORDER_NUMBER =
  'order_number IN (SELECT number FROM orders WHERE buyer_id = @buyerId)';

/** One row for each attachment. A load's photos are attached by its timeline entries. */
const SELECT_PHOTOS = `
  SELECT value AS url FROM orders, json_each(delivery_photos) WHERE buyer_id = @buyerId
  UNION ALL SELECT value FROM order_events, json_each(load_entry, '$.photoUrls') WHERE ${BY_ORDER_NUMBER}
  UNION ALL SELECT value FROM disputes, json_each(photo_urls) WHERE ${BY_ORDER_ID}
  UNION ALL SELECT value FROM disputes, json_each(answer_photo_urls) WHERE ${BY_ORDER_ID}`;

const ERASURES = [
  `UPDATE orders SET buyer_code = @code, buyer_company = NULL, buyer_tax_id = NULL, buyer_branch_number = NULL,
     buyer_address = NULL, buyer_lat = NULL, buyer_lng = NULL, distance_km = NULL,
     delivery_photos = '[]', transport_reference = NULL
   WHERE buyer_id = @buyerId`,
  `UPDATE loads SET transport_reference = NULL, photo_urls = '[]' WHERE ${BY_ORDER_NUMBER}`,
  `UPDATE order_events SET load_entry = json_set(load_entry, '$.transportReference', NULL, '$.photoUrls', json_array())
   WHERE load_entry IS NOT NULL AND ${BY_ORDER_NUMBER}`,
  `UPDATE disputes SET reason = NULL, answer = NULL, note = NULL, photo_urls = '[]', answer_photo_urls = '[]'
   WHERE ${BY_ORDER_ID}`,
];

/**
 * Leaves a buyer's orders under an anonymous code. Free text and photos go too, as they
 * can name or show the buyer. Returns the photos' paths, for the caller to erase.
 */
export function anonymiseOrders(
  { store }: WriteContext,
  buyerId: string,
): string[] {
  const photos = store.all<{ url: string }>(SELECT_PHOTOS, { buyerId });
  const code = `ANON-${randomBytes(4).toString('hex').toUpperCase()}`;
  for (const sql of ERASURES) store.run(sql, { buyerId, code });
  return photos.map(({ url }) => url);
}
