import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import type { Page } from '@kwian/core/contract/common/paging';
import { AREAS, type Area } from '@kwian/core/contract/common/route';
import type { UserEvents } from '@kwian/core/contract/events';
import type { User } from '@kwian/core/contract/members/auth';
import {
  notificationRoutes,
  type Notification,
} from '@kwian/core/contract/services/notifications';
import {
  applyListing,
  applyPosition,
  applyQuote,
} from '@kwian/core/rules/auctions/auctionLists';
import { applyOwnUpdate } from '@kwian/core/rules/auctions/liveAuction';
import { getBackgroundRefetchDelayMs } from '@kwian/core/rules/common/reconnection';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '../../domain/device';
import type { Realtime } from '../../domain/realtime';
import { updateAuctionLists, updateListPrices } from './auctionListCache';
import { foldIntoQueries } from './foldIntoQueries';
import {
  invalidateQueries,
  isOnScreen,
  refetchQueries,
} from './invalidateQueries';

function foldPositions(
  client: QueryClient,
  userId: string,
  { positions, totals }: UserEvents['position:changed'],
): void {
  for (const position of positions) {
    const { auctionId } = position.quote;
    updateAuctionLists(client, {
      auctionId,
      isOwn: true,
      apply: row => row && applyPosition(row, position),
    });
    foldIntoQueries<AuctionDetail>(client, auctionRoutes.get, auction =>
      auction.id === auctionId
        ? applyOwnUpdate(auction, position, userId)
        : auction,
    );
  }
  foldIntoQueries(client, bidRoutes.totals, () => totals);
}

type CachedNotifications = Page<Notification> | { pages: Page<Notification>[] };

function foldNotification(client: QueryClient, added: Notification): void {
  // The server keeps only the latest outbid notice of an auction.
  const isReplaced = (other: Notification): boolean =>
    other.id === added.id ||
    (added.type === 'outbid' &&
      other.type === 'outbid' &&
      other.refId === added.refId);
  const foldPage = (
    page: Page<Notification>,
    pageIndex = 0,
  ): Page<Notification> => ({
    ...page,
    items: [
      ...(pageIndex === 0 ? [added] : []),
      ...page.items.filter(other => !isReplaced(other)),
    ],
  });
  foldIntoQueries<CachedNotifications>(client, notificationRoutes.list, list =>
    'pages' in list
      ? { ...list, pages: list.pages.map(foldPage) }
      : foldPage(list),
  );
}

/** Anything may have changed while the socket was down. Returns the way to cancel the delayed part. */
function refetchAfterReconnection(
  client: QueryClient,
  user: Pick<User, 'id' | 'role'>,
): Unsubscribe {
  // These are refetched when their room confirms the join. A seller's lists have no room.
  const hasRoom = ({ queryKey: [area, name] }: Query): boolean =>
    area === 'auctions' &&
    (name === auctionRoutes.get.name ||
      (name === auctionRoutes.list.name && user.role !== 'seller'));
  const isApiQuery = ({ queryKey: [area] }: Query): boolean =>
    AREAS.includes(area as Area);

  // An answer in flight may predate the connection, yet would clear the stale mark.
  const inFlight = client
    .getQueryCache()
    .findAll({ predicate: isApiQuery, fetchStatus: 'fetching' })
    .filter(query => !isOnScreen(query));
  void client.invalidateQueries({ predicate: isApiQuery, refetchType: 'none' });
  void refetchQueries(
    client,
    query => isApiQuery(query) && isOnScreen(query) && !hasRoom(query),
  );
  const timer = setTimeout(
    () =>
      void refetchQueries(
        client,
        query => query.state.isInvalidated || inFlight.includes(query),
      ),
    getBackgroundRefetchDelayMs(),
  );
  return () => clearTimeout(timer);
}

/** Keeps a user's cache true from the socket. Bids and listings are folded in, never refetched. */
export function followServer(
  realtime: Realtime,
  client: QueryClient,
  user: Pick<User, 'id' | 'role'>,
): Unsubscribe {
  let cancelRefetch: Unsubscribe | undefined;
  const stops = [
    realtime.on(
      'data:changed',
      staleData => void invalidateQueries(client, staleData),
    ),
    realtime.on('position:changed', update =>
      foldPositions(client, user.id, update),
    ),
    realtime.on('market:quotes', quotes => {
      for (const quote of quotes) {
        updateAuctionLists(client, {
          auctionId: quote.auctionId,
          apply: row => row && applyQuote(row, quote),
        });
      }
    }),
    realtime.on('market:prices', updates => updateListPrices(client, updates)),
    realtime.on('market:auctions', listings => {
      for (const listing of listings) {
        updateAuctionLists(client, {
          auctionId: listing.id,
          apply: row => applyListing(row, listing),
        });
      }
    }),
    realtime.on('notification:new', notification =>
      foldNotification(client, notification),
    ),
    realtime.on('notifications:unread', unread =>
      foldIntoQueries(client, notificationRoutes.unreadCount, () => unread),
    ),
    realtime.connection.subscribe(connection => {
      cancelRefetch?.();
      if (connection === 'live')
        cancelRefetch = refetchAfterReconnection(client, user);
    }),
    (): void => cancelRefetch?.(),
  ];
  return () => stops.forEach(stop => stop());
}
