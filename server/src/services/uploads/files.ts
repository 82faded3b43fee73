import { rmSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { CommandContext } from '../../platform/context';
import { photoPath, photosDir } from '../../platform/paths';

const REMOVALS_AT_ONCE = 200;

const pathOf = (context: CommandContext, id: string): string =>
  photoPath(context.settings.DATA_DIR, id);

export async function writePhotoFile(
  context: CommandContext,
  id: string,
  jpeg: Buffer,
): Promise<void> {
  await mkdir(photosDir(context.settings.DATA_DIR), {
    recursive: true,
    mode: 0o700,
  });
  await writeFile(pathOf(context, id), jpeg, { mode: 0o600, flush: true });
}

/** A photo can expire or be erased after its row was read. */
export const readPhotoFile = (
  context: CommandContext,
  id: string,
): Promise<Buffer> =>
  readFile(pathOf(context, id)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? commonRefusals.not_found() : error;
  });

export const removePhotoFile = (context: CommandContext, id: string): void =>
  rmSync(pathOf(context, id), { force: true });

/** A file leaves the list only if its removal succeeded, so any failure is tried again. */
export function removeStrayFiles(context: CommandContext): void {
  context.store.transaction(() => {
    const strays = context.store.runReturning<{ id: string }>(
      `DELETE FROM stray_files
       WHERE id IN (SELECT id FROM stray_files WHERE remove_at <= ? LIMIT ?)
       RETURNING id`,
      context.clock.now(),
      REMOVALS_AT_ONCE,
    );
    for (const { id } of strays) removePhotoFile(context, id);
  });
}
