import type {
  HoldCause,
  Incident,
} from '@kwian/core/contract/auctions/incidents';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import type { QueryContext } from '../../platform/context';
import type { ReadStore } from '../../platform/database/store';
import { bidBySeq, toPublicBid } from './bidRows';
import type { AuctionRow } from './reading';

interface IncidentRow {
  seq: number;
  kind: Incident['kind'];
  created_at: number;
  ends_at: number;
  hold_cause: HoldCause | null;
  reason: string | null;
  outage_started_at: number | null;
  voided_seq: number | null;
}

/** The latest `limit` incidents, oldest first. */
export function listIncidents(
  store: ReadStore,
  auctionId: string,
  limit: number,
): Incident[] {
  const rows = store.all<IncidentRow>(
    'SELECT * FROM auction_incidents WHERE auction_id = ? ORDER BY seq DESC LIMIT ?',
    auctionId,
    limit,
  );
  return rows.reverse().map(row => {
    const voidedBid =
      row.voided_seq === null
        ? undefined
        : bidBySeq(store, auctionId, row.voided_seq);
    return {
      seq: row.seq,
      kind: row.kind,
      createdAt: toIso(row.created_at),
      endsAt: toIso(row.ends_at),
      holdCause: row.hold_cause,
      reason: row.reason,
      outageStartedAt: toIsoOrNull(row.outage_started_at),
      voidedBid: voidedBid ? toPublicBid(voidedBid) : null,
    };
  });
}

/** Undefined unless the auction is on hold. */
export function findHoldCause(
  store: ReadStore,
  row: AuctionRow,
): HoldCause | undefined {
  if (row.held_at === null) return undefined;
  return store.get<{ hold_cause: HoldCause }>(
    "SELECT hold_cause FROM auction_incidents WHERE auction_id = ? AND kind = 'held' ORDER BY seq DESC",
    row.id,
  )?.hold_cause;
}

export const countVoidedBids = (
  { store }: QueryContext,
  buyerId: string,
): number =>
  store.get<{ count: number }>(
    `SELECT count(*) AS count FROM auction_incidents i
     CROSS JOIN bids b ON b.auction_id = i.auction_id AND b.seq = i.voided_seq
     WHERE i.kind = 'voided' AND b.buyer_id = ?`,
    buyerId,
  )?.count ?? 0;
