import { mkdirSync } from 'node:fs';
import Database from 'better-sqlite3';
import { databasePath } from '../paths';
import { migrate, refuseNewerDatabase } from './migrate';
import { Store } from './store';

/** The folder holds identity documents, so only its owner may enter. */
export function makePrivateDir(path: string): void {
  mkdirSync(path, { recursive: true, mode: 0o700 });
}

/**
 * Opens the database in `dataDir`, making or migrating it as needed. Waiting for another
 * process's lock stops this one altogether, so the wait is short by default.
 */
export function openStore(dataDir: string, lockWaitMs = 1000): Store {
  makePrivateDir(dataDir);
  const db = new Database(databasePath(dataDir));
  try {
    refuseNewerDatabase(db);
    // Each bid rewrites a page or two, so a new database takes half the usual size.
    db.pragma('page_size = 2048');
    db.pragma('journal_mode = WAL');
    // WAL lowers this to NORMAL, which can lose acknowledged bids in a power cut.
    db.pragma('synchronous = FULL');
    db.pragma('secure_delete = ON');
    // Bids rewrite the same few pages, so a longer log means copying each far less often.
    db.pragma('wal_autocheckpoint = 8000');
    // Savepoints keep their undo pages in a temporary journal.
    db.pragma('temp_store = MEMORY');
    migrate(db);
    db.pragma(`busy_timeout = ${lockWaitMs}`);
  } catch (error) {
    db.close();
    throw error;
  }
  return new Store(db);
}
