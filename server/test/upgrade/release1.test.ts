import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { getUploadId } from '@kwian/core/contract/services/uploads';
import { ORDER_STATES } from '@kwian/core/rules/orders/orderStates';
import { afterAll, expect, test } from 'vitest';
import { verifyClosedAuctions } from '../../src/auctions/queries/verify';
import { databasePath, photoPath, photosDir } from '../../src/platform/paths';
import { PASSWORD } from '../support/samples';
import { ADMIN_LOGIN } from '../support/scenario';
import { TestMarket } from '../support/testMarket';

// A data folder that commit 9c005b8 wrote, and the answers that it gave about it.
const FIXTURE_DIR = join(import.meta.dirname, 'release-1.0.0');
const readFixture = (name: string) =>
  gunzipSync(readFileSync(join(FIXTURE_DIR, name)));

const recorded = JSON.parse(String(readFixture('answers.json.gz')));
const answers: { email: string; path: string; body }[] = recorded.answers;

const market = new TestMarket({ now: recorded.storedAt });
writeFileSync(databasePath(market.dataDir), readFixture('kwian.db.gz'));
cpSync(join(FIXTURE_DIR, 'photos'), photosDir(market.dataDir), {
  recursive: true,
});
await market.start();
afterAll(() => market.stop());

const signIn = (email: string) =>
  market.visitor().signIn({ email, password: PASSWORD });
const users = await Promise.all([
  signIn('buyer@example.com'),
  signIn('seller@example.com'),
  market.admin.signIn(ADMIN_LOGIN),
]);
const [buyer, seller] = users;

/** The on-time record is derived from the orders, by a rule that has changed since. */
const omitDeliveryRecord = (body: object) =>
  JSON.parse(JSON.stringify(body), (key, value) =>
    key === 'deliveryRecord' ? undefined : value,
  );

/** A timeline now also lists events other than changes of state. */
const omitAddedEvents = (body: unknown) =>
  JSON.parse(JSON.stringify(body), (key, value) =>
    key === 'timeline' ? value.filter(entry => !entry.event) : value,
  );

test('the fixture has an order in every state', () => {
  const states = answers
    .filter(({ path }) => path.startsWith('/orders/'))
    .map(({ body }) => body.state);
  expect(new Set(states)).toEqual(new Set(ORDER_STATES));
});

test.each(answers)(
  '$path holds all that it held for $email',
  async ({ email, path, body }) => {
    const reply = await users
      .find(user => user.email === email)
      .request('GET', path);
    expect(omitAddedEvents(reply.body)).toMatchObject(omitDeliveryRecord(body));
  },
);

test('every photo is served as it was stored', async () => {
  const urls = new Set(JSON.stringify(answers).match(/\/uploads\/[\w-]+/g));
  expect(urls.size).toBeGreaterThanOrEqual(5);
  for (const url of urls) {
    const expected = readFileSync(photoPath(FIXTURE_DIR, getUploadId(url)));
    expect((await market.admin.request('GET', url)).body).toEqual(expected);
  }
});

test("a phone's stored session can be refreshed", async () => {
  const body = { refreshToken: recorded.refreshToken };
  expect(
    (await market.visitor().call(authRoutes.refresh, { body })).user.email,
  ).toBe(buyer.email);
});

test("a phone's unanswered bid resolves", async () => {
  const { bid } = await buyer.call(auctionRoutes.resolveBid, {
    params: { id: recorded.liveAuctionId },
    body: { idempotencyKey: 'unanswered' },
  });
  expect(bid).toMatchObject({ priceTHB: 15_200, state: 'active' });
});

test('the skipped run can be restored', async () => {
  const run = await seller.call(offerRoutes.restore, {
    params: { id: recorded.skippedRunId },
  });
  expect(run.status).toBe('scheduled');
});

test('the live auction closes on its stored bids', async () => {
  const auction = { id: recorded.liveAuctionId };
  await market.close(auction);
  expect((await market.auction(auction)).result).toMatchObject({
    soldT: 50,
    totalTHB: 758_000,
  });
  expect(verifyClosedAuctions(market.store)).toEqual([]);
});
