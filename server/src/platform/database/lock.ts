import Database from 'better-sqlite3';
import { lockPath } from '../paths';
import { SetupError } from '../settings';
import { makePrivateDir } from './openStore';

const SERVER_LOCK_TIMEOUT_MS = 500;

export type Unlock = () => void;

/**
 * Takes SQLite's lock on the file at `path`, which the kernel drops however the process dies.
 * Returns undefined if it is still held elsewhere after `timeoutMs`.
 */
export function tryLockFile(
  path: string,
  timeoutMs: number,
): Unlock | undefined {
  const lock = new Database(path, { timeout: timeoutMs });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY')
      return undefined;
    throw error;
  }
  return () => void lock.close();
}

/** Claims `dataDir` for this process. */
export function lockDataDir(dataDir: string): Unlock {
  makePrivateDir(dataDir);
  const unlock = tryLockFile(lockPath(dataDir), SERVER_LOCK_TIMEOUT_MS);
  if (unlock) return unlock;
  throw new SetupError(`A Kwian server is already running on ${dataDir}.`);
}
