import { z } from 'zod';
import { typedNumber } from '../common/amounts';
import { id, instant, optional } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes, ROLES } from '../common/route';
import { auctionNoticeSchemas } from '../notices/auctionNotices';
import { buyerNoticeSchemas } from '../notices/buyerNotices';
import { offerNoticeSchemas } from '../notices/offerNotices';
import { orderNoticeSchemas } from '../notices/orderNotices';

/** What a user is told. Facts are worded on the phone, and hold no personal detail. */
export const noticeSchema = z.discriminatedUnion('type', [
  ...auctionNoticeSchemas,
  ...buyerNoticeSchemas,
  ...offerNoticeSchemas,
  ...orderNoticeSchemas,
]);
export type Notice = z.output<typeof noticeSchema>;

export const notificationSchema = z
  .object({ id, userId: id, read: z.boolean(), createdAt: instant })
  .and(noticeSchema);
export type Notification = z.output<typeof notificationSchema>;

export const notificationRoutes = defineRoutes('notifications', {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'My notifications, newest first',
    access: ROLES,
    query: pageQuery.extend({
      /** Only those newer than the notification with this id. */
      after: optional(
        typedNumber({ decimals: 0, min: 0, max: Number.MAX_SAFE_INTEGER }),
      ),
    }),
    response: pageOf(notificationSchema),
  },
  unreadCount: {
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'How many of my notifications are unread',
    access: ROLES,
    response: z.object({ count: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification read',
    access: ROLES,
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all my notifications read',
    access: ROLES,
  },
});
