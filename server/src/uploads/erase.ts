import type { Market } from '../market';
import { releasePhotos } from './attach';
import { removeStrayFiles } from './files';
import { idOfUpload } from './urls';

/**
 * Erases the photos that a user uploaded, and those just taken off their orders. One that a
 * cooperative still shows elsewhere stays: it is the evidence of somebody else's trade.
 */
export function eraseUploads(
  market: Market,
  userId: string,
  detachedUrls: readonly string[],
): void {
  releasePhotos(market, detachedUrls);
  market.store.run(
    `DELETE FROM uploads
     WHERE (owner_id = ? OR id IN (SELECT value FROM json_each(?)))
       AND (attachments = 0 OR (SELECT role FROM users WHERE users.id = owner_id) <> 'seller')`,
    userId,
    JSON.stringify(detachedUrls.map(idOfUpload)),
  );
  market.store.afterCommit(() => {
    try {
      removeStrayFiles(market);
    } catch (error) {
      // The erasure has committed, and the expiry job keeps trying.
      market.log.error(error, 'Could not remove erased photos yet');
    }
  });
}
