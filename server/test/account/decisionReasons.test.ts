import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { ERASED_REASON } from '@kwian/core/rules/members/decisionReasons';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { foundOnDisk } from '../support/disk';
import { startMarket, type TestMarket } from '../support/testMarket';
import { Desk, edit } from '../verification/desk';

const NAME = 'Krachip Thong';
const REASON = `Acts for ${NAME}`;

let market: TestMarket;
let desk: Desk;
let namedBuyer: Client;
let otherBuyer: Client;
beforeAll(async () => {
  market = await startMarket();
  desk = new Desk(market);
});
beforeEach(async () => {
  namedBuyer = await market.buyer({ companyName: `${NAME} Co., Ltd.` });
  otherBuyer = await market.buyer();
});
afterAll(() => market.stop());

async function eraseNamedBuyer() {
  await desk.erase(namedBuyer);
  expect(foundOnDisk(market.dataDir, [NAME])).toEqual([]);
}

it("erases a name from another buyer's suspension, which stands", async () => {
  await desk.suspend(otherBuyer, REASON);
  await eraseNamedBuyer();
  expect(await desk.file(otherBuyer)).toMatchObject({
    status: 'suspended',
    suspendReason: ERASED_REASON.en,
  });
});

it("erases a name from another buyer's rejection, which stands", async () => {
  await desk.reject(otherBuyer, REASON);
  await eraseNamedBuyer();
  expect((await desk.file(otherBuyer)).status).toBe('rejected');
});

it("erases a name from the rejection of another buyer's change", async () => {
  await edit(otherBuyer, { companyName: 'Golden Light' });
  await desk.reject(otherBuyer, REASON);
  await eraseNamedBuyer();
  expect((await desk.file(otherBuyer)).changeRejectReason).toBe(
    ERASED_REASON.en,
  );
});

it("erases a name from a cooperative's suspension, which stands", async () => {
  const { id } = await market.cooperative();
  const params = { id };
  await market.admin.call(cooperativeRoutes.suspend, {
    params,
    body: { reason: REASON },
  });
  await eraseNamedBuyer();
  const { suspension } = await market.admin.call(cooperativeRoutes.get, {
    params,
  });
  expect(suspension?.reason).toBe(ERASED_REASON.en);
});

it('keeps a later reason that does not have the name', async () => {
  await desk.suspend(otherBuyer, REASON);
  await desk.reinstate(otherBuyer, `Has left ${NAME}`);
  await desk.suspend(otherBuyer, 'A cheque bounced');
  await eraseNamedBuyer();
  expect((await desk.file(otherBuyer)).suspendReason).toBe('A cheque bounced');
});
