import { expect, test } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { Incident } from '@kwian/core/contract/auctions/incidents';
import {
  profileRoutes,
  type Profile,
} from '@kwian/core/contract/members/profile';
import { HOUR_MS } from '@kwian/core/limits';
import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { fromNow } from '../support/fixtures';
import { sampleProfile } from '../support/sampleProfile';
import { settle, TestApp } from '../support/TestApp';
import {
  getBidButton,
  getField,
  getPosition,
  showAuction,
  tap,
  type,
} from './detailDriver';
import { acceptedBid, bidEvent, lotAfter, ME, openLot, RIVAL } from './lot';

test.each<[Partial<Profile>, RegExp]>([
  [{ status: 'pending' }, /awaiting verification/],
  [{ status: 'rejected' }, /was not approved/],
  [{ status: 'suspended' }, /is suspended/],
  [{ approvedCommodities: ['rubber'] }, /not verified for this commodity/],
])('the disabled bid button explains %j', async (standing, reason) => {
  const app = new TestApp();
  app.api.answer(profileRoutes.get, sampleProfile(standing));

  await showAuction(openLot, app);

  expect(getBidButton()).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('offline, nothing passes for live, bidding is off, and what was typed stays', async () => {
  const app = await showAuction(lotAfter(bidEvent(2, ME, 30, 15_000)));
  await type('Price', '15,750');

  await app.setOnline(false);
  expect(screen.getByText('Last known high bid')).toBeOnTheScreen();
  for (const part of ['My position', 'My bids'])
    expect(screen.getByLabelText(part)).toHaveTextContent(
      /Last known: Winning 30 t$/,
    );
  expect(screen.queryByText('Live')).toBeNull();
  expect(getBidButton()).toBeDisabled();

  await app.setOnline(true);
  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(screen.getByText('Raise to ฿15,750')).toBeEnabled();
});

test.each([
  [true, 'Your phone is online, but the market is not answering.'],
  [false, 'You cannot bid while offline.'],
])(
  'with no answer and hasNetwork %s, the bar says "%s"',
  async (hasNetwork, text) => {
    const app = await showAuction(openLot);

    await settle(() => app.device.hasNetwork.setState(hasNetwork));
    await app.setOnline(false);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('after the phone has slept, prices are not live until the market has answered again', async () => {
  const app = await showAuction(openLot);
  await settle(() => focusManager.setFocused(false));
  app.api.timeOut(auctionRoutes.get);

  await settle(() => focusManager.setFocused(true));

  expect(screen.getByText('Prices may be old')).toBeOnTheScreen();
  expect(getBidButton()).toBeDisabled();
});

test('a countdown tick redraws only the countdown, and at zero bidding stops', async () => {
  const app = await showAuction(lotAfter(bidEvent(2, RIVAL, 30, 15_000)));
  const drawn = () =>
    screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
  const before = new Set(drawn().map(node => node.props));

  app.nowMs += 1000;
  await screen.findByText('29:59');
  const redrawn = drawn().filter(node => !before.has(node.props));
  expect(redrawn.map(node => node.children)).toEqual([['29:59']]);

  app.nowMs = Date.parse(openLot.endsAt);
  await screen.findByText('Time is up. Waiting for the result.');
  expect(getBidButton()).toBeDisabled();
});

test('a bid redraws neither the header, the terms nor the quantity field', async () => {
  const app = await showAuction(lotAfter(bidEvent(2, ME, 30, 15_000)));
  const getProps = () =>
    [
      screen.getByText('Closes in'),
      screen.getByText('Live'),
      screen.getByText('Volume'),
      screen.getByText('Delivery deadline'),
      screen.getByText('30 t at ฿15,000/t'),
      getPosition(),
      getField('Quantity'),
    ].map(node => node.props);
  const before = getProps();

  await app.emit('bid:new', bidEvent(3, RIVAL, 5, 15_100));

  expect(screen.getByLabelText('High bid')).toHaveTextContent(/฿15,100/);
  expect(getProps().filter(props => !before.includes(props))).toHaveLength(0);
});

test('the lowest winning price leads, above who is winning what', async () => {
  await showAuction(
    lotAfter(bidEvent(2, ME, 49, 15_000), bidEvent(3, RIVAL, 1, 20_000)),
  );

  expect(screen.getByLabelText('Lowest winning bid')).toHaveTextContent(
    /฿15,000$/,
  );
  expect(screen.getByLabelText('Winning now')).toHaveTextContent(
    'RIVL1 t฿20,000You49 t฿15,000',
  );
});

test('a buyer who holds the whole lot through a second bid is simply winning', async () => {
  await showAuction(
    lotAfter(bidEvent(2, ME, 50, 15_000), bidEvent(3, ME, 50, 15_100)),
  );

  expect(getPosition()).toHaveTextContent(/^Winning 50 t/);
});

test.each([
  [undefined, 'Your bid was withdrawn'],
  [true, 'Your bid was voided'],
] as const)(
  'a removed bid with isVoided %s reads "%s"',
  async (isVoided, text) => {
    const bid = acceptedBid(bidEvent(2, ME, 30, 15_000));

    await showAuction({
      ...openLot,
      myBids: [{ ...bid, state: 'withdrawn', filledT: 0, isVoided }],
    });

    expect(getPosition()).toHaveTextContent(text);
  },
);

test.each([
  [ME, 'Your bid was voided: 30 t at ฿51,000/t'],
  [RIVAL, 'A bid by RIVL was voided: 30 t at ฿51,000/t'],
])('a voided bid of %s is listed as "%s"', async (bidderCode, text) => {
  const incident: Incident = {
    seq: 4,
    kind: 'voided',
    createdAt: fromNow(0),
    endsAt: openLot.endsAt,
    holdCause: null,
    reason: null,
    outageStartedAt: null,
    voidedBid: {
      seq: 3,
      bidderCode,
      qtyT: 30,
      priceTHB: 51_000,
      createdAt: fromNow(0),
    },
  };

  await showAuction({ ...openLot, myBidderCode: ME, incidents: [incident] });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a hold stops the countdown and the bidding, and shows its reason', async () => {
  const app = await showAuction(openLot);
  const { id: auctionId, endsAt } = openLot;
  const reason = 'The weighbridge is being checked';
  const incident: Incident = {
    seq: 2,
    kind: 'held',
    createdAt: fromNow(0),
    endsAt,
    holdCause: 'admin',
    reason,
    outageStartedAt: null,
    voidedBid: null,
  };
  app.nowMs += HOUR_MS;

  await app.emit('auction:changed', {
    auctionId,
    seq: 2,
    update: { status: 'live', endsAt, heldAt: fromNow(0), incident },
  });

  expect(screen.getByRole('timer')).toHaveTextContent('30:00');
  expect(screen.getByText('On hold')).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getBidButton()).toBeDisabled();
  expect(screen.getByText('Bid for me')).toBeDisabled();
});

test('the stated terms show on the lot, and who hauls on the sheet too', async () => {
  await showAuction({
    ...openLot,
    outbidRule: 'lowest',
    paymentDueDays: 7,
    deliveryRadiusKm: 0,
  });
  expect(screen.getByText('Beat the lowest winning bid')).toBeOnTheScreen();
  expect(screen.getByText('Within 7 days of delivery')).toBeOnTheScreen();

  await tap(getBidButton());

  expect(screen.getAllByText('You collect at the cooperative')).toHaveLength(2);
});

test('a cancellation arrives by itself, with its reason', async () => {
  const app = await showAuction(openLot);
  const cancelReason = 'The warehouse flooded';
  app.api.answer(auctionRoutes.get, {
    ...openLot,
    seq: 2,
    status: 'cancelled',
    cancelCause: 'admin',
    cancelReason,
  });

  await app.emit('auction:changed', { auctionId: openLot.id, seq: 2 });

  expect(await screen.findByText(cancelReason)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Price')).toBeNull();
});
