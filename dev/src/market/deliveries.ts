import { randomInt } from 'node:crypto';
import type { LoadInput } from '@kwian/core/contract/orders/loads';
import {
  orderRoutes,
  type Order,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { HOUR_MS, MAX_PAGE_SIZE, MINUTE_MS } from '@kwian/core/limits';
import { kgToTonnes, tonnesToKg } from '@kwian/core/rules/common/money';
import type { Client } from '../../../server/test/support/client';
import { BUYERS, COOPERATIVES, TEST_COOPERATIVES } from './cast';
import { unlessRefused, type DemoScenario } from './demoScenario';
import { drawLorry } from './drawings';
import { RIVALS } from './rivals';

// Soon enough that whoever has just won can go on to confirm receipt.
const TO_A_PERSON_MS = 3 * MINUTE_MS;
const TO_A_RIVAL_MS = 20 * HOUR_MS;

const RIVAL_NAMES = RIVALS.map(({ key }) => BUYERS[key].companyName);

async function ordersIn(
  state: Order['state'],
  party: Client,
): Promise<Order[]> {
  const query = { state, limit: MAX_PAGE_SIZE };
  return (await party.call(orderRoutes.list, { query })).items;
}

const TRAILER_T = 30;

async function createLoad(
  scenario: DemoScenario,
  seller: Client,
  order: OrderDetail,
  countedT: number,
): Promise<LoadInput> {
  const drcPercent =
    order.symbol.weightBasis === 'dry' ? randomInt(55, 62) : undefined;
  const netKg = Math.round((tonnesToKg(countedT) * 100) / (drcPercent ?? 100));
  return {
    netT: kgToTonnes(Math.round((netKg * randomInt(995, 1005)) / 1000)),
    drcPercent,
    transportReference: `${randomInt(70, 90)}-${randomInt(1000, 10_000)}`,
    photoUrls: await scenario.album(seller, 'lorry', async () => [
      await drawLorry(),
    ]),
  };
}

export async function deliverHalf(
  scenario: DemoScenario,
  seller: Client,
  orderId: string,
): Promise<void> {
  const params = { id: orderId };
  const order = await seller.call(orderRoutes.get, { params });
  const body = await createLoad(scenario, seller, order, order.qtyT / 2);
  await seller.call(orderRoutes.addLoad, { params, body });
}

/** Sends what is still owed in equal truckloads, and marks the order delivered. */
export async function deliver(
  scenario: DemoScenario,
  seller: Client,
  orderId: string,
): Promise<void> {
  const params = { id: orderId };
  const order = await seller.call(orderRoutes.get, { params });
  const remainingT = order.qtyT - (order.deliveredT ?? 0);
  const loadCount = Math.ceil(remainingT / TRAILER_T);
  for (let count = 0; count < loadCount; count++) {
    const body = await createLoad(
      scenario,
      seller,
      order,
      remainingT / loadCount,
    );
    await seller.call(orderRoutes.addLoad, { params, body });
  }
  await seller.call(orderRoutes.deliver, { params, body: {} });
}

async function deliverWhatIsDue(
  scenario: DemoScenario,
  seller: Client,
  toAPersonMs: number,
): Promise<void> {
  for (const order of await ordersIn('awaiting_delivery', seller)) {
    const isRivals = RIVAL_NAMES.includes(order.buyer?.companyName ?? '');
    const ageMs = scenario.clock.now() - Date.parse(order.createdAt);
    if (ageMs >= (isRivals ? TO_A_RIVAL_MS : toAPersonMs)) {
      await deliver(scenario, seller, order.id);
    }
  }
}

async function confirmReceipts(buyer: Client): Promise<void> {
  for (const { id } of await ordersIn('delivered', buyer)) {
    await buyer.call(orderRoutes.receive, { params: { id }, body: {} });
  }
}

/** Does the part of every seller and buyer that no person plays. */
export async function moveGoods(scenario: DemoScenario): Promise<void> {
  for (const [key, { email }] of Object.entries(COOPERATIVES)) {
    const waitMs = TEST_COOPERATIVES.includes(key) ? Infinity : TO_A_PERSON_MS;
    await unlessRefused(
      deliverWhatIsDue(scenario, scenario.person(email), waitMs),
    );
  }
  for (const { key } of RIVALS) {
    await unlessRefused(confirmReceipts(scenario.trader(key)));
  }
}
