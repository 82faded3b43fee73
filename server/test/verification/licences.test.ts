import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import type { Commodity } from '@kwian/core/contract/common/fields';
import { bangkokDay, bangkokDayStartMs } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/client';
import { startMarket, type TestMarket } from '../support/testMarket';
import { Desk, edit } from './desk';

let market: TestMarket;
let desk: Desk;
let seller: Client;
beforeAll(async () => {
  market = await startMarket();
  desk = new Desk(market);
  ({ seller } = await market.cooperative());
});
afterAll(() => market.stop());

const getFutureDay = (days: number) =>
  bangkokDay(market.clock.now() + days * DAY_MS);

const submitLicence = async (buyer: Client, expiresOn: string) =>
  edit(buyer, {
    documents: [
      { kind: 'rice_licence', url: await market.photo(buyer), expiresOn },
    ],
  });

async function createLicensedBuyer(expiresOn: string) {
  const buyer = await market.pendingBuyer();
  await submitLicence(buyer, expiresOn);
  await market.approve(buyer);
  return buyer;
}

/** The state of a bid on a new lot, or the code of its refusal. */
async function tryBid(buyer: Client, commodity: Commodity) {
  const lot = await market.offer(seller, {
    symbolId: (await market.symbol(commodity)).id,
  });
  return market.bid(buyer, lot, 10, 15_000).then(
    bid => bid.state,
    error => error.refusal.code,
  );
}

const listLicenceNotices = async (buyer: Client) =>
  (await desk.listNotices(buyer))
    .map(notice => notice.type)
    .filter(type => type.startsWith('licence'));

test('closes its own commodity at midnight in Bangkok, without waiting for a job', async () => {
  const buyer = await createLicensedBuyer(getFutureDay(0));
  await market.advanceTo(bangkokDayStartMs(getFutureDay(1)) - 1);
  expect(await tryBid(buyer, 'rice')).toBe('active');

  market.clock.advance(1);
  expect(await tryBid(buyer, 'rice')).toBe('licence_expired');
  expect(await tryBid(buyer, 'rubber')).toBe('active');
});

test('an early renewal does not stop bidding', async () => {
  const buyer = await createLicensedBuyer(getFutureDay(5));
  await submitLicence(buyer, getFutureDay(370));
  expect(await tryBid(buyer, 'rice')).toBe('active');
});

test('a late renewal opens the commodity only once it is approved', async () => {
  const buyer = await createLicensedBuyer(getFutureDay(-7));
  await submitLicence(buyer, getFutureDay(358));
  expect(await tryBid(buyer, 'rice')).toBe('licence_expired');

  await market.approve(buyer);
  expect(await tryBid(buyer, 'rice')).toBe('active');
});

test('removing an ended licence does not open the commodity', async () => {
  const buyer = await createLicensedBuyer(getFutureDay(-7));
  await edit(buyer, { documents: [] });
  expect(await tryBid(buyer, 'rice')).toBe('licence_expired');
});

test('its holder is warned three times and told once that it ended, whatever they edit', async () => {
  const buyer = await createLicensedBuyer(getFutureDay(31));
  await market.runJobs();
  expect(await listLicenceNotices(buyer)).toEqual([]);

  for (const days of [1, 1, 22, 6, 1, 1, 1]) {
    await market.advance(days * DAY_MS);
    await edit(buyer, { address: `Moved on ${getFutureDay(0)}` });
  }
  expect(await listLicenceNotices(buyer)).toEqual([
    'licence_expiring',
    'licence_expiring',
    'licence_expiring',
    'licence_expired',
  ]);
});

test('its holder is not asked for a renewal that awaits review', async () => {
  const buyer = await createLicensedBuyer(getFutureDay(31));
  await submitLicence(buyer, getFutureDay(396));
  await market.advance(DAY_MS);
  expect(await listLicenceNotices(buyer)).toEqual([]);
});

test('admins see a flag until the renewal is approved', async () => {
  const buyer = await createLicensedBuyer(getFutureDay(30));
  const listFlagged = async () =>
    (
      await market.admin.call(buyerRoutes.list, {
        query: { licenceExpiring: true },
      })
    ).items.map(file => file.userId);
  await submitLicence(buyer, getFutureDay(395));
  expect(await listFlagged()).toContain(buyer.userId);

  await market.approve(buyer);
  expect(await listFlagged()).not.toContain(buyer.userId);
});
