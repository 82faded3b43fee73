import { expect, test } from '@jest/globals';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { fireEvent, screen } from '@testing-library/react-native';
import { deferred } from '../support/deferred';
import { fromNow } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';
import {
  bidButton,
  confirmButton,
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

  await tap(bidButton());
  await tap(confirmButton());

  expect(sentBids(app)).toEqual([
    { qtyT: 30, priceTHB: 15_200, replacesBidId: acceptedBid(mine).id },
  ]);
});

test('an extra bid takes a choice, and shows the total, dollars, fill and the most owed', async () => {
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
  await tap(bidButton());

  for (const text of [
    'Confirm an extra bid',
    '฿375,000',
    'approx. US$12,500',
    'Only 20 of 25 t',
    '฿750,000',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await tap(confirmButton());
  expect(sentBids(app)).toEqual([{ qtyT: 25, priceTHB: 15_000 }]);
});

test('an extra bid opens at the tonnes not yet asked for, so it does not outbid its own buyer', async () => {
  await showAuction(lotAfter(mine));

  await tap(screen.getByText('Add a bid'));

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('20');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('15,000');
});

test('the price on the sheet changes only when the buyer takes the new one', async () => {
  const app = await showAuction(openLot);
  await tap(bidButton());

  await app.emit('bid:new', wholeLot);
  expect(screen.getByText('Confirm ฿15,000/t')).toBeDisabled();

  await tap(screen.getByText('Change to ฿15,100/t'));
  expect(screen.getByText('Confirm ฿15,100/t')).toBeEnabled();
  expect(sentBids(app)).toEqual([]);
});

test.each([
  ['a finger is on the bid button', () => fireEvent(bidButton(), 'pressIn')],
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

test('a price over 20% above the going one needs a second look', async () => {
  await showAuction(openLot);
  await type('Price', '18,001');
  await tap(bidButton());
  expect(confirmButton()).toBeDisabled();

  await tap(screen.getByText('Yes, I mean ฿18,001/t'));

  expect(confirmButton()).toBeEnabled();
});

test('bad figures are refused by name, and the steppers stay within the terms', async () => {
  await showAuction(openLot);
  for (const [typed, message] of [
    ['12,5', /ambiguous/],
    ['1.2345', /at most 3 decimals/],
    ['51', /from 1 to 50 t/],
  ] as const) {
    await type('Quantity', typed);
    await tap(bidButton());
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Confirm your bid')).toBeNull();

  await tap(screen.getByLabelText('Increase: Quantity'));
  await tap(screen.getByLabelText('Decrease: Price'));
  await tap(screen.getByLabelText('Increase: Price'));
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('15,100');
});

const latexLot: AuctionDetail = {
  ...openLot,
  minPriceTHB: 58_000,
  symbol: { ...openLot.symbol, commodity: 'rubber', weightBasis: 'dry' },
};

test('a rubber price typed per kilogram steps per kilogram, and is confirmed and sent per tonne', async () => {
  const app = await showAuction(latexLot);
  await type('Price', '61.255');
  await tap(screen.getByLabelText('Increase: Price'));
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('61.355');
  expect(screen.getByText('฿/dry kg')).toBeOnTheScreen();

  await tap(bidButton());
  await tap(screen.getByText('Confirm ฿61,355/dry t'));

  expect(sentBids(app)).toEqual([{ qtyT: 50, priceTHB: 61_355 }]);
});

test.each([
  ['rice', '16', openLot],
  ['rubber', '612', latexLot],
])('for %s, %s is not taken to be per kilogram', async (_, typed, lot) => {
  await showAuction(lot);
  await type('Price', typed);

  await tap(bidButton());

  expect(screen.getByText(/^The minimum price is/)).toBeOnTheScreen();
});

test('a refusal shows in the server’s words, with the new price one tap away', async () => {
  const app = await showAuction(openLot);
  app.api.refuse(auctionRoutes.bid, auctionRefusals.price_too_low(15_400));
  await tap(bidButton());

  await tap(confirmButton());

  expect(screen.getByText(/^Bid at least ฿15,400 per tonne/)).toBeOnTheScreen();
  expect(screen.getByText('Change to ฿15,400/t')).toBeOnTheScreen();
});

test('`bid_not_saved` is shown as a refusal although its status is 503', async () => {
  const app = await showAuction(openLot);
  const refusal = auctionRefusals.bid_not_saved();
  app.api.refuse(auctionRoutes.bid, refusal);
  await tap(bidButton());

  await tap(confirmButton());

  expect(screen.getByText(refusal.reason.en)).toBeOnTheScreen();
});

test('no further bid can start until the placed one shows', async () => {
  const app = await showAuction(openLot);
  app.api.answer(auctionRoutes.bid, acceptedBid(mine));
  app.api.respond(auctionRoutes.get, () => deferred<AuctionDetail>().promise);
  await tap(bidButton());
  await tap(confirmButton());
  expect(bidButton()).toBeDisabled();

  await app.emit('bid:new', mine);

  expect(screen.getByText(/^Raise to/)).toBeEnabled();
});

test('an unanswered bid is looked up after a restart, and never sent again', async () => {
  const app = await showAuction(openLot);
  app.api.timeOut(auctionRoutes.bid);
  app.api.timeOut(auctionRoutes.resolveBid);
  await tap(bidButton());
  await tap(confirmButton());
  expect(
    screen.getByText('Checking whether your bid arrived'),
  ).toBeOnTheScreen();
  expect(bidButton()).toBeDisabled();
  await screen.unmountAsync();

  const restarted = new TestApp({ device: app.device });
  restarted.api.answer(auctionRoutes.resolveBid, { bid: null });
  await showAuction(openLot, restarted);

  expect(await screen.findByText('Your bid was not placed')).toBeOnTheScreen();
  expect(restarted.api.callsTo(auctionRoutes.resolveBid)).toMatchObject(
    app.api
      .callsTo(auctionRoutes.bid)
      .map(({ idempotencyKey }) => ({ body: { idempotencyKey } })),
  );
  expect(sentBids(restarted)).toEqual([]);
});

test('the ladder of a rubber auction also shows each price per kilogram', async () => {
  const app = await showAuction(latexLot);

  await app.emit('bid:new', bidEvent(2, RIVAL, 10, 61_250));

  expect(screen.getByRole('cell', { name: '฿61.25' })).toBeOnTheScreen();
});
