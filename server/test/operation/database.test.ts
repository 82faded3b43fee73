import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, it } from 'vitest';
import { openStore } from '../../src/platform/database/openStore';
import { databasePath, MIGRATIONS_DIR } from '../../src/platform/paths';
import { scratchDir } from './scratchDir';

it('is durable, private and strict, also when opened again', () => {
  const dataDir = join(scratchDir(), 'data');
  openStore(dataDir).db.close();
  const { db } = openStore(dataDir);
  const pragmas = [
    'journal_mode',
    'synchronous',
    'secure_delete',
    'foreign_keys',
  ];
  const laxTables = db.prepare(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND NOT strict AND name NOT GLOB 'sqlite_*'",
  );

  expect(pragmas.map(name => db.pragma(name, { simple: true }))).toEqual([
    'wal',
    2,
    1,
    1,
  ]);
  expect(laxTables.all()).toEqual([]);
  expect(statSync(dataDir).mode & 0o077).toBe(0);
  db.close();
});

function firstRelease(dataDir: string) {
  return new Database(databasePath(dataDir))
    .exec(readFileSync(join(MIGRATIONS_DIR, '001_accounts.sql'), 'utf8'))
    .exec('PRAGMA user_version = 1; PRAGMA foreign_keys = OFF');
}

it('brings an older database up to date, keeping its rows', () => {
  const dataDir = scratchDir();
  firstRelease(dataDir)
    .exec(
      "INSERT INTO users (id, role, created_at) VALUES ('early', 'buyer', 0)",
    )
    .close();

  const store = openStore(dataDir);
  expect(store.all('SELECT id FROM users')).toEqual([{ id: 'early' }]);
  expect(store.all('SELECT * FROM auctions')).toEqual([]);
  store.db.close();
});

it('applies no migration if one of them fails', () => {
  const dataDir = scratchDir();
  const db = firstRelease(dataDir).exec('CREATE TABLE enquiries (clash)');

  expect(() => openStore(dataDir)).toThrow('enquiries already exists');
  expect(db.pragma('user_version', { simple: true })).toBe(1);
  expect(db.pragma('table_info(auctions)')).toEqual([]);
  db.close();
});

it('refuses a database from a newer release, untouched', () => {
  const dataDir = scratchDir();
  firstRelease(dataDir).exec('PRAGMA user_version = 999').close();
  const before = readFileSync(databasePath(dataDir));

  expect(() => openStore(dataDir)).toThrow('written by a newer release');
  expect(readFileSync(databasePath(dataDir)).equals(before)).toBe(true);
  expect(readdirSync(dataDir)).toEqual(['kwian.db']);
});
