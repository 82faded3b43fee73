import { goodsFacts } from '@kwian/core/contract/notifications';
import { DAY_MS } from '@kwian/core/limits';
import { kgToTonnes, totalSatang } from '@kwian/core/rules/money';
import { deliveryDeadlineMs } from '@kwian/core/rules/orderStates';
import assert from 'node:assert';
import type { Market } from '../market';
import { notify } from '../notifications/notify';
import { newId } from '../store/ids';
import { symbolSummary } from '../symbols/versions';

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
  const deliverBy = deliveryDeadlineMs(endsAt);

  for (const { bidId, buyerId, priceTHB, qtyKg, askedKg } of fills) {
    const id = newId();
    const created = store.get<{ reference: string }>(
      `INSERT INTO orders (id, bid_id, auction_id, cooperative_id, qty_kg, asked_kg, price_thb,
         total_satang, created_at, deliver_by, buyer_id, buyer_company, buyer_address, buyer_lat, buyer_lng)
       SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, user_id, company_name, address, lat, lng
       FROM buyer_profiles WHERE user_id = ?
       RETURNING reference`,
      id,
      bidId,
      auctionId,
      cooperativeId,
      qtyKg,
      askedKg,
      priceTHB,
      totalSatang(qtyKg, priceTHB),
      endsAt,
      deliverBy,
      buyerId,
    );
    assert(created, 'A winning bidder has a profile');
    notify(market, buyerId, {
      type: 'won',
      refId: id,
      facts: {
        reference: created.reference,
        qtyT: kgToTonnes(qtyKg),
        priceTHB,
        ...goods,
      },
    });
    publisher.changed({ userId: buyerId }, 'orders', 'auctions');
  }

  store.run(
    'INSERT INTO delivery_reminders (remind_at, auction_id) VALUES (?, ?)',
    deliverBy - DAY_MS,
    auctionId,
  );
  publisher.changed({ cooperativeId }, 'orders');
}
