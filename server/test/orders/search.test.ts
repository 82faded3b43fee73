import { adminOrderRoutes } from '@kwian/core/contract/orders/adminOrders';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

let market: TestMarket;
let scene: OrderScene;

beforeAll(async () => {
  // Order 1 closes at 23:59 on 31 January in Bangkok.
  market = await startMarket({ now: '2027-01-31T16:57:00Z' });
  scene = await OrderScene.in(market, { companyName: 'โรงสี ทองดี' });
  await scene.orderIn('delivered');
  await scene.addLoad(await scene.won(), {
    netT: 10,
    transportReference: '81-2345 ร้อยเอ็ด',
  });
  // The others close on Monday 8 February, from 00:00.
  await market.advanceTo('2027-02-07T16:58:00Z');
  await scene.won(10, 75_000, {
    symbolId: await scene.findSymbolId('RUB-LATEX-FIELD'),
  });
  await scene.decide(await scene.orderIn('disputed'), {
    outcome: 'buyer',
    remedy: { kind: 'cancel' },
  });
  await scene.addLoad(await scene.orderIn('delivered'), { netT: 29 });
  await (await OrderScene.in(market, { companyName: 'Rival 100%' })).won();
});
afterAll(() => market.stop());

const getLastDigits = ({ items }) =>
  items.map(order => order.reference.at(-1)).join('');

it.each([
  ['KW-100-002', '2'],
  ['๑๐๐-๐๐๓', '3'],
  ['lot 104', '4'],
  ['101', '1'],
  ['น้ำยางสด', '3'],
  ['812345', '2'],
  ['โรงสีทอง', '54321'],
  ['KW-100-006', ''],
  ['Rival', ''],
  ['%', ''],
])('finds the orders of a cooperative by "%s"', async (search, expected) => {
  expect(
    getLastDigits(
      await scene.seller.call(orderRoutes.list, { query: { search } }),
    ),
  ).toBe(expected);
});

it('searches within a filter', async () => {
  const query = { search: 'thung kula', state: 'delivered' } as const;
  expect(
    getLastDigits(await scene.buyer.call(orderRoutes.list, { query })),
  ).toBe('51');
});

it.each([
  [{}, '654321'],
  [{ search: 'rival 100%' }, '6'],
  [{ filter: 'late' }, '2'],
  [{ filter: 'unconfirmed' }, '1'],
])('lists the orders of %j for an admin', async (query, expected) => {
  expect(
    getLastDigits(await market.admin.call(adminOrderRoutes.listAll, { query })),
  ).toBe(expected);
});

it('counts late orders and those unconfirmed for a week', async () => {
  expect(await market.admin.call(adminOrderRoutes.count)).toEqual({
    late: 1,
    unconfirmed: 1,
  });
});

it('totals Bangkok weeks and months by final value, with dry tonnes apart', async () => {
  expect(await scene.buyer.call(orderRoutes.totals)).toEqual({
    week: { orderCount: 2, asWeighedT: 29, dryT: 10, valueTHB: 1_214_000 },
    month: { orderCount: 3, asWeighedT: 59, dryT: 10, valueTHB: 1_694_000 },
  });
});

it('pages through matches that lie behind several slices of other orders', async () => {
  market.store.run(
    `WITH RECURSIVE copy (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM copy WHERE n < 897)
     INSERT INTO orders (id, bid_id, auction_id, buyer_id, cooperative_id, qty_kg, asked_kg, price_thb, total_satang, created_at, deliver_by)
     SELECT n, n, auction_id, buyer_id, cooperative_id, 1, 1, 1, 1, created_at, deliver_by FROM copy, orders WHERE number = 6`,
  );
  const searchOrders = (cursor?: string) =>
    market.admin.call(adminOrderRoutes.listAll, {
      query: { search: 'ทองดี', limit: 3, cursor },
    });
  const first = await searchOrders();
  const second = await searchOrders(first.nextCursor);
  expect([
    getLastDigits(first),
    getLastDigits(second),
    second.nextCursor,
  ]).toEqual(['543', '21', null]);
});
