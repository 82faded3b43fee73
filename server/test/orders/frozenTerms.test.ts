import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { findOrder } from '../../src/orders/orderRows';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

let market: TestMarket;
beforeAll(async () => void (market = await startMarket()));
afterAll(() => market.stop());

it('shows the quality and terms that were bid on', async () => {
  const scene = await OrderScene.in(market);
  const lot = {
    measurements: [{ parameter: 'drc', value: 33 }],
    note: 'Tapped this morning',
    photoUrls: [await market.photo(scene.seller)],
  };
  const symbolId = await scene.findSymbolId('RUB-LATEX-FIELD');
  expect(
    await scene.won(30, 75_000, { symbolId, paymentDueDays: 7, ...lot }),
  ).toMatchObject({ lot, paymentDueDays: 7 });
});

it.each([
  [{ lat: 15.9, lng: 103.8 }, 'cooperative', 33],
  [{ lat: 13.75, lng: 100.5 }, 'buyer', 411],
  [{}, 'buyer', null],
])(
  'with a 100 km radius, has a buyer at %j served by the %s',
  async (pin, hauler, distanceKm) => {
    const scene = await OrderScene.in(market, pin);
    const { haulage } = await scene.won(30, 16_000, { deliveryRadiusKm: 100 });
    expect(haulage).toEqual({ hauler, distanceKm });
  },
);

it("keeps the seller's name and location, and follows its phone number", async () => {
  const scene = await OrderScene.in(market);
  const order = await scene.orderIn('received');
  await market.admin.call(cooperativeRoutes.update, {
    params: { id: order.cooperativeId },
    body: {
      name: 'Merged Cooperative',
      province: 'Surin',
      lat: 14.9,
      lng: 103.5,
      contactName: 'Malee',
      phone: '044 511 999',
    },
  });
  expect((await scene.read(order)).cooperative).toEqual({
    ...order.cooperative,
    phone: '+6644511999',
  });
});

it("never copies a person's citizen ID onto an order", async () => {
  const scene = await OrderScene.in(market, { taxId: '3100600445635' });
  expect(findOrder(market, (await scene.won()).id).buyer_tax_id).toBeNull();
});
