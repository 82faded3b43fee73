import {
  closeSync,
  copyFileSync,
  existsSync,
  fdatasyncSync,
  fstatSync,
  ftruncateSync,
  openSync,
  rmSync,
} from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { tryLockSnapshot } from '../../platform/backup/staging';
import { makePrivateDir } from '../../platform/database/openStore';
import { Store } from '../../platform/database/store';
import { databasePath, photoPath, photosDir } from '../../platform/paths';
import { SetupError } from '../../platform/settings';
import { listUploadIds } from '../integrity';
import { LOCK_TIMEOUT_MS, type CliContext } from '../openMarket';

const PAGES_PER_STEP = 1024;
const TRUNCATE_STEP_BYTES = 4_000_000;
const TRUNCATE_PAUSE_MS = 10;

interface Snapshot {
  /** The copy holds every commit made before this time. */
  readonly takenAt: number;
  readonly uploadIds: readonly string[];
}

/** While `work` runs, the server neither removes a photo's file nor rewrites the database. */
export async function withSnapshotLock<Result>(
  dataDir: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const unlock = tryLockSnapshot(dataDir, LOCK_TIMEOUT_MS);
  if (!unlock)
    throw new SetupError(
      `Another backup or a rewrite of ${dataDir} is in progress.`,
    );
  try {
    return await work();
  } finally {
    unlock();
  }
}

/** Syncs after each step, because a bid's own sync waits behind whatever is queued for the disk. */
async function copyInSteps(
  sourcePath: string,
  targetPath: string,
  signal?: AbortSignal,
): Promise<void> {
  const source = new Database(sourcePath, { readonly: true });
  const targetFile = openSync(targetPath, 'wx', 0o600);
  try {
    // Without one read transaction around all steps, SQLite starts over at every commit.
    source.exec('BEGIN; SELECT 1 FROM users LIMIT 1');
    await source.backup(targetPath, {
      progress() {
        signal?.throwIfAborted();
        fdatasyncSync(targetFile);
        return PAGES_PER_STEP;
      },
    });
  } finally {
    closeSync(targetFile);
    source.close();
  }
}

/** Restored, sessions and one-time codes would let in whoever has been signed out since. */
export function deleteSessionsAndCodes(store: Store): void {
  store.db.exec(
    'DELETE FROM sessions; DELETE FROM reset_codes; DELETE FROM email_confirmations',
  );
}

/** Copies the database as of one instant into `folder`, while the server keeps running. */
export async function takeSnapshot(
  { settings, clock }: CliContext,
  folder: string,
  signal?: AbortSignal,
): Promise<Snapshot> {
  const takenAt = clock.now();
  makePrivateDir(folder);
  await copyInSteps(
    databasePath(settings.DATA_DIR),
    databasePath(folder),
    signal,
  );
  const copy = new Store(new Database(databasePath(folder)));
  try {
    // One self-contained file, which can be read from read-only media.
    copy.db.pragma('journal_mode = DELETE');
    copy.db.pragma('secure_delete = ON');
    copy.transaction(() => {
      deleteSessionsAndCodes(copy);
      copy.run('UPDATE backup_origin SET snapshot_at = ?', takenAt);
    });
    return { takenAt, uploadIds: listUploadIds(copy) };
  } finally {
    copy.db.close();
  }
}

/** Shrinks the copy in steps first: freeing a large file at once also delays a bid's sync. */
export async function removeSnapshot(folder: string): Promise<void> {
  if (existsSync(databasePath(folder))) {
    const file = openSync(databasePath(folder), 'r+');
    try {
      for (
        let { size } = fstatSync(file);
        size > 0;
        size -= TRUNCATE_STEP_BYTES
      ) {
        ftruncateSync(file, size);
        fdatasyncSync(file);
        await sleep(TRUNCATE_PAUSE_MS);
      }
    } finally {
      closeSync(file);
    }
  }
  rmSync(folder, { recursive: true, force: true });
}

/** Copies each photo that has a file, and returns how many did. A stored photo never changes. */
export function copyPhotos(
  uploadIds: readonly string[],
  fromDir: string,
  toDir: string,
): number {
  makePrivateDir(photosDir(toDir));
  const presentIds = uploadIds.filter(id => existsSync(photoPath(fromDir, id)));
  for (const id of presentIds)
    copyFileSync(photoPath(fromDir, id), photoPath(toDir, id));
  return presentIds.length;
}
