import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from 'better-sqlite3';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../settings';

const migrations = (): { file: string; version: number }[] =>
  readdirSync(MIGRATIONS_DIR)
    .filter(file => file.endsWith('.sql'))
    .sort()
    .map(file => ({ file, version: Number.parseInt(file, 10) }));

const latestVersion = (): number =>
  Math.max(...migrations().map(({ version }) => version));

const versionOf = (db: Database): number =>
  db.pragma('user_version', { simple: true }) as number;

export function refuseNewerDatabase(db: Database): void {
  const known = latestVersion();
  if (versionOf(db) <= known) return;
  throw new SetupError(
    `${db.name} was written by a newer release (schema ${versionOf(db)}; this one knows ${known}). Run that release, or restore an older backup.`,
  );
}

export const isMigrated = (db: Database): boolean =>
  versionOf(db) >= latestVersion();

/** Applies the missing migrations, all or none. */
export function migrate(db: Database): void {
  if (isMigrated(db)) return;
  db.transaction(() => {
    const current = versionOf(db);
    for (const { file, version } of migrations()) {
      if (version <= current) continue;
      db.exec(readFileSync(join(MIGRATIONS_DIR, file), 'utf8'));
      db.pragma(`user_version = ${version}`);
    }
  }).immediate();
}
