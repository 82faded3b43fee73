import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { describe, expect, test } from 'vitest';
import type { Client } from '../support/client';
import { auctionScene } from './scene';

const { market, a, b, offer, refusedBid } = await auctionScene();

const key = { idempotencyKey: 'one tap' };
const resolve = async (buyer: Client, { id }: Auction) =>
  (await buyer.call(auctionRoutes.resolveBid, { params: { id }, body: key }))
    .bid;

describe('the same Idempotency-Key', () => {
  test('makes one bid of a double tap', async () => {
    const auction = await offer();
    const tap = () => market.bid(a, auction, 10, 15_000, key);
    const [first, second] = await Promise.all([tap(), tap()]);
    expect(second).toEqual(first);
    expect((await market.auction(auction)).bidCount).toBe(1);
  });

  test('gives the same raise again after the close and a restart', async () => {
    const auction = await offer();
    const raise = {
      ...key,
      replacesBidId: (await market.bid(a, auction, 10, 15_000)).id,
    };
    const { id } = await market.bid(a, auction, 10, 15_100, raise);
    await market.close(auction);
    await market.restart();
    expect(await market.bid(a, auction, 10, 15_100, raise)).toMatchObject({
      id,
      state: 'won',
    });
  });

  test("is refused with other values, and is each buyer's own", async () => {
    const auction = await offer();
    const { id } = await market.bid(a, auction, 10, 15_000, key);
    for (const refusal of [
      await refusedBid(a, auction, 11, 15_000, key),
      await refusedBid(a, auction, 10, 15_001, key),
      await refusedBid(a, auction, 10, 15_000, { ...key, replacesBidId: id }),
    ]) {
      expect(refusal.code).toBe('idempotency_key_reused');
    }
    expect((await market.bid(b, auction, 10, 15_000, key)).id).not.toBe(id);
  });
});

describe('asking whether a bid landed', () => {
  test('finds the bid as it now stands, for its owner alone', async () => {
    const auction = await offer();
    const { id } = await market.bid(a, auction, 50, 15_000, key);
    await market.bid(b, auction, 50, 15_100);
    expect(await resolve(a, auction)).toMatchObject({ id, state: 'outbid' });
    expect(await resolve(b, auction)).toBeNull();
  });

  test('a "no" is final: the delayed request is refused, even after a restart', async () => {
    const auction = await offer();
    expect(await resolve(a, auction)).toBeNull();
    await market.restart();
    expect(await refusedBid(a, auction, 50, 15_000, key)).toMatchObject({
      status: 409,
      code: 'bid_abandoned',
    });
    expect(await resolve(a, auction)).toBeNull();
    const again = await market.bid(a, auction, 50, 15_000, {
      idempotencyKey: 'another tap',
    });
    expect(again.filledT).toBe(50);
  });
});
