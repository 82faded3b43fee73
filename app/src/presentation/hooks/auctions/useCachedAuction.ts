import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { findCachedAuction } from '../../store/auctionListCache';

/** The list row that a screen was opened from, to show until the auction itself arrives. */
export function useCachedAuction(auctionId: string): Auction | undefined {
  const client = useQueryClient();
  return useMemo(
    () => findCachedAuction(client, auctionId),
    [client, auctionId],
  );
}
