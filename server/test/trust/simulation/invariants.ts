import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { expect } from 'vitest';
import { roundedHalfUp, satangFor, sum } from '../naiveRules';
import type { ModelAuction, ModelBid } from './auctionModel';
import type { MarketModel } from './marketModel';
import { ORDER_RECORDS } from './orderModel';
import type { World } from './world';

const proceedsSatang = (fills: Map<ModelBid, number>) =>
  sum([...fills].map(([bid, kg]) => satangFor(kg, bid.priceTHB)));

/** Each kind of record: how the database is asked for it, and what the model says it holds. */
const RECORDS: Record<string, [string, (model: MarketModel) => unknown[][]]> = {
  auctions: [
    `SELECT id, status, starts_at, ends_at, extensions, held_at, symbol_id, symbol_version, volume_kg, min_bid_kg,
       min_price_thb, tick_thb, bid_count, high_bid_thb, covered_kg, proceeds_satang FROM auctions`,
    ({ auctions }) =>
      auctions.map(auction => {
        const { id, status, startsAt, endsAt, terms, fills } = auction;
        return [
          [id, status, startsAt, endsAt, auction.extensions, auction.heldAt],
          [terms.symbol.id, terms.version, terms.volumeKg, terms.minBidKg],
          [terms.minPriceTHB, terms.tickTHB, auction.bids.length],
          [auction.highestTHB, sum(fills.values()), proceedsSatang(fills)],
        ].flat();
      }),
  ],
  bids: [
    'SELECT auction_id, idempotency_key, buyer_id, price_thb, qty_kg, ended_as FROM bids',
    ({ auctions }) =>
      auctions.flatMap(({ id, bids }) =>
        bids.map(bid => [
          id,
          bid.key,
          bid.buyer.id,
          bid.priceTHB,
          bid.qtyKg,
          bid.endedAs,
        ]),
      ),
  ],
  ...ORDER_RECORDS,
  schedules: [
    'SELECT id, state FROM schedules',
    ({ schedules }) => schedules.map(({ id, state }) => [id, state]),
  ],
  notices: [
    `SELECT user_id, type, coalesce(bid_id, ref_id), round((facts ->> 'keptT') * 1000)
     FROM notifications LEFT JOIN orders ON orders.id = ref_id
     WHERE ref_id <> user_id AND type NOT IN ('delivery_due', 'receipt_due', 'schedule_ended')`,
    ({ notices }) =>
      notices.map(each => [each.userId, each.type, each.about, each.keptKg]),
  ],
};

/** The rows that the database has too often (above zero) or too seldom (below). */
function surplus(stored: unknown[][], modelled: unknown[][]) {
  const counts = new Map<string, number>();
  const count = (row: string, by: number) =>
    counts.set(row, (counts.get(row) ?? 0) + by);
  for (const row of stored) count(row.join(' '), 1);
  for (const row of modelled) count(row.join(' '), -1);
  return [...counts].filter(([, extra]) => extra !== 0);
}

/** The whole database holds exactly what the model does. */
export function checkRecords({ market, model }: World) {
  for (const [kind, [sql, modelled]] of Object.entries(RECORDS)) {
    const stored = market.store.all<object>(sql).map(Object.values);
    expect(surplus(stored, modelled(model)), kind).toEqual([]);
  }
}

function stateOf(auction: ModelAuction, bid: ModelBid, filledKg: number) {
  if (bid.endedAs) return bid.endedAs;
  if (auction.status === 'live') return filledKg > 0 ? 'active' : 'outbid';
  if (filledKg === 0) return 'lost';
  return filledKg === bid.qtyKg ? 'won' : 'partial';
}

function getExpectedResult(fills: Map<ModelBid, number>) {
  const soldKg = sum(fills.values());
  const kgTimesBaht = sum([...fills].map(([bid, kg]) => kg * bid.priceTHB));
  return {
    soldT: soldKg / 1000,
    totalTHB: proceedsSatang(fills) / 100,
    clearingPriceTHB: soldKg
      ? roundedHalfUp(kgTimesBaht * 100, soldKg) / 100
      : null,
  };
}

/** A buyer who opens a contested auction sees what the model does, and no rival's identity. */
export async function checkView(world: World) {
  const { dice, model } = world;
  const auction = dice.pick(
    model.auctions.filter(each => each.bids.length).slice(-6),
  );
  if (!auction) return;
  const { id, fills, bids, status, terms, highestTHB } = auction;
  const buyer = world.someBuyer();
  const filledKg = (bid: ModelBid) => fills.get(bid) ?? 0;
  const seen = await world.ask(auctionRoutes.get, {
    by: buyer.id,
    params: { id },
  });

  expect(seen).toMatchObject({
    status,
    highBidTHB: highestTHB,
    definition: { version: terms.version },
    result: status === 'closed' ? getExpectedResult(fills) : null,
    ladder: bids
      .slice(-20)
      .reverse()
      .map(bid => ({ priceTHB: bid.priceTHB, filledT: filledKg(bid) / 1000 })),
    myBids: bids
      .filter(bid => bid.buyer === buyer)
      .reverse()
      .filter((bid, index) => index < 20 || !bid.endedAs)
      .map(bid => ({
        id: bid.id,
        state: stateOf(auction, bid, filledKg(bid)),
      })),
  });
  const rivalIds = model.buyers
    .filter(each => each !== buyer)
    .map(each => each.id);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(rivalIds.join('|')));
}
