import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { tryLockFile, type Unlock } from '../database/lock';

/** Holds a copy of the database while restic reads it. Its parent may be a tmpfs mount. */
export const getStagingDir = (dataDir: string): string =>
  join(dataDir, 'staging', 'snapshot');

export function removeStagingDir(dataDir: string): void {
  rmSync(getStagingDir(dataDir), { recursive: true, force: true });
}

/** A backup holds this lock from before it copies the database until it has read the last photo. */
export const tryLockSnapshot = (
  dataDir: string,
  timeoutMs: number,
): Unlock | undefined => tryLockFile(join(dataDir, 'snapshot.lock'), timeoutMs);

/** Runs `work` unless a snapshot is in progress, and lets none begin meanwhile. Never waits. */
export function runBetweenSnapshots<Result>(
  dataDir: string,
  work: () => Result,
): Result | undefined {
  const unlock = tryLockSnapshot(dataDir, 0);
  if (!unlock) return undefined;
  try {
    return work();
  } finally {
    unlock();
  }
}
