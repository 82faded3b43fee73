import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { KeyedThrottle } from '../../src/platform/realtime/keyedThrottle';
import type { Publisher } from '../../src/platform/realtime/publisher';
import { audienceRoom, MARKET_ROOM } from '../../src/platform/realtime/rooms';
import type { Client } from '../support/client';
import type { Cooperative } from '../support/scenario';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;
let publisher: Publisher;
let buyer: Client;
let cooperative: Cooperative;
let auction: Auction;
beforeAll(async () => {
  market = await startMarket();
  ({ publisher } = market.server.context);
  buyer = await market.buyer();
  cooperative = await market.cooperative();
  auction = await market.offer(cooperative.seller);
});
afterAll(() => market.stop());

const announce = (seq: number) =>
  publisher.toAuction('auction:changed', { auctionId: auction.id, seq });

it('tells each audience of its own changes only, merged', async () => {
  const listeners = await Promise.all(
    [buyer, cooperative.seller, market.admin].map(user => market.listen(user)),
  );
  publisher.publishChange(audienceRoom({ userId: buyer.userId }), {
    area: 'profile',
  });
  publisher.publishChange(audienceRoom({ userId: buyer.userId }), {
    area: 'orders',
  });
  publisher.publishChange(audienceRoom({ cooperativeId: cooperative.id }), {
    area: 'offers',
  });
  publisher.publishChange(audienceRoom('admins'), { area: 'desk' });
  publisher.publishChange(audienceRoom('everyone'), { area: 'rate' });
  await Promise.all(listeners.map(listener => listener.settle()));

  expect(
    listeners.map(listener =>
      listener.all('data:changed').map(({ areas }) => areas),
    ),
  ).toEqual([
    [['profile', 'orders'], ['rate']],
    [['offers'], ['rate']],
    [['desk'], ['rate']],
  ]);
});

it('sends nothing of a transaction or savepoint that was rolled back', async () => {
  const listener = await market.listen(buyer, auction);
  const failing = (seq: number) => () =>
    market.store.transaction(() => {
      announce(seq);
      throw new Error('rolled back');
    });
  expect(failing(1)).toThrow('rolled back');
  market.store.transaction(() => {
    announce(2);
    expect(failing(3)).toThrow('rolled back');
    announce(4);
  });
  await listener.settle();
  expect(listener.all('auction:changed').map(({ seq }) => seq)).toEqual([2, 4]);
});

it('sends a burst as one frame only to those who asked, and a lone event as itself', async () => {
  const [plain, batched] = [
    await market.listen(buyer, auction),
    await market.listen(buyer),
  ];
  await batched.join(auction.id, true);
  announce(1);
  await batched.waitFor('auction:changed');
  [2, 3, 4].forEach(announce);

  const { events } = await batched.waitFor('auction:batch');
  await plain.settle();
  expect(events.map(({ payload }) => payload.seq)).toEqual([2, 3, 4]);
  expect(batched.heard.map(({ name }) => name)).toEqual([
    'auction:changed',
    'auction:batch',
  ]);
  expect(plain.heard.map(({ payload }) => payload)).toMatchObject(
    [1, 2, 3, 4].map(seq => ({ seq })),
  );
});

it('sends the market room only the latest quote of each auction', async () => {
  const listener = await market.listen(buyer);
  await listener.ask('market:join');
  await market.bid(buyer, auction, 10, 15_000);
  const [quote] = await listener.waitFor('market:quotes');
  expect.assert(quote);
  expect(quote).toMatchObject({ auctionId: auction.id, coveredT: 10 });

  publisher.publishLatest(MARKET_ROOM, 'market:quotes', auction.id, () => [
    { ...quote, seq: 8 },
  ]);
  publisher.publishLatest(MARKET_ROOM, 'market:quotes', auction.id, () => [
    { ...quote, seq: 9 },
  ]);
  const later = await listener.waitFor(
    'market:quotes',
    ([first]) => first?.seq !== quote.seq,
  );
  expect(later).toMatchObject([{ seq: 9 }]);
});

it('rests between bursts, and is prompt again after a quiet spell', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const sent: number[][] = [];
  const bursts = new KeyedThrottle<number>(100, (_key, items) =>
    sent.push(items),
  );
  const addThenWait = async (item: number, ms: number) => {
    bursts.add('room', item);
    await vi.advanceTimersByTimeAsync(ms);
  };

  await addThenWait(1, 50);
  await addThenWait(2, 49);
  expect(sent).toEqual([[1]]);
  await addThenWait(3, 101);
  await addThenWait(4, 0);
  expect(sent).toEqual([[1], [2, 3], [4]]);
});

it('lets other work in between bursts that take long to send', async () => {
  // Lets the time slices of earlier tests finish.
  await new Promise(resolve => setTimeout(resolve, 20));
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const done: string[] = [];
  const bursts = new KeyedThrottle<number>(100, room => {
    // Longer than any slice.
    vi.advanceTimersByTime(50);
    done.push(room);
  });

  setImmediate(() => done.push('a bid'));
  for (const room of ['first', 'second']) bursts.add(room, 1);
  await expect.poll(() => done).toEqual(['first', 'a bid', 'second']);
});
