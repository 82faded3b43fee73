import { z } from 'zod';
import { ORDER_STATES, SIDES } from '../../rules/orders/orderStates';
import { lotSchema } from '../auctions/lot';
import { saleTermsSchema } from '../auctions/saleTerms';
import { baseRevision, id, instant, optional } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes, ROLES } from '../common/route';
import { cooperativeSummarySchema } from '../members/cooperatives';
import {
  symbolSummarySchema,
  symbolVersionSchema,
} from '../symbols/definition';
import { decisionSchema, disputeInput, disputeSchema, side } from './dispute';
import {
  deliveryInput,
  loadEditInput,
  loadEntrySchema,
  loadInput,
  loadSchema,
  readingEditInput,
  readingInput,
} from './loads';
import { exportQuery, periodTotalSchema } from './reports';

export const MAX_ORDER_SEARCH_LENGTH = 120;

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
  lotNumber: z.number().int(),
  /** An anonymous code once the buyer's data has been deleted. */
  buyerId: id,
  cooperativeId: id,
  symbol: symbolSummarySchema,
  /** Name and location as they stood at the close. */
  cooperative: cooperativeSummarySchema.extend(contact),
  /** Company and location as they stood at the close; null once deleted. */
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
  /** The contract's total, which never changes. */
  totalTHB: z.number(),
  ...saleTermsSchema.omit({ outbidRule: true }).shape,
  haulage: z.object({
    hauler: z.enum(['cooperative', 'buyer']),
    distanceKm: z.number().nullable(),
  }),
  state: orderState,
  waitsFor: z.array(side),
  createdAt: instant,
  /** A decision can move it. */
  deliverBy: instant,
  deliveredAt: instant.nullable(),
  receivedAt: instant.nullable(),
  /** Oldest first. */
  loads: z.array(loadSchema),
  /** What the loads count as. Null, like its value, if marked delivered without a weight. */
  deliveredT: z.number().nullable(),
  deliveredValueTHB: z.number().nullable(),
  /** These three sum up the loads. `weighedT` is null while there are none. */
  weighedT: z.number().nullable(),
  deliveryPhotos: z.array(z.string()),
  transportReference: z.string().nullable(),
  /** The latest one. */
  decision: decisionSchema.nullable(),
  /** An admin by a remedy, or a side by declining a small fill. */
  cancelledBy: z.enum(ROLES).nullable(),
  reductionTHB: z.number(),
  /** The delivered value once delivery is over, else the total; less reductions; 0 if cancelled. */
  finalValueTHB: z.number(),
});
export type Order = z.output<typeof orderSchema>;

const timelineEntrySchema = z.object({
  /** The state that the order entered or, if there is an `event`, was in. */
  state: orderState,
  at: instant,
  by: z.enum([...ROLES, 'market']),
  event: z
    .enum([
      'load_recorded',
      'load_corrected',
      'load_removed',
      'reading_recorded',
      'reading_corrected',
      'reading_removed',
      'dispute_answered',
    ])
    .optional(),
  load: loadEntrySchema.optional(),
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;
export type OrderEvent = NonNullable<TimelineEntry['event']>;

export const orderDetailSchema = orderSchema.extend({
  definition: symbolVersionSchema,
  /** The measurements, note and photos that were bid on. */
  lot: lotSchema,
  minBidT: z.number(),
  /** Rises with each change to a load or a reading. */
  revision: z.number().int(),
  timeline: z.array(timelineEntrySchema),
  /** Oldest first. */
  disputes: z.array(disputeSchema),
  /** The latest one. */
  dispute: disputeSchema.nullable(),
});
export type OrderDetail = z.output<typeof orderDetailSchema>;

/** A reference, lot number, goods, party, number plate or ticket. */
export const orderSearch = optional(z.string().max(MAX_ORDER_SEARCH_LENGTH));

const ordersQuery = pageQuery.extend({
  filter: optional(z.enum(['all', 'to_do'])),
  state: optional(orderState),
  auctionId: optional(id),
  /** Matches are listed newest first. */
  search: orderSearch,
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
  totals: {
    method: 'GET',
    path: '/orders/totals',
    summary:
      'My tonnes and baht of this week and this month, without cancelled orders',
    access: SIDES,
    response: z.object({ week: periodTotalSchema, month: periodTotalSchema }),
  },
  export: {
    method: 'GET',
    path: '/orders.csv',
    summary: 'My orders of a range of days, as CSV',
    access: SIDES,
    query: exportQuery,
    produces: 'text/csv',
  },
  exportWorkbook: {
    method: 'GET',
    path: '/orders.xlsx',
    summary:
      'My orders of a range of days and their loads, as an Excel workbook',
    access: SIDES,
    query: exportQuery,
    produces:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One of my orders, with its timeline and disputes',
    access: SIDES,
    response: orderDetailSchema,
  },
  confirmation: {
    method: 'GET',
    path: '/orders/:id/confirmation.pdf',
    summary: 'The trade confirmation',
    access: ROLES,
    produces: 'application/pdf',
  },
  decline: {
    method: 'POST',
    path: '/orders/:id/decline',
    summary:
      "Decline a fill under the lot's smallest bid, within a day of the close",
    access: SIDES,
    response: orderDetailSchema,
  },
  weighDelivery: {
    method: 'POST',
    path: '/orders/:id/reading',
    summary:
      'Enter my own weighing of a whole delivery that has no weight, as its only load',
    access: ['buyer'],
    body: readingInput,
    response: orderDetailSchema,
    creates: true,
  },
  saveReading: {
    method: 'PUT',
    path: '/orders/:id/loads/:loadId/reading',
    summary: 'Enter or correct my own weighing of a load, which then counts',
    access: ['buyer'],
    body: readingEditInput,
    response: orderDetailSchema,
  },
  removeReading: {
    method: 'DELETE',
    path: '/orders/:id/loads/:loadId/reading',
    summary: 'Withdraw my weighing of a load',
    access: ['buyer'],
    response: orderDetailSchema,
  },
  receive: {
    method: 'POST',
    path: '/orders/:id/receive',
    summary:
      'Confirm receipt of the figures of `revision`, which ends my chance to dispute',
    access: ['buyer'],
    body: z.object({ revision: baseRevision }),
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
  answerAsBuyer: {
    method: 'POST',
    path: '/orders/:id/answer',
    summary: "Answer the cooperative's dispute, once",
    access: ['buyer'],
    body: disputeInput,
    response: orderDetailSchema,
  },
  addLoad: {
    method: 'POST',
    path: '/coop/orders/:id/loads',
    summary: 'Record one truckload',
    access: ['seller'],
    body: loadInput,
    response: orderDetailSchema,
    creates: true,
  },
  correctLoad: {
    method: 'PUT',
    path: '/coop/orders/:id/loads/:loadId',
    summary: 'Replace the figures, reference and photos of a load',
    access: ['seller'],
    body: loadEditInput,
    response: orderDetailSchema,
  },
  removeLoad: {
    method: 'DELETE',
    path: '/coop/orders/:id/loads/:loadId',
    summary: 'Remove a load that the buyer has not weighed',
    access: ['seller'],
    response: orderDetailSchema,
  },
  deliver: {
    method: 'POST',
    path: '/coop/orders/:id/deliver',
    summary: 'Mark an order delivered, with its last or only load',
    access: ['seller'],
    body: deliveryInput,
    response: orderDetailSchema,
  },
  disputeAsSeller: {
    method: 'POST',
    path: '/coop/orders/:id/dispute',
    summary: 'Dispute an order, until 30 days after its receipt',
    access: ['seller'],
    body: disputeInput,
    response: orderDetailSchema,
  },
  answerDispute: {
    method: 'POST',
    path: '/coop/orders/:id/answer',
    summary: "Answer the buyer's dispute, once",
    access: ['seller'],
    body: disputeInput,
    response: orderDetailSchema,
  },
});
