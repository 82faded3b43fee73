import { commonRefusals } from '@kwian/core/contract/refusal';
import { rmSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { Market } from '../market';
import { photoPath, photosDir } from '../paths';

const REMOVALS_AT_ONCE = 200;

const pathOf = (market: Market, id: string): string =>
  photoPath(market.settings.DATA_DIR, id);

export async function writePhotoFile(
  market: Market,
  id: string,
  jpeg: Buffer,
): Promise<void> {
  await mkdir(photosDir(market.settings.DATA_DIR), {
    recursive: true,
    mode: 0o700,
  });
  await writeFile(pathOf(market, id), jpeg, { mode: 0o600, flush: true });
}

/** A photo can expire or be erased after its row was read. */
export const readPhotoFile = (market: Market, id: string): Promise<Buffer> =>
  readFile(pathOf(market, id)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? commonRefusals.not_found() : error;
  });

export const removePhotoFile = (market: Market, id: string): void =>
  rmSync(pathOf(market, id), { force: true });

/** A file leaves the list only if its removal succeeded, so any failure is tried again. */
export function removeStrayFiles(market: Market): void {
  market.store.transaction(() => {
    const strays = market.store.all<{ id: string }>(
      `DELETE FROM stray_files
       WHERE id IN (SELECT id FROM stray_files WHERE remove_at <= ? LIMIT ?)
       RETURNING id`,
      market.clock.now(),
      REMOVALS_AT_ONCE,
    );
    for (const { id } of strays) removePhotoFile(market, id);
  });
}
