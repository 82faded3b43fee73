import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../../support/testMarket';

const RICE_IN_TIS_620 = Buffer.from('a2e9d2c7', 'hex');

let market: TestMarket;
beforeAll(async () => void (market = await startMarket()));
afterAll(() => market.stop());

async function enquireAbout(commodities: string | Buffer, prefix = '') {
  const head =
    '{"name":"A","organisation":"B","country":"C","message":"D","commodities":"';
  const response = await fetch(`${market.url}/enquiries`, {
    method: 'POST',
    body: new Blob([prefix, head, commodities, '"}']),
  });
  return response.json();
}

it('reads JSON that starts with a byte-order mark', async () => {
  expect(await enquireAbout('ข้าว', '\ufeff')).toMatchObject({
    commodities: 'ข้าว',
  });
});

it('refuses Thai in another encoding, rather than storing it garbled', async () => {
  expect(await enquireAbout(RICE_IN_TIS_620)).toMatchObject({
    code: 'malformed_request',
  });
});

it('refuses a list of thousands of photos in a few words', async () => {
  const refusal = await (
    await market.signUp()
  ).refusal(orderRoutes.dispute, {
    params: { id: 'any' },
    body: { reason: 'Too wet to mill', photoUrls: Array(30_000).fill(0) },
  });
  expect(refusal.fields).toEqual({ photoUrls: 'Up to 5 photos' });
});
