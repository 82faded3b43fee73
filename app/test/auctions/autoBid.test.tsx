import { expect, test } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import {
  autoBidRoutes,
  type AutoBid,
} from '@kwian/core/contract/auctions/autoBids';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import { screen } from '@testing-library/react-native';
import { announcedLot } from '../offer/fixtures';
import { fromNow } from '../support/fixtures';
import { sampleProfile } from '../support/sampleProfile';
import { TestApp } from '../support/TestApp';
import {
  getBidButton,
  getConfirmButton,
  getPosition,
  showAuction,
  tap,
  type,
} from './detailDriver';
import { acceptedBid, bidEvent, lotAfter, ME, openLot, RIVAL } from './lot';

const myAutoBid: AutoBid = {
  qtyT: 30,
  maxPriceTHB: 16_000,
  state: 'active',
  endCause: null,
  setAt: fromNow(0),
};
const mine = bidEvent(2, ME, 30, 15_000);
const winningLot = { ...lotAfter(mine), myAutoBid };

const getSubmitButton = () => screen.getByText(/^Bid up to/);

test('a maximum is set before the opening, from a sheet that gives the most owed', async () => {
  const app = await showAuction(announcedLot());
  app.api.answer(autoBidRoutes.setAutoBid, { ...myAutoBid, state: 'waiting' });
  await tap(screen.getByText('Bid for me'));
  await type('Quantity', '30');
  await type('Maximum', '16,000');
  expect(screen.getByText('฿480,000')).toBeOnTheScreen();

  await tap(getSubmitButton());

  expect(app.api.callsTo(autoBidRoutes.setAutoBid)).toMatchObject([
    { body: { qtyT: 30, maxPriceTHB: 16_000 } },
  ]);
  expect(getPosition()).toHaveTextContent(
    'Auto: waiting for the opening30 t, up to ฿16,000/t',
  );
});

test('a maximum more than 10% over the going price is confirmed for that figure only', async () => {
  await showAuction(openLot);
  await tap(screen.getByText('Bid for me'));
  await type('Maximum', '16,600');
  expect(getSubmitButton()).toBeDisabled();

  await tap(screen.getByText('Yes, I mean ฿16,600/t'));
  expect(getSubmitButton()).toBeEnabled();

  await type('Maximum', '17,600');
  expect(getSubmitButton()).toBeDisabled();
});

test('a maximum under the minimum is refused by name, and not sent', async () => {
  const app = await showAuction(openLot);
  await tap(screen.getByText('Bid for me'));
  await type('Maximum', '1,600');

  await tap(getSubmitButton());

  expect(screen.getByText(/^The minimum price is ฿15,000/)).toBeOnTheScreen();
  expect(app.api.callsTo(autoBidRoutes.setAutoBid)).toEqual([]);
});

test('stopping takes two taps, and the bid stands', async () => {
  const app = await showAuction(winningLot);
  app.api.answer(autoBidRoutes.stopAutoBid, undefined);
  expect(getPosition()).toHaveTextContent(/^Auto: winning 30 of 30 t/);

  await tap(screen.getByText('My max'));
  await tap(screen.getByText('Stop'));

  expect(getPosition()).toHaveTextContent(
    /^Winning 30 tYou stopped your automatic bid/,
  );
});

test('the alert of a passed maximum opens the sheet at the price that gets back in', async () => {
  const lot = lotAfter(mine, bidEvent(3, RIVAL, 50, 16_200));

  await showAuction(
    { ...lot, myAutoBid: { ...myAutoBid, state: 'passed' } },
    new TestApp(),
    true,
  );

  expect(getPosition()).toHaveTextContent(/^Maximum passed/);
  expect(screen.getByText('Bid up to ฿16,300/t')).toBeEnabled();
});

test('it reads as paused while its owner may not bid, and can still be stopped', async () => {
  const app = new TestApp();
  app.api.answer(profileRoutes.get, sampleProfile({ status: 'pending' }));
  await showAuction(winningLot, app);
  expect(getPosition()).toHaveTextContent(/^Auto paused/);

  await tap(screen.getByText('My max'));

  expect(screen.getByText('Stop')).toBeEnabled();
});

test('a manual bid warns that it ends the automatic one', async () => {
  await showAuction(winningLot);
  await type('Quantity', '40');

  await tap(getBidButton());

  expect(
    screen.getByText('This bid ends your automatic bid.'),
  ).toBeOnTheScreen();
});

test('a bid that is beaten at once says why', async () => {
  const app = await showAuction(openLot);
  app.api.answer(auctionRoutes.bid, {
    ...acceptedBid(mine),
    state: 'outbid',
    filledT: 0,
  });
  await tap(getBidButton());

  await tap(getConfirmButton());

  expect(screen.getByRole('alert')).toHaveTextContent(
    /outbid at once.*automatic bid/,
  );
});

test('an unanswered stop blocks the lot until it is resolved, and is never sent again', async () => {
  const app = await showAuction(winningLot);
  app.api.timeOut(autoBidRoutes.stopAutoBid);
  app.api.timeOut(autoBidRoutes.resolveAutoBid);
  await tap(screen.getByText('My max'));
  await tap(screen.getByText('Stop'));
  expect(screen.getByText('My max')).toBeDisabled();
  await app.setOnline(false);

  app.api.answer(autoBidRoutes.resolveAutoBid, {
    isApplied: false,
    autoBid: myAutoBid,
  });
  await app.setOnline(true);

  expect(
    screen.getByText('Your automatic bid was not stopped'),
  ).toBeOnTheScreen();
  expect(screen.getByText('My max')).toBeEnabled();
  expect(app.api.callsTo(autoBidRoutes.stopAutoBid)).toHaveLength(1);
});
