import type { PaperKind } from '@kwian/core/contract/profile';
import { commonRefusals } from '@kwian/core/contract/refusal';
import type { Actor } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { readPhotoFile } from './files';

interface UploadRow {
  id: string;
  owner_id: string;
  paper: PaperKind | null;
}

function mayRead(market: Market, actor: Actor, upload: UploadRow): boolean {
  if (actor.role === 'admin' || actor.userId === upload.owner_id) return true;
  if (upload.paper) return false;
  const grant = market.store.get(
    `SELECT 1 FROM upload_readers WHERE upload_id = ? AND reader IN ('signed_in', ?, ?)`,
    upload.id,
    actor.userId,
    actor.role === 'seller' ? actor.cooperativeId : null,
  );
  return grant !== undefined;
}

/** A photo's bytes. An admin's every look at an ID or document goes on the record first. */
export function readUpload(
  market: Market,
  actor: Actor,
  id: string,
): Promise<Buffer> {
  const upload = market.store.get<UploadRow>(
    'SELECT id, owner_id, paper FROM uploads WHERE id = ?',
    id,
  );
  if (!upload || !mayRead(market, actor, upload))
    throw commonRefusals.not_found();
  if (actor.role === 'admin' && upload.paper) {
    recordAdminAction(market, actor, {
      action: 'document_viewed',
      buyerId: upload.owner_id,
      refId: upload.id,
      facts: { paper: upload.paper },
    });
  }
  return readPhotoFile(market, upload.id);
}
