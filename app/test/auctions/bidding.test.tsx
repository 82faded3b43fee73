import { expect, test } from '@jest/globals';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { fireEvent, screen } from '@testing-library/react-native';
import { deferred } from '../support/deferred';
import { fromNow, sampleTotals } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';
import {
  getBidButton,
  getConfirmButton,
  getField,
  sentBids,
  showAuction,
  tap,
  type,
} from './detailDriver';
import { acceptedBid, bidEvent, lotAfter, ME, openLot, RIVAL } from './lot';

const mine = bidEvent(2, ME, 30, 15_000);
const wholeLot = bidEvent(2, RIVAL, 50, 15_000);

test('an outbid buyer raises for the earlier quantity in two taps', async () => {
  const app = await showAuction(lotAfter(mine));
  await app.emit('bid:new', bidEvent(3, RIVAL, 50, 15_100));
  expect(screen.getByLabelText('My position')).toHaveTextContent('Outbid');

  await tap(getBidButton());
  await tap(getConfirmButton());

  expect(sentBids(app)).toEqual([
    { qtyT: 30, priceTHB: 15_200, replacesBidId: acceptedBid(mine).id },
  ]);
});

test('the box starts at the smallest bid, and one tap takes the whole lot', async () => {
  await showAuction(openLot);
  expect(getField('Quantity')).toHaveDisplayValue('1');

  await tap(screen.getByText('All'));

  expect(getField('Quantity')).toHaveDisplayValue('50');
});

test('the box starts at the last quantity for these goods, also after a restart', async () => {
  const app = await showAuction(openLot);
  app.api.answer(auctionRoutes.bid, acceptedBid(mine));
  await type('Quantity', '30');
  await tap(getBidButton());
  await tap(getConfirmButton());
  await screen.unmountAsync();

  await showAuction(
    { ...openLot, id: 'auction-2' },
    new TestApp({ device: app.device }),
  );

  expect(getField('Quantity')).toHaveDisplayValue('30');
});

test('an extra bid takes a choice, and shows the total, dollars, both positions and the most owed', async () => {
  const app = new TestApp();
  app.api.answer(rateRoutes.get, {
    base: 'USD',
    thbPerUsd: 30,
    fetchedAt: fromNow(0),
  });
  await showAuction(lotAfter(mine), app);

  await tap(screen.getByText('Add a bid'));
  await type('Quantity', '๒๕');
  await type('Price', '฿15 000');
  await tap(getBidButton());

  for (const text of [
    'Confirm an extra bid',
    '฿375,000',
    'approx. US$12,500',
    '30 t · ฿450,000',
    '50 t · ฿750,000',
    'Only 20 of 25 t',
    '฿750,000',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await tap(getConfirmButton());
  expect(sentBids(app)).toEqual([{ qtyT: 25, priceTHB: 15_000 }]);
});

test('no bid is suggested that would only outbid its owner', async () => {
  await showAuction(lotAfter(mine, bidEvent(3, RIVAL, 20, 16_500)));

  expect(screen.queryByText('Add a bid')).toBeNull();
  expect(screen.getByText('Bid placed')).toBeDisabled();
});

test('a sheet left open over the close no longer shows a fill', async () => {
  const app = await showAuction(openLot);
  await tap(getBidButton());
  expect(screen.getByText('After this, at best')).toBeOnTheScreen();

  app.nowMs = Date.parse(openLot.endsAt);

  await screen.findAllByText('Time is up. Waiting for the result.');
  expect(screen.queryByText('After this, at best')).toBeNull();
  expect(getConfirmButton()).toBeDisabled();
});

test.each([
  ['6', '฿10,000', false],
  ['7', /You have ฿100,000 left of ฿500,000/, true],
])(
  'with ฿100,000 of the limit left, the sheet for %s t shows %s',
  async (qtyT, text, disabled) => {
    const app = new TestApp();
    app.api.answer(
      bidRoutes.totals,
      sampleTotals({ limitTHB: 500_000, headroomTHB: 100_000 }),
    );
    await showAuction(openLot, app);
    await type('Quantity', qtyT);

    await tap(getBidButton());

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Confirm ฿/, disabled }),
    ).toBeOnTheScreen();
  },
);

test('the price on the sheet changes only when the buyer takes the new one', async () => {
  const app = await showAuction(openLot);
  await tap(getBidButton());

  await app.emit('bid:new', wholeLot);
  expect(screen.getByText('Confirm ฿15,000/t')).toBeDisabled();

  await tap(screen.getByText('Change to ฿15,100/t'));
  expect(screen.getByText('Confirm ฿15,100/t')).toBeEnabled();
  expect(sentBids(app)).toEqual([]);
});

test.each([
  ['a finger is on the bid button', () => fireEvent(getBidButton(), 'pressIn')],
  [
    'the field is being edited',
    () => fireEvent(screen.getByLabelText('Price'), 'focus'),
  ],
])('the suggested price holds still while %s', async (_, touch) => {
  const app = await showAuction(openLot);
  await settle(touch);

  await app.emit('bid:new', wholeLot);

  expect(screen.getByLabelText('High bid')).toHaveTextContent(/฿15,000/);
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('15,000');
});

test('bad figures are refused by name, and the steppers stay within the terms', async () => {
  await showAuction(openLot);
  for (const [typed, message] of [
    ['12,5', /ambiguous/],
    ['1.2345', /at most 3 decimals/],
    ['51', /from 1 to 50 t/],
  ] as const) {
    await type('Quantity', typed);
    await tap(getBidButton());
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Confirm your bid')).toBeNull();

  await tap(screen.getByLabelText('Increase: Quantity'));
  await tap(screen.getByLabelText('Decrease: Price'));
  await tap(screen.getByLabelText('Increase: Price'));
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('15,100');
});

test('a refusal shows in the server’s words, with the new price one tap away', async () => {
  const app = await showAuction(openLot);
  app.api.refuse(auctionRoutes.bid, auctionRefusals.price_too_low(15_400));
  await tap(getBidButton());

  await tap(getConfirmButton());

  expect(screen.getByText(/^Bid at least ฿15,400 per tonne/)).toBeOnTheScreen();
  expect(screen.getByText('Change to ฿15,400/t')).toBeOnTheScreen();
});

test('`bid_not_saved` is shown as a refusal although its status is 503', async () => {
  const app = await showAuction(openLot);
  const refusal = auctionRefusals.bid_not_saved();
  app.api.refuse(auctionRoutes.bid, refusal);
  await tap(getBidButton());

  await tap(getConfirmButton());

  expect(screen.getByText(refusal.reason.en)).toBeOnTheScreen();
});

test('no further bid can start until the placed one shows', async () => {
  const app = await showAuction(openLot);
  app.api.answer(auctionRoutes.bid, acceptedBid(mine));
  app.api.respond(auctionRoutes.get, () => deferred<AuctionDetail>().promise);
  await tap(getBidButton());
  await tap(getConfirmButton());
  await type('Price', '15,100');
  expect(getBidButton()).toBeDisabled();

  await app.emit('bid:new', mine);

  expect(screen.getByText(/^Raise to/)).toBeEnabled();
});
