import { z } from 'zod';
import { weightBasis, type SymbolSummary } from './definition';
import { commodity, id, instant } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoutes, ROLES } from './route';

const notice = <const Type extends string, Facts extends z.ZodRawShape>(
  type: Type,
  facts: Facts,
): z.ZodObject<{
  type: z.ZodLiteral<Type>;
  refId: typeof id;
  facts: z.ZodObject<Facts>;
}> => z.object({ type: z.literal(type), refId: id, facts: z.object(facts) });

const lot = { symbolCode: z.string() };
/** Goes with every volume or price, to give its unit. */
const goods = { ...lot, commodity, weightBasis };
const position = { ...goods, keptT: z.number(), qtyT: z.number() };
const order = { ...lot, reference: z.string() };

export type GoodsFacts = z.output<z.ZodObject<typeof goods>>;

export const goodsFacts = (symbol: SymbolSummary): GoodsFacts => ({
  symbolCode: symbol.code,
  commodity: symbol.commodity,
  weightBasis: symbol.weightBasis,
});

/** What a user is told. Facts are worded on the phone, and hold no personal detail. */
export const noticeSchema = z.discriminatedUnion('type', [
  // refId is an auction.
  notice('starting', { ...goods, startsAt: instant, volumeT: z.number() }),
  notice('outbid', { ...position, highBidTHB: z.number() }),
  notice('winning_again', position),
  notice('lost', lot),
  notice('auction_cancelled', lot),
  notice('auction_missed', lot),
  notice('auction_result', {
    ...goods,
    soldT: z.number(),
    volumeT: z.number(),
  }),
  // refId is an order.
  notice('won', { ...order, ...goods, qtyT: z.number(), priceTHB: z.number() }),
  notice('delivery_due', { ...order, deliverBy: instant }),
  notice('delivered', order),
  notice('late', order),
  notice('received', order),
  notice('disputed', order),
  notice('dispute_answered', order),
  notice('dispute_resolved', {
    ...order,
    outcome: z.enum(['buyer', 'seller']),
  }),
  // refId is the buyer.
  notice('verified', {}),
  notice('rejected', {}),
  notice('suspended', {}),
  notice('reinstated', {}),
  notice('licence_expiring', { expiresOn: z.iso.date() }),
  // refId is a schedule whose symbol was retired.
  notice('schedule_ended', lot),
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
    query: pageQuery,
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
