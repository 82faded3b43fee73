import { accountRoutes } from '@kwian/core/contract/admin/account';
import { authRoutes, type Session } from '@kwian/core/contract/members/auth';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { allRoutes } from '@kwian/core/contract/routes';
import Database from 'better-sqlite3';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { allHandlers } from '../../../src/handlers';
import { databasePath } from '../../../src/platform/paths';
import { at } from '../../offers/terms';
import type { Client } from '../../support/client';
import { Listener } from '../../support/listener';
import { startMarket, type TestMarket } from '../../support/testMarket';
import { ACCESS, labelOf } from './accessMatrix';
import { exampleOf } from './examples';
import { Stage } from './stage';

let market: TestMarket;
let stage: Stage;
let observer: Database.Database;
let users: Record<string, Client>;

beforeAll(async () => {
  market = await startMarket();
  observer = new Database(databasePath(market.dataDir), { readonly: true });
  stage = await Stage.in(market);
  users = {
    buyer: stage.buyer,
    otherBuyer: await market.buyer(),
    seller: stage.seller,
    otherSeller: (await market.cooperative()).seller,
    admin: market.admin,
  };
});
afterEach(() => market.approve(stage.buyer));
afterAll(() => {
  observer.close();
  return market.stop();
});

/** Changes with each commit of the server that writes anything. */
const getDataVersion = () => observer.pragma('data_version', { simple: true });

async function whoCan(
  succeeds: (user: Client, name: string) => Promise<boolean>,
) {
  const names = [];
  for (const [name, user] of Object.entries(users)) {
    if (await succeeds(user, name)) names.push(name);
  }
  return names.join(' ');
}

it('has a row for every route that is declared or served, and no other', () => {
  const rows = Object.keys(ACCESS).sort();
  expect(allRoutes.map(labelOf).sort()).toEqual(rows);
  expect(allHandlers.map(({ route }) => labelOf(route)).sort()).toEqual(rows);
});

it.each(allRoutes)(
  '$method $path serves only those that it should',
  async route => {
    const expected = ACCESS[labelOf(route)];
    const found = {};
    let example = await exampleOf(route, stage);
    for (const name of Object.keys(expected)) {
      const caller = users[name] ?? market.visitor();
      await caller.renew();
      const before = getDataVersion();
      const { status, body } = await caller.send(route, example);
      found[name] = status < 300 ? 'ok' : String(status);
      if (status >= 300)
        expect(getDataVersion(), 'a refusal writes nothing').toEqual(before);
      else if (route === authRoutes.changePassword) caller.use(body as Session);
      else example = await exampleOf(route, stage);
    }
    expect(found).toEqual(expected);
  },
);

it('shows each private detail to its parties alone, whatever they read', async () => {
  const order = await stage.order('disputed');
  const profile = await stage.buyer.call(profileRoutes.get);
  await stage.buyer.send(accountRoutes.requestDeletion);
  const [notification] = await market.notifications(stage.buyer);
  const schedule = await stage.schedule();

  const seen = new Map<Client, string>();
  for (const user of Object.values(users)) {
    await user.renew();
    const replies = [await user.request('GET', `/auctions/${order.auctionId}`)];
    for (const route of allRoutes) {
      if (route.method !== 'GET' || route.path.includes(':')) continue;
      const query = { ...(await exampleOf(route, stage)).query, limit: 100 };
      replies.push(await user.send(route, { query }));
    }
    seen.set(
      user,
      replies
        .map(({ body }) =>
          Buffer.isBuffer(body) ? body : JSON.stringify(body),
        )
        .join(),
    );
  }
  const whoSees = (detail: string) =>
    whoCan(async user => seen.get(user).includes(detail));

  expect(await whoSees(profile.taxId)).toBe('buyer admin');
  expect(await whoSees(profile.idDocUrl)).toBe('buyer admin');
  expect(await whoSees(stage.buyer.email)).toBe('buyer admin');
  expect(await whoSees(profile.userId)).toBe('buyer seller admin');
  expect(await whoSees(profile.companyName)).toBe('buyer seller admin');
  expect(await whoSees(order.reference)).toBe('buyer seller admin');
  expect(await whoSees(JSON.stringify(notification))).toBe('buyer');
  expect(await whoSees(`"id":"${schedule.id}"`)).toBe('seller');
  expect(await whoSees(order.auctionId)).toBe('buyer otherBuyer seller admin');
});

it('shows each kind of photo to those entitled to it', async () => {
  const { buyer, seller } = stage;
  const order = await stage.order('awaiting_delivery');
  const [lot, delivery] = [
    await market.photo(seller),
    await market.photo(seller),
  ];
  const evidence = await market.photo(buyer);
  await market.offer(seller, { photoUrls: [lot] });
  await seller.call(orderRoutes.deliver, {
    ...at(order),
    body: { photoUrls: [delivery] },
  });
  await buyer.call(orderRoutes.dispute, {
    ...at(order),
    body: { reason: 'Too wet to mill', photoUrls: [evidence] },
  });
  const whoSees = (url: string) =>
    whoCan(
      async user =>
        (await user.renew()) && (await user.request('GET', url)).status === 200,
    );

  expect(await whoSees((await buyer.call(profileRoutes.get)).idDocUrl)).toBe(
    'buyer admin',
  );
  expect(await whoSees(delivery)).toBe('buyer seller admin');
  expect(await whoSees(evidence)).toBe('buyer seller admin');
  expect(await whoSees(lot)).toBe(Object.keys(users).join(' '));
});

it('lets each socket into its own rooms only', async () => {
  await expect(Listener.withToken(market.url, undefined)).rejects.toThrow(
    'unauthorized',
  );
  const auction = await stage.liveAuction();
  const [plain, batched] = [{}, {}] as Record<string, Listener>[];
  for (const [name, user] of Object.entries(users)) {
    plain[name] = await market.listen(user);
    batched[name] = await market.listen(user);
    for (const room of ['admins', `user:${stage.buyer.userId}`]) {
      expect(await plain[name].join(room)).toMatchObject({ code: 'not_found' });
    }
  }
  const whoMay = (ask: (name: string) => Promise<{ ok: boolean }>) =>
    whoCan(async (_, name) => (await ask(name)).ok);
  const watchers = 'buyer otherBuyer seller admin';
  expect(await whoMay(name => plain[name].join(auction.id))).toBe(watchers);
  expect(await whoMay(name => batched[name].join(auction.id, true))).toBe(
    watchers,
  );
  expect(await whoMay(name => plain[name].ask('market:join'))).toBe(
    'buyer otherBuyer admin',
  );

  await market.bid(stage.buyer, auction, 10, 15_000);
  await market.close(auction);
  await market.pendingBuyer();
  await stage.symbol();
  market.server.context.publisher.flush();
  const whoHears = (words: string, sockets = plain) =>
    whoCan(async (_, name) => {
      await sockets[name].settle();
      return JSON.stringify(sockets[name].heard).includes(words);
    });

  expect(await whoHears('bid:new')).toBe(watchers);
  expect(await whoHears('bid:new', batched)).toBe(watchers);
  expect(await whoHears('market:quotes')).toBe(watchers);
  expect(await whoHears(stage.buyer.userId)).toBe('buyer');
  expect(await whoHears('"offers"')).toBe('seller');
  expect(await whoHears('"desk"')).toBe('admin');
  expect(await whoHears('"symbols"')).toBe(Object.keys(users).join(' '));
});
