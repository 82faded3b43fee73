import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import { isStanding } from '@kwian/core/rules/auctions/ownBids';
import { expect, test } from 'vitest';
import { deliverFollowerNotices } from '../../src/services/notifications/followerNotices';
import { Listener } from '../support/listener';
import { auctionScene } from './scene';

const { market, a, b, c, offer, announce } = await auctionScene();

async function flushTo(listener: Listener) {
  market.server.context.publisher.flush();
  await listener.settle();
}

test('an outbid buyer is sent their position, totals and unread count, and nothing to refetch', async () => {
  const auction = await offer();
  await market.bid(a, auction, 50, 15_000);
  const listener = await market.listen(a);
  await market.bid(b, auction, 20, 15_100);
  await flushTo(listener);

  expect(listener.all('position:changed')).toMatchObject([
    {
      positions: [
        { quote: { auctionId: auction.id }, myPosition: { winningT: 30 } },
      ],
      totals: { winningTHB: 450_000 },
    },
  ]);
  expect(listener.all('notifications:unread')).toEqual([
    await a.call(notificationRoutes.unreadCount),
  ]);
  expect(listener.all('data:changed')).toEqual([]);
});

test('a publication sends buyers its row, and nothing to refetch', async () => {
  const listener = await market.listen(c);
  const auction = await announce();
  await flushTo(listener);

  expect(listener.heard).toEqual([
    { name: 'market:auctions', payload: [auction] },
  ]);
});

test("a seller is not sent another cooperative's row", async () => {
  const listener = await market.listen((await market.cooperative()).seller);
  await market.bid(a, await offer(), 10, 15_000);
  await flushTo(listener);

  expect(
    listener.heard.filter(({ name }) => name.startsWith('market:')),
  ).toEqual([]);
});

test('after many raises an auction lists the latest 20 own bids and every standing one', async () => {
  const auction = await offer();
  await market.bid(a, auction, 1, 15_000);
  let replacesBidId: string | undefined;
  for (let index = 0; index < 60; index++) {
    replacesBidId = (
      await market.bid(a, auction, 10, 15_001 + index, { replacesBidId })
    ).id;
  }
  const { myBids } = await market.auction(auction, a);

  expect(myBids).toHaveLength(21);
  expect(myBids.filter(isStanding)).toMatchObject([{ qtyT: 10 }, { qtyT: 1 }]);
});

test('a failure between slices loses and repeats no notice to followers', async () => {
  const { store } = market;
  const symbol = await market.symbol('rubber');
  store.db.exec(`
    WITH RECURSIVE numbers (n) AS (SELECT 100 UNION ALL SELECT n + 1 FROM numbers WHERE n < 219)
    INSERT INTO users (id, role, created_at) SELECT 'follower' || n, 'buyer', 0 FROM numbers;
    INSERT INTO follows SELECT id, '${symbol.id}' FROM users WHERE id LIKE 'follower%';
    CREATE TEMP TRIGGER failing BEFORE INSERT ON notifications WHEN NEW.user_id = 'follower170'
    BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);
  const auction = await offer({ symbolId: symbol.id });
  const countNotices = () =>
    market.store.all('SELECT 1 FROM notifications WHERE ref_id = ?', auction.id)
      .length;

  await expect(deliverFollowerNotices(market.server.context)).rejects.toThrow(
    'disk I/O error',
  );
  expect(countNotices()).toBe(50);
  await market.restart();
  expect(countNotices()).toBe(120);
});
