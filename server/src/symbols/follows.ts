import type { Market } from '../market';
import { currentRow } from './versions';

export const isFollowing = (
  market: Market,
  userId: string,
  symbolId: string,
): boolean =>
  market.store.get(
    'SELECT 1 FROM follows WHERE buyer_id = ? AND symbol_id = ?',
    userId,
    symbolId,
  ) !== undefined;

export function setFollowing(
  market: Market,
  buyerId: string,
  symbolId: string,
  follows: boolean,
): void {
  market.store.run(
    follows
      ? 'INSERT OR IGNORE INTO follows (buyer_id, symbol_id) VALUES (?, ?)'
      : 'DELETE FROM follows WHERE buyer_id = ? AND symbol_id = ?',
    buyerId,
    currentRow(market, symbolId).id,
  );
  market.publisher.changed({ userId: buyerId }, 'symbols', 'auctions');
}
