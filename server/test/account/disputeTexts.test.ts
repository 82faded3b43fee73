import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { OrderScene } from '../orders/orderScene';
import { foundOnDisk } from '../support/disk';
import { startMarket, type TestMarket } from '../support/testMarket';
import { Desk } from '../verification/desk';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

/** Returns another buyer's dispute, in which every text was `text`, after the erasure. */
async function eraseBuyerNamedIn(text: string, companyName: string) {
  const namedBuyer = await market.buyer({ companyName });
  const scene = await OrderScene.in(market);
  const order = await scene.orderIn('delivered');
  const input = { params: { id: order.id }, body: { reason: text } };
  await scene.seller.call(orderRoutes.disputeAsSeller, input);
  await scene.buyer.call(orderRoutes.answerAsBuyer, input);
  await scene.decide(order, { outcome: 'buyer', note: text });
  await new Desk(market).erase(namedBuyer);
  return (await scene.read(order)).dispute;
}

it("takes only the name out of another buyer's dispute", async () => {
  const dispute = await eraseBuyerNamedIn(
    'The truck went to KRACHIP-thong first',
    'Krachip Thong Co., Ltd.',
  );
  const expected = 'The truck went to […] first';
  expect(dispute).toMatchObject({
    reason: expected,
    answer: expected,
    note: expected,
  });
  expect(foundOnDisk(market.dataDir, ['KRACHIP'])).toEqual([]);
});

it('erases the whole text if the name is spelt with other characters', async () => {
  const dispute = await eraseBuyerNamedIn(
    'รถไปส่งที่โรงสีทอง ๙๙ ก่อน',
    'โรงสีทอง 99',
  );
  expect(dispute).toMatchObject({ reason: null, answer: null, note: null });
});
