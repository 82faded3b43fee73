import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { COMPLAINT, OrderScene } from './orderScene';

let market: TestMarket;
let scene: OrderScene;
beforeAll(async () => {
  market = await startMarket();
  scene = await OrderScene.in(market);
});
afterAll(() => market.stop());

it('takes a reason of 10 to 1,000 characters and up to 5 photos', async () => {
  const params = { id: (await scene.orderIn('delivered')).id };
  const photoUrls = await Promise.all(
    Array.from({ length: 6 }, () => market.photo(scene.buyer)),
  );
  const refusal = (body: object) =>
    scene.buyer.refusal(orderRoutes.dispute, { params, body });

  expect((await refusal({ reason: ' too wet   ' })).fields).toEqual({
    reason: 'At least 10 characters',
  });
  expect((await refusal({ reason: 'x'.repeat(1001) })).fields).toEqual({
    reason: 'At most 1,000 characters',
  });
  expect(await refusal({ reason: COMPLAINT, photoUrls })).toMatchObject({
    status: 422,
    message: 'Up to 5 photos',
  });

  const body = { reason: 'x'.repeat(1000), photoUrls: photoUrls.slice(1) };
  expect(
    (await scene.buyer.call(orderRoutes.dispute, { params, body })).dispute,
  ).toMatchObject(body);
});

it('hears the cooperative once, shows the admin both sides and tells both the decision', async () => {
  const order = await scene.orderIn('disputed');
  const photo = await market.photo(scene.seller);
  const answer = {
    params: { id: order.id },
    body: { reason: 'It left us at 14% moisture', photoUrls: [photo] },
  };
  expect(order.waitsFor).toEqual(['seller']);
  expect(
    (await scene.seller.call(orderRoutes.answerDispute, answer)).waitsFor,
  ).toEqual([]);
  expect(
    (await scene.seller.refusal(orderRoutes.answerDispute, answer)).code,
  ).toBe('dispute_already_answered');

  const seen = await market.admin.call(disputeRoutes.get, {
    params: { id: order.dispute.id },
  });
  expect(seen).toMatchObject({
    reason: COMPLAINT,
    answer: answer.body.reason,
    answerPhotoUrls: [photo],
  });
  expect(seen.order.timeline.map(step => step.by)).toEqual([
    'market',
    'seller',
    'buyer',
    'seller',
  ]);
  expect(seen.order.timeline.at(-1).event).toBe('dispute_answered');

  await scene.attempt(order, 'resolved');
  expect((await scene.read(order)).dispute).toMatchObject({
    outcome: 'buyer',
    note: 'The lab confirms it',
  });
  expect(await scene.noticesAbout(order, scene.buyer)).toEqual([
    'won',
    'delivered',
    'dispute_answered',
    'dispute_resolved',
  ]);
  expect(await scene.noticesAbout(order, scene.seller)).toEqual([
    'disputed',
    'dispute_resolved',
  ]);
});

it('takes no answer after the decision', async () => {
  const { id } = await scene.orderIn('resolved');
  const refusal = await scene.seller.refusal(orderRoutes.answerDispute, {
    params: { id },
    body: { reason: COMPLAINT },
  });
  expect(refusal).toMatchObject({ status: 409, code: 'dispute_not_open' });
});

it('keeps the decision of the first of two admins', async () => {
  const order = await scene.orderIn('disputed');
  const outcomes = ['buyer', 'seller'];
  const replies = await Promise.all(
    outcomes.map(outcome =>
      market.admin.send(disputeRoutes.resolve, {
        params: { id: order.dispute.id },
        body: { outcome },
      }),
    ),
  );
  const statuses = replies.map(reply => reply.status);
  expect(statuses.toSorted()).toEqual([200, 409]);
  expect((await scene.read(order)).dispute.outcome).toBe(
    outcomes[statuses.indexOf(200)],
  );
});

it('lists open disputes oldest first, before decided ones', async () => {
  const decided = await scene.orderIn('resolved');
  const mine = [
    await scene.orderIn('disputed'),
    await scene.orderIn('disputed'),
    decided,
  ].map(order => order.id);
  const { items } = await market.admin.call(disputeRoutes.list);
  expect(
    items.map(item => item.orderId).filter(id => mine.includes(id)),
  ).toEqual(mine);
});
