import { MAX_LOADS } from '@kwian/core/contract/orders/loads';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

let market: TestMarket;
let scene: OrderScene;
beforeAll(async () => {
  market = await startMarket();
  scene = await OrderScene.in(market);
});
afterAll(() => market.stop());

async function createLoadedOrder(body = { netT: 30.1 }) {
  const order = await scene.addLoad(await scene.won(), body);
  return { order, params: { id: order.id, loadId: order.loads[0].id } };
}

describe('truckloads', () => {
  it('add up without changing the state, and the buyer hears of each', async () => {
    const order = await scene.won(90);
    await scene.addLoad(order, { netT: 30.12, transportReference: '81-2345' });
    await scene.addLoad(order, {
      netT: '๓๐.๐๘',
      transportReference: '0004512',
    });

    expect(await scene.read(order)).toMatchObject({
      state: 'awaiting_delivery',
      loads: [
        { number: 1, netT: 30.12 },
        { number: 2, netT: 30.08 },
      ],
      deliveredT: 60.2,
      deliveredValueTHB: 963_200,
      totalTHB: 1_440_000,
      finalValueTHB: 1_440_000,
      transportReference: '81-2345, 0004512',
    });
    expect((await market.notifications(scene.buyer)).slice(0, 2)).toMatchObject(
      [
        {
          type: 'load_recorded',
          facts: { loadNumber: 2, deliveredT: 60.2, qtyT: 90 },
        },
        { type: 'load_recorded', facts: { loadNumber: 1, deliveredT: 30.12 } },
      ],
    );
  });

  it('count by DRC for dry weight', async () => {
    const symbolId = await scene.findSymbolId('RUB-LATEX-FIELD');
    const order = await scene.won(30, 75_000, { symbolId });
    await scene.addLoad(order, { netT: 30.3, drcPercent: 31 });
    await scene.addLoad(order, { netT: 30.3, drcPercent: '31%' });
    expect(
      await scene.seller.call(orderRoutes.deliver, {
        params: { id: order.id },
        body: { weighedT: 30.3, drcPercent: 31 },
      }),
    ).toMatchObject({
      state: 'delivered',
      deliveredT: 28.179,
      deliveredValueTHB: 2_113_425,
      finalValueTHB: 2_113_425,
      totalTHB: 2_250_000,
    });
  });

  it("count less the offer's moisture deduction", async () => {
    const symbolId = await scene.findSymbolId('RICE-PADDY-HM');
    const order = await scene.won(90, 15_100, {
      symbolId,
      moistureDeductionKgPerT: 15,
    });
    expect(
      await scene.addLoad(order, { netT: 90, moisturePercent: 18 }),
    ).toMatchObject({ deliveredT: 85.95, deliveredValueTHB: 1_297_845 });
  });

  it('are recorded once for each Idempotency-Key', async () => {
    const order = await scene.won();
    const input = {
      params: { id: order.id },
      body: { netT: 10 },
      idempotencyKey: 'truck-1',
    };
    const first = await scene.seller.call(orderRoutes.addLoad, input);
    expect(await scene.seller.call(orderRoutes.addLoad, input)).toEqual(first);
    expect(await scene.noticesAbout(order, scene.buyer)).toEqual([
      'won',
      'load_recorded',
    ]);
  });

  it.each([
    ['late', 201],
    ['delivered', 201],
    ['disputed', 201],
    ['received', 409],
    ['resolved', 409],
  ] as const)('of a %s order answer %i', async (state, status) => {
    const order = await scene.orderIn(state);
    const reply = await scene.seller.send(orderRoutes.addLoad, {
      params: { id: order.id },
      body: { netT: 10 },
    });
    expect([reply.status, (await scene.read(order)).state]).toEqual([
      status,
      state,
    ]);
  });

  it.each([
    [{ netT: 30_120 }, 'netT'],
    [{ netT: 0 }, 'netT'],
    [{ netT: 30, drcPercent: 0.31 }, 'drcPercent'],
    [{ netT: 30, moisturePercent: 180 }, 'moisturePercent'],
  ])('refuse %j beside %s', async (body, field) => {
    const params = { id: (await scene.won()).id };
    const { fields } = await scene.seller.refusal(orderRoutes.addLoad, {
      params,
      body,
    });
    expect(Object.keys(fields)).toEqual([field]);
  });

  it('are limited in number', async () => {
    const order = await scene.won();
    for (let count = 0; count < MAX_LOADS; count++)
      await scene.addLoad(order, { netT: 0.1 });
    await expect(scene.addLoad(order, { netT: 0.1 })).rejects.toThrow(
      'too_many_loads',
    );
  });
});

describe("the buyer's reading", () => {
  it("counts, and survives the cooperative's correction", async () => {
    const { params } = await createLoadedOrder();
    await scene.buyer.call(orderRoutes.saveReading, {
      params,
      body: { netT: 29.8 },
    });
    expect(
      await scene.seller.call(orderRoutes.correctLoad, {
        params,
        body: { netT: 31 },
      }),
    ).toMatchObject({
      loads: [{ netT: 31, reading: { netT: 29.8 }, countedT: 29.8 }],
      deliveredT: 29.8,
    });
  });

  it('cannot be removed along with its load', async () => {
    const { params } = await createLoadedOrder();
    await scene.buyer.call(orderRoutes.saveReading, {
      params,
      body: { netT: 29.8 },
    });
    expect(
      (await scene.seller.refusal(orderRoutes.removeLoad, { params })).code,
    ).toBe('load_has_reading');
  });

  it('is stored and announced once if sent twice', async () => {
    const { order, params } = await createLoadedOrder();
    const input = { params, body: { netT: 29.8 } };
    const first = await scene.buyer.call(orderRoutes.saveReading, input);
    expect(await scene.buyer.call(orderRoutes.saveReading, input)).toEqual(
      first,
    );
    expect(await scene.noticesAbout(order, scene.seller)).toEqual([
      'load_weighed',
    ]);
  });

  it("is refused for another order's load", async () => {
    const { params } = await createLoadedOrder();
    const input = {
      params: { ...params, id: (await scene.won()).id },
      body: { netT: 1 },
    };
    expect(
      (await scene.buyer.refusal(orderRoutes.saveReading, input)).status,
    ).toBe(404);
  });
});

describe('a delivery without a weight', () => {
  const weighDelivery = ({ id }) =>
    scene.buyer.call(orderRoutes.weighDelivery, {
      params: { id },
      body: { netT: 27 },
    });

  async function createWeighedOrder() {
    const order = await weighDelivery(await scene.orderIn('delivered'));
    return { order, params: { id: order.id, loadId: order.loads[0].id } };
  }

  it('counts as the buyer weighs it', async () => {
    expect((await createWeighedOrder()).order).toMatchObject({
      loads: [{ netT: null, reading: { netT: 27 } }],
      deliveredT: 27,
      finalValueTHB: 432_000,
    });
  });

  it('cannot be weighed before it is made', async () => {
    await expect(weighDelivery(await scene.won())).rejects.toThrow(
      'invalid_order_move',
    );
  });

  it('is counted twice by neither side', async () => {
    const { order } = await createWeighedOrder();
    await expect(weighDelivery(order)).rejects.toThrow('delivery_has_weight');
    await expect(scene.addLoad(order, { netT: 30 })).rejects.toThrow(
      'delivery_has_weight',
    );
  });

  it("takes the cooperative's figure beside the buyer's", async () => {
    const { order, params } = await createWeighedOrder();
    const body = { netT: 30, revision: order.revision };
    expect(
      (await scene.seller.call(orderRoutes.correctLoad, { params, body }))
        .loads,
    ).toMatchObject([{ netT: 30, countedT: 27 }]);
  });

  it('has none again once the buyer withdraws theirs', async () => {
    const { params } = await createWeighedOrder();
    expect(
      await scene.buyer.call(orderRoutes.removeReading, { params }),
    ).toMatchObject({ loads: [], deliveredT: null, finalValueTHB: 480_000 });
  });
});

describe('corrections', () => {
  it('leave the earlier entries in the timeline', async () => {
    const photo = await market.photo(scene.seller);
    const { params } = await createLoadedOrder({
      netT: 3.01,
      photoUrls: [photo],
    });
    await scene.seller.call(orderRoutes.correctLoad, {
      params,
      body: { netT: 30.1 },
    });
    await scene.buyer.call(orderRoutes.saveReading, {
      params,
      body: { netT: 28.9 },
    });
    await scene.buyer.call(orderRoutes.saveReading, {
      params,
      body: { netT: 29.8 },
    });
    await scene.buyer.call(orderRoutes.removeReading, { params });
    const { timeline, deliveredT } = await scene.seller.call(
      orderRoutes.removeLoad,
      { params },
    );

    expect(
      timeline.slice(1).map(({ event, load }) => [event, load.netT]),
    ).toEqual([
      ['load_recorded', 3.01],
      ['load_corrected', 30.1],
      ['reading_recorded', 28.9],
      ['reading_corrected', 29.8],
      ['reading_removed', 29.8],
      ['load_removed', 30.1],
    ]);
    expect(timeline[1].load.photoUrls).toEqual([photo]);
    expect(deliveredT).toBe(0);
  });

  it('by two clerks merge, unless both change one field', async () => {
    const { order, params } = await createLoadedOrder();
    const correct = body =>
      scene.seller.call(orderRoutes.correctLoad, {
        params,
        body: { ...body, revision: order.revision },
      });
    await correct({ netT: 29 });
    expect(
      (await correct({ netT: 30.1, transportReference: '81-2345' })).loads,
    ).toMatchObject([{ netT: 29, transportReference: '81-2345' }]);
    await expect(correct({ netT: 31 })).rejects.toThrow('edit_conflict');
  });

  it('of a reading on two phones merge, unless both change one field', async () => {
    const { params } = await createLoadedOrder();
    const save = body =>
      scene.buyer.call(orderRoutes.saveReading, { params, body });
    const { revision } = await save({ netT: 29.8 });
    await save({ netT: 28.9, revision });
    expect(
      (await save({ netT: 29.8, moisturePercent: 16, revision })).loads,
    ).toMatchObject([{ reading: { netT: 28.9, moisturePercent: 16 } }]);
    await expect(save({ netT: 30, revision })).rejects.toThrow('edit_conflict');
  });

  it('void a confirmation of the earlier figures', async () => {
    const { order, params } = await createLoadedOrder();
    await scene.attempt(order, 'delivered');
    const corrected = await scene.seller.call(orderRoutes.correctLoad, {
      params,
      body: { netT: 33 },
    });
    const confirmReceipt = ({ revision }) =>
      scene.buyer.call(orderRoutes.receive, { params, body: { revision } });

    await expect(confirmReceipt(order)).rejects.toThrow('figures_changed');
    expect((await confirmReceipt(corrected)).state).toBe('received');
  });

  it('end with receipt, even if a dispute follows', async () => {
    const { order, params } = await createLoadedOrder();
    await scene.attempt(order, 'delivered');
    await scene.attempt(order, 'received');
    await scene.disputeAsSeller(order);
    const input = { params, body: { netT: 20 } };
    expect(
      (await scene.seller.refusal(orderRoutes.correctLoad, input)).status,
    ).toBe(409);
    expect(
      (await scene.buyer.refusal(orderRoutes.saveReading, input)).status,
    ).toBe(409);
  });
});
