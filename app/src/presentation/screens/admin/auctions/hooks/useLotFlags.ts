import {
  adminAuctionRoutes,
  MAX_LOTS_PER_FLAG_QUERY,
  type LotFlags,
} from '@kwian/core/contract/admin/auctions';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { SECOND_MS } from '@kwian/core/limits';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useQueryVisibility } from '../../../../hooks/api/useQueryVisibility';
import { useServices } from '../../../../hooks/app/useServices';
import { queryKeyOf } from '../../../../store/queryKeys';

/** No event announces a refused bid, so the flags of live lots are polled. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

interface FlagLookup {
  getFlags: (auction: Auction) => LotFlags | undefined;
  hasFailed: boolean;
}

export function useLotFlags(auctions: readonly Auction[]): FlagLookup {
  const { api } = useServices();
  const contested = auctions
    .filter(auction => auction.bidCount > 1)
    .slice(-MAX_LOTS_PER_FLAG_QUERY);
  const lotNumbers = contested
    .map(auction => auction.lotNumber)
    .sort((a, b) => a - b)
    .join();
  const input = { query: { lotNumbers } };
  const hasLiveLot = contested.some(auction => auction.status === 'live');
  const { data, isError } = useQuery({
    ...useQueryVisibility(),
    queryKey: queryKeyOf(adminAuctionRoutes.flags, input),
    queryFn: () => api.call(adminAuctionRoutes.flags, input),
    enabled: contested.length > 0,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      (hasLiveLot || state.error !== null) && POLL_INTERVAL_MS,
  });
  return {
    getFlags: ({ lotNumber }) =>
      data?.lots.find(lot => lot.lotNumber === lotNumber),
    hasFailed: isError,
  };
}
