import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import {
  offerRoutes,
  type OfferRecord,
} from '@kwian/core/contract/offers/offers';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { announcedLot, createRecord, sellerApp } from '../offer/fixtures';
import { fromNow, page, sampleAuction } from '../support/fixtures';
import type { TestApp } from '../support/TestApp';

export const liveLot = announcedLot(sampleAuction());

export const unsoldLot = announcedLot(
  sampleAuction({
    status: 'closed',
    result: {
      soldT: 0,
      unsoldT: 50,
      totalTHB: 0,
      clearingPriceTHB: null,
      lowTHB: null,
      highTHB: null,
    },
  }),
);

export const firstBid = {
  auctionId: liveLot.id,
  seq: liveLot.seq + 1,
  bidderCode: 'WKBX',
  priceTHB: 16_000,
  qtyT: 30,
  createdAt: fromNow(0),
  replacesSeq: null,
};

/** A cooperative whose only business is this lot. */
export function sellerOf(
  lot: AuctionDetail,
  record: Partial<OfferRecord> = {},
): TestApp {
  const app = sellerApp();
  app.api.respond(auctionRoutes.list, ({ query }) =>
    page(query?.status === lot.status ? [lot] : []),
  );
  app.api.answer(auctionRoutes.get, lot);
  app.api.answer(offerRoutes.get, createRecord(lot, record));
  app.api.answer(orderRoutes.list, page([]));
  return app;
}
