import { getUploadId } from '@kwian/core/contract/services/uploads';
import type { CommandContext } from '../../platform/context';
import { releasePhotos } from './attach';
import { removeStrayFiles } from './files';

/**
 * Erases the photos that a user uploaded, and those just taken off their orders. One that a
 * cooperative still shows elsewhere stays: it is the evidence of somebody else's trade.
 */
export function eraseUploads(
  context: CommandContext,
  userId: string,
  detachedUrls: readonly string[],
): void {
  releasePhotos(context, detachedUrls);
  context.store.run(
    `DELETE FROM uploads
     WHERE (owner_id = ? OR id IN (SELECT value FROM json_each(?)))
       AND (attachments = 0 OR (SELECT role FROM users WHERE users.id = owner_id) <> 'seller')`,
    userId,
    JSON.stringify(detachedUrls.map(getUploadId)),
  );
  context.store.afterCommit(() => {
    try {
      removeStrayFiles(context);
    } catch (error) {
      // The erasure has committed, and the expiry job keeps trying.
      context.log.error(error, 'Could not remove erased photos yet');
    }
  });
}
