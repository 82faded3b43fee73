import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { systemClock } from '../platform/clock';
import type { WriteContext } from '../platform/context';
import { isMigrated } from '../platform/database/migrate';
import { openStore } from '../platform/database/openStore';
import { databasePath } from '../platform/paths';
import { recordExternalChanges } from '../platform/realtime/externalChanges';
import { SetupError, type Settings } from '../platform/settings';

// A busy server leaves few gaps between its writes, and a command can afford to wait.
export const LOCK_TIMEOUT_MS = 60_000;

export interface CliContext extends WriteContext {
  readonly settings: Settings;
}

/** Only the server makes or migrates a market: a backup that migrated first could not undo an upgrade. */
function checkMarket(dataDir: string): void {
  const noMarket = new SetupError(
    `There is no market in ${dataDir}. Check DATA_DIR, or start the server once to make one.`,
  );
  if (!existsSync(databasePath(dataDir))) throw noMarket;
  const db = new Database(databasePath(dataDir));
  try {
    if (db.pragma('user_version', { simple: true }) === 0) throw noMarket;
    if (!isMigrated(db)) {
      throw new SetupError(
        `The market in ${dataDir} is from an older release, and the server migrates it when it next starts. To back it up first, stop the server and copy the folder.`,
      );
    }
  } finally {
    db.close();
  }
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
