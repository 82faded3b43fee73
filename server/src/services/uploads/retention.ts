import { DAY_MS } from '@kwian/core/limits';
import type { CommandContext, WriteContext } from '../../platform/context';
import { removeStrayFiles } from './files';

/** A draft on the phone stores only the URLs of its photos, so this is their lifetime. */
export const NEW_UPLOAD_TTL_MS = 30 * DAY_MS;
export const RELEASED_UPLOAD_TTL_MS = DAY_MS;
export const MAX_UNATTACHED_PER_OWNER = 50;

/** Bounds an account's disk use by deleting the unattached uploads that expire first. */
export function deleteExcessUploads(
  { store }: WriteContext,
  ownerId: string,
): void {
  store.run(
    `DELETE FROM uploads WHERE id IN (
       SELECT id FROM uploads WHERE owner_id = ? AND attachments = 0
       ORDER BY expires_at DESC, rowid DESC LIMIT -1 OFFSET ?)`,
    ownerId,
    MAX_UNATTACHED_PER_OWNER,
  );
}

export function deleteExpiredUploads(context: CommandContext): void {
  context.store.run(
    'DELETE FROM uploads WHERE attachments = 0 AND expires_at <= ?',
    context.clock.now(),
  );
  removeStrayFiles(context);
}
