import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

let market: TestMarket;
let scene: OrderScene;

beforeAll(async () => {
  // The first auction closes at 23:59 in Bangkok, and the second on the next day.
  market = await startMarket({ now: '2027-02-01T16:57:00Z' });
  scene = await OrderScene.in(market, {
    companyName: '=HYPERLINK("x"), โรงสีไทย',
  });
  await scene.orderIn('received');
  for (const state of [
    'resolved',
    'received',
    'disputed',
    'late',
    'awaiting_delivery',
    'delivered',
    'delivered',
  ] as const) {
    await scene.orderIn(state);
  }
  await (await OrderScene.in(market)).won();
});
afterAll(() => market.stop());

/** The last digit of each reference, through every page. */
async function listed(user: Client, query = {}) {
  let digits = '';
  let cursor;
  do {
    const page = await user.call(orderRoutes.list, {
      query: { ...query, cursor },
    });
    digits += page.items.map(order => order.reference.at(-1)).join('');
    cursor = page.nextCursor;
  } while (cursor);
  return digits;
}

describe('the list', () => {
  it.each([1, 2, 3, 30])(
    "puts each side's tasks first, in pages of %i",
    async limit => {
      expect(await listed(scene.buyer, { limit })).toBe('78564321');
      expect(await listed(scene.seller, { limit })).toBe('45678321');
    },
  );

  it('puts an unanswered dispute before an older answered one', async () => {
    const otherScene = await OrderScene.in(market);
    const answered = await otherScene.orderIn('disputed');
    const unanswered = await otherScene.orderIn('disputed');
    await otherScene.seller.call(orderRoutes.answerDispute, {
      params: { id: answered.id },
      body: { reason: 'It left the store at 14%' },
    });

    const { items } = await otherScene.seller.call(orderRoutes.list, {});
    expect(items.map(order => order.id)).toEqual([unanswered.id, answered.id]);
  });

  it('filters by task and by state', async () => {
    expect(await listed(scene.buyer, { filter: 'to_do' })).toBe('785');
    expect(await listed(scene.seller, { filter: 'to_do' })).toBe('456');
    expect(await listed(scene.buyer, { state: 'received' })).toBe('31');
  });
});

describe('the export', () => {
  const exported = async (user: Client, from: string, to: string) =>
    String(await user.call(orderRoutes.export, { query: { from, to } })).split(
      '\r\n',
    );

  it('cuts at Bangkok midnight, keeps Thai and disarms formulas', async () => {
    const [heading, ...lines] = await exported(
      scene.seller,
      '2027-02-01',
      '2570-02-01',
    );
    expect(heading).toMatch(/^\uFEFF"Reference",/);
    expect(lines).toEqual([
      expect.stringMatching(/^"KW-100-001","2027-02-01 23:59",/),
      '',
    ]);
    expect(lines[0]).toContain(
      `"'=HYPERLINK(""x""), โรงสีไทย",30,"As weighed",16000,"480000.00","Received"`,
    );
  });

  it('holds only my orders, in my language', async () => {
    const thai = await market.signInAgain(scene.buyer);
    thai.language = 'th';
    const lines = await exported(thai, '2027-02-02', '2027-12-31');
    expect(lines).toHaveLength(9);
    expect(lines[1]).toContain('"ตัดสินแล้ว"');
  });

  it.each([
    ['2027-02-02', '2027-02-01', 'The last day is before the first'],
    ['2026-01-01', '2027-02-01', 'Export at most one year at a time'],
  ])('refuses %s to %s', async (from, to, message) => {
    const { fields } = await scene.buyer.refusal(orderRoutes.export, {
      query: { from, to },
    });
    expect(fields).toEqual({ to: message });
  });
});
