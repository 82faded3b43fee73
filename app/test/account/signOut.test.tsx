import { expect, it } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { screen } from '@testing-library/react-native';
import { SignOutRow } from '../../src/presentation/screens/account/components/SignOutRow';
import {
  getBidButton,
  getConfirmButton,
  showAuction,
  tap,
} from '../auctions/detailDriver';
import { openLot } from '../auctions/lot';
import { sampleSession } from '../support/fixtures';
import { TestApp } from '../support/TestApp';

async function sendUnansweredBid() {
  const app = await showAuction(openLot);
  app.api.timeOut(auctionRoutes.bid);
  await tap(getBidButton());
  await tap(getConfirmButton());
  await screen.unmountAsync();
  return app;
}

it('warns of an unanswered bid until its outcome is known', async () => {
  const { device } = await sendUnansweredBid();
  const app = new TestApp({ device });
  await app.setOnline(false);
  await app.show(<SignOutRow />);
  await tap(screen.getByText('Sign out'));
  expect(screen.getByText('Sign out anyway')).toBeOnTheScreen();

  app.api.answer(auctionRoutes.resolveBid, { bid: null });
  await app.setOnline(true);
  expect(screen.getByText('Your bid was not placed')).toBeOnTheScreen();
  expect(screen.queryByText('Sign out anyway')).toBeNull();
});

it('resolves an unanswered bid after the server has ended the session', async () => {
  const { api, device, services } = await sendUnansweredBid();
  await services.session.expire(services.session.grant);
  await services.session.open(Promise.resolve(sampleSession('buyer')));

  const app = new TestApp({ device });
  app.api.answer(auctionRoutes.resolveBid, { bid: null });
  await app.show(<SignOutRow />);
  const [{ idempotencyKey }] = api.callsTo(auctionRoutes.bid);
  expect(app.api.callsTo(auctionRoutes.resolveBid)).toMatchObject([
    { body: { idempotencyKey } },
  ]);
});
