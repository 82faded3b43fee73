import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import { beforeEach, expect, test } from 'vitest';
import { Client } from '../support/client';
import { auctionScene } from './scene';

const { market, b: rival, offer, announce, refusedBid } = await auctionScene();

let buyer: Client;
const setLimit = (limitTHB: number) =>
  market.admin.call(buyerRoutes.setLimit, {
    params: { userId: buyer.userId },
    body: { limitTHB },
  });
const getHeadroom = async () =>
  (await buyer.call(bidRoutes.totals)).headroomTHB;

beforeEach(async () => {
  buyer = await market.buyer();
  await setLimit(1_000_000);
});

test('a bid past the limit is refused, naming what is left', async () => {
  await market.bid(buyer, await offer(), 50, 15_000);
  expect(await refusedBid(buyer, await offer(), 17, 15_000)).toMatchObject({
    status: 409,
    code: 'over_limit',
    message: expect.stringContaining('฿250,000'),
  });
});

test('a raise counts only its increase, up to exactly the limit', async () => {
  const auction = await offer();
  const { id } = await market.bid(buyer, auction, 50, 15_000);
  await market.bid(buyer, auction, 50, 20_000, { replacesBidId: id });
  expect(await getHeadroom()).toBe(0);
});

test('an outbid bid still counts', async () => {
  const auction = await offer();
  await market.bid(buyer, auction, 50, 15_000);
  await market.bid(rival, auction, 50, 15_100);
  expect(await getHeadroom()).toBe(250_000);
});

test('an automatic bid counts at its maximum, also after a restart', async () => {
  await market.setAutoBid(buyer, await announce(), 50, 18_000);
  await market.restart();
  await expect(
    market.setAutoBid(buyer, await announce(), 7, 15_000),
  ).rejects.toThrow('over_limit');
});

test('an unfinished order counts', async () => {
  const auction = await offer();
  await market.bid(buyer, auction, 20, 15_000);
  await market.close(auction);
  expect(await getHeadroom()).toBe(700_000);
});

test('of simultaneous bids on different lots, only those that fit are accepted', async () => {
  const auctions = await Promise.all([offer(), offer(), offer(), offer()]);
  const results = await Promise.allSettled(
    auctions.map(auction => market.bid(buyer, auction, 30, 15_000)),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(
    2,
  );
});

test('a buyer who is over a lowered limit can still lower a maximum', async () => {
  const auction = await offer();
  await market.setAutoBid(buyer, auction, 50, 18_000);
  await setLimit(100_000);
  expect(
    (await market.setAutoBid(buyer, auction, 50, 16_000)).maxPriceTHB,
  ).toBe(16_000);
});
