import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { useEffect } from 'react';
import { BID_LOTS_QUERY } from '../../../alerts/trackedLots';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useRuntime } from '../../../hooks/app/useRuntime';
import { useUser } from '../../../hooks/session/useUser';

const FOLLOWED_LOTS_QUERY = {
  status: 'scheduled',
  followed: true,
  limit: 20,
} as const;

interface FetchedLots {
  items?: Auction[];
  fetchedAtMs?: number;
}

/** Empty for a copy from an earlier run, whose reminders were scheduled when it was fetched. */
function useFetchedLots(
  query: typeof BID_LOTS_QUERY | typeof FOLLOWED_LOTS_QUERY,
): FetchedLots {
  const enabled = useUser().role === 'buyer';
  const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useApiQuery(
    auctionRoutes.list,
    { query },
    { enabled, isBackground: true },
  );
  return isFetchedAfterMount && isSuccess
    ? { items: data.items, fetchedAtMs: dataUpdatedAt }
    : {};
}

/** Hands the buyer's cached lots to the reminders and the background watch. */
export function useTrackedLots(): void {
  const { lots } = useRuntime();
  const { items: followedLots } = useFetchedLots(FOLLOWED_LOTS_QUERY);
  const { items: bidLots, fetchedAtMs } = useFetchedLots(BID_LOTS_QUERY);
  useEffect(() => {
    if (followedLots) lots.setState({ followedLots });
  }, [lots, followedLots]);
  useEffect(() => {
    if (bidLots) lots.setState({ bidLots });
  }, [lots, bidLots]);
  useEffect(() => {
    if (fetchedAtMs) lots.setState({ isStale: false });
  }, [lots, fetchedAtMs]);
}
