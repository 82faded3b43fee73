import { expect, test } from '@jest/globals';
import {
  adminAuctionRoutes,
  adminBidRoutes,
} from '@kwian/core/contract/admin/auctions';
import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import type { HoldCause } from '@kwian/core/contract/auctions/incidents';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { MINUTE_MS } from '@kwian/core/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  AuctionDetailRoute,
  AuctionsRoute,
} from '../../src/presentation/navigation/screensByRole';
import { AdminAttemptsScreen } from '../../src/presentation/screens/admin/auctions/AdminAttemptsScreen';
import { WaitingLots } from '../../src/presentation/screens/admin/home/WaitingLots';
import { acceptedBid, bidEvent, lotAfter, openLot } from '../auctions/lot';
import { fromNow, page, sampleAuction } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';

const MILL = { bidderCode: 'MILL', buyerId: 'mill', companyName: 'Korat Mill' };
const EXPORTER = {
  bidderCode: 'EXPO',
  buyerId: 'exporter',
  companyName: 'Siam Export',
};
const millBid = bidEvent(2, MILL.bidderCode, 10, 15_500);
const route = { params: { auctionId: openLot.id } };

function createApp(auction = lotAfter(millBid)) {
  const app = new TestApp({ role: 'admin' });
  app.api.answer(auctionRoutes.get, auction);
  app.api.answer(adminBidRoutes.bidders, { bidders: [MILL] });
  app.api.answer(adminAuctionRoutes.flags, { lots: [] });
  app.api.answer(adminAuctionRoutes.held, page([]));
  app.api.answer(adminAuctionRoutes.liveCounts, {
    running: 3,
    held: 2,
    awaitingRepair: 1,
  });
  return app;
}

async function showLot(auction?: AuctionDetail) {
  const app = createApp(auction);
  await app.show(<AuctionDetailRoute route={route} />);
  return app;
}

/** A sheet repeats the label of the button that opened it, and comes later. */
const tap = (text: string) =>
  settle(() => fireEvent.press(screen.getAllByText(text).pop()!));

const createHeldLot = (holdCause: HoldCause): AuctionDetail => ({
  ...openLot,
  heldAt: fromNow(0),
  endsAt: fromNow(MINUTE_MS),
  incidents: [
    {
      seq: 1,
      kind: 'held',
      holdCause,
      createdAt: fromNow(0),
      endsAt: fromNow(MINUTE_MS),
      reason: null,
      outageStartedAt: null,
      voidedBid: null,
    },
  ],
});

test('a bid names its company and opens its file', async () => {
  const app = await showLot();
  await tap('Korat Mill');
  expect(app.visits).toEqual([
    { name: 'AdminBuyer', params: { userId: 'mill' } },
  ]);
});

test('names are fetched only when an unknown bidder appears', async () => {
  const app = await showLot();
  app.api.answer(adminBidRoutes.bidders, { bidders: [MILL, EXPORTER] });
  await app.emit('bid:new', bidEvent(3, MILL.bidderCode, 10, 15_600));
  expect(app.api.callsTo(adminBidRoutes.bidders)).toHaveLength(1);

  await app.emit('bid:new', bidEvent(4, EXPORTER.bidderCode, 10, 15_700));
  expect(await screen.findByText('Siam Export')).toBeTruthy();
  expect(app.api.callsTo(adminBidRoutes.bidders)).toHaveLength(2);
  expect(app.api.callsTo(adminAuctionRoutes.flags)).toHaveLength(1);
});

test('a hold takes a one-tap reason', async () => {
  const app = await showLot();
  app.api.answer(interventionRoutes.hold, sampleAuction());
  await tap('Hold');
  await tap('A bid is being checked');
  await tap('Hold');
  expect(app.api.callsTo(interventionRoutes.hold)).toMatchObject([
    { params: { id: openLot.id }, body: { reason: 'A bid is being checked' } },
  ]);
});

test('resuming says how much time the lot will have', async () => {
  await showLot(createHeldLot('admin'));
  expect(screen.queryByText('Repair and close')).toBeNull();
  await tap('Resume');
  expect(screen.getByText(/with 5 min left/)).toBeTruthy();
});

test('a stuck close can be repaired', async () => {
  const app = await showLot(createHeldLot('totals_mismatch'));
  app.api.answer(interventionRoutes.repair, sampleAuction());
  await tap('Repair and close');
  await tap('Repair and close');
  expect(app.api.callsTo(interventionRoutes.repair)).toHaveLength(1);
});

test('the void sheet names the bid that comes back, and shows a refusal', async () => {
  const app = await showLot();
  const replacedBid = {
    seq: 1,
    bidderCode: MILL.bidderCode,
    priceTHB: 15_000,
    qtyT: 10,
    createdAt: fromNow(0),
  };
  const bid = { ...acceptedBid(millBid), ...MILL, replacedBid };
  app.api.answer(adminBidRoutes.namedBid, bid);
  app.api.refuse(
    interventionRoutes.voidBid,
    auctionRefusals.bid_not_standing(),
  );

  await tap('Void');
  expect(screen.getByText(/stands again: 10 t at ฿15,000/)).toBeTruthy();
  await tap('Mistyped price');
  await tap('Void bid');
  expect(app.api.callsTo(interventionRoutes.voidBid)).toMatchObject([
    { params: { id: bid.id } },
  ]);
  expect(screen.getByText(/Only a standing bid can be voided/)).toBeTruthy();
});

test('attempts give each refusal in words, and narrow to one buyer', async () => {
  const app = createApp();
  app.api.answer(
    bidRoutes.attempts,
    page([
      {
        id: '1',
        buyerId: 'mill',
        companyName: 'Korat Mill',
        kind: 'bid',
        createdAt: '2027-02-01T03:30:02.000Z',
        priceTHB: 15_000,
        qtyT: 10,
        code: 'auction_closed',
      },
    ]),
  );
  await app.show(<AdminAttemptsScreen route={route} />);
  expect(
    screen.getByText('10:30:02 · Refused: The auction had closed'),
  ).toBeTruthy();

  await settle(() =>
    fireEvent.press(screen.getByLabelText('Show only Korat Mill')),
  );
  expect(app.api.callsTo(bidRoutes.attempts).pop()).toMatchObject({
    query: { buyerId: 'mill' },
  });
});

test('the list shows flags and lots that need repair', async () => {
  const app = createApp();
  const lot = sampleAuction({ bidCount: 2, heldAt: fromNow(0) });
  app.api.answer(auctionRoutes.list, page([lot]));
  app.api.answer(
    adminAuctionRoutes.held,
    page([{ ...lot, holdCause: 'totals_mismatch' }]),
  );
  app.api.answer(adminAuctionRoutes.flags, {
    lots: [
      {
        lotNumber: lot.lotNumber,
        shelter: null,
        matches: [
          { bidders: [MILL, EXPORTER], bidderCount: 2, shares: ['phone'] },
        ],
      },
    ],
  });
  await app.show(<AuctionsRoute />);
  expect(screen.getByText('Matching accounts')).toBeTruthy();
  expect(screen.getByText('Needs repair')).toBeTruthy();
});

test('the list holds all live lots in one action', async () => {
  const app = createApp();
  app.api.answer(interventionRoutes.holdAll, { auctionIds: [] });
  await app.show(<AuctionsRoute />);
  await tap('Hold all (3)');
  await tap('Urgent maintenance');
  await tap('Hold all (3)');
  expect(app.api.callsTo(interventionRoutes.holdAll)).toMatchObject([
    { body: { reason: 'Urgent maintenance' } },
  ]);
});

test('the home leads to the lots that wait', async () => {
  const app = createApp();
  await app.show(<WaitingLots />);
  expect(
    screen.getByText('1 lot needs repair · 2 lots are on hold'),
  ).toBeTruthy();
  await tap('See which');
  expect(app.visits).toMatchObject([
    { name: 'AdminAuctions', params: { filter: 'held' } },
  ]);
});
