import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import type { Client } from '../test/support/client';
import { Listener } from '../test/support/listener';
import { Program, startProduction } from '../test/support/program';
import type { Scenario } from '../test/support/scenario';
import { Follower } from './follower';
import { RedisServer } from './redisServer';

const dataDir = mkdtempSync(join(tmpdir(), 'kwian-'));
const unusedDir = join(dataDir, 'unused');
const redis = new RedisServer();
const programs: Program[] = [];

let server: Program;
let market: Scenario;
let east: { program: Program; url: string };
let west: typeof east;
let seller: Client;
let anan: Client;
let busaba: Client;
let auction: Auction;
let acknowledged: Bid[];

async function startGateway() {
  const program = await Program.start('gateway', {
    REDIS_URL: redis.url,
    DATA_DIR: unusedDir,
  });
  programs.push(program);
  return { program, url: await program.url() };
}

const expectHealth = (status: number, ...gateways: { url: string }[]) =>
  Promise.all(
    gateways.map(({ url }) =>
      expect
        .poll(async () => (await fetch(`${url}/health`)).status)
        .toBe(status),
    ),
  );

/** The two buyers take the whole lot from each other in turn. */
async function bid(times = 1) {
  for (let count = 0; count < times; count++) {
    const buyer = acknowledged.length % 2 === 0 ? anan : busaba;
    const priceTHB = 15_000 + 100 * acknowledged.length;
    const replacesBidId = acknowledged.at(-2)?.id;
    acknowledged.push(
      await market.bid(buyer, auction, 50, priceTHB, { replacesBidId }),
    );
  }
}

/** Bids before, throughout and after `trouble`. A single refused bid fails the test. */
async function bidThrough<Result>(trouble: () => Promise<Result>) {
  await bid(5);
  let isOver = false;
  const keepBidding = async () => {
    while (!isOver) await bid();
  };
  const [result] = await Promise.all([
    trouble().finally(() => (isOver = true)),
    keepBidding(),
  ]);
  await bid(5);
  return result;
}

async function expectEveryBidAt(...followers: Follower[]) {
  const truth = {
    bidCount: acknowledged.length,
    highBidTHB: acknowledged.at(-1)?.priceTHB,
  };
  expect(await market.auction(auction)).toMatchObject(truth);
  for (const follower of followers)
    await expect.poll(() => follower.view).toEqual(truth);
}

const follow = ({ url }: { url: string }, user = anan) =>
  Follower.join(user, url, auction);

beforeAll(async () => {
  await redis.start();
  ({ server, market } = await startProduction(dataDir, {
    REDIS_URL: redis.url,
  }));
  programs.push(server);
  [east, west] = await Promise.all([startGateway(), startGateway()]);
  [anan, busaba] = await Promise.all([market.buyer(), market.buyer()]);
  ({ seller } = await market.cooperative());
});

beforeEach(async () => {
  await expectHealth(200, east, west);
  auction = await market.offer(seller);
  acknowledged = [];
});

afterAll(async () => {
  await Promise.all([...programs.map(program => program.kill()), redis.kill()]);
  rmSync(dataDir, { recursive: true, force: true });
});

it('serves bids and notices from gateways that have no database', async () => {
  const followers = [await follow(east), await follow(west, busaba)] as const;
  await bid(2);

  await expectEveryBidAt(...followers);
  expect(await followers[0].listener.waitFor('notification:new')).toMatchObject(
    { type: 'outbid' },
  );
  expect(followers[1].listener.all('notification:new')).toEqual([]);
  expect(existsSync(unusedDir)).toBe(false);
});

it("holds the book's access rules, and ends sockets at logout", async () => {
  await expect(Listener.withToken(east.url, 'nonsense')).rejects.toThrow(
    'unauthorized',
  );
  await expect(
    follow(east, (await market.cooperative()).seller),
  ).rejects.toThrow('not_found');

  const phone = await market.signInAgain(anan);
  const followers = [await follow(east, phone), await follow(west, phone)];
  await phone.call(authRoutes.logout, { body: phone.session });

  for (const { listener } of followers) {
    expect(await listener.disconnected).toBe('io server disconnect');
  }
  await expect(follow(west, phone)).rejects.toThrow('unauthorized');
});

it('loses no bid when a gateway is killed, and its clients resync on the other', async () => {
  const [unlucky, lucky] = [await follow(east), await follow(west)];
  const moved = await bidThrough(async () => {
    await east.program.kill();
    await unlucky.listener.disconnected;
    return follow(west);
  });

  await expectEveryBidAt(moved, lucky);
  east = await startGateway();
});

it('loses no bid, and misses no logout, when Redis restarts', async () => {
  const phone = await market.signInAgain(anan);
  const before = [await follow(east), await follow(west, phone)];
  const onTheBook = await follow(market);

  const after = await bidThrough(async () => {
    await redis.kill();
    for (const { listener } of before) {
      expect(await listener.disconnected).toBe('transport close');
    }
    await expectHealth(503, east, west);
    await expect(follow(east)).rejects.toThrow('unavailable');
    await phone.call(authRoutes.logout, { body: phone.session });
    await redis.start();
    await expectHealth(200, east, west);
    return [await follow(east), await follow(west)];
  });

  await expectEveryBidAt(onTheBook, ...after);
  await expect(follow(west, phone)).rejects.toThrow('unauthorized');
});

it('lets no client believe that it is live while the book is silent', async () => {
  const { listener } = await follow(east);
  server.child.kill('SIGSTOP');
  expect(await listener.disconnected).toBe('transport close');
  server.child.kill('SIGCONT');

  await expectHealth(200, east);
  const returned = await follow(east);
  await bid(2);
  await expectEveryBidAt(returned);
});

it('stops cleanly, with Redis or without', async () => {
  expect(await east.program.kill('SIGTERM')).toMatchObject({ code: 0 });
  await redis.kill();
  const neverConnected = await startGateway();
  for (const program of [west.program, neverConnected.program, server]) {
    expect(await program.kill('SIGTERM')).toMatchObject({ code: 0 });
  }
});
