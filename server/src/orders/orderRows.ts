import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { Order } from '@kwian/core/contract/orders/orders';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import { kgToTonnes, satangToBaht } from '@kwian/core/rules/common/money';
import {
  sidesAwaited,
  type OrderState,
} from '@kwian/core/rules/orders/orderStates';
import type { Buyer, Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { symbolSummary } from '../symbols/versions';
import { orderReference } from './reference';

export interface OrderRow {
  number: number;
  id: string;
  auction_id: string;
  buyer_id: string;
  cooperative_id: string;
  symbol_id: string;
  symbol_version: number;
  qty_kg: number;
  asked_kg: number;
  price_thb: number;
  total_satang: number;
  state: OrderState;
  created_at: number;
  deliver_by: number;
  delivered_at: number | null;
  received_at: number | null;
  answered_at: number | null;
  buyer_company: string | null;
  buyer_contact: string | null;
  buyer_phone: string | null;
  buyer_address: string | null;
  buyer_lat: number | null;
  buyer_lng: number | null;
  buyer_code: string | null;
  cooperative_name: string;
  cooperative_province: string;
  cooperative_lat: number;
  cooperative_lng: number;
  cooperative_contact: string | null;
  cooperative_phone: string | null;
  cooperative_address: string | null;
  delivery_photos: string;
  weighed_kg: number | null;
  transport_reference: string | null;
}

const movedAt = (state: OrderState): string =>
  `(SELECT moved_at FROM order_moves WHERE order_number = o.number AND state = '${state}')`;

export const SELECT_ORDERS = `
  SELECT o.*, a.symbol_id, a.symbol_version, d.answered_at,
    ${movedAt('delivered')} AS delivered_at, ${movedAt('received')} AS received_at,
    p.contact_name AS buyer_contact, p.phone AS buyer_phone,
    c.name AS cooperative_name, c.province AS cooperative_province, c.lat AS cooperative_lat, c.lng AS cooperative_lng,
    c.contact_name AS cooperative_contact, c.phone AS cooperative_phone, c.address AS cooperative_address
  FROM orders o
  JOIN auctions a ON a.id = o.auction_id
  JOIN cooperatives c ON c.id = o.cooperative_id
  LEFT JOIN buyer_profiles p ON p.user_id = o.buyer_id
  LEFT JOIN disputes d ON d.order_id = o.id`;

/** One of an order's two sides. */
export type Party = Buyer | Seller;

/** The column that ties an order to this party, and its value. */
export const ownership = (
  party: Party,
): { column: 'buyer_id' | 'cooperative_id'; owner: string } =>
  party.role === 'buyer'
    ? { column: 'buyer_id', owner: party.userId }
    : { column: 'cooperative_id', owner: party.cooperativeId };

export function findOrder(context: QueryContext, orderId: string): OrderRow {
  const row = context.store.get<OrderRow>(
    `${SELECT_ORDERS} WHERE o.id = ?`,
    orderId,
  );
  if (!row) throw commonRefusals.not_found();
  return row;
}

export function findOwnOrder(
  context: QueryContext,
  party: Party,
  orderId: string,
): OrderRow {
  const row = findOrder(context, orderId);
  const { column, owner } = ownership(party);
  if (row[column] !== owner) throw commonRefusals.not_found();
  return row;
}

export const toOrder = (context: QueryContext, row: OrderRow): Order => ({
  id: row.id,
  reference: orderReference(row.number),
  auctionId: row.auction_id,
  buyerId: row.buyer_code ?? row.buyer_id,
  cooperativeId: row.cooperative_id,
  symbol: symbolSummary(context, row.symbol_id, row.symbol_version),
  cooperative: {
    id: row.cooperative_id,
    name: row.cooperative_name,
    province: row.cooperative_province,
    lat: row.cooperative_lat,
    lng: row.cooperative_lng,
    contactName: row.cooperative_contact,
    phone: row.cooperative_phone,
    address: row.cooperative_address,
  },
  buyer:
    row.buyer_company === null
      ? null
      : {
          companyName: row.buyer_company,
          contactName: row.buyer_contact,
          phone: row.buyer_phone,
          address: row.buyer_address,
          lat: row.buyer_lat,
          lng: row.buyer_lng,
        },
  qtyT: kgToTonnes(row.qty_kg),
  askedT: kgToTonnes(row.asked_kg),
  partial: row.qty_kg < row.asked_kg,
  priceTHB: row.price_thb,
  totalTHB: satangToBaht(row.total_satang),
  state: row.state,
  waitsFor: sidesAwaited(row.state, row.answered_at !== null),
  createdAt: toIso(row.created_at),
  deliverBy: toIso(row.deliver_by),
  deliveredAt: toIsoOrNull(row.delivered_at),
  receivedAt: toIsoOrNull(row.received_at),
  deliveryPhotos: JSON.parse(row.delivery_photos) as string[],
  weighedT: row.weighed_kg === null ? null : kgToTonnes(row.weighed_kg),
  transportReference: row.transport_reference,
});
