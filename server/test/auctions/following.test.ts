import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import type { AuctionEvent } from '@kwian/core/contract/events';
import { SECOND_MS } from '@kwian/core/limits';
import { previewBid } from '@kwian/core/rules/auctions/bidPreview';
import { findBidToRaise } from '@kwian/core/rules/auctions/bidSuggestions';
import {
  applyAuctionEvents,
  withMyBid,
} from '@kwian/core/rules/auctions/liveAuction';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Listener } from '../support/listener';
import { auctionScene } from './scene';

const { market, a, b, offer } = await auctionScene();

async function eventsHeard(phone: Listener) {
  await phone.settle();
  return phone.heard.filter(({ name }) =>
    /^(bid|auction):/.test(name),
  ) as AuctionEvent[];
}

const timeless = (auction: AuctionDetail) => ({ ...auction, serverTime: '' });

const moves = fc.sample(
  fc.record({
    isMine: fc.boolean(),
    isRaise: fc.boolean(),
    qtyT: fc.constantFrom(1, 7.125, 10, 20, 50),
    overHighTHB: fc.constantFrom(-200, 0, 50, 100, 100, 133),
  }),
  { seed: 7, numRuns: 50 },
);

describe("the app's copy of an auction", () => {
  test('equals the server after every bid, and previews every verdict', async () => {
    const auction = await offer({ durationMin: 5 });
    const phone = await market.listen(a, auction);
    let copy = await market.auction(auction, a);

    for (const { isMine, isRaise, qtyT, overHighTHB } of moves) {
      market.clock.advance(6 * SECOND_MS);
      const seen = isMine ? copy : await market.auction(auction, b);
      const body = {
        qtyT,
        priceTHB: (seen.highBidTHB ?? seen.minPriceTHB) + overHighTHB,
        replacesBidId: isRaise ? findBidToRaise(seen)?.id : undefined,
      };
      const { refusal, winsT } = previewBid(seen, body);
      const reply = await (isMine ? a : b).send(auctionRoutes.bid, {
        params: { id: auction.id },
        body,
      });
      expect(reply.body).toMatchObject(
        refusal ? { message: refusal.message } : { filledT: winsT },
      );

      copy = applyAuctionEvents(copy, await eventsHeard(phone)).auction;
      if (isMine && !refusal) copy = withMyBid(copy, reply.body as Bid);
      expect(timeless(copy)).toEqual(
        timeless(await market.auction(auction, a)),
      );
    }
    expect(copy.bidCount).toBeGreaterThan(copy.ladder.length);
    expect(copy.extensions).toBeGreaterThan(0);
  });

  test('knows its own first bid when the answer comes before the event, and asks for its order', async () => {
    const auction = await offer();
    const phone = await market.listen(a, auction);
    const answered = withMyBid(
      await market.auction(auction, a),
      await market.bid(a, auction, 30, 15_000),
    );
    await market.close(auction);
    expect(
      applyAuctionEvents(answered, await eventsHeard(phone)),
    ).toMatchObject({
      stale: true,
      auction: {
        status: 'closed',
        result: { soldT: 30 },
        myBids: [{ state: 'won' }],
      },
    });
  });

  test('is stale after a gap or a cancellation, until it is fetched again', async () => {
    const auction = await offer();
    const phone = await market.listen(a, auction);
    const copy = await market.auction(auction, a);
    await market.bid(b, auction, 1, 15_000);
    await market.bid(b, auction, 1, 15_000);
    const bids = await eventsHeard(phone);
    expect(applyAuctionEvents(copy, bids).stale).toBe(false);
    expect(applyAuctionEvents(copy, bids.slice(1))).toEqual({
      auction: copy,
      stale: true,
    });

    await market.admin.call(auctionRoutes.cancel, {
      params: { id: auction.id },
      body: { reason: 'Wrong grade' },
    });
    const all = await eventsHeard(phone);
    expect(applyAuctionEvents(copy, all).stale).toBe(true);
    expect(
      applyAuctionEvents(await market.auction(auction, a), all).stale,
    ).toBe(false);
  });
});
