import type { QueryContext, WriteContext } from '../platform/context';
import { currentRow } from './versions';

export const isFollowing = (
  context: QueryContext,
  userId: string,
  symbolId: string,
): boolean =>
  context.store.get(
    'SELECT 1 FROM follows WHERE buyer_id = ? AND symbol_id = ?',
    userId,
    symbolId,
  ) !== undefined;

export function setFollowing(
  context: WriteContext,
  buyerId: string,
  symbolId: string,
  follows: boolean,
): void {
  context.store.run(
    follows
      ? 'INSERT OR IGNORE INTO follows (buyer_id, symbol_id) VALUES (?, ?)'
      : 'DELETE FROM follows WHERE buyer_id = ? AND symbol_id = ?',
    buyerId,
    currentRow(context, symbolId).id,
  );
}
