import { setImmediate } from 'node:timers/promises';
import { DAY_MS, NOTICE_RETENTION_DAYS } from '@kwian/core/limits';
import type { WriteContext } from '../../platform/context';

export const NOTICE_RETENTION_MS = NOTICE_RETENTION_DAYS * DAY_MS;
export const PRUNE_SLICE_SIZE = 50;
// Bounds one run, which a shutdown waits for. A longer backlog is left to later runs.
const MAX_SLICE_COUNT = 200;

/**
 * Deletes expired rows in slices. Rowids rise with time, so the expired rows come first, and
 * a bid need not maintain an index on `created_at`.
 */
export async function pruneNoticeRows(
  { store, clock }: WriteContext,
  table: 'notifications' | 'mailed_outbids',
): Promise<void> {
  for (let sliceIndex = 0; sliceIndex < MAX_SLICE_COUNT; sliceIndex++) {
    const deletedCount = store.run(
      `DELETE FROM ${table}
       WHERE rowid IN (SELECT rowid FROM ${table} ORDER BY rowid LIMIT ?) AND created_at <= ?`,
      PRUNE_SLICE_SIZE,
      clock.now() - NOTICE_RETENTION_MS,
    );
    if (deletedCount === 0) return;
    await setImmediate();
  }
}
