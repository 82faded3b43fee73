import { randomInt } from 'node:crypto';
import { orderRoutes, type Order } from '@kwian/core/contract/orders/orders';
import { HOUR_MS, MAX_PAGE_SIZE, MINUTE_MS } from '@kwian/core/limits';
import type { Client } from '../../../server/test/support/client';
import { BUYERS, COOPERATIVES, TEST_COOPERATIVES } from './cast';
import { drawLorry } from './drawings';
import { unlessRefused, type Floor } from './floor';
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

export async function deliver(
  floor: Floor,
  seller: Client,
  orderId: string,
): Promise<void> {
  await seller.call(orderRoutes.deliver, {
    params: { id: orderId },
    body: {
      photoUrls: await floor.album(seller, 'lorry', async () => [
        await drawLorry(),
      ]),
      transportReference: `${randomInt(70, 90)}-${randomInt(1000, 10_000)}`,
    },
  });
}

async function deliverWhatIsDue(
  floor: Floor,
  seller: Client,
  toAPersonMs: number,
): Promise<void> {
  for (const order of await ordersIn('awaiting_delivery', seller)) {
    const isRivals = RIVAL_NAMES.includes(order.buyer?.companyName ?? '');
    const ageMs = floor.clock.now() - Date.parse(order.createdAt);
    if (ageMs >= (isRivals ? TO_A_RIVAL_MS : toAPersonMs)) {
      await deliver(floor, seller, order.id);
    }
  }
}

async function confirmReceipts(buyer: Client): Promise<void> {
  for (const { id } of await ordersIn('delivered', buyer)) {
    await buyer.call(orderRoutes.receive, { params: { id } });
  }
}

/** Does the part of every seller and buyer that no person plays. */
export async function moveGoods(floor: Floor): Promise<void> {
  for (const [key, { email }] of Object.entries(COOPERATIVES)) {
    const waitMs = TEST_COOPERATIVES.includes(key) ? Infinity : TO_A_PERSON_MS;
    await unlessRefused(deliverWhatIsDue(floor, floor.person(email), waitMs));
  }
  for (const { key } of RIVALS) {
    await unlessRefused(confirmReceipts(floor.trader(key)));
  }
}
