import {
  getDecisions,
  type Decision,
  type Dispute,
} from '@kwian/core/contract/orders/dispute';
import type { Load } from '@kwian/core/contract/orders/loads';
import type { Order, OrderDetail } from '@kwian/core/contract/orders/orders';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import {
  bahtToSatang,
  kgToTonnes,
  satangToBaht,
  totalTHB,
} from '@kwian/core/rules/common/money';
import { getAwaitedSides } from '@kwian/core/rules/orders/orderStates';
import { getFinalSatang } from '@kwian/core/rules/orders/orderValue';
import { sumCountedKg } from '@kwian/core/rules/orders/weighing';
import type { QueryContext } from '../../platform/context';
import { getLot } from '../../symbols/lot';
import { symbolSummary, symbolVersion } from '../../symbols/versions';
import { getDisputes } from '../disputes/disputeRows';
import { getLoads } from '../loads/loadRows';
import type { OrderRow } from '../orderRows';
import { orderReference } from '../reference';
import { getTimeline } from '../timeline';

const toParties = (
  row: OrderRow,
): Pick<Order, 'buyerId' | 'buyer' | 'cooperativeId' | 'cooperative'> => ({
  buyerId: row.buyer_code ?? row.buyer_id,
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
  cooperativeId: row.cooperative_id,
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
});

function toDelivery(
  row: OrderRow,
  loads: Load[],
): Pick<
  Order,
  | 'loads'
  | 'weighedT'
  | 'deliveredT'
  | 'deliveredValueTHB'
  | 'deliveryPhotos'
  | 'transportReference'
> {
  const weighedT = loads.length > 0 ? kgToTonnes(sumCountedKg(loads)) : null;
  const deliveredT = weighedT ?? (row.delivered_at === null ? 0 : null);
  const photoUrls = [
    ...loads.flatMap(load => load.photoUrls),
    ...(JSON.parse(row.delivery_photos) as string[]),
  ];
  const references = [
    ...loads.map(load => load.transportReference),
    row.transport_reference,
  ].filter(reference => reference !== null);
  return {
    loads,
    weighedT,
    deliveredT,
    deliveredValueTHB: deliveredT && totalTHB(deliveredT, row.price_thb),
    deliveryPhotos: [...new Set(photoUrls)],
    transportReference: [...new Set(references)].join(', ') || null,
  };
}

const sumReductionsSatang = (decisions: Decision[]): number =>
  decisions.reduce(
    (sum, { remedy }) =>
      sum + (remedy?.kind === 'reduce' ? bahtToSatang(remedy.amountTHB) : 0),
    0,
  );

export function toOrder(
  context: QueryContext,
  row: OrderRow,
  disputes: Dispute[] = getDisputes(context, row.id),
): Order {
  const decisions = getDecisions(disputes);
  const loads = getLoads(context, row.number, {
    definition: symbolVersion(context, row.symbol_id, row.symbol_version),
    moistureDeductionKgPerT: row.moisture_deduction_kg_per_t,
  });
  const order = {
    id: row.id,
    reference: orderReference(row.number),
    auctionId: row.auction_id,
    lotNumber: row.lot_number,
    symbol: symbolSummary(context, row.symbol_id, row.symbol_version),
    ...toParties(row),
    qtyT: kgToTonnes(row.qty_kg),
    askedT: kgToTonnes(row.asked_kg),
    partial: row.qty_kg < row.asked_kg,
    priceTHB: row.price_thb,
    totalTHB: satangToBaht(row.total_satang),
    paymentDueDays: row.payment_due_days,
    deliveryRadiusKm: row.delivery_radius_km,
    moistureDeductionKgPerT: row.moisture_deduction_kg_per_t,
    haulage: { hauler: row.hauler, distanceKm: row.distance_km },
    state: row.state,
    waitsFor: getAwaitedSides(
      row.state,
      disputes.find(({ outcome }) => outcome === 'open'),
    ),
    createdAt: toIso(row.created_at),
    deliverBy: toIso(row.due_at),
    deliveredAt: toIsoOrNull(row.delivered_at),
    receivedAt: toIsoOrNull(row.received_at),
    ...toDelivery(row, loads),
    decision: decisions.at(-1) ?? null,
    cancelledBy: row.cancelled_by,
    reductionTHB: satangToBaht(sumReductionsSatang(decisions)),
  };
  return { ...order, finalValueTHB: satangToBaht(getFinalSatang(order)) };
}

export function toOrderDetail(
  context: QueryContext,
  row: OrderRow,
): OrderDetail {
  const disputes = getDisputes(context, row.id);
  const timeline = getTimeline(context, row);
  return {
    ...toOrder(context, row, disputes),
    definition: symbolVersion(context, row.symbol_id, row.symbol_version),
    lot: getLot(context, row.auction_id),
    minBidT: kgToTonnes(row.min_bid_kg),
    revision: 1 + timeline.filter(entry => entry.load).length,
    timeline,
    disputes,
    dispute: disputes.at(-1) ?? null,
  };
}
