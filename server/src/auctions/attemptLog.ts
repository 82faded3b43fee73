import type { BidAttempt } from '@kwian/core/contract/auctions/bids';
import { toIso } from '@kwian/core/format/time';
import { BID_ATTEMPT_RETENTION_DAYS, DAY_MS } from '@kwian/core/limits';
import type { WriteContext } from '../platform/context';
import type { Store } from '../platform/database/store';
import type { RequestKey } from './abandonedKeys';
import type { AuctionContext } from './context';
import { auctionById } from './queries/reading';

const MAX_PER_BUYER_AND_AUCTION = 200;
const MAX_BUFFERED = 10_000;
const RETENTION_MS = BID_ATTEMPT_RETENTION_DAYS * DAY_MS;
const PRUNE_BATCH_SIZE = 500;

export interface LoggedAttempt {
  readonly auctionId: string;
  readonly buyerId: string;
  readonly afterSeq: number;
  readonly kind: BidAttempt['kind'];
  readonly priceTHB: number | null;
  readonly qtyT: number;
  readonly idempotencyKey: string | undefined;
  readonly code: string | null;
  readonly createdAt: number;
}

/** Buffers attempts in memory, so that a refusal costs no write. A crash loses the buffer. */
export class AttemptLog {
  private buffer: LoggedAttempt[] = [];

  constructor(private readonly store: Store) {}

  add(attempt: LoggedAttempt): void {
    if (this.buffer.length < MAX_BUFFERED) this.buffer.push(attempt);
  }

  flush(): void {
    const { store, buffer } = this;
    if (buffer.length === 0) return;
    store.transaction(() => {
      for (const attempt of buffer) {
        store.run(
          `INSERT INTO bid_attempts (auction_id, buyer_id, after_seq, kind, price_thb, qty_t, idempotency_key, code, created_at)
           SELECT @auctionId, @buyerId, @afterSeq, @kind, @priceTHB, @qtyT, @idempotencyKey, @code, @createdAt
           FROM users WHERE id = @buyerId AND removed_at IS NULL`,
          attempt,
        );
      }
      const latestByBidder = new Map(
        buffer.map(each => [each.buyerId + each.auctionId, each]),
      );
      for (const { buyerId, auctionId } of latestByBidder.values()) {
        store.run(
          `DELETE FROM bid_attempts WHERE id IN (
             SELECT id FROM bid_attempts WHERE buyer_id = ? AND auction_id = ? ORDER BY id DESC LIMIT -1 OFFSET ?)`,
          buyerId,
          auctionId,
          MAX_PER_BUYER_AND_AUCTION,
        );
      }
    });
    this.buffer = [];
  }

  /** The latest refusal of the request that carried `idempotencyKey`. */
  findRefusal({
    auctionId,
    buyerId,
    idempotencyKey,
  }: RequestKey): { code: string; refusedAt: string } | undefined {
    const attempt =
      this.buffer.findLast(
        each =>
          each.idempotencyKey === idempotencyKey &&
          each.buyerId === buyerId &&
          each.auctionId === auctionId,
      ) ??
      this.store.get<Pick<LoggedAttempt, 'code' | 'createdAt'>>(
        `SELECT code, created_at AS createdAt FROM bid_attempts
         WHERE buyer_id = ? AND auction_id = ? AND idempotency_key = ? ORDER BY id DESC`,
        buyerId,
        auctionId,
        idempotencyKey,
      );
    return attempt?.code
      ? { code: attempt.code, refusedAt: toIso(attempt.createdAt) }
      : undefined;
  }
}

export function logAttempt(
  context: AuctionContext,
  attempt: Omit<LoggedAttempt, 'afterSeq' | 'createdAt'>,
): void {
  const row =
    context.engine.findLoaded(attempt.auctionId)?.row ??
    auctionById(context, attempt.auctionId);
  if (row)
    context.attemptLog.add({
      ...attempt,
      afterSeq: row.seq,
      createdAt: context.clock.now(),
    });
}

export function pruneAttempts({ store, clock }: WriteContext): void {
  store.run(
    'DELETE FROM bid_attempts WHERE id IN (SELECT id FROM bid_attempts WHERE created_at < ? LIMIT ?)',
    clock.now() - RETENTION_MS,
    PRUNE_BATCH_SIZE,
  );
}
