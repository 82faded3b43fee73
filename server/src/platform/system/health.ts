import { statfs } from 'node:fs/promises';
import type { CommandContext } from '../context';
import type { Store } from '../database/store';

const MIN_FREE_BYTES = 1_000_000;
/** More than a bid writes, so that the probe cannot succeed where a bid would fail. */
const PROBE_BYTES = 64_000;

export async function getFreeDiskBytes(dataDir: string): Promise<number> {
  const { bavail, bsize } = await statfs(dataDir);
  return bavail * bsize;
}

/** Probes only after a failed write: an idle market that writes nothing needs no new backup. */
function isDatabaseWritable(store: Store): boolean {
  if (!store.hasFailedWrite) return true;
  try {
    store.transaction(() => {
      store.run('INSERT INTO write_probes VALUES (zeroblob(?))', PROBE_BYTES);
      store.run('DELETE FROM write_probes');
    });
  } catch {
    return false;
  }
  store.hasFailedWrite = false;
  return true;
}

export async function canSaveData({
  store,
  settings,
}: CommandContext): Promise<boolean> {
  const freeBytes = await getFreeDiskBytes(settings.DATA_DIR);
  return freeBytes >= MIN_FREE_BYTES && isDatabaseWritable(store);
}
