import type { BidAttempt } from '@kwian/core/contract/auctions/bids';
import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import { toIso } from '@kwian/core/format/time';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';
import { findAuction } from './reading';

interface AttemptRow {
  seq: number;
  /** 0 for an accepted bid, which sorts before the attempts that followed it. */
  attempt_id: number;
  buyer_id: string;
  company_name: string | null;
  kind: BidAttempt['kind'];
  price_thb: number | null;
  qty_t: number;
  code: string | null;
  created_at: number;
}

const SELECT_ATTEMPTS = `
  SELECT attempts.*, company_name FROM (
    SELECT * FROM (
      SELECT seq, 0 AS attempt_id, buyer_id, 'bid' AS kind, price_thb, qty_kg / 1000.0 AS qty_t, NULL AS code, created_at
      FROM bids WHERE auction_id = @auctionId AND NOT is_automatic AND seq <= @seq AND (seq, 0) < (@seq, @attemptId)
        AND (@buyerId IS NULL OR buyer_id = @buyerId)
      ORDER BY seq DESC LIMIT @limit + 1)
    UNION ALL SELECT * FROM (
      SELECT after_seq, id, buyer_id, kind, price_thb, qty_t, code, created_at
      FROM bid_attempts WHERE auction_id = @auctionId AND (after_seq, id) < (@seq, @attemptId)
        AND (@buyerId IS NULL OR buyer_id = @buyerId)
      ORDER BY after_seq DESC, id DESC LIMIT @limit + 1)
  ) attempts LEFT JOIN buyer_profiles ON user_id = buyer_id
  ORDER BY seq DESC, attempt_id DESC LIMIT @limit + 1`;

export function listAttempts(
  context: QueryContext,
  auctionId: string,
  { buyerId, cursor, limit }: PageQuery & { buyerId?: string },
): Page<BidAttempt> {
  const { id } = findAuction(context, auctionId);
  const [seq, attemptId] = readCursor(cursor, [Number.MAX_SAFE_INTEGER, 0]);
  const rows = context.store.all<AttemptRow>(SELECT_ATTEMPTS, {
    auctionId: id,
    buyerId,
    seq,
    attemptId,
    limit,
  });
  return toPage(
    rows,
    limit,
    row => [row.seq, row.attempt_id],
    row => ({
      id: row.attempt_id === 0 ? bidId(id, row.seq) : String(row.attempt_id),
      buyerId: row.buyer_id,
      companyName: row.company_name,
      kind: row.kind,
      createdAt: toIso(row.created_at),
      priceTHB: row.price_thb,
      qtyT: row.qty_t,
      code: row.code,
    }),
  );
}
