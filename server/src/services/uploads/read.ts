import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { PaperKind } from '@kwian/core/contract/members/profile';
import type { Actor } from '../../platform/actor';
import type { CommandContext, QueryContext } from '../../platform/context';
import { recordAdminAction } from '../auditLog/auditLog';
import { readPhotoFile } from './files';

interface UploadRow {
  id: string;
  owner_id: string;
  paper: PaperKind | null;
}

function mayRead(
  context: QueryContext,
  actor: Actor,
  upload: UploadRow,
): boolean {
  if (actor.role === 'admin' || actor.userId === upload.owner_id) return true;
  if (upload.paper) return false;
  const grant = context.store.get(
    `SELECT 1 FROM upload_readers WHERE upload_id = ? AND reader IN ('signed_in', ?, ?)`,
    upload.id,
    actor.userId,
    actor.role === 'seller' ? actor.cooperativeId : null,
  );
  return grant !== undefined;
}

function getReadableUpload(
  context: QueryContext,
  actor: Actor,
  id: string,
): UploadRow {
  const upload = context.store.get<UploadRow>(
    'SELECT id, owner_id, paper FROM uploads WHERE id = ?',
    id,
  );
  if (!upload || !mayRead(context, actor, upload))
    throw commonRefusals.not_found();
  return upload;
}

/** An ID or document has no thumbnail, so none can be cached or seen off the audit log. */
export function readThumbnail(
  context: CommandContext,
  actor: Actor,
  id: string,
): Promise<Buffer> {
  const upload = getReadableUpload(context, actor, id);
  if (upload.paper) throw commonRefusals.not_found();
  return readPhotoFile(context, upload.id, 'thumbnail');
}

/** A photo's bytes. An admin's every look at an ID or document goes in the audit log first. */
export function readUpload(
  context: CommandContext,
  actor: Actor,
  id: string,
): Promise<Buffer> {
  const upload = getReadableUpload(context, actor, id);
  if (actor.role === 'admin' && upload.paper) {
    recordAdminAction(context, actor, {
      action: 'document_viewed',
      buyerId: upload.owner_id,
      refId: upload.id,
      facts: { paper: upload.paper },
    });
  }
  return readPhotoFile(context, upload.id, 'full');
}
