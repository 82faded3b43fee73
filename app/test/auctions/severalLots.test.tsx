import { expect, test } from '@jest/globals';
import {
  auctionRoutes,
  auctionSchema,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { HOUR_MS } from '@kwian/core/limits';
import { screen, within } from '@testing-library/react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { deferred } from '../support/deferred';
import { fromNow, page } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';
import {
  getBidButton,
  getConfirmButton,
  sentBids,
  tap,
  type,
} from './detailDriver';
import { acceptedBid, bidEvent, lotAfter, ME, openLot, RIVAL } from './lot';

const mine = bidEvent(2, ME, 30, 15_000);

const asPaddy = (lot: AuctionDetail): AuctionDetail => ({
  ...lot,
  id: 'auction-2',
  lotNumber: 102,
  symbol: { ...lot.symbol, name: { en: 'Paddy', th: 'ข้าวเปลือก' } },
});

/** The whole app on the open lot's screen, with a bid standing on a lot of paddy. */
async function startTrading() {
  const app = new TestApp();
  const lots = { paddy: asPaddy(lotAfter(mine)) };
  app.api.respond(auctionRoutes.get, ({ params }) =>
    params.id === openLot.id ? openLot : lots.paddy,
  );
  app.api.respond(auctionRoutes.list, ({ query }) =>
    page(query?.mine ? [auctionSchema.parse(lots.paddy)] : []),
  );
  const tapAlertOf = ({ id }: AuctionDetail) =>
    settle(() => app.device.tapAlert({ type: 'outbid', refId: id }));
  await app.launch(BuyerApp);
  await tapAlertOf(openLot);
  return { app, lots, tapAlertOf };
}

const otherLots = () => screen.getByLabelText('My other lots');

test('being outbid on another lot shows at once, and one tap goes there without the typed price', async () => {
  const { app, lots } = await startTrading();
  expect(otherLots()).toHaveTextContent(
    'Lot 102 · Paddy · Thung Kula CooperativeWinning 30 t30:00',
  );
  await type('Price', '17,000');

  lots.paddy = asPaddy(lotAfter(mine, bidEvent(3, RIVAL, 50, 15_100)));
  await app.emit('data:changed', { areas: ['auctions'] });
  await tap(within(otherLots()).getByText('Outbid'));

  expect(screen.getByText('Raise to ฿15,200')).toBeEnabled();
});

test('after a reconnection, another lot’s position is last known until it is refetched', async () => {
  const { app } = await startTrading();
  const response = deferred<void>();
  const outbid = asPaddy(lotAfter(mine, bidEvent(3, RIVAL, 50, 15_100)));
  await app.setOnline(false);
  app.api.respond(auctionRoutes.list, async () => {
    await response.promise;
    return page([auctionSchema.parse(outbid)]);
  });

  await app.setOnline(true);
  expect(otherLots()).toHaveTextContent(/Last known: Winning 30 t/);

  await settle(() => response.resolve());
  expect(within(otherLots()).getByText('Outbid')).toBeOnTheScreen();
});

test('a lot that is held past its closing time stays among the other lots', async () => {
  const { app, lots } = await startTrading();
  lots.paddy = {
    ...lots.paddy,
    heldAt: fromNow(-2 * HOUR_MS),
    endsAt: fromNow(-HOUR_MS),
  };

  await app.emit('data:changed', { areas: ['auctions'] });

  expect(otherLots()).toHaveTextContent(/Winning 30 t1:00:00/);
});

test('an unanswered bid is settled and reported after the buyer has left its auction', async () => {
  const { app, lots, tapAlertOf } = await startTrading();
  app.api.timeOut(auctionRoutes.bid);
  app.api.timeOut(auctionRoutes.resolveBid);
  await tap(getBidButton());
  await tap(getConfirmButton());
  await tapAlertOf(lots.paddy);
  await app.setOnline(false);

  app.api.answer(auctionRoutes.resolveBid, {
    bid: acceptedBid(bidEvent(2, ME, 1, 15_000)),
  });
  await app.setOnline(true);

  const news = {
    title: 'Your bid was placed',
    body: 'Lot 101 · Hom Mali rice · Thung Kula Cooperative\n1 t at ฿15,000/t · 09:00:00',
  };
  expect(app.device.alerts.show.mock.calls).toMatchObject([[news]]);
  expect(screen.queryByText(news.title)).toBeNull();
  await tapAlertOf(openLot);
  expect(screen.getByText(news.title)).toBeOnTheScreen();
  expect(sentBids(app)).toHaveLength(1);
});

test('a refusal that comes after an alert took the buyer elsewhere is not lost', async () => {
  const { app, lots, tapAlertOf } = await startTrading();
  const slowLink = deferred<void>();
  app.api.respond(auctionRoutes.bid, async () => {
    await slowLink.promise;
    throw auctionRefusals.price_too_low(15_400);
  });
  await tap(getBidButton());
  await tap(getConfirmButton());
  await tapAlertOf(lots.paddy);

  await settle(() => slowLink.resolve());

  expect(screen.getByText('Your bid was not placed')).toBeOnTheScreen();
  await tap(screen.getByLabelText('Close'));
  expect(screen.queryByText('Your bid was not placed')).toBeNull();
});

test('a confirm sheet does not stay over the order that an alert opens', async () => {
  const { app } = await startTrading();
  await tap(getBidButton());

  await settle(() => app.device.tapAlert({ type: 'won', refId: 'order-1' }));

  expect(
    screen.queryByText('Confirm your bid', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a tapped row shows its price and time at once, marked as not live', async () => {
  const app = new TestApp();
  const row = auctionSchema.parse(lotAfter(bidEvent(2, RIVAL, 50, 15_300)));
  app.api.answer(auctionRoutes.list, page([row]));
  app.api.respond(auctionRoutes.get, () => deferred<AuctionDetail>().promise);
  await app.launch(BuyerApp);

  await tap(screen.getByText('Hom Mali rice'));

  expect(screen.getByLabelText('Lowest winning bid')).toHaveTextContent(
    /฿15,300$/,
  );
  expect(screen.getByText('Closes in')).toBeOnTheScreen();
  expect(screen.getByText('Prices may be old')).toBeOnTheScreen();
});

test('the outcomes of several unanswered bids show one at a time', async () => {
  const { app, lots, tapAlertOf } = await startTrading();
  app.api.timeOut(auctionRoutes.bid);
  app.api.answer(auctionRoutes.resolveBid, { bid: null });
  for (const lot of [openLot, lots.paddy]) {
    await tapAlertOf(lot);
    await type('Price', '15,100');
    await tap(getBidButton());
    await tap(getConfirmButton());
  }
  expect(screen.getByRole('alert')).toHaveTextContent(
    /not placed \(1 of 2\)30 t at/,
  );

  await tap(screen.getByLabelText('Close'));

  expect(screen.getByRole('alert')).toHaveTextContent(/not placedLot 101/);
});
