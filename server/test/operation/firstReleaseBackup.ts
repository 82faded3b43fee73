import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { databasePath, photosDir } from '../../src/platform/paths';
import { scratchDir } from './scratchDir';

const FIXTURE_DIR = join(import.meta.dirname, '../upgrade/release-1.0.0');

/** Returns a folder with a database and photos that release 1.0.0 wrote. */
export function copyFirstReleaseBackup(): string {
  const folder = scratchDir();
  writeFileSync(
    databasePath(folder),
    gunzipSync(readFileSync(`${databasePath(FIXTURE_DIR)}.gz`)),
  );
  cpSync(photosDir(FIXTURE_DIR), photosDir(folder), { recursive: true });
  return folder;
}
