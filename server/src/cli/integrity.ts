import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import type { ReadStore } from '../platform/database/store';
import { photoPath } from '../platform/paths';
import { SetupError } from '../platform/settings';

// The check looks each row up in every index, which is slow with the default 16 MB.
const CHECK_CACHE_KIB = 256_000;

/** Runs SQLite's integrity check on the file at `path`, which the error calls `label`. */
export function checkIntegrity(path: string, label = path): void {
  const db = new Database(path, { fileMustExist: true });
  let verdict: unknown;
  try {
    db.pragma(`cache_size = -${CHECK_CACHE_KIB}`);
    // SQLite takes a file that was truncated to nothing for a sound, empty database.
    const isEmpty = db.pragma('user_version', { simple: true }) === 0;
    verdict = isEmpty
      ? 'it is empty'
      : db.pragma('integrity_check(1)', { simple: true });
  } catch (error) {
    verdict = error;
  } finally {
    db.close();
  }
  if (verdict !== 'ok')
    throw new SetupError(`${label} is damaged: ${String(verdict)}`);
}

export const listUploadIds = (store: ReadStore): string[] =>
  store.all<{ id: string }>('SELECT id FROM uploads').map(row => row.id);

export const countMissingPhotos = (
  uploadIds: readonly string[],
  dataDir: string,
): number => uploadIds.filter(id => !existsSync(photoPath(dataDir, id))).length;

export const describeMissingPhotos = (missingCount: number): string =>
  missingCount > 0 ? ` Warning: photos without a file: ${missingCount}.` : '';
