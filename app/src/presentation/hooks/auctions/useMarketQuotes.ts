import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isOnScreen, refetchQueries } from '../../store/invalidateQueries';
import { useIsInFront } from '../app/useIsInFront';
import { useServices } from '../app/useServices';

const isVisibleList = (query: Query): boolean => {
  const [area, name] = query.queryKey;
  return (
    area === auctionRoutes.list.area &&
    name === auctionRoutes.list.name &&
    isOnScreen(query)
  );
};

/** Keeps the prices of this screen's auction lists moving while it is in front. */
export function useMarketQuotes(): void {
  const { realtime } = useServices();
  const client = useQueryClient();
  const isInFront = useIsInFront();

  useEffect(() => {
    // Quotes from before the join are not sent, so the lists are fetched after it.
    if (isInFront)
      return realtime.joinMarket(
        () => void refetchQueries(client, isVisibleList),
      );
  }, [realtime, client, isInFront]);
}
