import { z } from 'zod';
import { commodity, id, instant, optional, text } from '../common/fields';
import { flag, pageOf, pageQuery } from '../common/paging';
import { defineRoutes, ROLES } from '../common/route';
import {
  cooperativeSummarySchema,
  deliveryRecordSchema,
} from '../members/cooperatives';
import { clearingPriceSchema } from '../symbols/clearingPrice';
import {
  measurementSchema,
  symbolSummarySchema,
  symbolVersionSchema,
} from '../symbols/definition';
import { autoBidSchema } from './autoBids';
import {
  bidRequestSchema,
  bidSchema,
  filledBidSchema,
  positionSchema,
  resolveRequestSchema,
} from './bids';
import { incidentSchema } from './incidents';
import { lotSchema } from './lot';
import { saleTermsSchema } from './saleTerms';

const MAX_CANCEL_REASON_LENGTH = 500;

const AUCTION_STATUSES = ['scheduled', 'live', 'closed', 'cancelled'] as const;
const auctionStatus = z.enum(AUCTION_STATUSES);
export type AuctionStatus = z.output<typeof auctionStatus>;

const cancelCause = z.enum([
  'seller',
  'admin',
  'missed',
  'hold_expired',
  'cooperative_suspended',
  // Of a schedule's run.
  'skipped',
  'paused',
  'ended',
  'moved',
  'holiday',
]);
export type CancelCause = z.output<typeof cancelCause>;

/** The three prices are null when nothing was sold. */
export const auctionResultSchema = z.object({
  soldT: z.number(),
  unsoldT: z.number(),
  totalTHB: z.number(),
  clearingPriceTHB: z.number().nullable(),
  lowTHB: z.number().int().nullable(),
  highTHB: z.number().int().nullable(),
});
export type AuctionResult = z.output<typeof auctionResultSchema>;

export const auctionSchema = z.object({
  id,
  /** Short and unique, to say on the phone. */
  lotNumber: z.number().int(),
  scheduleId: id.nullable(),
  symbolId: id,
  cooperativeId: id,
  symbol: symbolSummarySchema,
  cooperative: cooperativeSummarySchema,
  /** The lot's DRC, moisture or first measurement. Absent if it has none. */
  keyMeasurement: measurementSchema.extend({ unit: z.string() }).optional(),
  status: auctionStatus,
  startsAt: instant,
  endsAt: instant,
  /** While set, the countdown is stopped and bids are refused. */
  heldAt: instant.nullable(),
  deliverBy: instant,
  extensions: z.number().int(),
  volumeT: z.number(),
  minBidT: z.number(),
  minPriceTHB: z.number().int(),
  tickTHB: z.number().int(),
  ...saleTermsSchema.shape,
  /** The number of the auction's latest event. */
  seq: z.number().int(),
  bidCount: z.number().int(),
  highBidTHB: z.number().int().nullable(),
  lowestWinningTHB: z.number().int().nullable(),
  coveredT: z.number(),
  /** What the winning bids come to. */
  proceedsTHB: z.number(),
  /** Present once closed. */
  result: auctionResultSchema.nullable(),
  cancelCause: cancelCause.nullable(),
  /** The typed reason, or else the cause in both languages. Null for `missed`. */
  cancelReason: z.string().nullable(),
  /** Null unless the reader has a standing bid. */
  myPosition: positionSchema.nullable(),
  /** The reader's latest automatic bid, also once it has ended. */
  myAutoBid: autoBidSchema.nullable(),
});
export type Auction = z.output<typeof auctionSchema>;

export const auctionDetailSchema = auctionSchema.extend({
  definition: symbolVersionSchema,
  lot: lotSchema,
  deliveryRecord: deliveryRecordSchema,
  lastClearingPrice: clearingPriceSchema.nullable(),
  /** The latest bids, newest first. */
  ladder: z.array(filledBidSchema),
  /** The winning bids, best first, up to MAX_BOOK_LENGTH. */
  book: z.array(filledBidSchema),
  /** Newest first; see MAX_OWN_BIDS. */
  myBids: z.array(bidSchema),
  /** The latest ones, oldest first. */
  incidents: z.array(incidentSchema),
  /** Null until the reader's first bid. */
  myBidderCode: z.string().nullable(),
  serverTime: instant,
});
export type AuctionDetail = z.output<typeof auctionDetailSchema>;

export const MAX_AUCTION_SEARCH_LENGTH = 120;

const auctionQuery = pageQuery.extend({
  /** A lot number, or words of the goods, cooperative and province. */
  search: optional(z.string().max(MAX_AUCTION_SEARCH_LENGTH)),
  status: optional(auctionStatus),
  commodity: optional(commodity),
  symbolId: optional(id),
  /** Only symbols that the reader follows. */
  followed: flag,
  /** Only auctions in which the reader has bid or set an automatic bid, cancelled ones included. */
  mine: flag,
  /** Leaves out auctions that ended before today, Bangkok time; with `mine`, before yesterday. */
  closedToday: flag,
});
export type AuctionQuery = z.output<typeof auctionQuery>;

const auctionPageSchema = pageOf(auctionSchema).extend({
  /** Present with `followed`, so that a client can tell whether a pushed lot belongs in the list. */
  followedSymbolIds: z.array(id).optional(),
});
export type AuctionPage = z.output<typeof auctionPageSchema>;

export const cancellationSchema = z.object({
  reason: text(1, MAX_CANCEL_REASON_LENGTH),
});

export const auctionRoutes = defineRoutes('auctions', {
  list: {
    method: 'GET',
    path: '/auctions',
    summary:
      'Live auctions by closing time, then upcoming ones by start, then closed ones, latest first',
    access: ROLES,
    query: auctionQuery,
    response: auctionPageSchema,
  },
  get: {
    method: 'GET',
    path: '/auctions/:id',
    summary:
      "An auction with its ladder, its winning bids and the reader's own",
    access: ROLES,
    response: auctionDetailSchema,
  },
  bid: {
    method: 'POST',
    path: '/auctions/:id/bids',
    summary: 'Place or raise a bid',
    access: ['buyer'],
    body: bidRequestSchema,
    response: bidSchema,
    creates: true,
    idempotent: true,
  },
  resolveBid: {
    method: 'POST',
    path: '/auctions/:id/bids/resolve',
    summary:
      'Learn whether the bid sent with an Idempotency-Key landed. If not, it never will',
    access: ['buyer'],
    body: resolveRequestSchema,
    response: z.object({
      bid: bidSchema.nullable(),
      /** Present if the bid arrived and was refused. */
      refusal: z.object({ code: z.string(), refusedAt: instant }).optional(),
    }),
  },
  cancel: {
    method: 'POST',
    path: '/admin/auctions/:id/cancel',
    summary: 'Cancel an auction, with or without bids, and tell its bidders',
    access: ['admin'],
    body: cancellationSchema,
    response: auctionSchema,
  },
});
