import type { PaperKind } from '@kwian/core/contract/members/profile';
import { uploadRefusals } from '@kwian/core/contract/refusals/uploads';
import { getUploadId } from '@kwian/core/contract/services/uploads';
import type { Actor } from '../../platform/actor';
import type { WriteContext } from '../../platform/context';
import { RELEASED_UPLOAD_TTL_MS } from './retention';

/** Who may read a photo, besides its uploader and the admins. */
type Readers = 'signed_in' | { userId?: string; cooperativeId?: string };

/**
 * Keeps photos from expiring until each attachment has been released. They must
 * be the actor's own uploads, or already in use by the actor's cooperative.
 */
export function attachPhotos(
  context: WriteContext,
  actor: Actor,
  urls: readonly string[],
  readers: Readers,
): void {
  const names = readers === 'signed_in' ? [readers] : Object.values(readers);
  context.store.transaction(() => {
    for (const id of urls.map(getUploadId)) {
      holdUpload(context, actor, id);
      for (const reader of names.filter(Boolean)) {
        context.store.run(
          'INSERT OR IGNORE INTO upload_readers (upload_id, reader) VALUES (?, ?)',
          id,
          reader,
        );
      }
    }
  });
}

function holdUpload(context: WriteContext, actor: Actor, id: string): void {
  const held = context.store.run(
    `UPDATE uploads SET attachments = attachments + 1
     WHERE id = ? AND (owner_id = ? OR (
       attachments > 0 AND (SELECT cooperative_id FROM users WHERE users.id = owner_id) = ?))`,
    id,
    actor.userId,
    actor.role === 'seller' ? actor.cooperativeId : null,
  );
  if (held === 0) throw uploadRefusals.photo_unavailable('photoUrls');
}

/** Attaches a buyer's own upload as an ID or document, and returns its fingerprint. */
export function attachPaper(
  context: WriteContext,
  buyerId: string,
  paper: { kind: PaperKind; url: string; field: string },
): string {
  const [held] = context.store.runReturning<{ fingerprint: string }>(
    `UPDATE uploads SET attachments = attachments + 1, paper = ?
     WHERE id = ? AND owner_id = ? RETURNING fingerprint`,
    paper.kind,
    getUploadId(paper.url),
    buyerId,
  );
  if (!held) throw uploadRefusals.photo_unavailable(paper.field);
  return held.fingerprint;
}

/** Undoes one attachment of each photo. One that nothing else holds then expires. */
export function releasePhotos(
  context: WriteContext,
  urls: readonly string[],
): void {
  for (const url of urls) {
    context.store.run(
      `UPDATE uploads SET attachments = attachments - 1, expires_at = ?
       WHERE id = ? AND attachments > 0`,
      context.clock.now() + RELEASED_UPLOAD_TTL_MS,
      getUploadId(url),
    );
  }
}
