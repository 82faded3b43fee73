import { z } from 'zod';
import { commodity, id, instant, optional, text } from '../common/fields';
import { flag, pageOf, pageQuery } from '../common/paging';
import { defineRoutes, ROLES } from '../common/route';
import {
  cooperativeSummarySchema,
  deliveryRecordSchema,
} from '../members/cooperatives';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '../services/system';
import { clearingPriceSchema } from '../symbols/clearingPrice';
import {
  symbolSummarySchema,
  symbolVersionSchema,
} from '../symbols/definition';
import {
  bidRequestSchema,
  bidSchema,
  bidTotalsSchema,
  filledBidSchema,
  positionSchema,
} from './bids';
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
  status: auctionStatus,
  startsAt: instant,
  endsAt: instant,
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
});
export type Auction = z.output<typeof auctionSchema>;

const auctionDetailSchema = auctionSchema.extend({
  definition: symbolVersionSchema,
  lot: lotSchema,
  deliveryRecord: deliveryRecordSchema,
  lastClearingPrice: clearingPriceSchema.nullable(),
  /** The latest bids, newest first. */
  ladder: z.array(filledBidSchema),
  /** Every winning bid, best first. */
  book: z.array(filledBidSchema),
  /** Newest first. */
  myBids: z.array(bidSchema),
  /** Null until the reader's first bid. */
  myBidderCode: z.string().nullable(),
  serverTime: instant,
});
export type AuctionDetail = z.output<typeof auctionDetailSchema>;

const auctionQuery = pageQuery.extend({
  status: optional(auctionStatus),
  commodity: optional(commodity),
  symbolId: optional(id),
  /** Only symbols that the reader follows. */
  followed: flag,
  /** Only auctions in which the reader has bid. */
  mine: flag,
  /** Leaves out auctions that ended before today, Bangkok time. */
  closedToday: flag,
});
export type AuctionQuery = z.output<typeof auctionQuery>;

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
    response: pageOf(auctionSchema),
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
    body: z.object({ idempotencyKey: text(1, MAX_IDEMPOTENCY_KEY_LENGTH) }),
    response: z.object({ bid: bidSchema.nullable() }),
  },
  totals: {
    method: 'GET',
    path: '/bids/totals',
    summary: 'What the buyer is winning across all live auctions',
    access: ['buyer'],
    response: bidTotalsSchema,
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
