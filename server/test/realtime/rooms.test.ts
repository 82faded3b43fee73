import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ACCESS_TOKEN_MS } from '../../src/platform/access/tokens';
import { MAX_AUCTIONS_PER_SOCKET } from '../../src/sockets/serveWatchers';
import type { Client } from '../support/client';
import { Listener } from '../support/listener';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;
let buyer: Client;
let seller: Client;
let auction: Auction;
beforeAll(async () => {
  market = await startMarket();
  buyer = await market.buyer();
  ({ seller } = await market.cooperative());
  auction = await market.offer(seller);
});
afterAll(() => market.stop());

it.each([undefined, '', 'nonsense', 7, { sid: 'x' }])(
  'refuses the token %j',
  async token => {
    await expect(Listener.withToken(market.url, token)).rejects.toThrow(
      'unauthorized',
    );
  },
);

it('sends an auction to those in its room, once, until they leave', async () => {
  const [watcher, passerBy] = [
    await market.listen(buyer, auction),
    await market.listen(buyer),
  ];
  await watcher.join(auction.id, true);
  await watcher.join(auction.id);
  await market.bid(buyer, auction, 1, 15_000);
  await watcher.leave(auction.id);
  await market.bid(buyer, auction, 2, 15_000);
  await Promise.all([watcher.settle(), passerBy.settle()]);

  expect(watcher.all('bid:new')).toMatchObject([
    { auctionId: auction.id, qtyT: 1 },
  ]);
  expect(passerBy.all('bid:new')).toEqual([]);
});

it("lets a seller watch only its own cooperative's auctions", async () => {
  const own = await market.listen(seller);
  const rival = await market.listen((await market.cooperative()).seller);
  expect(await own.join(auction.id)).toEqual({ ok: true });
  expect(await rival.join(auction.id)).toMatchObject({
    ok: false,
    code: 'not_found',
  });
  expect(await rival.ask('market:join')).toMatchObject({
    ok: false,
    code: 'forbidden',
  });

  await market.bid(buyer, auction, 3, 15_000);
  await Promise.all([own.waitFor('bid:new'), rival.settle()]);
  expect(rival.all('bid:new')).toEqual([]);
});

it('refuses a bad request, and keeps the socket', async () => {
  const listener = await market.listen(buyer);
  listener.socket.emit('auction:join', 'no acknowledgement');
  for (const payload of [[], [null], ['x'], [{ auctionId: 5 }]]) {
    expect(await listener.ask('auction:join', ...payload)).toMatchObject({
      code: 'invalid_input',
    });
  }
  expect(await listener.join('unknown')).toMatchObject({ code: 'not_found' });
  expect(await listener.ask('constructor')).toMatchObject({
    code: 'not_found',
  });
  expect(await listener.ask('error', 'x')).toMatchObject({ code: 'not_found' });
  expect(await listener.join(auction.id)).toEqual({ ok: true });
});

it('limits the auctions of one socket, also when the joins come together', async () => {
  const { symbolId } = auction;
  const others = await Promise.all(
    Array.from({ length: MAX_AUCTIONS_PER_SOCKET }, () =>
      market.offer(seller, { symbolId }),
    ),
  );
  const listener = await market.listen(buyer, auction);
  const answers = await Promise.all(others.map(({ id }) => listener.join(id)));
  expect(answers.filter(({ ok }) => !ok)).toMatchObject([
    { code: 'too_many_rooms' },
  ]);

  await listener.leave(auction.id);
  const again = await Promise.all(others.map(({ id }) => listener.join(id)));
  expect(again.every(({ ok }) => ok)).toBe(true);
});

it('keeps serving a socket whose token has expired since it connected', async () => {
  const listener = await market.listen(buyer);
  const { accessToken } = buyer.session;
  await market.advance(ACCESS_TOKEN_MS);

  await expect(Listener.withToken(market.url, accessToken)).rejects.toThrow(
    'unauthorized',
  );
  expect(await listener.join(auction.id)).toEqual({ ok: true });
  await market.bid(buyer, auction, 4, 15_000);
  expect(await listener.waitFor('bid:new')).toMatchObject({ qtyT: 4 });
});
