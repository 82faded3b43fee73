import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import {
  notifyManager,
  useQueryClient,
  type Query,
  type QueryCache,
} from '@tanstack/react-query';
import {
  createContext,
  use,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Unsubscribe } from '../../../domain/device';
import type { Realtime } from '../../../domain/realtime';
import { isOnScreen } from '../../store/invalidateQueries';
import { useServices } from '../app/useServices';
import { useOnline } from '../connection/useOnline';

const LIST_ROUTES = [auctionRoutes.list, bidRoutes.totals];

const isListQuery = ({ queryKey: [area, name] }: Query): boolean =>
  LIST_ROUTES.some(route => route.area === area && route.name === name);

interface ListMonitor {
  subscribe: (onChange: () => void) => Unsubscribe;
  areListsLive: () => boolean;
}

function createListMonitor(
  cache: QueryCache,
  { connection }: Realtime,
): ListMonitor {
  const getLastFetchMs = (): number =>
    Math.max(...cache.getAll().map(({ state }) => state.dataUpdatedAt));
  let outdatedUntilMs = getLastFetchMs();
  // Events that were sent before the socket connected are missing until the refetch ends.
  const hasMissedEvents = (query: Query): boolean =>
    query.state.isInvalidated &&
    query.state.data !== undefined &&
    query.state.dataUpdatedAt <= outdatedUntilMs &&
    isListQuery(query) &&
    isOnScreen(query);

  return {
    areListsLive: () =>
      connection.getState() === 'live' && !cache.getAll().some(hasMissedEvents),
    subscribe(onChange) {
      const stops = [
        cache.subscribe(notifyManager.batchCalls(onChange)),
        connection.subscribe(state => {
          if (state === 'live') outdatedUntilMs = getLastFetchMs();
          onChange();
        }),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}

const LiveListsContext = createContext(false);

/** Subscribes to the cache once, on behalf of every row. */
export function LiveListsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const cache = useQueryClient().getQueryCache();
  const { realtime } = useServices();
  const online = useOnline();
  const [monitor] = useState(() => createListMonitor(cache, realtime));
  const areLive = useSyncExternalStore(monitor.subscribe, monitor.areListsLive);
  return (
    <LiveListsContext value={online && areLive}>{children}</LiveListsContext>
  );
}

/** Whether the auction lists and bid totals on screen may be shown as current. */
export const useAreListsLive = (): boolean => use(LiveListsContext);
