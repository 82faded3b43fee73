import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { verifyClosedAuctions } from '../../src/auctions/queries/verify';
import { getReleasedKg } from '../../src/orders/releasedTonnes';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

let market: TestMarket;
let scene: OrderScene;
beforeAll(async () => {
  market = await startMarket();
  scene = await OrderScene.in(market);
});
afterAll(() => market.stop());

const buildAnswer = ({ id }) => ({
  params: { id },
  body: { reason: 'That is not what happened' },
});
const buildExtension = (days: number) =>
  ({
    kind: 'extend',
    deliverBy: toIso(market.clock.now() + days * DAY_MS),
  }) as const;

describe("a cooperative's dispute", () => {
  it.each([
    'awaiting_delivery',
    'late',
    'delivered',
    'received',
    'resolved',
  ] as const)('can be raised on a %s order', async state => {
    const order = await scene.disputeAsSeller(await scene.orderIn(state));
    expect(order).toMatchObject({
      state: 'disputed',
      waitsFor: ['buyer'],
      dispute: { raisedBy: 'seller', outcome: 'open' },
    });
    expect((await scene.noticesAbout(order, scene.buyer)).at(-1)).toBe(
      'disputed',
    );
  });

  it('is answered by the buyer alone', async () => {
    const order = await scene.disputeAsSeller(await scene.won());
    expect(
      (
        await scene.seller.refusal(
          orderRoutes.answerDispute,
          buildAnswer(order),
        )
      ).code,
    ).toBe('dispute_is_own');
    expect(
      (await scene.buyer.call(orderRoutes.answerAsBuyer, buildAnswer(order)))
        .waitsFor,
    ).toEqual([]);
    expect(await scene.noticesAbout(order, scene.seller)).toEqual([
      'dispute_answered',
    ]);
  });

  it('is refused while another is open', async () => {
    await expect(
      scene.disputeAsSeller(await scene.orderIn('disputed')),
    ).rejects.toThrow('invalid_order_move');
  });

  it('can be raised until 30 days after receipt', async () => {
    const order = await scene.orderIn('received');
    await market.advance(30 * DAY_MS);
    await scene.decide(await scene.disputeAsSeller(order), {
      outcome: 'seller',
    });
    await market.advance(1);
    await expect(scene.disputeAsSeller(order)).rejects.toThrow(
      'dispute_too_late',
    );
  });
});

describe('a decision on weights', () => {
  async function disputeWeight() {
    const order = await scene.addLoad(await scene.won(), { netT: 30 });
    await scene.attempt(order, 'delivered');
    await scene.buyer.call(orderRoutes.saveReading, {
      params: { id: order.id, loadId: order.loads[0].id },
      body: { netT: 20 },
    });
    return scene.disputeAsSeller(order);
  }

  it.each([
    [false, 320_000],
    [true, 480_000],
  ])(
    'with discardReadings %s values the order at ฿%i',
    async (discardReadings, expectedTHB) => {
      const order = await scene.decide(await disputeWeight(), {
        outcome: 'seller',
        discardReadings,
      });
      expect(order.finalValueTHB).toBe(expectedTHB);
    },
  );

  it("reduces the value of the cooperative's weights", async () => {
    const order = await scene.decide(await disputeWeight(), {
      outcome: 'seller',
      discardReadings: true,
      remedy: { kind: 'reduce', amountTHB: 400_000 },
    });
    expect(order.finalValueTHB).toBe(80_000);
  });

  it('counts only the new delivery after discardLoads', async () => {
    const order = await scene.decide(await disputeWeight(), {
      outcome: 'buyer',
      discardLoads: true,
      remedy: buildExtension(5),
    });
    expect((await scene.addLoad(order, { netT: 30 })).deliveredT).toBe(30);
  });

  it('refuses discardLoads without a new deadline', async () => {
    await expect(
      scene.decide(await disputeWeight(), {
        outcome: 'buyer',
        discardLoads: true,
      }),
    ).rejects.toThrow('new_deadline_required');
  });
});

describe('a decision', () => {
  it('is refused until an answer that arrived meanwhile has been read', async () => {
    const order = await scene.orderIn('disputed');
    await scene.seller.call(orderRoutes.answerDispute, buildAnswer(order));
    await expect(
      scene.decide(order, { outcome: 'buyer', answerRead: false }),
    ).rejects.toThrow('answer_unread');
    expect(
      (await scene.decide(order, { outcome: 'buyer', answerRead: true })).state,
    ).toBe('resolved');
  });

  it('cancels a sale for good, which releases its tonnes', async () => {
    const order = await scene.decide(await scene.orderIn('disputed'), {
      outcome: 'buyer',
      remedy: { kind: 'cancel' },
    });
    expect(order).toMatchObject({
      state: 'resolved',
      cancelledBy: 'admin',
      totalTHB: 480_000,
      finalValueTHB: 0,
    });
    expect(getReleasedKg(market, order.auctionId)).toBe(30_000);
    await expect(scene.disputeAsSeller(order)).rejects.toThrow(
      'order_cancelled',
    );
  });

  it.each([
    ['buyer', 0],
    ['seller', 480_000],
  ] as const)(
    'for the %s ends an undelivered order at ฿%i',
    async (outcome, expectedTHB) => {
      const order = await scene.orderIn('late');
      await scene.attempt(order, 'disputed');
      expect((await scene.decide(order, { outcome })).finalValueTHB).toBe(
        expectedTHB,
      );
    },
  );

  it("reduces the order's value, but never below zero", async () => {
    const order = await scene.orderIn('disputed');
    const reduce = amountTHB =>
      scene.decide(order, {
        outcome: 'buyer',
        remedy: { kind: 'reduce', amountTHB },
      });
    expect(await reduce('32,000.50 บาท')).toMatchObject({
      totalTHB: 480_000,
      reductionTHB: 32_000.5,
      finalValueTHB: 447_999.5,
    });

    await scene.disputeAsSeller(order);
    await expect(reduce(448_000)).rejects.toThrow('reduction_too_large');
    expect((await scene.read(order)).state).toBe('disputed');
  });

  it('lets a disputed late order be delivered by a new deadline', async () => {
    const late = await scene.orderIn('late');
    await scene.attempt(late, 'disputed');
    const remedy = buildExtension(3);
    const order = await scene.decide(late, { outcome: 'buyer', remedy });

    expect(order.deliverBy).toBe(remedy.deliverBy);
    expect(order.timeline.slice(-2).map(entry => entry.state)).toEqual([
      'resolved',
      'awaiting_delivery',
    ]);
    expect((await scene.attempt(order, 'delivered')).status).toBe(200);
    expect(verifyClosedAuctions(market.store)).toEqual([]);
  });

  it('reminds of a new deadline, and holds the order to it', async () => {
    const order = await scene.decide(await scene.orderIn('disputed'), {
      outcome: 'buyer',
      remedy: buildExtension(6),
    });
    const getLastNotice = async () =>
      (await scene.noticesAbout(order, scene.seller)).at(-1);
    expect(order.deliveredAt).toBeNull();
    await market.advance(4 * DAY_MS);
    expect(await getLastNotice()).toBe('dispute_resolved');
    await market.advance(DAY_MS);
    expect(await getLastNotice()).toBe('delivery_due');
    await market.advance(DAY_MS);
    expect(await getLastNotice()).toBe('late');
  });

  it('on an earlier dispute cannot decide a later one', async () => {
    const order = await scene.orderIn('resolved');
    await scene.disputeAsSeller(order);
    const input = {
      params: { id: order.dispute.id },
      body: { outcome: 'seller' },
    };
    expect(
      (await market.admin.refusal(disputeRoutes.resolve, input)).status,
    ).toBe(409);
  });

  it.each([-1, 1, 91])(
    'refuses to move a deadline that is 3 days off to %i days off',
    async days => {
      const order = await scene.orderIn('disputed');
      await expect(
        scene.decide(order, { outcome: 'buyer', remedy: buildExtension(days) }),
      ).rejects.toThrow('invalid_new_deadline');
    },
  );

  it('refuses to extend an order that was received', async () => {
    const order = await scene.disputeAsSeller(await scene.orderIn('received'));
    await expect(
      scene.decide(order, { outcome: 'seller', remedy: buildExtension(5) }),
    ).rejects.toThrow('already confirmed');
  });
});

describe("a fill under the lot's smallest bid", () => {
  const declineOrder = ({ id }, user = scene.buyer) =>
    user.call(orderRoutes.decline, { params: { id } });

  it.each([
    ['buyer', 'seller'],
    ['seller', 'buyer'],
  ])(
    'can be declined by the %s for a day, and the %s is told',
    async (side, otherSide) => {
      const order = await scene.winSmallFill();
      await market.advance(DAY_MS);
      expect(await declineOrder(order, scene[side])).toMatchObject({
        qtyT: 0.5,
        minBidT: 15,
        state: 'resolved',
        cancelledBy: side,
        finalValueTHB: 0,
      });
      expect((await scene.noticesAbout(order, scene[otherSide])).at(-1)).toBe(
        'order_declined',
      );
      expect(getReleasedKg(market, order.auctionId)).toBe(500);
    },
  );

  it('cannot be declined after a day', async () => {
    const order = await scene.winSmallFill();
    await market.advance(DAY_MS + 1);
    await expect(declineOrder(order)).rejects.toThrow('too_late');
  });

  it('cannot be declined once a truck has gone', async () => {
    const order = await scene.addLoad(await scene.winSmallFill(), {
      netT: 0.5,
    });
    await expect(declineOrder(order)).rejects.toThrow('under_way');
  });

  it('is the only kind that can be declined', async () => {
    await expect(
      declineOrder(await scene.won(15, 16_000, { minBidT: 15 })),
    ).rejects.toThrow('large_enough');
  });
});
