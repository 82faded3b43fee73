import { notificationRoutes } from '@kwian/core/contract/notifications';
import { handle, type Handler } from '../http/handler';
import { markAllRead, markRead } from './markRead';
import { countUnread, listNotifications } from './reading';

export const notificationHandlers: Handler[] = [
  handle(notificationRoutes.list, (market, { actor, query }) =>
    listNotifications(market, actor.userId, query),
  ),
  handle(notificationRoutes.unreadCount, (market, { actor }) => ({
    count: countUnread(market, actor.userId),
  })),
  handle(notificationRoutes.markRead, (market, { actor, params }) =>
    markRead(market, actor.userId, params.id),
  ),
  handle(notificationRoutes.markAllRead, (market, { actor }) =>
    markAllRead(market, actor.userId),
  ),
];
