import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

let market: TestMarket;
beforeAll(async () => void (market = await startMarket()));
afterAll(() => market.stop());

const STEPS = {
  'load 95%': (scene, order) => scene.addLoad(order, { netT: 28.5 }),
  'load 94.99%': (scene, order) => scene.addLoad(order, { netT: 28.497 }),
  'load 5%': (scene, order) => scene.addLoad(order, { netT: 1.5 }),
  deliver: (scene, order) => scene.attempt(order, 'delivered'),
  confirm: (scene, order) => scene.attempt(order, 'received'),
  'buyer disputes': (scene, order) => scene.attempt(order, 'disputed'),
  'seller disputes': (scene, order) => scene.disputeAsSeller(order),
  'buyer wins': (scene, order) => scene.decide(order, { outcome: 'buyer' }),
  'seller wins': (scene, order) => scene.decide(order, { outcome: 'seller' }),
  'seller wins time': (scene, order) =>
    scene.decide(order, {
      outcome: 'seller',
      remedy: { kind: 'extend', deliverBy: toIso(market.clock.now() + DAY_MS) },
    }),
  '6 days': () => market.advance(6 * DAY_MS),
  '7 days': () => market.advance(7 * DAY_MS),
};

it.each([
  ['deliver, 6 days', 0, 0],
  ['deliver, 7 days', 1, 1],
  ['deliver, 7 days, confirm', 1, 1],
  ['load 95%, deliver, confirm', 1, 1],
  ['load 94.99%, deliver, confirm', 0, 1],
  ['load 94.99%, deliver, 6 days, load 5%, confirm', 0, 1],
  ['deliver, 6 days, load 95%, confirm', 1, 1],
  ['6 days', 0, 1],
  ['6 days, deliver, buyer disputes, seller wins', 0, 1],
  ['deliver, buyer disputes, 7 days', 0, 0],
  ['deliver, buyer disputes, seller wins', 1, 1],
  ['deliver, 7 days, buyer disputes, buyer wins', 0, 1],
  ['deliver, confirm, seller disputes', 1, 1],
  ['6 days, seller disputes, seller wins', 0, 0],
  ['6 days, seller disputes, seller wins time, deliver, confirm', 1, 1],
])('counts "%s" as %i on time of %i', async (steps, onTime, total) => {
  const scene = await OrderScene.in(market);
  const order = await scene.won();
  for (const step of steps.split(', ')) await STEPS[step](scene, order);
  const { deliveryRecord } = await market.auction({ id: order.auctionId });
  expect(deliveryRecord).toEqual({ onTime, total });
});

it('reminds a buyer to confirm after two days and after seven', async () => {
  const scene = await OrderScene.in(market);
  const order = await scene.orderIn('delivered');
  const counts = [];
  for (const days of [1, 1, 4, 1, 20]) {
    await market.advance(days * DAY_MS);
    const types = await scene.noticesAbout(order, scene.buyer);
    counts.push(types.filter(type => type === 'receipt_due').length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 2]);
});
