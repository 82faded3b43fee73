import type { Bid } from '@kwian/core/contract/bids';
import { toIso } from '@kwian/core/format/time';
import { extension } from '@kwian/core/rules/auctionTime';
import { tonnesToKg } from '@kwian/core/rules/money';
import type { Market } from '../market';
import { notify } from '../notifications/notify';
import type { Store } from '../store/store';
import { announceQuote } from './announce';
import type { BidAttempt } from './attempts';
import { assignBidderCode } from './bidders';
import { toBid, toPublicBid, type BidRow } from './bidRows';
import { floorOf } from './floor';
import { timingOf, type AuctionRow } from './reading';
import { saveTotals } from './totals';

function saveBid(store: Store, auctionId: string, bid: BidRow): void {
  store.run(
    `INSERT INTO bids (auction_id, seq, buyer_id, price_thb, qty_kg, created_at, idempotency_key, replaces_seq)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    auctionId,
    bid.seq,
    bid.buyerId,
    bid.priceTHB,
    bid.qtyKg,
    bid.createdAt,
    bid.idempotencyKey,
    bid.replacesSeq,
  );
  if (bid.replacesSeq === null) return;
  store.run(
    "UPDATE bids SET ended_as = 'replaced' WHERE auction_id = ? AND seq = ?",
    auctionId,
    bid.replacesSeq,
  );
}

function extendIfLate(
  market: Market,
  row: AuctionRow,
  bid: BidRow,
): AuctionRow {
  const extended = extension(timingOf(row), bid.createdAt);
  if (!extended) return row;
  const { endsAt, extensions } = extended;
  const seq = row.seq + 1;
  market.store.run(
    'UPDATE auctions SET ends_at = ?, extensions = ?, seq = ? WHERE id = ?',
    endsAt,
    extensions,
    seq,
    row.id,
  );
  market.publisher.toAuction('auction:extended', {
    auctionId: row.id,
    seq,
    endsAt: toIso(endsAt),
    extensions,
  });
  return { ...row, ends_at: endsAt, extensions, seq };
}

/** Saves and announces a bid that has passed every check. */
export function acceptBid(
  market: Market,
  row: AuctionRow,
  attempt: BidAttempt,
  raised: BidRow | undefined,
  nowMs: number,
): Bid {
  const { store, publisher } = market;
  const { auctionId, buyerId, request } = attempt;
  const floor = floorOf(market, row);
  const bid: BidRow = {
    seq: row.seq + 1,
    priceTHB: request.priceTHB,
    qtyKg: tonnesToKg(request.qtyT),
    buyerId,
    bidderCode:
      floor.bidders.get(buyerId)?.bidderCode ??
      assignBidderCode(store, auctionId, buyerId, nowMs),
    createdAt: Math.max(nowMs, floor.notBeforeMs),
    idempotencyKey: attempt.idempotencyKey ?? null,
    replacesSeq: raised?.seq ?? null,
    endedAs: null,
  };
  saveBid(store, auctionId, bid);
  publisher.toAuction('bid:new', {
    auctionId,
    replacesSeq: bid.replacesSeq,
    ...toPublicBid(bid),
  });

  const outbid = floor.enter(bid, raised);
  const counted = saveTotals(store, row, floor.book, {
    seq: bid.seq,
    bid_count: row.bid_count + 1,
  });
  floor.row = extendIfLate(market, counted, bid);

  announceQuote(market, floor.row);
  publisher.changed({ userId: buyerId }, 'auctions');
  for (const bidder of outbid) {
    const facts = { highBidTHB: bid.priceTHB, ...floor.factsOf(bidder) };
    notify(market, bidder.buyerId, {
      type: 'outbid',
      refId: auctionId,
      facts,
    });
    publisher.changed({ userId: bidder.buyerId }, 'auctions');
  }
  return toBid(store, floor.row, bid);
}
