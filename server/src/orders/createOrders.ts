import assert from 'node:assert';
import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import { toLotFacts } from '@kwian/core/format/lotName';
import { kgToTonnes, totalSatang } from '@kwian/core/rules/common/money';
import { isCompanyTaxId } from '@kwian/core/rules/members/taxId';
import {
  getHaulage,
  type HaulageTerms,
} from '@kwian/core/rules/offers/haulage';
import { deliveryDeadlineMs } from '@kwian/core/rules/orders/orderStates';
import type { CommandContext, QueryContext } from '../platform/context';
import { reserveNumbers } from '../platform/database/counters';
import { newId } from '../platform/database/ids';
import type { Store } from '../platform/database/store';
import { notify } from '../services/notifications/notify';
import { symbolVersion } from '../symbols/versions';
import { orderReference } from './reference';
import { scheduleDeliveryReminder } from './reminders';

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

interface BuyerRow {
  company_name: string;
  tax_id: string;
  branch_number: string | null;
  address: string;
  lat: number | null;
  lng: number | null;
}

interface SaleRow {
  lot_number: number;
  symbol_id: string;
  symbol_version: number;
  delivery_radius_km: number | null;
  name: string;
  province: string;
  address: string | null;
  lat: number;
  lng: number;
}

interface Sale extends ClosedAuction, HaulageTerms {
  lot: LotFacts;
  seller: Pick<SaleRow, 'name' | 'province' | 'address' | 'lat' | 'lng'>;
}

function readSale(context: QueryContext, auction: ClosedAuction): Sale {
  const row = context.store.get<SaleRow>(
    `SELECT lot_number, symbol_id, symbol_version, delivery_radius_km, name, province, address, lat, lng
     FROM auctions a JOIN cooperatives c ON c.id = a.cooperative_id WHERE a.id = ?`,
    auction.auctionId,
  );
  assert(row, `Auction ${auction.auctionId} is not stored`);
  const symbol = symbolVersion(context, row.symbol_id, row.symbol_version);
  return {
    ...auction,
    lot: toLotFacts({ lotNumber: row.lot_number, symbol, cooperative: row }),
    seller: row,
    deliveryTerms: symbol.deliveryTerms,
    deliveryRadiusKm: row.delivery_radius_km,
  };
}

/** Copies both parties, so that later edits change no order. */
function insertOrder(
  store: Store,
  { id, number }: { id: string; number: number },
  sale: Sale,
  fill: Fill,
): void {
  const { seller } = sale;
  const buyer = store.getCached<BuyerRow>(
    'buyer_profiles',
    'SELECT company_name, tax_id, branch_number, address, lat, lng FROM buyer_profiles WHERE user_id = ?',
    fill.buyerId,
  );
  assert(buyer, `Winning buyer ${fill.buyerId} has no profile`);
  const { hauler, distanceKm } = getHaulage(sale, seller, buyer);
  const isCompany = isCompanyTaxId(buyer.tax_id);
  store.run(
    `INSERT INTO orders (number, id, bid_id, auction_id, weight_basis, qty_kg, asked_kg, price_thb,
       total_satang, created_at, deliver_by, hauler, distance_km,
       buyer_id, buyer_company, buyer_tax_id, buyer_branch_number, buyer_address, buyer_lat, buyer_lng,
       cooperative_id, cooperative_name, cooperative_province, cooperative_address, cooperative_lat, cooperative_lng)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [number, id, fill.bidId, sale.auctionId],
    [sale.lot.weightBasis, fill.qtyKg, fill.askedKg, fill.priceTHB],
    totalSatang(fill.qtyKg, fill.priceTHB),
    [sale.endsAt, deliveryDeadlineMs(sale.endsAt)],
    [hauler, distanceKm],
    [fill.buyerId, buyer.company_name],
    isCompany ? [buyer.tax_id, buyer.branch_number] : [null, null],
    [buyer.address, buyer.lat, buyer.lng],
    [sale.cooperativeId, seller.name, seller.province],
    [seller.address, seller.lat, seller.lng],
  );
}

/** Turns each fill into an order, inside the transaction that closes the auction. */
export function createOrders(
  context: CommandContext,
  auction: ClosedAuction,
  fills: readonly Fill[],
): void {
  if (fills.length === 0) return;
  const sale = readSale(context, auction);

  const firstNumber = reserveNumbers(context.store, 'order', fills.length);
  for (const [index, fill] of fills.entries()) {
    const { buyerId, priceTHB, qtyKg } = fill;
    const id = newId();
    const number = firstNumber + index;
    insertOrder(context.store, { id, number }, sale, fill);
    notify(context, buyerId, {
      type: 'won',
      refId: id,
      facts: {
        reference: orderReference(number),
        qtyT: kgToTonnes(qtyKg),
        priceTHB,
        ...sale.lot,
      },
    });
  }

  scheduleDeliveryReminder(
    context,
    sale.auctionId,
    deliveryDeadlineMs(sale.endsAt),
  );
}
