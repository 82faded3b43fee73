import { clearingPriceSatang } from '@kwian/core/rules/auctions/allocation';
import type {
  EngineEvent,
  IncidentEvent,
  PlacedBid,
  Transition,
} from '@kwian/core/rules/auctions/engine/events';
import type {
  ActiveAutoBid,
  LiveAuctionState,
} from '@kwian/core/rules/auctions/engine/state';
import type { Store } from '../../platform/database/store';
import type { AuctionRow } from '../queries/reading';
import { applyTotals } from './applyTotals';
import { assignBidderCode } from './bidderCodes';
import type { LoadedAuction } from './loadAuction';

function saveBid(store: Store, auctionId: string, bid: PlacedBid): void {
  store.run(
    `INSERT INTO bids (auction_id, seq, buyer_id, price_thb, qty_kg, created_at, idempotency_key, replaces_seq, is_automatic)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    auctionId,
    bid.seq,
    bid.buyerId,
    bid.priceTHB,
    bid.qtyKg,
    bid.createdAt,
    bid.idempotencyKey,
    bid.replacesSeq,
    Number(bid.isAutomatic),
  );
  if (bid.replacesSeq === null) return;
  store.run(
    "UPDATE bids SET ended_as = 'replaced' WHERE auction_id = ? AND seq = ?",
    auctionId,
    bid.replacesSeq,
  );
}

function saveAutoBid(
  store: Store,
  auctionId: string,
  autoBid: ActiveAutoBid,
): void {
  store.run(
    `INSERT OR REPLACE INTO auto_bids (auction_id, buyer_id, max_price_thb, qty_kg, set_order, set_at)
     VALUES (@auctionId, @buyerId, @maxPriceTHB, @qtyKg, @setOrder, @setAt)`,
    { ...autoBid, auctionId },
  );
}

function saveIncident(
  store: Store,
  auctionId: string,
  incident: IncidentEvent,
  nowMs: number,
): void {
  store.run(
    `INSERT INTO auction_incidents (auction_id, seq, kind, created_at, ends_at, hold_cause, reason, outage_started_at, voided_seq)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    auctionId,
    incident.seq,
    incident.kind,
    nowMs,
    incident.endsAt,
    incident.holdCause,
    incident.reason,
    incident.outageStartedAt,
    incident.voidedSeq,
  );
}

const WITHDRAW_BIDS =
  "UPDATE bids SET ended_as = 'withdrawn' WHERE auction_id = ? AND ended_as IS NULL";

function saveEvent(
  store: Store,
  auctionId: string,
  event: EngineEvent,
  nowMs: number,
): void {
  switch (event.type) {
    case 'bid_placed':
      saveBid(store, auctionId, event.bid);
      break;
    case 'bids_withdrawn':
      store.run(`${WITHDRAW_BIDS} AND buyer_id = ?`, auctionId, event.buyerId);
      break;
    case 'cancelled':
      store.run(WITHDRAW_BIDS, auctionId);
      break;
    case 'bid_voided':
      store.run(
        "UPDATE bids SET ended_as = 'withdrawn', is_voided = 1 WHERE auction_id = ? AND seq = ?",
        auctionId,
        event.bid.seq,
      );
      store.run(
        'UPDATE bids SET ended_as = NULL WHERE auction_id = ? AND seq = ?',
        auctionId,
        event.restoredSeq,
      );
      break;
    case 'auto_bid_set':
      saveAutoBid(store, auctionId, event.autoBid);
      break;
    case 'auto_bid_ended':
      store.run(
        'UPDATE auto_bids SET end_cause = ? WHERE auction_id = ? AND buyer_id = ?',
        event.cause,
        auctionId,
        event.buyerId,
      );
      break;
    case 'maximum_passed':
      store.run(
        'UPDATE auto_bids SET is_pass_reported = 1 WHERE auction_id = ? AND buyer_id = ?',
        auctionId,
        event.buyerId,
      );
      break;
    case 'extended':
      // An extension directly follows the bid that caused it.
      store.run(
        `INSERT INTO auction_extensions (auction_id, number, bid_seq, ends_at)
         VALUES (@auctionId, @extensions, @seq - 1, @endsAt)`,
        { ...event, auctionId },
      );
      break;
    case 'incident':
      saveIncident(store, auctionId, event, nowMs);
      break;
    default:
    // The other events change at most the auction's row.
  }
}

function saveTotals(
  store: Store,
  row: AuctionRow,
  state: LiveAuctionState,
): AuctionRow {
  const next = applyTotals(row, state);
  store.run(
    `UPDATE auctions SET seq = ?, bid_count = ?, high_bid_thb = ?, covered_kg = ?, proceeds_satang = ?,
       margin_price_thb = ?, margin_seq = ?, margin_filled_kg = ? WHERE id = ?`,
    next.seq,
    next.bid_count,
    next.high_bid_thb,
    next.covered_kg,
    next.proceeds_satang,
    next.margin_price_thb,
    next.margin_seq,
    next.margin_filled_kg,
    row.id,
  );
  return next;
}

/** Apart from the totals, because these columns are indexed and most bids leave them alone. */
function saveStatus(
  store: Store,
  row: AuctionRow,
  { state, events }: Transition,
): AuctionRow {
  const { status, endsAt, heldAt } = state;
  if (status === row.status && endsAt === row.ends_at && heldAt === row.held_at)
    return row;
  const cancellation = events.find(event => event.type === 'cancelled');
  const columns = {
    id: row.id,
    status,
    ends_at: endsAt,
    held_at: heldAt,
    extensions: state.extensions,
    cancel_cause: cancellation?.cause ?? null,
    cancel_reason: cancellation?.reason ?? null,
    clearing_price_satang:
      status === 'closed' ? clearingPriceSatang(state.book.fills()) : null,
  };
  store.run(
    `UPDATE auctions SET status = @status, ends_at = @ends_at, held_at = @held_at, extensions = @extensions,
       cancel_cause = @cancel_cause,
       cancel_reason = @cancel_reason, clearing_price_satang = @clearing_price_satang WHERE id = @id`,
    columns,
  );
  if (status === 'closed')
    store.run('DELETE FROM abandoned_bids WHERE auction_id = ?', row.id);
  return { ...row, ...columns };
}

/** Writes a command's outcome in the open transaction, and returns the auction after it. */
export function saveTransition(
  store: Store,
  auction: LoadedAuction,
  transition: Transition,
  nowMs: number,
): LoadedAuction {
  const { state, events } = transition;
  const { id } = auction.row;
  let { bidderCodes } = auction;
  for (const event of events) {
    if (event.type === 'bid_placed') {
      const { buyerId, idempotencyKey } = event.bid;
      if (idempotencyKey !== null) auction.seenKeys.add(idempotencyKey);
      if (!bidderCodes.has(buyerId)) {
        const code = assignBidderCode(store, id, buyerId, nowMs);
        bidderCodes = new Map(bidderCodes).set(buyerId, code);
      }
    }
    saveEvent(store, id, event, nowMs);
  }
  const row = saveStatus(
    store,
    saveTotals(store, auction.row, state),
    transition,
  );
  return {
    row,
    state,
    lot: auction.lot,
    bidderCodes,
    seenKeys: auction.seenKeys,
  };
}
