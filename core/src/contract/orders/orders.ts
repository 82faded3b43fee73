import { z } from 'zod';
import { bangkokDayStartMs } from '../../format/time';
import { DAY_MS } from '../../limits';
import { ORDER_STATES, SIDES } from '../../rules/orders/orderStates';
import { tonnes } from '../common/amounts';
import { calendarDay } from '../common/calendar';
import { id, instant, optional, photoUrls, text } from '../common/fields';
import { saying } from '../common/issues';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes, ROLES } from '../common/route';
import { cooperativeSummarySchema } from '../members/cooperatives';
import {
  symbolSummarySchema,
  symbolVersionSchema,
} from '../symbols/definition';

export const MIN_STATEMENT_LENGTH = 10;
export const MAX_STATEMENT_LENGTH = 1000;
const MAX_EXPORT_DAYS = 366;

const orderState = z.enum(ORDER_STATES);

const contact = {
  contactName: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
};

export const orderSchema = z.object({
  id,
  /** Short enough to read over the phone: "KW-100-042". */
  reference: z.string(),
  auctionId: id,
  /** An anonymous code once the buyer's data has been deleted. */
  buyerId: id,
  cooperativeId: id,
  symbol: symbolSummarySchema,
  cooperative: cooperativeSummarySchema.extend(contact),
  /** Company and place as they stood at the close; null once deleted. */
  buyer: z
    .object({
      ...contact,
      companyName: z.string(),
      lat: z.number().nullable(),
      lng: z.number().nullable(),
    })
    .nullable(),
  qtyT: z.number(),
  askedT: z.number(),
  partial: z.boolean(),
  priceTHB: z.number(),
  totalTHB: z.number(),
  state: orderState,
  waitsFor: z.array(z.enum(SIDES)),
  createdAt: instant,
  deliverBy: instant,
  deliveredAt: instant.nullable(),
  receivedAt: instant.nullable(),
  deliveryPhotos: z.array(z.string()),
  weighedT: z.number().nullable(),
  transportReference: z.string().nullable(),
});
export type Order = z.output<typeof orderSchema>;

/** Its texts are null once the buyer's data has been deleted. */
export const disputeSchema = z.object({
  id,
  orderId: id,
  reason: z.string().nullable(),
  photoUrls: z.array(z.string()),
  createdAt: instant,
  answer: z.string().nullable(),
  answerPhotoUrls: z.array(z.string()),
  answeredAt: instant.nullable(),
  outcome: z.enum(['open', ...SIDES]),
  note: z.string().nullable(),
});
export type Dispute = z.output<typeof disputeSchema>;

export const orderDetailSchema = orderSchema.extend({
  definition: symbolVersionSchema,
  timeline: z.array(
    z.object({
      state: orderState,
      at: instant,
      by: z.enum([...ROLES, 'market']),
    }),
  ),
  dispute: disputeSchema.nullable(),
});
export type OrderDetail = z.output<typeof orderDetailSchema>;

const statementText = text(MIN_STATEMENT_LENGTH, MAX_STATEMENT_LENGTH);

export const disputeInput = z.object({
  reason: statementText,
  photoUrls: photoUrls.default([]),
});
export type DisputeInput = z.output<typeof disputeInput>;

export const deliveryInput = z.object({
  photoUrls: photoUrls.default([]),
  /** On the symbol's weight basis, so that it compares with the contract. */
  weighedT: optional(tonnes),
  transportReference: optional(text(1, 80)),
});
export type DeliveryInput = z.output<typeof deliveryInput>;

const daysBetween = (from: string, to: string): number =>
  (bangkokDayStartMs(to) - bangkokDayStartMs(from)) / DAY_MS;

/** Bangkok days on which the auctions closed, both included. */
export const exportRange = z
  .object({ from: calendarDay, to: calendarDay })
  .refine(
    ({ from, to }) => from <= to,
    saying(
      { en: 'The last day is before the first', th: 'วันสุดท้ายต้องไม่อยู่ก่อนวันแรก' },
      ['to'],
    ),
  )
  .refine(
    ({ from, to }) => daysBetween(from, to) < MAX_EXPORT_DAYS,
    saying(
      {
        en: 'Export at most one year at a time',
        th: 'ส่งออกข้อมูลได้ครั้งละไม่เกิน 1 ปี',
      },
      ['to'],
    ),
  );

const ordersQuery = pageQuery.extend({
  filter: optional(z.enum(['all', 'to_do'])),
  state: optional(orderState),
  auctionId: optional(id),
});
export type OrdersQuery = z.output<typeof ordersQuery>;

export const orderRoutes = defineRoutes('orders', {
  list: {
    method: 'GET',
    path: '/orders',
    summary:
      'My orders: those that wait for me, then other open ones, then the latest finished',
    access: SIDES,
    query: ordersQuery,
    response: pageOf(orderSchema),
  },
  export: {
    method: 'GET',
    path: '/orders.csv',
    summary: 'My orders of a range of days, for a spreadsheet',
    access: SIDES,
    query: exportRange,
    produces: 'text/csv',
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One of my orders, with its timeline and dispute',
    access: SIDES,
    response: orderDetailSchema,
  },
  receive: {
    method: 'POST',
    path: '/orders/:id/receive',
    summary: 'Confirm receipt, which ends the chance to dispute',
    access: ['buyer'],
    response: orderDetailSchema,
  },
  dispute: {
    method: 'POST',
    path: '/orders/:id/dispute',
    summary: 'Dispute a delivered or late order',
    access: ['buyer'],
    body: disputeInput,
    response: orderDetailSchema,
  },
  deliver: {
    method: 'POST',
    path: '/coop/orders/:id/deliver',
    summary: 'Mark an order delivered',
    access: ['seller'],
    body: deliveryInput,
    response: orderDetailSchema,
  },
  answerDispute: {
    method: 'POST',
    path: '/coop/orders/:id/answer',
    summary: "Give the cooperative's side of a dispute, once",
    access: ['seller'],
    body: disputeInput,
    response: orderDetailSchema,
  },
});
