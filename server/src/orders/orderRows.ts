import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { Role } from '@kwian/core/contract/common/route';
import type { DeliveryResult } from '@kwian/core/rules/orders/deliveryResult';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
import type { Actor, Buyer, Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';

export interface OrderRow {
  number: number;
  id: string;
  auction_id: string;
  buyer_id: string;
  cooperative_id: string;
  lot_number: number;
  symbol_id: string;
  symbol_version: number;
  min_bid_kg: number;
  payment_due_days: number | null;
  delivery_radius_km: number | null;
  moisture_deduction_kg_per_t: number | null;
  hauler: 'cooperative' | 'buyer';
  distance_km: number | null;
  qty_kg: number;
  asked_kg: number;
  price_thb: number;
  total_satang: number;
  state: OrderState;
  created_at: number;
  due_at: number;
  delivered_at: number | null;
  received_at: number | null;
  cancelled_by: Role | null;
  delivery_result: DeliveryResult | null;
  buyer_company: string | null;
  buyer_tax_id: string | null;
  buyer_branch_number: string | null;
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
  transport_reference: string | null;
}

/** A closed auction's terms never change. Only whom to call follows later edits. */
export const SELECT_ORDERS = `
  SELECT o.*, a.lot_number, a.symbol_id, a.symbol_version, a.min_bid_kg,
    a.payment_due_days, a.delivery_radius_km, a.moisture_deduction_kg_per_t,
    p.contact_name AS buyer_contact, p.phone AS buyer_phone,
    c.contact_name AS cooperative_contact, c.phone AS cooperative_phone
  FROM orders o
  JOIN auctions a ON a.id = o.auction_id
  JOIN cooperatives c ON c.id = o.cooperative_id
  LEFT JOIN buyer_profiles p ON p.user_id = o.buyer_id`;

/** One of an order's two sides. */
export type Party = Buyer | Seller;

/** The column that ties an order to this party, and its value. */
export const getOwnership = (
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

/** An admin sees every order, and a party only its own. */
export function findVisibleOrder(
  context: QueryContext,
  actor: Actor,
  orderId: string,
): OrderRow {
  const row = findOrder(context, orderId);
  if (actor.role === 'admin') return row;
  const { column, owner } = getOwnership(actor);
  if (row[column] !== owner) throw commonRefusals.not_found();
  return row;
}
