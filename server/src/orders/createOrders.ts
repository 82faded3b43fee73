import { goodsFacts } from '@kwian/core/contract/notifications';
import { DAY_MS } from '@kwian/core/limits';
import { kgToTonnes, totalSatang } from '@kwian/core/rules/money';
import { deliveryDeadlineMs } from '@kwian/core/rules/orderStates';
import assert from 'node:assert';
import type { Market } from '../market';
import { notify } from '../notifications/notify';
import { newId } from '../store/ids';
import type { Store } from '../store/store';
import { symbolSummary } from '../symbols/versions';
import { orderReference } from './reference';

interface ClosedAuction {
  auctionId: string;
  cooperativeId: string;
  symbolId: string;
  symbolVersion: number;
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
    `INSERT INTO orders (id, bid_id, auction_id, cooperative_id, qty_kg, asked_kg, price_thb,
       total_satang, created_at, deliver_by, buyer_id, buyer_company, buyer_address, buyer_lat, buyer_lng)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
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
  market: Market,
  auction: ClosedAuction,
  fills: readonly Fill[],
): void {
  if (fills.length === 0) return;
  const { store, publisher } = market;
  const { auctionId, cooperativeId, endsAt } = auction;
  const goods = goodsFacts(
    symbolSummary(market, auction.symbolId, auction.symbolVersion),
  );

  for (const fill of fills) {
    const { buyerId, priceTHB, qtyKg } = fill;
    const id = newId();
    const number = insertOrder(store, id, auction, fill);
    notify(market, buyerId, {
      type: 'won',
      refId: id,
      facts: {
        reference: orderReference(number),
        qtyT: kgToTonnes(qtyKg),
        priceTHB,
        ...goods,
      },
    });
    publisher.changed({ userId: buyerId }, 'orders', 'auctions');
  }

  store.run(
    'INSERT INTO delivery_reminders (remind_at, auction_id) VALUES (?, ?)',
    deliveryDeadlineMs(endsAt) - DAY_MS,
    auctionId,
  );
  publisher.changed({ cooperativeId }, 'orders');
}
