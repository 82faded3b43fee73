import { createHash } from 'node:crypto';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { HOUR_MS } from '@kwian/core/limits';
import type { Actor } from '../../platform/actor';
import type { ServerContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { removePhotoFile, writePhotoFile } from './files';
import { reencode } from './reencode';
import { deleteExcessUploads, NEW_UPLOAD_TTL_MS } from './retention';
import { urlOfUpload } from './urls';

/** Stores a photo and returns its path on this server. */
export async function saveUpload(
  context: ServerContext,
  actor: Actor,
  file: Buffer,
): Promise<string> {
  const { store, clock } = context;
  const jpeg = await reencode(file);
  const id = newId();

  store.run(
    'INSERT INTO stray_files (id, remove_at) VALUES (?, ?)',
    id,
    clock.now() + HOUR_MS,
  );
  await writePhotoFile(context, id, jpeg);
  // Its owner may have been erased while it waited its turn.
  if (!context.tokens.actorOf(actor.sessionId)) {
    removePhotoFile(context, id);
    throw commonRefusals.unauthorized();
  }
  store.transaction(() => {
    store.run('DELETE FROM stray_files WHERE id = ?', id);
    store.run(
      'INSERT INTO uploads (id, owner_id, fingerprint, expires_at) VALUES (?, ?, ?, ?)',
      id,
      actor.userId,
      createHash('sha256').update(jpeg).digest('hex'),
      clock.now() + NEW_UPLOAD_TTL_MS,
    );
    deleteExcessUploads(context, actor.userId);
  });
  return urlOfUpload(id);
}
