import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { afterAll, expect, test } from 'vitest';
import { startMarket } from '../support/testMarket';

const market = await startMarket();
afterAll(() => market.stop());

const { seller } = await market.cooperative();
const [buyer, rival] = [await market.buyer(), await market.buyer()];
const { items: rubbers } = await buyer.call(symbolRoutes.list, {
  query: { commodity: 'rubber' },
});
const latex = await market.offer(seller, {
  symbolId: rubbers.find(({ weightBasis }) => weightBasis === 'dry')?.id,
  minPriceTHB: 58_000,
  durationMin: 10,
  measurements: [{ parameter: 'drc', value: 34.5 }],
});
const standing = await market.bid(buyer, latex, 30, 58_000);
await market.bid(rival, latex, 30, 58_100);
await market.bid(buyer, await market.offer(seller), 5, 15_000);

test.each([
  [{ qtyT: 51, priceTHB: 59_000 }, 'from 1 to 50 dry t'],
  [{ qtyT: 10, priceTHB: 57_900 }, 'is ฿58.00 per dry kg'],
  [{ qtyT: 10, priceTHB: 58_100 }, 'at least ฿58.20 per dry kg'],
  [
    { qtyT: 10, priceTHB: 59_000, replacesBidId: standing.id },
    '(฿58,000 per dry tonne) and at least the 20 dry t',
  ],
])('the refusal of %j says "%s"', async (body, words) => {
  const params = { id: latex.id };
  const { message } = await buyer.refusal(auctionRoutes.bid, { params, body });
  expect(message).toContain(words);
});

test('a list row carries the lot’s DRC', async () => {
  const { items } = await buyer.call(auctionRoutes.list, {
    query: { commodity: 'rubber' },
  });
  expect(items).toMatchObject([
    { keyMeasurement: { parameter: 'drc', value: 34.5, unit: '%' } },
  ]);
});

test('totals keep dry tonnes apart, and at the close the winner is told that they changed', async () => {
  expect(await buyer.call(bidRoutes.totals)).toMatchObject({
    winningT: 25,
    winningDryT: 20,
  });
  const phone = await market.listen(buyer);

  await market.close(latex);

  await phone.waitFor(
    'position:changed',
    ({ totals }) => totals.winningDryT === 0,
  );
  const facts = { commodity: 'rubber', weightBasis: 'dry' };
  expect((await market.notifications(buyer)).slice(0, 2)).toMatchObject([
    { type: 'won', facts },
    { type: 'outbid', facts },
  ]);
  expect(await market.notifications(seller)).toMatchObject([
    { type: 'auction_result', facts },
  ]);
});
