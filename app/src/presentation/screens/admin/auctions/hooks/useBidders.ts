import {
  adminBidRoutes,
  MAX_LISTED_BIDDERS,
  type Bidder,
} from '@kwian/core/contract/admin/auctions';
import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { refetchQueries } from '../../../../store/invalidateQueries';
import { queryKeyOf } from '../../../../store/queryKeys';

/** An auction's bidders by code. They are fetched again only when a bid shows an unknown code. */
export function useBidders({
  id,
  ladder,
  book,
}: AuctionDetail): ReadonlyMap<string, Bidder> {
  const client = useQueryClient();
  const { data } = useApiQuery(adminBidRoutes.bidders, { params: { id } });
  const bidders = useMemo(
    () => new Map(data?.bidders.map(bidder => [bidder.bidderCode, bidder])),
    [data],
  );

  const canLoadMore = data !== undefined && bidders.size < MAX_LISTED_BIDDERS;
  const unknownCode = canLoadMore
    ? [...ladder, ...book].find(bid => !bidders.has(bid.bidderCode))?.bidderCode
    : undefined;
  useEffect(() => {
    if (unknownCode === undefined) return;
    const queryKey = queryKeyOf(adminBidRoutes.bidders, { params: { id } });
    void refetchQueries(client, query => matchQuery({ queryKey }, query));
  }, [client, id, unknownCode]);

  return bidders;
}
