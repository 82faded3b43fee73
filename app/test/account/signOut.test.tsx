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
import { TestApp } from '../support/TestApp';

it('warns of an unanswered bid until its outcome is known', async () => {
  const bidding = await showAuction(openLot);
  bidding.api.timeOut(auctionRoutes.bid);
  await tap(getBidButton());
  await tap(getConfirmButton());
  await screen.unmountAsync();

  const app = new TestApp({ device: bidding.device });
  await app.setOnline(false);
  await app.show(<SignOutRow />);
  await tap(screen.getByText('Sign out'));
  expect(screen.getByText('Sign out anyway')).toBeOnTheScreen();

  app.api.answer(auctionRoutes.resolveBid, { bid: null });
  await app.setOnline(true);
  expect(screen.getByText('Your bid was not placed')).toBeOnTheScreen();
  expect(screen.queryByText('Sign out anyway')).toBeNull();
});
