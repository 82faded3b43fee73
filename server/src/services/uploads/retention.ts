import { DAY_MS } from '@kwian/core/limits';
import type { Actor } from '../../platform/actor';
import type { CommandContext, WriteContext } from '../../platform/context';
import { removeStrayFiles } from './files';

export const RELEASED_UPLOAD_TTL_MS = DAY_MS;

/** A released photo is kept for its day, as a colleague's draft may still name it. */
export function discardUpload(
  { store }: WriteContext,
  actor: Actor,
  id: string,
): void {
  store.run(
    `DELETE FROM uploads
     WHERE id = ? AND owner_id = ? AND attachments = 0 AND paper IS NULL
       AND NOT EXISTS (SELECT 1 FROM upload_readers WHERE upload_id = uploads.id)`,
    id,
    actor.userId,
  );
}

export function deleteExpiredUploads(context: CommandContext): void {
  context.store.run(
    'DELETE FROM uploads WHERE attachments = 0 AND expires_at <= ?',
    context.clock.now(),
  );
  removeStrayFiles(context);
}
