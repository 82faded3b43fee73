import { expect, jest, test } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { autoBidRoutes } from '@kwian/core/contract/auctions/autoBids';
import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import type { UserStorage } from '../../src/domain/session';
import { i18n } from '../../src/presentation/i18n/i18n';
import { formatFor } from '../../src/presentation/i18n/useFormat';
import { wordSentBid } from '../../src/presentation/screens/auctions/bidding/wordSentBid';
import { SentBids } from '../../src/presentation/store/SentBids';
import { deferred } from '../support/deferred';
import { fromNow } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';
import {
  getBidButton,
  getConfirmButton,
  sentBids,
  showAuction,
  tap,
} from './detailDriver';
import { acceptedBid, bidEvent, ME, openLot } from './lot';

const placedBid = acceptedBid(bidEvent(2, ME, 30, 15_000));
const attempt = {
  auctionId: openLot.id,
  symbol: openLot.symbol,
  request: { qtyT: 30, priceTHB: 15_000 },
  idempotencyKey: 'key-1',
};

function createStore(storage: Partial<UserStorage>) {
  const app = new TestApp();
  app.api.answer(auctionRoutes.bid, placedBid);
  const store = new SentBids(app.services, new QueryClient(), {
    getItem: () => Promise.resolve(null),
    setItem: () => Promise.resolve(),
    removeItem: () => Promise.resolve(),
    ...storage,
  });
  return { app, store };
}

test('a bid is sent only once its key is stored', async () => {
  const write = deferred<void>();
  const setItem = jest.fn<UserStorage['setItem']>(() => write.promise);
  const { app, store } = createStore({ setItem });

  await settle(() => void store.send({ ...attempt, kind: 'bid' }, jest.fn()));
  expect(setItem.mock.calls[0][1]).toContain('key-1');
  expect(sentBids(app)).toEqual([]);

  await settle(() => write.resolve());
  expect(sentBids(app)).toEqual([attempt.request]);
});

test('a phone whose storage is full can still bid', async () => {
  const { store } = createStore({
    setItem: () => Promise.reject(new Error('ENOSPC')),
  });

  const onAnswer = jest.fn();
  await store.send({ ...attempt, kind: 'bid' }, onAnswer);
  expect(onAnswer.mock.calls).toMatchObject([[{ bid: placedBid }]]);
});

test('nothing is sent for a lot while its last request is unsettled', async () => {
  const { app, store } = createStore({});
  app.api.timeOut(auctionRoutes.bid);
  app.api.timeOut(auctionRoutes.resolveBid);
  await store.send({ ...attempt, kind: 'bid' }, jest.fn());

  await store.send(
    {
      ...attempt,
      kind: 'stop_auto_bid',
      idempotencyKey: 'key-2',
    },
    jest.fn(),
  );

  expect(app.api.callsTo(autoBidRoutes.stopAutoBid)).toEqual([]);
});

test('an unanswered bid stored by the first release is resolved and worded', async () => {
  const stored = {
    state: { untold: [{ ...attempt, fate: 'unknown' }] },
    version: 0,
  };
  const { app, store } = createStore({
    getItem: () => Promise.resolve(JSON.stringify(stored)),
  });
  app.api.answer(auctionRoutes.resolveBid, { bid: placedBid });
  await i18n.changeLanguage('en');

  await store.state.persist.rehydrate();
  const stopAsking = store.keepAsking();
  await settle();
  stopAsking();

  const [bid] = store.state.getState().unacknowledgedBids;
  expect(wordSentBid(bid, formatFor('en'))).toEqual({
    title: 'Your bid was placed',
    body: 'Hom Mali rice · RICE-HM-A\n30 t at ฿15,000/t',
  });
});

test.each([
  [
    true,
    { code: 'auction_closed', refusedAt: fromNow(7000) },
    /09:00:07\sThe auction had closed$/,
  ],
  [
    true,
    undefined,
    /09:00:00\sYour phone was online, but the market did not answer$/,
  ],
  [false, undefined, /09:00:00\sYour phone had lost its signal$/],
])(
  'with hasNetwork %s and the refusal %j, an unanswered bid is explained after a restart',
  async (hasNetwork, refusal, explanation) => {
    const app = await showAuction(openLot);
    app.api.timeOut(auctionRoutes.bid);
    app.api.timeOut(auctionRoutes.resolveBid);
    await tap(getBidButton());
    await settle(() => app.device.hasNetwork.setState(hasNetwork));
    await tap(getConfirmButton());
    expect(
      screen.getByText('Checking whether your bid arrived'),
    ).toBeOnTheScreen();
    expect(getBidButton()).toBeDisabled();
    await screen.unmountAsync();

    const restarted = new TestApp({ device: app.device });
    restarted.api.answer(auctionRoutes.resolveBid, { bid: null, refusal });
    await showAuction(openLot, restarted);

    expect(screen.getByText('Your bid was not placed')).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    const [{ idempotencyKey }] = app.api.callsTo(auctionRoutes.bid);
    expect(restarted.api.callsTo(auctionRoutes.resolveBid)).toMatchObject([
      { body: { idempotencyKey } },
    ]);
    expect(sentBids(restarted)).toEqual([]);
  },
);
