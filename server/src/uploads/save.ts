import { commonRefusals } from '@kwian/core/contract/refusal';
import { HOUR_MS } from '@kwian/core/limits';
import { createHash } from 'node:crypto';
import type { Actor } from '../actor';
import type { Market } from '../market';
import { newId } from '../store/ids';
import { removePhotoFile, writePhotoFile } from './files';
import { reencode } from './reencode';
import { deleteExcessUploads, NEW_UPLOAD_TTL_MS } from './retention';
import { urlOfUpload } from './urls';

/** Stores a photo and returns its path on this server. */
export async function saveUpload(
  market: Market,
  actor: Actor,
  file: Buffer,
): Promise<string> {
  const { store, clock } = market;
  const jpeg = await reencode(file);
  const id = newId();

  store.run(
    'INSERT INTO stray_files (id, remove_at) VALUES (?, ?)',
    id,
    clock.now() + HOUR_MS,
  );
  await writePhotoFile(market, id, jpeg);
  // Its owner may have been erased while it waited its turn.
  if (!market.tokens.actorOf(actor.sessionId)) {
    removePhotoFile(market, id);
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
    deleteExcessUploads(market, actor.userId);
  });
  return urlOfUpload(id);
}
