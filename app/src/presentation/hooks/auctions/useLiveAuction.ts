import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { SECOND_MS } from '@kwian/core/limits';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { isPassing } from '../../../domain/api';
import { AuctionFeed, type Freshness } from '../../store/AuctionFeed';
import { useIsInFront } from '../app/useIsInFront';
import { useObservable } from '../app/useObservable';
import { useServices } from '../app/useServices';
import { useOnline } from '../connection/useOnline';
import { useUser } from '../session/useUser';

const POLL_WHILE_BEHIND_MS = 5 * SECOND_MS;

interface LiveAuction {
  query: UseQueryResult<AuctionDetail>;
  /** Prices may be shown as current only while this is "live". */
  freshness: Freshness;
}

/** An auction that follows its room for as long as the screen is in front. */
export function useLiveAuction(auctionId: string): LiveAuction {
  const services = useServices();
  const client = useQueryClient();
  const userId = useUser().id;
  const isInFront = useIsInFront();
  const online = useOnline();
  const feed = useMemo(
    () => new AuctionFeed(services, client, auctionId, userId),
    [services, client, auctionId, userId],
  );
  const freshness = useObservable(feed.freshness);

  const query = useQuery({
    queryKey: feed.queryKey,
    queryFn: () => feed.fetch(),
    enabled: isInFront,
    refetchInterval: ({ state: { error } }) =>
      (error ? isPassing(error) : freshness !== 'live') && POLL_WHILE_BEHIND_MS,
    // The core's fold already keeps unchanged rows, which sharing by position would copy.
    structuralSharing: false,
  });

  const { refetch } = query;
  useEffect(() => {
    if (isInFront) return feed.follow(() => refetch({ cancelRefetch: false }));
  }, [feed, isInFront, refetch]);

  return { query, freshness: online ? freshness : 'saved' };
}
