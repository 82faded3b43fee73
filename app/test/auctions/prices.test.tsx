import { expect, test } from '@jest/globals';
import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { screen } from '@testing-library/react-native';
import { TestApp } from '../support/TestApp';
import {
  getBidButton,
  getConfirmButton,
  getField,
  sentBids,
  showAuction,
  tap,
  type,
} from './detailDriver';
import { bidEvent, lotAfter, ME, RIVAL } from './lot';

const toRubberLot = (lot: AuctionDetail): AuctionDetail => ({
  ...lot,
  minPriceTHB: 78_000,
  tickTHB: 50,
  symbol: { ...lot.symbol, commodity: 'rubber' },
});

const rubberLot = toRubberLot(lotAfter(bidEvent(2, RIVAL, 50, 78_550)));

async function reviewBid(price: string, lot = rubberLot) {
  const app = await showAuction(lot);
  await type('Quantity', '12.5');
  await type('Price', price);
  await tap(getBidButton());
  return app;
}

test('rubber is shown, stepped and confirmed per kilogram, and sent per tonne', async () => {
  const app = await showAuction(rubberLot);
  expect(screen.getByLabelText('Latest bids')).toHaveTextContent(/฿78\.55$/);

  await tap(screen.getByLabelText('Increase: Price'));
  expect(getField('Price')).toHaveDisplayValue('78.65');
  await tap(getBidButton());
  await tap(screen.getByText('Confirm ฿78.65/kg'));

  expect(sentBids(app)).toEqual([{ qtyT: 1, priceTHB: 78_650 }]);
});

test('a refusal names the minimum per dry kilogram', async () => {
  await reviewBid('77', {
    ...rubberLot,
    symbol: { ...rubberLot.symbol, weightBasis: 'dry' },
  });

  expect(
    screen.getByText('The minimum price is ฿78.00 per dry kg'),
  ).toBeOnTheScreen();
});

test('switching the unit converts the typed price, and is remembered', async () => {
  const app = await showAuction(rubberLot);
  await type('Price', '78.705');

  await tap(screen.getByLabelText('Show prices per tonne'));
  expect(getField('Price')).toHaveDisplayValue('78,705');

  await screen.unmountAsync();
  await showAuction(rubberLot, new TestApp({ device: app.device }));
  expect(getField('Price')).toHaveDisplayValue('78,600');
});

test('a swapped digit shows its excess, with the needed price one tap away', async () => {
  const app = await reviewBid('๘๗.๖๐');
  expect(screen.getByText('฿112,500 more than needed')).toBeOnTheScreen();

  await tap(screen.getByText('Change to ฿78.60/kg'));
  await tap(getConfirmButton());

  expect(sentBids(app)).toEqual([{ qtyT: 12.5, priceTHB: 78_600 }]);
});

test('following a rival’s swapped digit gets a second look', async () => {
  const app = await showAuction(
    toRubberLot(
      lotAfter(bidEvent(2, ME, 12.5, 78_550), bidEvent(3, RIVAL, 50, 87_600)),
    ),
  );
  await tap(getBidButton());
  expect(
    screen.getByText(
      'The price jumped from ฿78.55/kg to ฿87.60/kg. Following it costs you ฿113,750 more.',
    ),
  ).toBeOnTheScreen();

  await tap(screen.getByText('Do not bid yet'));

  expect(screen.queryByText('Confirm your raise')).toBeNull();
  expect(sentBids(app)).toEqual([]);
});

test('a high price can become a maximum instead', async () => {
  await reviewBid('80');

  await tap(screen.getAllByText('Bid for me')[1]);

  expect(getField('Quantity')).toHaveDisplayValue('12.5');
  expect(screen.getByText('Bid up to ฿80.00/kg')).toBeEnabled();
});

test('a winning buyer who types a high price is offered to keep their bid', async () => {
  const app = await reviewBid(
    '87.60',
    toRubberLot(lotAfter(bidEvent(2, ME, 12.5, 78_600))),
  );

  await tap(screen.getByText('Keep my bid as it is'));

  expect(screen.queryByText('Confirm your raise')).toBeNull();
  expect(sentBids(app)).toEqual([]);
});

test('a price more than 20% too high must be typed again', async () => {
  await reviewBid('๗๘๘.๒๕');
  await type('Type the price again', '78.825');
  expect(screen.getByText('The two prices differ')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();

  await type('Type the price again', '788.25');

  expect(getConfirmButton()).toBeEnabled();
});
