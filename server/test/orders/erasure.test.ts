import { accountRoutes } from '@kwian/core/contract/admin/account';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

const TAX_ID = '0105536112014';

let market: TestMarket;
let scene: OrderScene;
let order;
const photoUrls: string[] = [];

async function addPhoto(user) {
  photoUrls.push(await market.photo(user));
  return photoUrls.slice(-1);
}

beforeAll(async () => {
  market = await startMarket();
  scene = await OrderScene.in(market, {
    companyName: 'PRIVATE Mill',
    taxId: TAX_ID,
    lat: 13.75,
    lng: 100.5,
  });
  const { buyer, seller } = scene;
  order = await scene.addLoad(await scene.won(), {
    netT: 3,
    transportReference: 'PRIVATE 1',
    photoUrls: await addPhoto(seller),
  });
  const params = { id: order.id, loadId: order.loads[0].id };
  const body = {
    netT: 30,
    transportReference: 'PRIVATE 2',
    photoUrls: await addPhoto(seller),
  };
  await seller.call(orderRoutes.correctLoad, { params, body });
  await seller.call(orderRoutes.correctLoad, {
    params,
    body: { ...body, netT: 29 },
  });
  await seller.call(orderRoutes.deliver, {
    params,
    body: {
      transportReference: 'PRIVATE 3',
      photoUrls: await addPhoto(seller),
    },
  });
  for (const reason of ['PRIVATE matter', 'Another PRIVATE matter']) {
    await seller.call(orderRoutes.disputeAsSeller, {
      params,
      body: { reason, photoUrls: await addPhoto(seller) },
    });
    await buyer.call(orderRoutes.answerAsBuyer, {
      params,
      body: { reason, photoUrls: await addPhoto(buyer) },
    });
    await scene.decide(order, {
      outcome: 'buyer',
      note: reason,
      remedy: { kind: 'reduce', amountTHB: 500 },
    });
  }
  const { id } = await buyer.call(accountRoutes.requestDeletion);
  await market.admin.call(accountRoutes.completeDeletion, { params: { id } });
});
afterAll(() => market.stop());

it.each(['orders', 'loads', 'order_events', 'disputes', 'notifications'])(
  "leaves none of the buyer's text in %s",
  table => {
    const rows = JSON.stringify(market.store.all(`SELECT * FROM ${table}`));
    expect(rows).not.toMatch(new RegExp(`PRIVATE|${TAX_ID}`));
  },
);

it('deletes every photo, those of corrected loads included', async () => {
  const replies = await Promise.all(
    photoUrls.map(url => market.admin.request('GET', url)),
  );
  expect(replies.map(reply => reply.status)).toEqual(Array(7).fill(404));
});

it("keeps the cooperative's figures, without the buyer's distance", async () => {
  expect(await scene.read(order, scene.seller)).toMatchObject({
    buyer: null,
    deliveredT: 29,
    finalValueTHB: 463_000,
    haulage: { distanceKm: null },
  });
});

it('takes no new dispute against the erased buyer', async () => {
  await expect(scene.disputeAsSeller(order)).rejects.toThrow(
    'order_buyer_deleted',
  );
});
