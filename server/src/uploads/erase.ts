import type { Market } from '../market';
import { removeStrayFiles } from './files';
import { idOfUpload } from './urls';

/** Erases every photo that a user uploaded, and those of others that `alsoUrls` names. */
export function eraseUploads(
  market: Market,
  userId: string,
  alsoUrls: readonly string[],
): void {
  market.store.run(
    'DELETE FROM uploads WHERE owner_id = ? OR id IN (SELECT value FROM json_each(?))',
    userId,
    JSON.stringify(alsoUrls.map(idOfUpload)),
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
