import { expect, test } from 'vitest';
import { verifyClosedAuctions } from '../../src/auctions/queries/verify';
import { auctionScene } from './scene';

const { market, a, b, offer } = await auctionScene();
const auction = await offer();
const first = await market.bid(a, auction, 30, 15_000);
const partial = await market.bid(b, auction, 30, 15_100);
await market.bid(a, auction, 30, 15_200, { replacesBidId: first.id });
await market.close(auction);

function differencesAfter(tampering: string) {
  market.store.db.exec(`BEGIN; ${tampering}`);
  const differences = verifyClosedAuctions(market.store);
  market.store.db.exec('ROLLBACK');
  return differences;
}

test('untouched orders agree with their bids', () => {
  expect(verifyClosedAuctions(market.store)).toEqual([]);
});

test.each([
  [
    'UPDATE orders SET qty_kg = 21000 WHERE price_thb = 15100',
    { expected: { qtyKg: 20_000 }, found: { qtyKg: 21_000 } },
  ],
  [
    'UPDATE orders SET total_satang = 1 WHERE price_thb = 15100',
    { expected: { totalSatang: 302_000_00 }, found: { totalSatang: 1 } },
  ],
  [
    'UPDATE bids SET price_thb = 15150 WHERE price_thb = 15100',
    { expected: { priceTHB: 15_150 }, found: { priceTHB: 15_100 } },
  ],
  [
    'DELETE FROM orders WHERE price_thb = 15100',
    { orderId: null, found: null },
  ],
  ['DELETE FROM bids WHERE price_thb = 15100', { expected: null }],
])('it catches: %s', (tampering, difference) => {
  expect(differencesAfter(tampering)).toMatchObject([
    { auctionId: auction.id, bidId: partial.id, ...difference },
  ]);
});

test('it catches orders of an auction that was never closed', () => {
  expect(
    differencesAfter(
      "UPDATE auctions SET status = 'cancelled', clearing_price_satang = NULL",
    ),
  ).toMatchObject([{ expected: null }, { expected: null }]);
});
