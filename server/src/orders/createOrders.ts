import assert from 'node:assert';
import { DAY_MS } from '@kwian/core/limits';
import { kgToTonnes, totalSatang } from '@kwian/core/rules/common/money';
import { deliveryDeadlineMs } from '@kwian/core/rules/orders/orderStates';
import type { CommandContext } from '../platform/context';
import { takeNextNumber } from '../platform/database/counters';
import { newId } from '../platform/database/ids';
import type { Store } from '../platform/database/store';
import { notify } from '../services/notifications/notify';
import { getLotFacts } from '../symbols/lotFacts';
import { orderReference } from './reference';

interface ClosedAuction {
  auctionId: string;
  cooperativeId: string;

  endsAt: number;
}

interface Fill {
  bidId: string;
  buyerId: string;
  priceTHB: number;
  qtyKg: number;
  askedKg: number;
}

/** Returns the order's number. */
function insertOrder(
  store: Store,
  id: string,
  auction: ClosedAuction,
  fill: Fill,
): number {
  const buyer = store.get<{
    company_name: string;
    address: string;
    lat: number | null;
    lng: number | null;
  }>(
    'SELECT company_name, address, lat, lng FROM buyer_profiles WHERE user_id = ?',
    fill.buyerId,
  );
  assert(buyer, 'A winning bidder has a profile');
  return store.insert(
    `INSERT INTO orders (number, id, bid_id, auction_id, cooperative_id, qty_kg, asked_kg, price_thb,
       total_satang, created_at, deliver_by, buyer_id, buyer_company, buyer_address, buyer_lat, buyer_lng)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    takeNextNumber(store, 'order'),
    id,
    fill.bidId,
    auction.auctionId,
    auction.cooperativeId,
    fill.qtyKg,
    fill.askedKg,
    fill.priceTHB,
    totalSatang(fill.qtyKg, fill.priceTHB),
    auction.endsAt,
    deliveryDeadlineMs(auction.endsAt),
    fill.buyerId,
    buyer.company_name,
    buyer.address,
    buyer.lat,
    buyer.lng,
  );
}

/** Turns each fill into an order, inside the transaction that closes the auction. */
export function createOrders(
  context: CommandContext,
  auction: ClosedAuction,
  fills: readonly Fill[],
): void {
  if (fills.length === 0) return;
  const { store, publisher } = context;
  const { auctionId, cooperativeId, endsAt } = auction;
  const lot = getLotFacts(context, auctionId);

  for (const fill of fills) {
    const { buyerId, priceTHB, qtyKg } = fill;
    const id = newId();
    const number = insertOrder(store, id, auction, fill);
    notify(context, buyerId, {
      type: 'won',
      refId: id,
      facts: {
        reference: orderReference(number),
        qtyT: kgToTonnes(qtyKg),
        priceTHB,
        ...lot,
      },
    });
  }

  store.run(
    'INSERT INTO delivery_reminders (remind_at, auction_id) VALUES (?, ?)',
    deliveryDeadlineMs(endsAt) - DAY_MS,
    auctionId,
  );
}
