import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { QueryClient } from '@tanstack/react-query';
import { AuctionFeed } from '../../src/presentation/store/AuctionFeed';
import { Emitter } from '../support/Emitter';
import { FakeApi } from '../support/FakeApi';
import { bidEvent, lotAfter, openLot, RIVAL } from './lot';

const first = bidEvent(2, RIVAL, 50, 15_000);
const second = bidEvent(3, RIVAL, 50, 15_100);

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** A feed whose socket is still connecting, with a fetch under way. The test gives each answer. */
async function follow() {
  const [api, realtime, client] = [
    new FakeApi(),
    new Emitter(),
    new QueryClient(),
  ];
  const waiting: ((auction: AuctionDetail) => void)[] = [];
  api.respond(
    auctionRoutes.get,
    () => new Promise(resolve => waiting.push(resolve)),
  );
  realtime.setConnection('connecting');

  const feed = new AuctionFeed({ api, realtime }, client, openLot.id);
  const { queryKey } = feed;
  const refetch = () =>
    client.prefetchQuery({ queryKey, queryFn: () => feed.fetch() });
  const stop = feed.follow(refetch);
  void refetch();
  await jest.advanceTimersByTimeAsync(0);
  return {
    realtime,
    stop,
    async answer(auction: AuctionDetail) {
      await jest.advanceTimersByTimeAsync(0);
      expect(waiting).toHaveLength(1);
      waiting.shift()?.(auction);
      await jest.advanceTimersByTimeAsync(0);
    },
    shown: () => [
      client.getQueryData<AuctionDetail>(queryKey)?.highBidTHB,
      feed.freshness.getState(),
    ],
    redraws: () => client.getQueryState(queryKey)?.dataUpdateCount ?? 0,
  };
}

async function followLive() {
  const feed = await follow();
  await feed.answer(openLot);
  feed.realtime.setConnection('live');
  await feed.answer(openLot);
  return feed;
}

test('a bid made between the fetch and the join is not lost', async () => {
  const feed = await follow();
  feed.realtime.emit('bid:new', first);
  feed.realtime.setConnection('live');

  await feed.answer(openLot);
  expect(feed.shown()).toEqual([null, 'lagging']);

  await feed.answer(lotAfter(first));
  expect(feed.shown()).toEqual([15_000, 'live']);
});

test('a slow answer does not undo the events that overtook it', async () => {
  const feed = await follow();
  await feed.answer(openLot);
  feed.realtime.setConnection('live');
  feed.realtime.emit('bid:new', first);
  feed.realtime.emit('bid:new', second);

  await feed.answer(lotAfter(first));

  expect(feed.shown()).toEqual([15_100, 'live']);
});

test('a gap in the events is not shown as live, and is fetched', async () => {
  const feed = await followLive();

  feed.realtime.emit('bid:new', second);
  await jest.advanceTimersByTimeAsync(0);
  expect(feed.shown()).toEqual([null, 'lagging']);

  await feed.answer(lotAfter(first, second));
  expect(feed.shown()).toEqual([15_100, 'live']);
});

test('after a reconnection it is live only once it has caught up', async () => {
  const feed = await followLive();

  feed.realtime.setConnection('reconnecting');
  expect(feed.shown()).toEqual([null, 'lagging']);
  feed.realtime.setConnection('live');
  expect(feed.shown()).toEqual([null, 'lagging']);

  await feed.answer(lotAfter(first));
  expect(feed.shown()).toEqual([15_000, 'live']);
});

test('fifty bids in a second all count, in three redraws', async () => {
  const feed = await followLive();
  const before = feed.redraws();

  for (let bid = 0; bid < 50; bid++) {
    feed.realtime.emit(
      'bid:new',
      bidEvent(2 + bid, RIVAL, 50, 15_000 + bid * 100),
    );
    await jest.advanceTimersByTimeAsync(20);
  }

  expect(feed.shown()).toEqual([19_900, 'live']);
  expect(feed.redraws() - before).toBe(3);
});

test('leaving gives up the room, and a late answer does not pass for current', async () => {
  const feed = await follow();

  feed.stop();
  await feed.answer(lotAfter(first));

  expect(feed.realtime.rooms).toEqual([]);
  expect(feed.shown()).toEqual([15_000, 'saved']);
});
