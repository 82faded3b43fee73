import { operationRefusals } from '@kwian/core/contract/refusals/operations';
import { MINUTE_MS } from '@kwian/core/limits';
import type { Admin } from '../../platform/actor';
import {
  removeStagingDir,
  runBetweenSnapshots,
} from '../../platform/backup/staging';
import type { CommandContext, QueryContext } from '../../platform/context';
import type { Store } from '../../platform/database/store';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { removeDueFiles } from '../../services/uploads/files';
import { isMarketIdle, isTradingActive } from '../operations/trading';

const REWRITE_RETRY_MS = 10 * MINUTE_MS;
const UNSWEPT = "state = 'done' AND NOT swept";

/** When the oldest erasure that still awaits a rewrite was completed. */
export const getRewritePendingSince = ({
  store,
}: QueryContext): number | undefined =>
  store.get<{ completed_at: number }>(
    `SELECT completed_at FROM deletion_requests WHERE ${UNSWEPT} ORDER BY completed_at`,
  )?.completed_at;

/** Returns false if another process is reading the log. Waiting for it would stall every bid. */
function truncateLog({ db }: Store): boolean {
  const timeoutMs = db.pragma('busy_timeout', { simple: true }) as number;
  db.pragma('busy_timeout = 0');
  try {
    return db.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } finally {
    db.pragma(`busy_timeout = ${timeoutMs}`);
  }
}

/** Empties the log, and removes the photos that a snapshot held back or the copy that a killed one left. */
function clearCopies(context: CommandContext): boolean {
  const { store, settings } = context;
  removeDueFiles(context);
  removeStagingDir(settings.DATA_DIR);
  if (!truncateLog(store)) return false;
  store.run(`UPDATE deletion_requests SET is_log_cleared = 1 WHERE ${UNSWEPT}`);
  return true;
}

/** Blocks the process until the whole file is rewritten. Returns false if a reader prevented it. */
function rewriteDatabase(context: CommandContext): boolean {
  const { store, clock } = context;
  if (!clearCopies(context)) return false;
  // Committed first, so that a VACUUM which fails or kills the process is not repeated at once.
  store.run(
    `UPDATE deletion_requests SET rewrite_due_at = ? WHERE ${UNSWEPT}`,
    clock.now() + REWRITE_RETRY_MS,
  );
  store.db.exec('VACUUM');
  if (!truncateLog(store)) return false;
  store.run(`UPDATE deletion_requests SET swept = 1 WHERE ${UNSWEPT}`);
  return true;
}

/**
 * Takes erased rows off the disk. `secure_delete` zeroes the rows themselves, but only a
 * rewrite removes the fragments that were left behind when a page was rebalanced.
 */
export function sweepErasedData(context: CommandContext): void {
  const { store, clock, settings, log } = context;
  const erasures = store.all<{ is_log_cleared: 0 | 1; rewrite_due_at: number }>(
    `SELECT is_log_cleared, rewrite_due_at FROM deletion_requests WHERE ${UNSWEPT}`,
  );
  const isRewriteDue = erasures.some(row => row.rewrite_due_at <= clock.now());
  try {
    if (isRewriteDue && isMarketIdle(context)) {
      runBetweenSnapshots(settings.DATA_DIR, () => rewriteDatabase(context));
    } else if (erasures.some(row => !row.is_log_cleared)) {
      runBetweenSnapshots(settings.DATA_DIR, () => clearCopies(context));
    }
  } catch (error) {
    // The erasure has committed, and the job keeps trying.
    log.error(error, 'Could not sweep erased data yet');
  }
}

/** Runs a pending rewrite, also while auctions are on hold. Call it outside a transaction. */
export function rewriteOnRequest(context: CommandContext, admin: Admin): void {
  if (getRewritePendingSince(context) === undefined) return;
  if (isTradingActive(context)) throw operationRefusals.rewrite_blocked();
  const isRewritten = runBetweenSnapshots(context.settings.DATA_DIR, () =>
    rewriteDatabase(context),
  );
  if (!isRewritten) throw operationRefusals.database_in_use();
  recordAdminAction(context, admin, { action: 'database_rewritten' });
}
