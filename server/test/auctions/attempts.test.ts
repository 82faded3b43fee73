import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import { DAY_MS } from '@kwian/core/limits';
import { expect, test } from 'vitest';
import { auctionScene } from './scene';

const { market, a, b, offer, refusedBid } = await auctionScene();

const auction = await offer();
const params = { id: auction.id };
await market.bid(a, auction, 50, 15_000);
await refusedBid(b, auction, 50, 15_050, { idempotencyKey: 'refused' });
await market.setAutoBid(b, auction, 50, 15_500);
await market.bid(a, auction, 10, 16_000);

const EXPECTED = [
  { buyerId: a.userId, priceTHB: 16_000, qtyT: 10, code: null },
  { buyerId: b.userId, kind: 'auto_bid', priceTHB: null, code: null },
  { buyerId: b.userId, priceTHB: 15_050, qtyT: 50, code: 'price_too_low' },
  { buyerId: a.userId, priceTHB: 15_000, qtyT: 50, code: null },
];

test.each([1, 30])(
  'an admin reads every attempt, newest first, in pages of %i',
  async limit => {
    const attempts = [];
    let cursor: string | null | undefined;
    do {
      const page = await market.admin.call(bidRoutes.attempts, {
        params,
        query: { limit, cursor },
      });
      attempts.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(attempts).toMatchObject(EXPECTED);
  },
);

test('a buyer reads only their own', async () => {
  expect((await b.call(bidRoutes.ownAttempts, { params })).items).toMatchObject(
    EXPECTED.slice(1, 3),
  );
});

test('resolving the key of a refused bid gives the reason and the time', async () => {
  expect(
    await b.call(auctionRoutes.resolveBid, {
      params,
      body: { idempotencyKey: 'refused' },
    }),
  ).toEqual({
    bid: null,
    refusal: { code: 'price_too_low', refusedAt: auction.startsAt },
  });
});

const countLogged = () => market.store.all('SELECT 1 FROM bid_attempts').length;

test("a flood keeps a buyer's latest 200, and displaces nobody else's", async () => {
  await Promise.all(
    Array.from({ length: 210 }, () => refusedBid(a, auction, 1, 1)),
  );
  await market.runJobs();
  expect(countLogged()).toBe(202);
});

test('attempts are deleted after 30 days', async () => {
  await market.advance(31 * DAY_MS);
  expect(countLogged()).toBe(0);
});
