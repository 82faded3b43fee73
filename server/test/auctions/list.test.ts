import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import type { RouteInput } from '@kwian/core/contract/common/route';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { toIso } from '@kwian/core/format/time';
import { HOUR_MS } from '@kwian/core/limits';
import { applyQuote } from '@kwian/core/rules/auctions/auctionLists';
import { expect, test } from 'vitest';
import type { Client } from '../support/client';
import { auctionScene } from './scene';

const { market, a, b, c, offer } = await auctionScene();
const rubber = { symbolId: (await market.symbol('rubber')).id };
const inHours = (hours: number) => ({
  startsAt: toIso(market.clock.now() + hours * HOUR_MS),
});
const neighbour = (await market.cooperative()).seller;

await market.advanceTo('2027-02-01T23:29:00+07:00');
const yesterday = await offer();
await market.bid(a, yesterday, 5, 15_000);
await market.close(yesterday);
const today = await offer(rubber);
await market.close(today);
const lots = {
  yesterday,
  today,
  endsLast: await offer({ durationMin: 50 }),
  endsFirst: await offer({ ...rubber, durationMin: 10 }),
  startsLast: await market.offer(neighbour, { ...inHours(2), durationMin: 5 }),
  startsFirst: await offer({ ...inHours(1), durationMin: 120 }),
  cancelled: await offer(),
};
await market.admin.call(auctionRoutes.cancel, {
  params: { id: lots.cancelled.id },
  body: { reason: 'Wrong grade' },
});
await a.call(symbolRoutes.follow, { params: rubber });
await market.bid(a, lots.endsLast, 30, 15_000);
await market.bid(b, lots.endsLast, 30, 15_100);
await market.bid(b, lots.endsFirst, 12.345, 61_255);

type Query = RouteInput<typeof auctionRoutes.list>['query'];

/** Every page of a list, as the names of its lots. */
async function listed(reader: Client, query: Query): Promise<unknown[]> {
  const { items, nextCursor } = await reader.call(auctionRoutes.list, {
    query,
  });
  const names = items.map(
    ({ id }) => Object.entries(lots).find(([, lot]) => lot.id === id)?.[0],
  );
  return nextCursor
    ? [...names, ...(await listed(reader, { ...query, cursor: nextCursor }))]
    : names;
}

test.each<[Query, string]>([
  [{}, 'endsFirst endsLast startsFirst startsLast today yesterday'],
  [{ closedToday: true }, 'endsFirst endsLast startsFirst startsLast today'],
  [{ status: 'live' }, 'endsFirst endsLast'],
  [{ status: 'closed' }, 'today yesterday'],
  [{ status: 'cancelled' }, 'cancelled'],
  [{ commodity: 'rubber' }, 'endsFirst today'],
  [rubber, 'endsFirst today'],
  [{ followed: true }, 'endsFirst today'],
  [{ followed: true, commodity: 'rice' }, ''],
  [{ mine: true }, 'endsLast yesterday'],
  [{ mine: true, closedToday: true }, 'endsLast yesterday'],
  [{ mine: true, followed: true }, ''],
])(
  'query %$ lists its lots in order, whatever the page size',
  async (query, names) => {
    for (const limit of [1, 3, 30]) {
      expect((await listed(a, { ...query, limit })).join(' ')).toBe(names);
    }
  },
);

test("a seller reads only its own cooperative's auctions", async () => {
  expect(await listed(neighbour, {})).toEqual(['startsLast']);
  expect(await listed(neighbour, rubber)).toEqual([]);
  const params = { id: lots.endsLast.id };
  expect((await neighbour.refusal(auctionRoutes.get, { params })).status).toBe(
    404,
  );
});

test("rows carry the reader's position", async () => {
  const { items } = await a.call(auctionRoutes.list, {
    query: { status: 'live' },
  });
  expect(items.map(row => row.myPosition)).toEqual([
    null,
    { askedT: 30, winningT: 20, winningTHB: 300_000 },
  ]);
});

test('totals add up what a buyer is winning in live auctions only', async () => {
  expect(
    await Promise.all([a, b, c].map(buyer => buyer.call(bidRoutes.totals))),
  ).toMatchObject([
    { auctionCount: 1, askedT: 30, winningT: 20, winningTHB: 300_000 },
    {
      auctionCount: 2,
      askedT: 42.345,
      winningT: 42.345,
      winningTHB: 1_209_192.98,
    },
    { auctionCount: 0, askedT: 0, winningT: 0, winningTHB: 0 },
  ]);
});

test('a quote brings a row up to date, through to its result', async () => {
  const row = await offer({ durationMin: 5 });
  const phone = await market.listen(c);
  await phone.ask('market:join');
  market.clock.set(Date.parse(row.endsAt) - 1);
  await market.bid(a, row, 10, 15_500);
  await market.close(row);
  await phone.waitFor('market:quotes', quotes =>
    quotes.some(({ status }) => status === 'closed'),
  );
  const latestFirst = phone.all('market:quotes').flat().reverse();
  const { items } = await c.call(auctionRoutes.list, {
    query: { status: 'closed', limit: 1 },
  });
  expect([latestFirst.reduce(applyQuote, row)]).toMatchObject(items);
});
