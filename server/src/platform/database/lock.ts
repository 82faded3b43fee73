import Database from 'better-sqlite3';
import { lockPath } from '../paths';
import { SetupError } from '../settings';
import { makePrivateDir } from './openStore';

/**
 * Claims `dataDir` for this process and returns the way to release it. The lock is
 * SQLite's file lock, which the kernel drops however the process dies.
 */
export function lockDataDir(dataDir: string): () => void {
  makePrivateDir(dataDir);
  const lock = new Database(lockPath(dataDir), { timeout: 500 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY'
      ? new SetupError(`A Kwian server is already running on ${dataDir}.`)
      : error;
  }
  return () => void lock.close();
}
