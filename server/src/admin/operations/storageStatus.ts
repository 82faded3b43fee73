import { stat } from 'node:fs/promises';
import type { StorageStatus } from '@kwian/core/contract/admin/operations';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { readBackupRecord } from '../../platform/backup/backupRecord';
import type { CommandContext, QueryContext } from '../../platform/context';
import type { Metrics } from '../../platform/http/metrics';
import { databasePath } from '../../platform/paths';
import { getFreeDiskBytes } from '../../platform/system/health';
import { getRewritePendingSince } from '../account/sweep';
import { isTradingActive } from './trading';

const BACKUP_STALE_MS = 5 * MINUTE_MS;
const PRUNE_OVERDUE_MS = DAY_MS;
const REWRITE_OVERDUE_MS = 3 * DAY_MS;
const DISK_RESERVE_BYTES = 1e9;

function getBackupStatus({
  settings,
  clock,
}: CommandContext): StorageStatus['backup'] {
  const record = readBackupRecord(settings.DATA_DIR);
  if (!record) return null;
  const ageMs = Math.max(0, clock.now() - record.upToDateAt);
  return {
    upToDateAt: toIso(record.upToDateAt),
    ageSeconds: Math.floor(ageMs / SECOND_MS),
    isStale: ageMs > BACKUP_STALE_MS,
    isPruneOverdue: clock.now() - record.pruneDueAt > PRUNE_OVERDUE_MS,
  };
}

function getRewriteStatus(context: QueryContext): StorageStatus['rewrite'] {
  const pendingSince = getRewritePendingSince(context);
  if (pendingSince === undefined) return null;
  return {
    pendingSince: toIso(pendingSince),
    isOverdue: context.clock.now() - pendingSince >= REWRITE_OVERDUE_MS,
    isBlocked: isTradingActive(context),
  };
}

/** A snapshot and a rewrite each need the database's size in free space, never both at once. */
async function getDiskStatus(dataDir: string): Promise<StorageStatus['disk']> {
  const freeBytes = await getFreeDiskBytes(dataDir);
  const { size } = await stat(databasePath(dataDir));
  return { freeBytes, isLow: freeBytes < size + DISK_RESERVE_BYTES };
}

export async function getStorageStatus(
  context: CommandContext,
): Promise<StorageStatus> {
  return {
    disk: await getDiskStatus(context.settings.DATA_DIR),
    backup: getBackupStatus(context),
    rewrite: getRewriteStatus(context),
  };
}

export function addStorageGauges(
  context: CommandContext,
  metrics: Metrics,
): void {
  metrics.addGauge(
    'kwian_backup_age_seconds',
    'Time since the restic repository was last up to date; +Inf without a backup',
    () => getBackupStatus(context)?.ageSeconds ?? Infinity,
  );
  metrics.addGauge(
    'kwian_erasure_overdue',
    '1 if a rewrite of the database or a prune of the backups is overdue',
    () =>
      getRewriteStatus(context)?.isOverdue ||
      getBackupStatus(context)?.isPruneOverdue
        ? 1
        : 0,
  );
  metrics.addGauge('kwian_disk_free_bytes', 'Free space in DATA_DIR', () =>
    getFreeDiskBytes(context.settings.DATA_DIR),
  );
}
