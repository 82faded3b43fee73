import { createHash } from 'node:crypto';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { uploadRefusals } from '@kwian/core/contract/refusals/uploads';
import {
  getUploadUrl,
  MAX_UNATTACHED_UPLOADS,
  UNATTACHED_UPLOAD_TTL_MS,
} from '@kwian/core/contract/services/uploads';
import { HOUR_MS } from '@kwian/core/limits';
import pLimit from 'p-limit';
import type { Actor } from '../../platform/actor';
import type {
  QueryContext,
  ServerContext,
  WriteContext,
} from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { removePhotoFile, writePhotoFile } from './files';
import { reencode } from './reencode';

interface SaveOptions {
  id?: string;
  /** Runs in the transaction that inserts the upload. */
  onInsert?: (id: string) => void;
}

/** Two requests with one id must not both find it free. */
const storeQueue = pLimit(1);

/** Extends the life of the actor's upload `id`. False if they have none. */
const renewUpload = (
  { store, clock }: WriteContext,
  actor: Actor,
  id: string,
): boolean =>
  store.run(
    'UPDATE uploads SET expires_at = ? WHERE id = ? AND owner_id = ?',
    clock.now() + UNATTACHED_UPLOAD_TTL_MS,
    id,
    actor.userId,
  ) > 0;

function checkIdIsFree({ store }: QueryContext, id: string): void {
  const existing = store.get(
    'SELECT 1 FROM uploads WHERE id = ? UNION ALL SELECT 1 FROM retired_upload_ids WHERE id = ?',
    id,
    id,
  );
  if (existing) throw uploadRefusals.upload_id_taken();
}

/** Bounds an account's disk use. Any of its unattached uploads may belong to a draft, so none makes way. */
function checkQuota({ store }: QueryContext, actor: Actor): void {
  const lastAllowed = store.get(
    'SELECT 1 FROM uploads WHERE owner_id = ? AND attachments = 0 LIMIT 1 OFFSET ?',
    actor.userId,
    MAX_UNATTACHED_UPLOADS - 1,
  );
  if (lastAllowed) throw uploadRefusals.too_many_uploads();
}

async function storeUpload(
  context: ServerContext,
  actor: Actor,
  jpeg: Buffer,
  { id = newId(), onInsert }: SaveOptions,
): Promise<string> {
  const { store, clock } = context;
  if (renewUpload(context, actor, id)) return id;
  checkIdIsFree(context, id);
  checkQuota(context, actor);

  // The file of an expired upload with this id may be awaiting its removal.
  store.run(
    'INSERT OR REPLACE INTO stray_files (id, remove_at) VALUES (?, ?)',
    id,
    clock.now() + HOUR_MS,
  );
  await writePhotoFile(context, id, jpeg);
  // Its owner may have been erased while it was queued.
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
      clock.now() + UNATTACHED_UPLOAD_TTL_MS,
    );
    onInsert?.(id);
  });
  return id;
}

/** Stores a photo unless the actor already has one with `options.id`, and returns its path on this server. */
export async function saveUpload(
  context: ServerContext,
  actor: Actor,
  file: Buffer,
  options: SaveOptions = {},
): Promise<string> {
  const jpeg = await reencode(file);
  const id = await storeQueue(() => storeUpload(context, actor, jpeg, options));
  return getUploadUrl(id);
}
