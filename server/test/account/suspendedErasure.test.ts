import { accountRoutes } from '@kwian/core/contract/admin/account';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { foundOnDisk } from '../support/disk';
import { startMarket, type TestMarket } from '../support/testMarket';
import { Desk } from '../verification/desk';

let market: TestMarket;
let desk: Desk;
beforeEach(async () => {
  market = await startMarket();
  desk = new Desk(market);
});
afterEach(() => market.stop());

const taxId = '0105536112014';

async function createSuspendedBuyer() {
  const buyer = await market.buyer({ taxId, phone: '0861112233' });
  await desk.suspend(buyer, 'An order was not paid for');
  return buyer;
}

it('shows the admin that a request comes from a suspended buyer', async () => {
  await (await createSuspendedBuyer()).call(accountRoutes.requestDeletion);
  expect(
    (await market.admin.call(accountRoutes.listDeletions)).items,
  ).toMatchObject([
    { buyerStatus: 'suspended', suspendReason: 'An order was not paid for' },
  ]);
});

it('flags the same tax ID after an erasure and a restart, without storing it', async () => {
  await desk.erase(await createSuspendedBuyer());
  const erasedAt = toIso(market.clock.now());
  expect(foundOnDisk(market.dataDir, [taxId])).toEqual([]);

  await market.restart();
  const file = await desk.file(await market.pendingBuyer({ taxId }));
  // Every sample profile has the same ID image.
  expect(file.erasedMatch).toEqual({ shares: ['taxId', 'document'], erasedAt });
});

it('drops the flag after two years', async () => {
  await desk.erase(await createSuspendedBuyer());
  const newcomer = await market.pendingBuyer({ taxId });
  await market.advance(729 * DAY_MS);
  expect((await desk.file(newcomer)).erasedMatch).not.toBeNull();

  await market.advance(DAY_MS);
  expect((await desk.file(newcomer)).erasedMatch).toBeNull();
});

it('keeps no hash of a buyer who was not suspended', async () => {
  await desk.erase(await market.buyer({ taxId }));
  expect(market.store.all('SELECT * FROM erased_identifiers')).toEqual([]);
});
