import type { Bid } from '@kwian/core/contract/auctions/bids';
import { toIso } from '@kwian/core/format/time';
import { extension } from '@kwian/core/rules/auctions/auctionTime';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import type { CommandContext } from '../platform/context';
import type { Store } from '../platform/database/store';
import { audienceRoom } from '../platform/realtime/rooms';
import { notify } from '../services/notifications/notify';
import { announceQuote } from './announce';
import type { BidAttempt } from './attempts';
import { assignBidderCode } from './bidders';
import type { AuctionContext } from './context';
import { floorOf } from './floor';
import { toBid, toPublicBid, type BidRow } from './queries/bidRows';
import { timingOf, type AuctionRow } from './queries/reading';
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
  context: CommandContext,
  row: AuctionRow,
  bid: BidRow,
): AuctionRow {
  const extended = extension(timingOf(row), bid.createdAt);
  if (!extended) return row;
  const { endsAt, extensions } = extended;
  const seq = row.seq + 1;
  context.store.run(
    'UPDATE auctions SET ends_at = ?, extensions = ?, seq = ? WHERE id = ?',
    endsAt,
    extensions,
    seq,
    row.id,
  );
  context.publisher.toAuction('auction:extended', {
    auctionId: row.id,
    seq,
    endsAt: toIso(endsAt),
    extensions,
  });
  return { ...row, ends_at: endsAt, extensions, seq };
}

/** Saves and announces a bid that has passed every check. */
export function acceptBid(
  context: AuctionContext,
  row: AuctionRow,
  attempt: BidAttempt,
  raised: BidRow | undefined,
  nowMs: number,
): Bid {
  const { store, publisher } = context;
  const { auctionId, buyerId, request } = attempt;
  const floor = floorOf(context, row);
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
  floor.row = extendIfLate(context, counted, bid);

  announceQuote(context, floor.row);
  publisher.publishChange(audienceRoom({ userId: buyerId }), {
    area: 'auctions',
  });
  for (const bidder of outbid) {
    const facts = { highBidTHB: bid.priceTHB, ...floor.factsOf(bidder) };
    notify(context, bidder.buyerId, {
      type: 'outbid',
      refId: auctionId,
      facts,
    });
    publisher.publishChange(audienceRoom({ userId: bidder.buyerId }), {
      area: 'auctions',
    });
  }
  return toBid(store, floor.row, bid);
}
