import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { DEFAULT_SALE_TERMS } from '@kwian/core/contract/auctions/saleTerms';
import {
  offerRoutes,
  type OfferRecord,
} from '@kwian/core/contract/offers/offers';
import {
  scheduleRoutes,
  type ScheduleDetail,
} from '@kwian/core/contract/offers/schedules';
import {
  symbolRoutes,
  type SymbolDetail,
} from '@kwian/core/contract/symbols/symbols';
import { DAY_MS, HOUR_MS } from '@kwian/core/limits';
import { fromNow, page, sampleAuction } from '../support/fixtures';
import { TestApp } from '../support/TestApp';

export const homMali = (
  maxMoisture = 14,
  changes: Partial<SymbolDetail> = {},
): SymbolDetail => ({
  ...sampleAuction().symbol,
  form: 'milled',
  gradeInThai: null,
  limits: [
    {
      parameter: 'moisture',
      unit: '%',
      min: null,
      max: maxMoisture,
      pricedAt: null,
      perLot: false,
    },
  ],
  standard: null,
  appearance: null,
  packaging: [{ kind: 'bag', kg: 50, perPallet: null }],
  deliveryTerms: 'delivered',
  unit: 'tonne',
  deliveryDays: 3,
  definedAt: fromNow(-DAY_MS),
  specs: `Moisture max ${maxMoisture}%`,
  retiredAt: null,
  followed: false,
  owner: null,
  usage: 'shared',
  canRevise: false,
  lastPriceTHB: 15_500,
  priceChangeTHB: null,
  clearingPrices: [],
  ...changes,
});

/** 50 t with a photo and a measurement, for an hour from 09:00 tomorrow. */
export const announcedLot = (
  changes: Partial<AuctionDetail> = {},
): AuctionDetail => ({
  ...sampleAuction({
    status: 'scheduled',
    startsAt: fromNow(DAY_MS),
    endsAt: fromNow(DAY_MS + HOUR_MS),
    minBidT: 10,
  }),
  definition: homMali(),
  lot: {
    photoUrls: ['/uploads/heap'],
    measurements: [{ parameter: 'moisture', value: 13.5 }],
    cropYear: '2569/70',
    note: null,
  },
  deliveryRecord: { onTime: 0, total: 0 },
  lastClearingPrice: null,
  ladder: [],
  book: [],
  myBids: [],
  myBidderCode: null,
  incidents: [],
  serverTime: fromNow(0),
  ...changes,
});

export const sundaySchedule = (): ScheduleDetail => ({
  ...sampleAuction({ id: 'schedule-1' }),
  symbolWasRevised: false,
  state: 'active',
  recurrence: 'weekly',
  weekday: 0,
  startTime: '10:00',
  durationMin: 45,
  skipsHolidays: false,
  cropYear: null,
  note: null,
  nextRunAt: null,
  commitment: {
    userId: 'seller-1',
    email: null,
    committedAt: fromNow(-DAY_MS),
  },
  revision: 1,
  runs: [],
  suspendedRuns: [],
  holidays: [],
});

export const createRecord = (
  lot: AuctionDetail,
  changes: Partial<OfferRecord> = {},
): OfferRecord => ({
  auctionId: lot.id,
  revision: 1,
  auction: lot,
  lot: lot.lot,
  commitment: sundaySchedule().commitment,
  reofferableT: lot.result?.unsoldT ?? 0,
  reofferedAsId: null,
  reoffersAuctionId: null,
  maxVolumeT: null,
  isSymbolRetired: false,
  canRestore: false,
  ...changes,
});

export function sellerApp(
  options: ConstructorParameters<typeof TestApp>[0] = {},
): TestApp {
  const app = new TestApp({ role: 'seller', ...options });
  app.api.answer(symbolRoutes.list, page([homMali()]));
  app.api.answer(symbolRoutes.get, homMali());
  app.api.answer(auctionRoutes.get, announcedLot());
  app.api.answer(offerRoutes.get, createRecord(announcedLot()));
  app.api.answer(offerRoutes.lastTerms, DEFAULT_SALE_TERMS);
  app.api.answer(offerRoutes.edit, announcedLot());
  app.api.answer(offerRoutes.publish, sampleAuction());
  app.api.answer(scheduleRoutes.list, page([]));
  return app;
}
