import { profileRoutes } from '@kwian/core/contract/members/profile';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { DAY_MS, HOUR_MS } from '@kwian/core/limits';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { sampleProfile } from '../support/samples';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

let market: TestMarket;
let scene: OrderScene;
beforeAll(async () => void (market = await startMarket()));
beforeEach(async () => void (scene = await OrderScene.in(market)));
afterAll(() => market.stop());

describe('each move from each state', () => {
  const MOVES = ['delivered', 'received', 'disputed', 'resolved'] as const;

  // An order that was never disputed has no dispute to decide, hence 404.
  it.each([
    ['awaiting_delivery', [200, 409, 409, 404]],
    ['late', [200, 409, 200, 404]],
    ['delivered', [409, 200, 200, 404]],
    ['received', [409, 409, 409, 404]],
    ['disputed', [409, 409, 409, 200]],
    ['resolved', [409, 409, 409, 409]],
  ] as const)('%s answers %j', async (from, statuses) => {
    for (const [index, to] of MOVES.entries()) {
      const order = await scene.orderIn(from);
      expect(order.state).toBe(from);
      const { status } = await scene.attempt(order, to);
      expect({ to, status }).toEqual({ to, status: statuses[index] });
      if (status === 200) expect((await scene.read(order)).state).toBe(to);
      else expect(await scene.read(order)).toEqual(order);
    }
  });
});

it('refuses kilograms typed as tonnes, and leaves the order to be delivered', async () => {
  const order = await scene.won(30);
  const params = { id: order.id };
  expect(
    await scene.seller.refusal(orderRoutes.deliver, {
      params,
      body: { weighedT: '29,980' },
    }),
  ).toMatchObject({ status: 422, code: 'weight_unlikely' });
  expect(await scene.read(order)).toEqual(order);
});

describe('lateness', () => {
  it('starts at the deadline, and both sides are told once', async () => {
    const order = await scene.won();
    await market.advanceTo(Date.parse(order.deliverBy) - DAY_MS - 1);
    expect(await scene.noticesAbout(order, scene.seller)).toEqual([]);
    await market.advance(DAY_MS);
    expect((await scene.read(order)).state).toBe('awaiting_delivery');
    await market.advance(1);
    expect((await scene.read(order)).state).toBe('late');
    await market.advance(HOUR_MS);
    expect(await scene.noticesAbout(order, scene.buyer)).toEqual([
      'won',
      'late',
    ]);
    expect(await scene.noticesAbout(order, scene.seller)).toEqual([
      'delivery_due',
      'late',
    ]);
  });

  it('dates from the deadline after downtime, without a stale reminder', async () => {
    const order = await scene.won();
    await market.restart(5 * DAY_MS);
    expect((await scene.read(order)).timeline).toEqual([
      { state: 'awaiting_delivery', at: order.createdAt, by: 'market' },
      { state: 'late', at: order.deliverBy, by: 'market' },
    ]);
    expect(await scene.noticesAbout(order, scene.seller)).toEqual(['late']);
  });

  it('stays on the record when a delivery beats the job but not the deadline', async () => {
    const onTime = await scene.orderIn('delivered');
    const order = await scene.won();
    market.clock.set(order.deliverBy);
    await scene.attempt(order, 'delivered');
    await market.runJobs();

    const { timeline } = await scene.read(order);
    expect(timeline.map(step => step.state)).toEqual([
      'awaiting_delivery',
      'late',
      'delivered',
    ]);
    expect(await scene.noticesAbout(onTime, scene.seller)).toEqual([]);
    const { deliveryRecord } = await market.auction({ id: order.auctionId });
    expect(deliveryRecord).toEqual({ onTime: 0, total: 1 });
  });
});

describe('delivery and receipt', () => {
  it('records the weight and photos, and leaves the total alone', async () => {
    const { id } = await scene.won(12.345, 61_255);
    const photo = await market.photo(scene.seller);
    const delivered = await scene.seller.call(orderRoutes.deliver, {
      params: { id },
      body: {
        photoUrls: [photo, photo],
        weighedT: '๑๒.๑',
        transportReference: ' 81-2345 ร้อยเอ็ด ',
      },
    });
    expect(delivered).toMatchObject({
      qtyT: 12.345,
      weighedT: 12.1,
      totalTHB: 756_192.98,
      deliveryPhotos: [photo],
      transportReference: '81-2345 ร้อยเอ็ด',
      waitsFor: ['buyer'],
    });
    expect((await scene.buyer.request('GET', photo)).status).toBe(200);
    expect((await (await market.buyer()).request('GET', photo)).status).toBe(
      404,
    );
  });

  it("undoes the move when a photo is somebody else's", async () => {
    const order = await scene.won();
    const body = { photoUrls: [await market.photo(scene.buyer)] };
    const refusal = await scene.seller.refusal(orderRoutes.deliver, {
      params: { id: order.id },
      body,
    });
    expect(refusal.code).toBe('photo_unavailable');
    expect(await scene.read(order)).toEqual(order);
  });

  it('records the time of receipt', async () => {
    const order = await scene.orderIn('delivered');
    await market.advance(HOUR_MS);
    await scene.attempt(order, 'received');
    expect((await scene.read(order)).receivedAt).toBe(
      new Date(market.clock.now()).toISOString(),
    );
  });

  it('lets one of a confirmation and a dispute win', async () => {
    const order = await scene.orderIn('delivered');
    const replies = await Promise.all([
      scene.attempt(order, 'received'),
      scene.attempt(order, 'disputed'),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    const { state, dispute } = await scene.read(order);
    expect(dispute !== null).toBe(state === 'disputed');
  });

  it('keeps the address of the close, and follows a new phone number', async () => {
    const order = await scene.won();
    const { taxId, idDocUrl } = await scene.buyer.call(profileRoutes.get);
    await scene.buyer.call(profileRoutes.save, {
      body: { ...sampleProfile(999, idDocUrl), taxId, phone: '0899999999' },
    });
    expect((await scene.read(order, scene.seller)).buyer).toMatchObject({
      companyName: order.buyer?.companyName,
      address: order.buyer?.address,
      phone: '+66899999999',
    });
  });
});
