import type { Dispute } from '@kwian/core/contract/orders/dispute';
import type { Load } from '@kwian/core/contract/orders/loads';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { liveLot } from '../coop/lots';
import { fromNow } from '../support/fixtures';

export const sampleOrder: OrderDetail = {
  id: 'order-1',
  reference: 'KW-100-001',
  auctionId: liveLot.id,
  lotNumber: liveLot.lotNumber,
  buyerId: 'buyer-1',
  cooperativeId: liveLot.cooperativeId,
  symbol: liveLot.symbol,
  definition: liveLot.definition,
  lot: liveLot.lot,
  cooperative: {
    ...liveLot.cooperative,
    contactName: null,
    phone: null,
    address: null,
  },
  buyer: {
    companyName: 'Thong Dee Mill',
    contactName: null,
    phone: null,
    address: null,
    lat: null,
    lng: null,
  },
  qtyT: 30,
  askedT: 30,
  minBidT: 1,
  partial: false,
  priceTHB: 16_000,
  totalTHB: 480_000,
  paymentDueDays: null,
  deliveryRadiusKm: null,
  moistureDeductionKgPerT: null,
  haulage: { hauler: 'cooperative', distanceKm: null },
  state: 'awaiting_delivery',
  waitsFor: ['seller'],
  createdAt: fromNow(0),
  deliverBy: liveLot.deliverBy,
  deliveredAt: null,
  receivedAt: null,
  loads: [],
  deliveredT: 0,
  deliveredValueTHB: 0,
  weighedT: null,
  deliveryPhotos: [],
  transportReference: null,
  decision: null,
  cancelledBy: null,
  reductionTHB: 0,
  finalValueTHB: 480_000,
  revision: 1,
  timeline: [],
  disputes: [],
  dispute: null,
};

export const sampleDispute: Dispute = {
  id: 'dispute-1',
  orderId: sampleOrder.id,
  raisedBy: 'buyer',
  reason: 'Too wet to mill',
  photoUrls: [],
  createdAt: fromNow(0),
  answer: null,
  answerPhotoUrls: [],
  answeredAt: null,
  outcome: 'open',
  remedy: null,
  note: null,
  decidedAt: null,
};

export const createDeliveredOrder = (
  netT: number,
  load: Partial<Load> = {},
): OrderDetail => ({
  ...sampleOrder,
  state: 'delivered',
  waitsFor: ['buyer'],
  deliveredAt: fromNow(0),
  loads: [
    {
      id: 'load-1',
      number: 1,
      createdAt: fromNow(0),
      netT,
      drcPercent: null,
      moisturePercent: null,
      transportReference: null,
      photoUrls: [],
      reading: null,
      countedT: netT,
      ...load,
    },
  ],
  weighedT: netT,
  deliveredT: netT,
  deliveredValueTHB: netT * sampleOrder.priceTHB,
  finalValueTHB: netT * sampleOrder.priceTHB,
});

export const route = { params: { orderId: sampleOrder.id } };
