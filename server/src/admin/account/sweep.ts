import { DAY_MS, MINUTE_MS } from '@kwian/core/limits';
import type { CommandContext, QueryContext } from '../../platform/context';

// Rewriting the file holds up every request, so a large one waits for a pause in trading.
const QUICK_REWRITE_BYTES = 32_000_000;
const QUIET_AHEAD_MS = 5 * MINUTE_MS;
// Auctions can overlap for weeks. After this long it is enough that none is about to close.
const PATIENCE_MS = 3 * DAY_MS;

const UNSWEPT = "state = 'done' AND NOT swept";

const canRewriteNow = ({ store, clock }: QueryContext): boolean =>
  store.get(
    `SELECT 1 FROM pragma_page_count, pragma_page_size
     WHERE page_count * page_size <= @quickBytes OR NOT EXISTS (
       SELECT 1 FROM auctions WHERE status IN ('live', 'scheduled') AND @quietUntil > iif(
         EXISTS (SELECT 1 FROM deletion_requests WHERE ${UNSWEPT} AND completed_at <= @overdueAt),
         ends_at, starts_at))`,
    {
      quickBytes: QUICK_REWRITE_BYTES,
      quietUntil: clock.now() + QUIET_AHEAD_MS,
      overdueAt: clock.now() - PATIENCE_MS,
    },
  ) !== undefined;

/**
 * Takes erased rows off the disk. `secure_delete` zeroes the rows themselves, but not their
 * pages in the write-ahead log, nor copies left behind when a page was rebalanced.
 */
export function sweepErasedData(context: CommandContext): void {
  const { store, log } = context;
  if (!store.get(`SELECT 1 FROM deletion_requests WHERE ${UNSWEPT}`)) return;
  try {
    const rewrites = canRewriteNow(context);
    if (rewrites) store.db.exec('VACUUM');
    const [checkpoint] = store.runReturning<{ busy: number }>(
      'PRAGMA wal_checkpoint(TRUNCATE)',
    );
    if (rewrites && checkpoint?.busy === 0) {
      store.run(`UPDATE deletion_requests SET swept = 1 WHERE ${UNSWEPT}`);
    }
  } catch (error) {
    // The erasure has committed, and the job keeps trying.
    log.error(error, 'Could not sweep erased data yet');
  }
}
