import { expect, jest, test } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { screen } from '@testing-library/react-native';
import { NOTICE_DURATION_MS } from '../../src/presentation/screens/auctions/bidding/useAutoDismiss';
import { RUNNING_FAKE_TIMERS } from '../alerts/timers';
import { settle } from '../support/TestApp';
import {
  getBidButton,
  getConfirmButton,
  showAuction,
  tap,
} from './detailDriver';
import { acceptedBid, bidEvent, ME, openLot } from './lot';

jest.useFakeTimers(RUNNING_FAKE_TIMERS);

const placedBid = acceptedBid(bidEvent(2, ME, 1, 15_000));

const advancePastTimeout = () =>
  settle(() => jest.advanceTimersByTime(NOTICE_DURATION_MS));

async function placeBid() {
  await tap(getBidButton());
  await tap(getConfirmButton());
}

async function placeUnansweredBid(resolvedBid: Bid | null) {
  const app = await showAuction(openLot);
  app.api.timeOut(auctionRoutes.bid);
  app.api.answer(auctionRoutes.resolveBid, { bid: resolvedBid });
  await placeBid();
}

test('the notice of a placed bid dismisses itself', async () => {
  await placeUnansweredBid(placedBid);
  expect(screen.getByText('Your bid was placed')).toBeOnTheScreen();

  await advancePastTimeout();

  expect(screen.queryByText('Your bid was placed')).toBeNull();
});

test('the notice of a bid that was not placed stays', async () => {
  await placeUnansweredBid(null);

  await advancePastTimeout();

  expect(screen.getByText('Your bid was not placed')).toBeOnTheScreen();
});

test('the notice of a bid that was outbid at once dismisses itself', async () => {
  const app = await showAuction(openLot);
  app.api.answer(auctionRoutes.bid, {
    ...placedBid,
    state: 'outbid',
    filledT: 0,
  });
  await placeBid();
  expect(screen.getByText('Placed, and outbid at once')).toBeOnTheScreen();

  await advancePastTimeout();

  expect(screen.queryByText('Placed, and outbid at once')).toBeNull();
});
