import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import { handle, type Handler } from '../../platform/http/handler';
import { markAllRead, markRead } from './markRead';
import { countUnread, listNotifications } from './reading';

export const notificationHandlers: Handler[] = [
  handle(notificationRoutes.list, (context, { actor, query }) =>
    listNotifications(context, actor.userId, query),
  ),
  handle(notificationRoutes.unreadCount, (context, { actor }) => ({
    count: countUnread(context, actor.userId),
  })),
  handle(notificationRoutes.markRead, (context, { actor, params }) =>
    markRead(context, actor.userId, params.id),
  ),
  handle(notificationRoutes.markAllRead, (context, { actor }) =>
    markAllRead(context, actor.userId),
  ),
];
