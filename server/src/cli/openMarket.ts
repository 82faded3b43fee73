import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { systemClock } from '../platform/clock';
import type { WriteContext } from '../platform/context';
import { tryLockFile } from '../platform/database/lock';
import { isMigrated } from '../platform/database/migrate';
import { openStore } from '../platform/database/openStore';
import { databasePath, lockPath } from '../platform/paths';
import { recordExternalChanges } from '../platform/realtime/externalChanges';
import { SetupError, type Settings } from '../platform/settings';

// A busy server leaves few gaps between its writes, and a command can afford to wait.
export const LOCK_TIMEOUT_MS = 60_000;

export interface CliContext extends WriteContext {
  readonly settings: Settings;
}

/** Only the server makes a market, and no command migrates one under a running server. */
function checkMarket(dataDir: string): void {
  const noMarket = new SetupError(
    `There is no market in ${dataDir}. Check DATA_DIR, or start the server once to make one.`,
  );
  if (!existsSync(databasePath(dataDir))) throw noMarket;
  const db = new Database(databasePath(dataDir));
  try {
    if (db.pragma('user_version', { simple: true }) === 0) throw noMarket;
    if (isMigrated(db)) return;
  } finally {
    db.close();
  }
  const unlock = tryLockFile(lockPath(dataDir), 0);
  if (!unlock) {
    throw new SetupError(
      `An older release is running on ${dataDir}. Restart the server first.`,
    );
  }
  unlock();
}

/** Runs `work` on the market in DATA_DIR. A running server tells open apps what it changes. */
export async function withMarket<Result>(
  settings: Settings,
  work: (context: CliContext) => Result | Promise<Result>,
): Promise<Result> {
  checkMarket(settings.DATA_DIR);
  const store = openStore(settings.DATA_DIR, LOCK_TIMEOUT_MS);
  try {
    recordExternalChanges(store);
    return await work({ store, clock: systemClock, settings });
  } finally {
    store.db.close();
  }
}
