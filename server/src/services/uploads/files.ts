import { existsSync, rmSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { runBetweenSnapshots } from '../../platform/backup/staging';
import type { CommandContext } from '../../platform/context';
import { photoPath, photosDir } from '../../platform/paths';
import { thumbnailCache } from './thumbnails';

const REMOVALS_AT_ONCE = 200;

const getPhotoPath = (context: CommandContext, id: string): string =>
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
  await writeFile(getPhotoPath(context, id), jpeg, {
    mode: 0o600,
    flush: true,
  });
  thumbnailCache.delete(getPhotoPath(context, id));
}

/** A photo can expire or be erased after its row was read. */
export async function readPhotoFile(
  context: CommandContext,
  id: string,
  size: 'full' | 'thumbnail',
): Promise<Buffer> {
  const path = getPhotoPath(context, id);
  try {
    return await (size === 'full'
      ? readFile(path)
      : thumbnailCache.forceFetch(path));
  } catch (error) {
    throw existsSync(path) ? error : commonRefusals.not_found();
  }
}

export function removePhotoFile(context: CommandContext, id: string): void {
  rmSync(getPhotoPath(context, id), { force: true });
  thumbnailCache.delete(getPhotoPath(context, id));
}

/** Requires the snapshot lock. A file leaves the list only if its removal succeeded. */
export function removeDueFiles(context: CommandContext): void {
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

/** Does nothing during a snapshot, whose copy of the database may still name the files. */
export function removeStrayFiles(context: CommandContext): void {
  runBetweenSnapshots(context.settings.DATA_DIR, () => removeDueFiles(context));
}
