import type { WriteContext } from '../platform/context';

/** Removes the reasons that people typed for these lots, which may name an erased buyer. */
export function eraseLotReasons(
  { store }: WriteContext,
  auctionIds: readonly string[],
): void {
  const ids = JSON.stringify(auctionIds);
  store.run(
    'UPDATE auctions SET cancel_reason = NULL WHERE id IN (SELECT value FROM json_each(?)) AND cancel_reason IS NOT NULL',
    ids,
  );
  store.run(
    'UPDATE auction_incidents SET reason = NULL WHERE auction_id IN (SELECT value FROM json_each(?))',
    ids,
  );
}

/** The buyer's bids stay, under a bidder code and an account with no personal data. */
export function eraseBiddingData(
  { store }: WriteContext,
  buyerId: string,
): void {
  for (const table of ['bid_attempts', 'auto_bid_requests', 'auto_bids']) {
    store.run(`DELETE FROM ${table} WHERE buyer_id = ?`, buyerId);
  }
}
