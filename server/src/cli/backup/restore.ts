import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { bangkokStamp } from '@kwian/core/format/time';
import { setRestored } from '../../auctions/engine/serviceState';
import { systemClock } from '../../platform/clock';
import type { WriteContext } from '../../platform/context';
import { lockDataDir } from '../../platform/database/lock';
import { makePrivateDir, openStore } from '../../platform/database/openStore';
import type { ReadStore } from '../../platform/database/store';
import { databasePath, getWalPath, signingKeyPath } from '../../platform/paths';
import { SetupError, type Settings } from '../../platform/settings';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import {
  checkIntegrity,
  countMissingPhotos,
  describeMissingPhotos,
  listUploadIds,
} from '../integrity';
import {
  fetchFromFolder,
  fetchFromRepository,
  type FetchedBackup,
} from './fetchBackup';
import { skipNumbers } from './skipNumbers';
import { copyPhotos, deleteSessionsAndCodes } from './snapshot';

interface RestoreOptions {
  /** Without it, the backup comes from the restic repository. */
  readonly folder?: string;
  readonly snapshotId?: string;
  readonly allowsMissingPhotos?: boolean;
}

const NO_KEY_ADVICE =
  'This backup holds no signing key. Copy the old signing.key into DATA_DIR if you have it: a new key does not recognise buyers who were erased while suspended.';

/** A backup of release 1.0.0 does not record its time, so its latest activity stands in. */
const getSnapshotTime = (store: ReadStore): number | undefined =>
  store.get<{ takenAt: number | null }>(
    `SELECT coalesce(snapshot_at, (SELECT max(created_at) FROM (
       SELECT created_at FROM users UNION ALL SELECT created_at FROM notifications))) AS takenAt
     FROM backup_origin`,
  )?.takenAt ?? undefined;

/** Makes the copy safe to trade on, and returns the time of its snapshot. */
function markRestored(context: WriteContext, backupName: string): number {
  const { store, clock } = context;
  const takenAt = getSnapshotTime(store) ?? clock.now();
  store.transaction(() => {
    skipNumbers(store, clock.now() - takenAt);
    setRestored(store, true);
    deleteSessionsAndCodes(store);
    store.run(
      'UPDATE backup_origin SET snapshot_at = NULL, restored_at = ?',
      clock.now(),
    );
    recordAdminAction(context, 'command_line', {
      action: 'market_restored',
      note: `${backupName}, ${bangkokStamp(takenAt)}`,
    });
  });
  return takenAt;
}

async function fetchBackup(
  { folder, snapshotId }: RestoreOptions,
  workDir: string,
): Promise<FetchedBackup> {
  rmSync(workDir, { recursive: true, force: true });
  makePrivateDir(workDir);
  return folder
    ? fetchFromFolder(folder, workDir)
    : fetchFromRepository(snapshotId, workDir);
}

/** Checks and migrates the fetched database, and copies its photos. Returns a description of them. */
function prepareBackup(
  backup: FetchedBackup,
  dataDir: string,
  options: RestoreOptions,
): string {
  checkIntegrity(databasePath(backup.databaseDir), backup.name);
  const store = openStore(backup.databaseDir);
  try {
    const uploadIds = listUploadIds(store);
    const missingCount = countMissingPhotos(uploadIds, backup.photosParentDir);
    if (missingCount > 0 && !options.allowsMissingPhotos) {
      throw new SetupError(
        `Nothing was restored: ${missingCount} of ${uploadIds.length} photos are missing from ${backup.name}. Add --allow-missing-photos to restore without them.`,
      );
    }
    const photoCount = copyPhotos(uploadIds, backup.photosParentDir, dataDir);
    const takenAt = markRestored({ store, clock: systemClock }, backup.name);
    // Only the main file is moved, and `close` does not report a checkpoint that fails.
    store.db.pragma('wal_checkpoint(TRUNCATE)');
    return `${backup.name} of ${bangkokStamp(takenAt)} (Bangkok). Photos: ${photoCount}.${describeMissingPhotos(missingCount)}`;
  } finally {
    store.db.close();
  }
}

/** The database moves last, so that a restore which fails leaves no market. */
function installBackup({ databaseDir }: FetchedBackup, dataDir: string): void {
  if (existsSync(signingKeyPath(databaseDir))) {
    renameSync(signingKeyPath(databaseDir), signingKeyPath(dataDir));
  }
  renameSync(databasePath(databaseDir), databasePath(dataDir));
}

/** Fills a DATA_DIR that has no database from a backup. It overwrites no market. */
export async function restoreMarket(
  { DATA_DIR, SIGNING_KEY }: Settings,
  options: RestoreOptions,
): Promise<string> {
  const workDir = join(DATA_DIR, 'restoring');
  const unlock = lockDataDir(DATA_DIR);
  try {
    if (
      existsSync(databasePath(DATA_DIR)) ||
      existsSync(getWalPath(DATA_DIR))
    ) {
      throw new SetupError(
        `${DATA_DIR} already holds a market. Move the folder aside, then restore.`,
      );
    }
    const backup = await fetchBackup(options, workDir);
    const description = prepareBackup(backup, DATA_DIR, options);
    installBackup(backup, DATA_DIR);
    const hasKey =
      SIGNING_KEY !== undefined || existsSync(signingKeyPath(DATA_DIR));
    return [
      `Restored ${DATA_DIR} from ${description}`,
      'Auctions that were live will be on hold until an admin resumes them.',
      ...(hasKey ? [] : [NO_KEY_ADVICE]),
    ].join('\n');
  } finally {
    rmSync(workDir, { recursive: true, force: true });
    unlock();
  }
}

/** Works beside the running market. It leaves no copy, whose backups would replace the market's. */
export async function simulateRestore(
  { DATA_DIR }: Settings,
  options: RestoreOptions,
): Promise<string> {
  const workDir = join(DATA_DIR, 'dry-run');
  try {
    const backup = await fetchBackup(options, workDir);
    const description = prepareBackup(
      backup,
      join(workDir, 'restored'),
      options,
    );
    return `Nothing was changed. A restore would use ${description}`;
  } finally {
    rmSync(workDir, { recursive: true, force: true });
  }
}
