import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { SECOND_MS } from '@kwian/core/limits';
import {
  applyListing,
  applyPosition,
  applyQuote,
} from '@kwian/core/rules/auctions/auctionLists';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { MAX_BACKGROUND_REFETCH_DELAY_MS } from '@kwian/core/rules/common/reconnection';
import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '../../domain/device';
import type { Realtime } from '../../domain/realtime';
import type { Services } from '../../domain/services';

/** Longer than the query cache waits to refetch after a reconnection. */
const MIN_REFETCH_DELAY_MS = MAX_BACKGROUND_REFETCH_DELAY_MS + SECOND_MS;

export const BID_LOTS_QUERY = {
  mine: true,
  closedToday: true,
  limit: 20,
} as const;

export interface TrackedLots {
  /** Each list is null until it has been fetched. */
  followedLots: Auction[] | null;
  bidLots: Auction[] | null;
  /** The socket has been down since `bidLots` was fetched. */
  isStale: boolean;
}

export const NO_LOTS: TrackedLots = {
  followedLots: null,
  bidLots: null,
  isStale: false,
};

/** A copy of two cached lists that outlives the query cache. */
export type TrackedLotsStore = StoreApi<TrackedLots>;

export const createTrackedLots = (): TrackedLotsStore =>
  createStore(() => NO_LOTS);

export const hasOpenBid = ({
  status,
  myPosition,
  myAutoBid,
}: Auction): boolean =>
  !isFinished(status) &&
  (myPosition !== null || (myAutoBid !== null && myAutoBid.state !== 'ended'));

/** Applies the socket's events to `bidLots`, also when no screen is mounted to do so. */
export function followBidLots(
  realtime: Realtime,
  store: TrackedLotsStore,
): Unsubscribe {
  function updateLot(id: string, update: (lot: Auction) => Auction): void {
    const { bidLots } = store.getState();
    if (!bidLots?.some(lot => lot.id === id)) return;
    store.setState({
      bidLots: bidLots.map(lot => (lot.id === id ? update(lot) : lot)),
    });
  }

  const stops = [
    realtime.on('position:changed', ({ positions }) => {
      for (const position of positions)
        updateLot(position.quote.auctionId, lot =>
          applyPosition(lot, position),
        );
    }),
    realtime.on('market:quotes', quotes => {
      for (const quote of quotes)
        updateLot(quote.auctionId, lot => applyQuote(lot, quote));
    }),
    realtime.on('market:auctions', listings => {
      for (const listing of listings)
        updateLot(listing.id, lot => applyListing(lot, listing));
    }),
  ];
  return () => stops.forEach(stop => stop());
}

/** Refetches `bidLots` after a reconnection, unless the query cache of a mounted app has done so. */
export function refetchStaleBidLots(
  { api, realtime }: Services,
  store: TrackedLotsStore,
): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;

  async function refetchLots(): Promise<void> {
    if (!store.getState().isStale) return clearInterval(timer);
    const page = await api
      .call(auctionRoutes.list, { query: BID_LOTS_QUERY })
      .catch(() => null);
    if (page && store.getState().isStale) {
      store.setState({ bidLots: page.items, isStale: false });
    }
  }

  const unsubscribe = realtime.connection.subscribe(connection => {
    clearInterval(timer);
    if (connection !== 'live') return;
    store.setState({ isStale: true });
    // An interval, so that a failed request is repeated.
    timer = setInterval(
      () => void refetchLots(),
      MIN_REFETCH_DELAY_MS * (1 + Math.random() / 3),
    );
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
