import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { toIso } from '@kwian/core/format/time';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { describe, expect, test } from 'vitest';
import { auctionScene } from './scene';

const { market, a, b, c, offer, refusedBid, statesOf, noticesOf } =
  await auctionScene();

describe('refusals', () => {
  test('they come in the documented order', async () => {
    const auction = await offer({
      startsAt: '2027-02-01T03:00:00.000Z',
      minBidT: 5,
    });
    expect(
      await refusedBid(await market.pendingBuyer(), auction, 0, 1),
    ).toMatchObject({ status: 403, code: 'not_verified' });
    expect(await refusedBid(a, auction, 0, 1)).toMatchObject({
      status: 409,
      code: 'auction_not_started',
      message: 'Bidding opens on 1 Feb 2027, 10:00, Bangkok time',
    });
    market.clock.set(auction.startsAt);
    expect(await refusedBid(a, auction, 4.999, 1)).toMatchObject({
      status: 422,
      code: 'quantity_out_of_range',
      message: 'The quantity must be from 5 to 50 t',
    });
    market.clock.set(auction.endsAt);
    expect(await refusedBid(a, auction, 0, 1)).toMatchObject({
      status: 409,
      code: 'auction_closed',
      message: 'Auction closed',
    });
  });

  test('Acceptance check 3: a bid under the minimum is refused, naming the minimum', async () => {
    expect(await refusedBid(a, await offer(), 50, 14_900)).toMatchObject({
      status: 422,
      code: 'below_minimum',
      message: 'The minimum price is ฿15,000 per tonne',
    });
  });

  test('a refused bid names the price it needs, and changes and extends nothing', async () => {
    const auction = await offer({ durationMin: 5 });
    await market.bid(a, auction, 50, 15_000);
    await market.advance(4.5 * MINUTE_MS);
    const before = await market.auction(auction, b);
    expect(await refusedBid(b, auction, 50, 15_050)).toMatchObject({
      status: 409,
      code: 'price_too_low',
      details: { neededTHB: 15_100 },
    });
    expect(await market.auction(auction, b)).toEqual(before);
  });

  test('typed figures are read, and finer ones are refused by name', async () => {
    const auction = await offer();
    expect((await refusedBid(a, auction, 1.0005, 15_000.5)).fields).toEqual({
      qtyT: 'Tonnes take at most 3 decimals (whole kilograms)',
      priceTHB: 'Prices are whole baht per tonne, without satang',
    });
    const body = { qtyT: '๑๒.๕ ตัน', priceTHB: '฿15,100' };
    expect(
      await a.call(auctionRoutes.bid, { params: { id: auction.id }, body }),
    ).toMatchObject({ qtyT: 12.5, priceTHB: 15_100 });
  });

  test.each([
    [-1, 15_000, 'quantity_out_of_range'],
    [1_000_000, 15_000, 'quantity_out_of_range'],
    [50, 0, 'below_minimum'],
  ])(
    "%d t at %d is refused by the lot's own limits",
    async (qtyT, priceTHB, code) => {
      expect((await refusedBid(a, await offer(), qtyT, priceTHB)).code).toBe(
        code,
      );
    },
  );

  test('an unknown auction is not found', async () => {
    expect((await refusedBid(a, { id: 'none' }, 1, 15_000)).status).toBe(404);
  });
});

describe('outbidding', () => {
  test('Acceptance check 4: the outbid buyer sees it and is notified', async () => {
    const auction = await offer();
    await market.bid(a, auction, 50, 15_000);
    expect(await market.bid(b, auction, 50, 15_100)).toMatchObject({
      state: 'active',
      filledT: 50,
    });
    expect(await statesOf(a, auction)).toEqual(['outbid 0']);
    expect(await noticesOf(a, auction)).toMatchObject([
      { type: 'outbid', facts: { keptT: 0, qtyT: 50, highBidTHB: 15_100 } },
    ]);
  });

  test("one notice comes for each rival's bid that takes tonnes, and none for one's own", async () => {
    const auction = await offer();
    const phone = await market.listen(a);
    await market.bid(a, auction, 20, 15_000);
    await market.bid(a, auction, 20, 15_000);
    await market.bid(b, auction, 10, 15_100);
    await market.bid(c, auction, 25, 15_200);
    await market.bid(a, auction, 5, 15_300);
    await market.bid(c, auction, 1, 15_400);
    await phone.settle();
    expect(phone.all('notification:new')).toMatchObject([
      { type: 'outbid', facts: { keptT: 15, qtyT: 40 } },
      { type: 'outbid', facts: { keptT: 14, qtyT: 45 } },
    ]);
  });

  test('of equal bids sent at once, exactly one takes the lot', async () => {
    const auction = await offer();
    const input = {
      params: { id: auction.id },
      body: { qtyT: 50, priceTHB: 15_000 },
    };
    const replies = await Promise.all(
      [a, b, c].map(buyer => buyer.send(auctionRoutes.bid, input)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409, 409]);
    expect(await market.auction(auction)).toMatchObject({
      bidCount: 1,
      coveredT: 50,
    });
  });
});

describe('raising', () => {
  test('a raise takes the place of the bid, under the same code', async () => {
    const auction = await offer();
    const first = await market.bid(a, auction, 30, 15_000);
    await market.bid(b, auction, 30, 15_100);
    const raise = await market.bid(a, auction, 30, 15_200, {
      replacesBidId: first.id,
    });
    expect(raise).toMatchObject({
      buyerId: a.userId,
      bidderCode: first.bidderCode,
    });
    expect(await statesOf(a, auction)).toEqual(['active 30', 'replaced 0']);
    expect(await statesOf(b, auction)).toEqual(['active 20']);
  });

  test('a raise cannot give up tonnes that it is winning', async () => {
    const auction = await offer();
    const { id } = await market.bid(a, auction, 30, 15_000);
    expect(
      await refusedBid(a, auction, 10, 15_200, { replacesBidId: id }),
    ).toMatchObject({
      status: 409,
      message:
        'A raise needs a price above ฿15,000 per tonne and at least the 30 t that you are winning',
    });
    expect(await statesOf(a, auction)).toEqual(['active 30']);
  });

  test("only one's own standing bid in the same auction can be raised", async () => {
    const [auction, other] = [await offer(), await offer()];
    await market.bid(a, auction, 1, 15_000);
    const elsewhere = await market.bid(a, other, 1, 15_000);
    const rivals = await market.bid(b, auction, 1, 15_000);
    const replaced = await market.bid(a, auction, 1, 15_000);
    await market.bid(a, auction, 1, 15_001, { replacesBidId: replaced.id });
    for (const replacesBidId of [
      elsewhere.id,
      rivals.id,
      replaced.id,
      'none',
    ]) {
      const { code } = await refusedBid(a, auction, 1, 16_000, {
        replacesBidId,
      });
      expect(code).toBe('invalid_raise');
    }
  });
});

describe('extensions', () => {
  test('Acceptance check 5: a bid with 30 s left adds 60 s, ten times at most', async () => {
    const auction = await offer();
    const watcher = await market.listen(b, auction);
    const firstEndMs = Date.parse(auction.endsAt);
    for (let bids = 0; bids < 11; bids++) {
      market.clock.set(firstEndMs + bids * MINUTE_MS - 30 * SECOND_MS);
      await market.bid(a, auction, 1, 15_000);
    }
    await watcher.settle();
    expect(watcher.all('auction:extended').map(({ endsAt }) => endsAt)).toEqual(
      Array.from({ length: 10 }, (_, n) =>
        toIso(firstEndMs + (n + 1) * MINUTE_MS),
      ),
    );
    expect(await market.auction(auction)).toMatchObject({
      extensions: 10,
      endsAt: toIso(firstEndMs + 10 * MINUTE_MS),
      seq: watcher.all('bid:new').at(-1)?.seq,
    });
  });
});

test('nothing public names a bidder, and codes differ between auctions', async () => {
  const auction = await offer();
  const watcher = await market.listen(b, auction);
  const { seq, bidderCode, createdAt } = await market.bid(
    a,
    auction,
    10,
    15_000,
  );
  expect(await watcher.waitFor('bid:new')).toEqual({
    auctionId: auction.id,
    seq,
    bidderCode,
    priceTHB: 15_000,
    qtyT: 10,
    createdAt,
    replacesSeq: null,
  });
  expect(JSON.stringify(await market.auction(auction, b))).not.toContain(
    a.userId,
  );

  const second = await market.bid(a, await offer(), 10, 15_000);
  const third = await market.bid(a, await offer(), 10, 15_000);
  expect([second.bidderCode, third.bidderCode]).not.toEqual([
    bidderCode,
    bidderCode,
  ]);
});
