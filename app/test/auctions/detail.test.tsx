import { expect, test } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import {
  profileRoutes,
  type Profile,
} from '@kwian/core/contract/members/profile';
import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { sampleProfile } from '../support/sampleProfile';
import { settle, TestApp } from '../support/TestApp';
import { bidButton, showAuction, type } from './detailDriver';
import { bidEvent, lotAfter, ME, openLot, RIVAL } from './lot';

test.each<[Partial<Profile>, RegExp]>([
  [{ status: 'pending' }, /awaiting verification/],
  [{ status: 'rejected' }, /was not approved/],
  [{ status: 'suspended' }, /is suspended/],
  [{ approvedCommodities: ['rubber'] }, /not verified for this commodity/],
])('the disabled bid button explains %j', async (standing, reason) => {
  const app = new TestApp();
  app.api.answer(profileRoutes.get, sampleProfile(standing));

  await showAuction(openLot, app);

  expect(bidButton()).toBeDisabled();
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
  expect(bidButton()).toBeDisabled();

  await app.setOnline(true);
  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(screen.getByText('Raise to ฿15,750/t')).toBeEnabled();
});

test('after the phone has slept, prices are not live until the market has answered again', async () => {
  const app = await showAuction(openLot);
  await settle(() => focusManager.setFocused(false));
  app.api.timeOut(auctionRoutes.get);

  await settle(() => focusManager.setFocused(true));

  expect(screen.getByText('Prices may be old')).toBeOnTheScreen();
  expect(bidButton()).toBeDisabled();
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
  expect(bidButton()).toBeDisabled();
});

test('rubber sold by dry weight says so, and shows baht per kilogram', async () => {
  const lot = lotAfter(bidEvent(2, RIVAL, 12.345, 61_250));

  await showAuction({
    ...lot,
    symbol: { ...lot.symbol, commodity: 'rubber', weightBasis: 'dry' },
  });

  expect(screen.getByLabelText('High bid')).toHaveTextContent(
    /฿61\.25\/dry kg/,
  );
  expect(screen.getByLabelText('12.345 of 50 dry t covered')).toBeOnTheScreen();
  expect(bidButton()).toHaveTextContent('Bid ฿61,350/dry t');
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
