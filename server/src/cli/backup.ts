import { copyFileSync, existsSync, renameSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import { lockDataDir } from '../platform/database/lock';
import { refuseNewerDatabase } from '../platform/database/migrate';
import { makePrivateDir } from '../platform/database/openStore';
import { databasePath, photoPath, photosDir } from '../platform/paths';
import { SetupError } from '../platform/settings';

// SQLite starts a stepwise copy over at every commit, so it would never end under load.
const ALL_PAGES_AT_ONCE = 2 ** 31 - 1;
const ATTEMPTS = 3;

export interface PhotoCount {
  readonly copied: number;
  readonly missing: number;
}

/** Copies the photos that `db` knows of. A stored photo never changes. */
function copyPhotos(
  db: Database.Database,
  from: string,
  to: string,
): PhotoCount {
  const ids = db.prepare<[], string>('SELECT id FROM uploads').pluck().all();
  makePrivateDir(photosDir(to));
  let missing = 0;
  for (const id of ids) {
    try {
      copyFileSync(photoPath(from, id), photoPath(to, id));
    } catch (error) {
      if (existsSync(photoPath(from, id))) throw error;
      missing += 1;
    }
  }
  return { copied: ids.length - missing, missing };
}

async function snapshot(
  db: Database.Database,
  dataDir: string,
  folder: string,
): Promise<PhotoCount> {
  rmSync(folder, { recursive: true, force: true });
  makePrivateDir(folder);
  await db.backup(databasePath(folder), { progress: () => ALL_PAGES_AT_ONCE });
  const copy = new Database(databasePath(folder));
  try {
    // One self-contained file, which can be read from read-only media.
    copy.pragma('journal_mode = DELETE');
    // Restored, these would let in whoever has been signed out since.
    copy.exec('DELETE FROM sessions; DELETE FROM reset_codes');
    return copyPhotos(copy, dataDir, folder);
  } finally {
    copy.close();
  }
}

/** Copies the market as of one instant into a new folder, while the server keeps running. */
export async function backUp(
  db: Database.Database,
  dataDir: string,
  folder: string,
): Promise<PhotoCount> {
  if (existsSync(folder)) {
    throw new SetupError(`${folder} already exists. Name a new folder.`);
  }
  const unfinished = `${folder}.unfinished`;
  let photos = await snapshot(db, dataDir, unfinished);
  // A photo that was erased during the copy is absent from the next snapshot too.
  for (let attempt = 1; photos.missing > 0 && attempt < ATTEMPTS; attempt++) {
    photos = await snapshot(db, dataDir, unfinished);
  }
  renameSync(unfinished, folder);
  return photos;
}

function refuseDamaged(db: Database.Database): void {
  let verdict: unknown;
  try {
    verdict = db.pragma('integrity_check', { simple: true });
  } catch (error) {
    verdict = error;
  }
  if (verdict === 'ok') return;
  throw new SetupError(`${db.name} is damaged: ${String(verdict)}`);
}

/** Fills a data folder that has no database from a backup. It overwrites no market. */
export async function restore(
  folder: string,
  dataDir: string,
): Promise<PhotoCount> {
  if (!existsSync(databasePath(folder))) {
    throw new SetupError(`${folder} holds no Kwian backup.`);
  }
  const target = databasePath(dataDir);
  const unlock = lockDataDir(dataDir);
  const saved = new Database(databasePath(folder), { readonly: true });
  try {
    if (existsSync(target) || existsSync(`${target}-wal`)) {
      throw new SetupError(
        `${dataDir} already holds a market. Move the folder aside, then restore.`,
      );
    }
    refuseDamaged(saved);
    refuseNewerDatabase(saved);
    const photos = copyPhotos(saved, folder, dataDir);
    await saved.backup(`${target}.unfinished`);
    renameSync(`${target}.unfinished`, target);
    return photos;
  } finally {
    saved.close();
    unlock();
  }
}
