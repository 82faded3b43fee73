import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { setRestored } from '../../src/auctions/engine/serviceState';
import { createLog } from '../../src/platform/system/log';
import { auctionScene } from './scene';

const { market, seller, a, b, offer, announce, ordersOf, getNoticeTypes } =
  await auctionScene({ log: createLog('silent') });
const { hostClocks } = market;

let auction: Auction;
beforeEach(async () => {
  auction = await offer();
  await market.bid(a, auction, 50, 15_000);
  await market.advanceTo(Date.parse(auction.endsAt) - 45 * SECOND_MS);
});

const getMsLeft = async ({ id } = auction) =>
  Date.parse((await market.auction({ id })).endsAt) - market.clock.now();

/** Time passes with the server running. */
async function runFor(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    hostClocks.stall(SECOND_MS);
    market.server.context.clock.now();
  }
  await market.runJobs();
}

describe('a freeze over the close', () => {
  test('is dealt with before the bid that waited is judged', async () => {
    hostClocks.stall(MINUTE_MS);
    expect((await market.bid(b, auction, 50, 15_100)).state).toBe('active');
    expect(await getMsLeft()).toBe(5 * MINUTE_MS);
  });

  test('uses no extension, and the auction shows it', async () => {
    const outageStartedAt = toIso(market.clock.now());
    hostClocks.stall(MINUTE_MS);
    await market.runJobs();
    expect(await market.auction(auction)).toMatchObject({
      extensions: 0,
      incidents: [{ kind: 'postponed', outageStartedAt }],
    });
  });

  test('is told to the bidders, the cooperative and the admins', async () => {
    hostClocks.stall(MINUTE_MS);
    await market.runJobs();
    for (const user of [a, seller, market.admin]) {
      expect(await getNoticeTypes(user, auction)).toEqual([
        'auction_postponed',
      ]);
    }
  });

  test('moves the delivery deadline', async () => {
    hostClocks.stall(MINUTE_MS);
    await market.runJobs();
    await market.close(auction);
    expect(await ordersOf(auction)).toMatchObject([
      { deliverBy: toIso(market.clock.now() + 3 * DAY_MS) },
    ]);
  });

  test('is not forgotten when the command that found it is refused', async () => {
    hostClocks.stall(MINUTE_MS);
    await expect(market.resumeAuction(auction)).rejects.toThrow(
      'auction_not_held',
    );
    await market.runJobs();
    expect(await getMsLeft()).toBe(5 * MINUTE_MS);
  });
});

test('a disk that cannot save a bid is an outage', async () => {
  await b.renew();
  market.store.db.pragma('query_only = ON');
  await expect(market.bid(b, auction, 50, 17_000)).rejects.toThrow(
    'bid_not_saved',
  );
  market.store.db.pragma('query_only = OFF');
  await market.advance(MINUTE_MS);
  expect(await getMsLeft()).toBe(5 * MINUTE_MS);
});

test('a stall of 3 s is no outage', async () => {
  hostClocks.stall(3 * SECOND_MS);
  await market.runJobs();
  expect(await getMsLeft()).toBe(42 * SECOND_MS);
});

describe('a restart', () => {
  test.each([0, 30 * MINUTE_MS])(
    'after %i ms leaves 5 minutes',
    async downtimeMs => {
      await market.restart(downtimeMs);
      expect(await getMsLeft()).toBe(5 * MINUTE_MS);
    },
  );

  test('after more than 30 minutes holds only the auctions that it would move', async () => {
    const longAuction = await offer({ durationMin: 120 });
    await market.restart(31 * MINUTE_MS);
    expect(await market.auction(auction)).toMatchObject({
      status: 'live',
      heldAt: toIso(market.clock.now()),
    });
    expect(await market.auction(longAuction)).toMatchObject({
      heldAt: null,
      endsAt: longAuction.endsAt,
    });
  });

  test('gives 5 minutes to a lot that was due to open meanwhile', async () => {
    const announced = await announce({
      startsAt: toIso(market.clock.now() + MINUTE_MS),
      durationMin: 2,
    });
    await market.restart(2 * MINUTE_MS);
    expect(await getMsLeft(announced)).toBe(5 * MINUTE_MS);
  });

  test('after a restore holds every live auction', async () => {
    const longAuction = await offer({ durationMin: 120 });
    setRestored(market.store, true);
    await market.restart();
    expect((await market.auction(longAuction)).incidents).toMatchObject([
      { kind: 'held', holdCause: 'restore' },
    ]);
  });
});

describe('a step of the system clock', () => {
  test('an hour ahead closes nothing, and bids go on', async () => {
    hostClocks.stepWallClock(HOUR_MS);
    await market.runJobs();
    expect((await market.bid(b, auction, 50, 15_100)).state).toBe('active');
    hostClocks.stepWallClock(-HOUR_MS);
    await runFor(61);
  });

  test('delays a close that falls due until it has been steady for a minute', async () => {
    hostClocks.stepWallClock(HOUR_MS);
    await market.runJobs();
    hostClocks.stepWallClock(-HOUR_MS);
    await runFor(59);
    expect((await market.auction(auction)).status).toBe('live');
    await runFor(2);
    expect(await market.auction(auction)).toMatchObject({
      status: 'closed',
      endsAt: auction.endsAt,
    });
  });

  test('that lasts lets no auction run out before the clock is steady', async () => {
    hostClocks.stepWallClock(-HOUR_MS);
    await runFor(5);
    expect(
      Date.parse((await market.auction(auction)).endsAt) -
        market.server.context.clock.now(),
    ).toBe(5 * MINUTE_MS);
    await runFor(60);
  });

  test('that stays, and skips the rest of an auction, counts as an outage', async () => {
    hostClocks.stepWallClock(10 * MINUTE_MS);
    await runFor(61);
    expect(await getMsLeft()).toBe(5 * MINUTE_MS);
  });
});
