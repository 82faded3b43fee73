import { existsSync, renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { SetupError } from '../../platform/settings';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { describeMissingPhotos } from '../integrity';
import type { CliContext } from '../openMarket';
import { copyPhotos, takeSnapshot, withSnapshotLock } from './snapshot';

/** The folder is not encrypted, so it gets no signing key. It gets its name once it is complete. */
export async function backUpToFolder(
  context: CliContext,
  folder: string,
): Promise<string> {
  if (existsSync(folder))
    throw new SetupError(`${folder} already exists. Name a new folder.`);
  const { DATA_DIR } = context.settings;
  const unfinishedDir = `${resolve(folder)}.unfinished`;
  return withSnapshotLock(DATA_DIR, async () => {
    rmSync(unfinishedDir, { recursive: true, force: true });
    try {
      const { uploadIds } = await takeSnapshot(context, unfinishedDir);
      const photoCount = copyPhotos(uploadIds, DATA_DIR, unfinishedDir);
      renameSync(unfinishedDir, folder);
      recordAdminAction(context, 'command_line', {
        action: 'backup_made',
        note: resolve(folder),
      });
      return `Copied the market to ${folder}. Photos: ${photoCount}.${describeMissingPhotos(uploadIds.length - photoCount)}`;
    } finally {
      rmSync(unfinishedDir, { recursive: true, force: true });
    }
  });
}
