import { constants, getPriority, setPriority } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@kwian/core/limits';
import { stopSignal } from '../../platform/system/lifecycle';
import { createLog } from '../../platform/system/log';
import type { CliContext } from '../openMarket';
import { BackupSender } from './backupSender';
import { WrongMarketError } from './lineage';
import { ResticRepository } from './restic';

const SNAPSHOT_INTERVAL_MS = 30 * SECOND_MS;
/** However slow a snapshot is, the server gets this long to sweep erased data before the next. */
const MIN_PAUSE_MS = 3 * SECOND_MS;

/** Bids get the processor first. restic inherits the priority. */
function lowerPriority(): void {
  setPriority(
    Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
  );
}

export async function backUpOnce(context: CliContext): Promise<string> {
  const sender = new BackupSender(
    context,
    new ResticRepository(),
    createLog('silent'),
  );
  lowerPriority();
  await sender.sendChanges();
  await sender.pruneIfDue();
  return 'Sent a snapshot.';
}

/** Runs until SIGTERM or SIGINT. A failed snapshot is logged and tried again. */
export async function backUpContinuously(context: CliContext): Promise<string> {
  const log = createLog(context.settings.LOG_LEVEL);
  const controller = new AbortController();
  const repository = new ResticRepository(controller.signal);
  const sender = new BackupSender(context, repository, log, controller.signal);
  const stopped = stopSignal().then(() => controller.abort());
  lowerPriority();

  do {
    const startedAtMs = performance.now();
    try {
      await sender.sendChanges();
      await sender.pruneIfDue();
    } catch (error) {
      if (error instanceof WrongMarketError) throw error;
      if (!controller.signal.aborted)
        log.error({ err: error }, 'backup failed');
    }
    const remainingMs = startedAtMs + SNAPSHOT_INTERVAL_MS - performance.now();
    await Promise.race([stopped, sleep(Math.max(remainingMs, MIN_PAUSE_MS))]);
  } while (!controller.signal.aborted);
  return 'Stopped backing up.';
}
