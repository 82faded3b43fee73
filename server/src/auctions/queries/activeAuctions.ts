import { MAX_HOLD_MS } from '@kwian/core/rules/auctions/auctionTime';
import type { ReadStore } from '../../platform/database/store';
import type { AuctionRow } from './reading';

const DUE_TO_OPEN =
  "auctions INDEXED BY auctions_upcoming WHERE status = 'scheduled' AND starts_at <= @nowMs";

/** Live auctions, and announced ones with an automatic bid. */
export const listActiveAuctions = (store: ReadStore): AuctionRow[] =>
  store.all(
    `SELECT * FROM auctions WHERE status = 'live' OR (status = 'scheduled'
       AND EXISTS (SELECT 1 FROM auto_bids WHERE auction_id = auctions.id AND end_cause IS NULL))`,
  );

/** Unfinished auctions whose start has come. */
export const listStartedAuctions = (
  store: ReadStore,
  nowMs: number,
): AuctionRow[] =>
  store.all(
    `SELECT * FROM auctions WHERE status = 'live' UNION ALL SELECT * FROM ${DUE_TO_OPEN}`,
    { nowMs },
  );

export const listDueAuctionIds = (store: ReadStore, nowMs: number): string[] =>
  store
    .all<{ id: string }>(
      `SELECT id FROM auctions WHERE status = 'live' AND ends_at <= @nowMs AND held_at IS NULL
       UNION ALL SELECT id FROM auctions WHERE held_at <= @nowMs - @maxHoldMs
       UNION ALL SELECT id FROM ${DUE_TO_OPEN}`,
      { nowMs, maxHoldMs: MAX_HOLD_MS },
    )
    .map(row => row.id);
