import type { QueryContext } from '../platform/context';

/** The quantity of an auction's cancelled and declined orders, which can be offered again. */
export const getReleasedKg = (
  { store }: QueryContext,
  auctionId: string,
): number =>
  store.get<{ kg: number | null }>(
    `SELECT sum(qty_kg) AS kg FROM orders
     WHERE auction_id = ? AND state = 'resolved' AND cancelled_by IS NOT NULL`,
    auctionId,
  )?.kg ?? 0;
