import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import Database from 'better-sqlite3';
import { expect } from 'vitest';
import { databasePath } from '../../../src/platform/paths';
import type { Client } from '../../support/client';
import { fillsOf, satangFor, sum } from '../naiveRules';

export interface Attempt {
  readonly buyer: Client;
  readonly key: string;
  readonly request: BidRequest;
  /** Absent while no answer has come. */
  answer?: Bid | 'refused';
}

/** All that the world outside the server knows of an auction. */
export interface Witnessed {
  readonly id: string;
  readonly attempts: Attempt[];
  /** Acknowledged requests for automatic bids, by key. */
  readonly autoBidKeys: string[];
  readonly voidedSeqs: number[];
  /** The auction's `seq` in each acknowledged hold and resumption. */
  readonly incidentSeqs: number[];
  readonly events: { name: string; seq: number }[];
}

function auditBids({ attempts, events, voidedSeqs }: Witnessed, auction, bids) {
  for (const { key, buyer, request, answer } of attempts) {
    const stored = bids.filter(bid => bid.idempotency_key === key);
    if (answer === 'refused') {
      expect(stored, 'a refused bid is not kept').toEqual([]);
    } else if (answer) {
      expect(stored, 'an acknowledged bid is kept, once').toMatchObject([
        {
          seq: answer.seq,
          buyer_id: buyer.userId,
          priceTHB: request.priceTHB,
          qtyKg: Math.round(request.qtyT * 1000),
        },
      ]);
    } else {
      expect(stored.length, 'an unanswered bid is not doubled').toBeLessThan(2);
    }
  }
  expect(auction.bid_count).toBe(bids.length);
  expect(
    new Set(bids.filter(bid => bid.ended_as).map(bid => bid.seq)),
    'a raise or a void is kept whole',
  ).toEqual(
    new Set(
      bids.flatMap(bid => (bid.is_voided ? bid.seq : (bid.replaces_seq ?? []))),
    ),
  );
  expect(
    bids.filter(bid => bid.is_voided).map(bid => bid.seq),
    'an acknowledged void is kept',
  ).toEqual(expect.arrayContaining(voidedSeqs));
  expect(
    events.filter(event => event.seq > auction.seq),
    'nothing is announced before it is kept',
  ).toEqual([]);
}

function auditOrders(auction, bids, orders) {
  const standing = bids.filter(bid => !bid.ended_as);
  const fills = fillsOf(standing, auction.volume_kg);
  const due = [...fills]
    .filter(([, kg]) => kg > 0 && auction.status === 'closed')
    .map(([bid, kg]) => [
      bid.seq,
      bid.buyer_id,
      kg,
      satangFor(kg, bid.priceTHB),
    ]);
  const made = orders
    .map(order => [
      Number(order.bid_id.split('_')[1]),
      order.buyer_id,
      order.qty_kg,
      order.total_satang,
    ])
    .sort(([a], [b]) => a - b);

  expect(auction.covered_kg).toBe(sum(fills.values()));
  expect(
    sum(orders.map(order => order.qty_kg)),
    'no lot is oversold',
  ).toBeLessThanOrEqual(auction.volume_kg);
  expect(made, 'each fill has one order').toEqual(due);
}

/**
 * Holds the files that a dead server left against what it had told the world, and returns
 * the auctions that are still live. It only reads, so recovering is left to the next server.
 */
export function audit(dataDir: string, lots: Witnessed[]): Witnessed[] {
  const db = new Database(databasePath(dataDir), { readonly: true });
  try {
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
    return lots.filter(lot => {
      const rows = (sql: string) => db.prepare(sql).all(lot.id);
      const [auction] = rows('SELECT * FROM auctions WHERE id = ?');
      const bids = rows(
        'SELECT *, price_thb AS priceTHB, qty_kg AS qtyKg FROM bids WHERE auction_id = ? ORDER BY seq',
      );
      auditBids(lot, auction, bids);
      expect(
        rows('SELECT * FROM auto_bid_requests WHERE auction_id = ?').map(
          row => row.idempotency_key,
        ),
        'an acknowledged maximum is kept',
      ).toEqual(expect.arrayContaining(lot.autoBidKeys));
      expect(
        rows('SELECT seq FROM auction_incidents WHERE auction_id = ?').map(
          row => row.seq,
        ),
        'an acknowledged hold is kept',
      ).toEqual(expect.arrayContaining(lot.incidentSeqs));
      auditOrders(
        auction,
        bids,
        rows('SELECT * FROM orders WHERE auction_id = ?'),
      );
      return auction.status === 'live';
    });
  } finally {
    db.close();
  }
}
