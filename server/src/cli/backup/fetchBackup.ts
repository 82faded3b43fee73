import { chmodSync, cpSync, existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import {
  databasePath,
  getWalPath,
  photosDir,
  signingKeyPath,
} from '../../platform/paths';
import { SetupError } from '../../platform/settings';
import { findLatestSnapshot } from './lineage';
import { ResticRepository } from './restic';

/** Both folders are laid out like a DATA_DIR. */
export interface FetchedBackup {
  /** What messages and the audit log call it. */
  readonly name: string;
  /** Holds a private copy of the database, and the signing key if the backup has one. */
  readonly databaseDir: string;
  readonly photosParentDir: string;
}

export function fetchFromFolder(
  folder: string,
  workDir: string,
): FetchedBackup {
  if (!existsSync(databasePath(folder)))
    throw new SetupError(`${folder} holds no Kwian backup.`);
  // A copy of a DATA_DIR also has a signing key, and its latest commits in the write-ahead log.
  for (const getPath of [databasePath, getWalPath, signingKeyPath]) {
    if (!existsSync(getPath(folder))) continue;
    cpSync(getPath(folder), getPath(workDir), { dereference: true });
    chmodSync(getPath(workDir), 0o600);
  }
  return { name: folder, databaseDir: workDir, photosParentDir: folder };
}

/** Downloads the latest snapshot, or the one whose id starts with `idPrefix`. */
export async function fetchFromRepository(
  idPrefix: string | undefined,
  workDir: string,
): Promise<FetchedBackup> {
  const repository = new ResticRepository();
  const snapshots = await repository.listSnapshots();
  const matches = snapshots.filter(({ id }) => id.startsWith(idPrefix ?? ''));
  if (idPrefix !== undefined && matches.length !== 1) {
    throw new SetupError(
      `${matches.length} snapshots have an id that starts with "${idPrefix}". "restic snapshots" lists them.`,
    );
  }
  const snapshot = findLatestSnapshot(matches);
  if (!snapshot)
    throw new SetupError('RESTIC_REPOSITORY holds no Kwian backup.');

  const name = `snapshot ${snapshot.id.slice(0, 8)}`;
  const downloadDir = join(workDir, 'download');
  await repository.restoreSnapshot(snapshot.id, downloadDir);
  const dirs = snapshot.paths.map(path => join(downloadDir, path));
  const databaseDir = dirs.find(dir => existsSync(databasePath(dir)));
  if (!databaseDir)
    throw new SetupError(`${name} is damaged: it has no database.`);
  const downloadedPhotosDir = dirs.find(
    dir => dir !== databaseDir && existsSync(dir),
  );
  if (downloadedPhotosDir) renameSync(downloadedPhotosDir, photosDir(workDir));
  return { name, databaseDir, photosParentDir: workDir };
}
