import { z } from 'zod';
import { PRICE_RULES, TONNES_RULES, typedNumber } from '../common/amounts';
import { id, instant, optional, text } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '../services/system';

export const LADDER_LENGTH = 20;
export const MAX_BOOK_LENGTH = 200;
/** An auction lists this many of the reader's latest bids, and as many of their best standing ones. */
export const MAX_OWN_BIDS = 20;

// The lot's own limits judge these, so that a refusal names them.
export const bidRequestSchema = z.object({
  priceTHB: typedNumber({ ...PRICE_RULES, min: 0 }),
  qtyT: typedNumber({ ...TONNES_RULES, min: -Infinity, max: Infinity }),
  /** The standing bid to raise. Without it the bid is an additional commitment. */
  replacesBidId: optional(id),
});
export type BidRequest = z.output<typeof bidRequestSchema>;

export const resolveRequestSchema = z.object({
  idempotencyKey: text(1, MAX_IDEMPOTENCY_KEY_LENGTH),
});

/** A bid as everyone sees it. */
export const publicBidSchema = z.object({
  /** The `seq` of its `bid:new` event, which also breaks ties in price. */
  seq: z.number().int(),
  bidderCode: z.string(),
  priceTHB: z.number().int(),
  qtyT: z.number(),
  createdAt: instant,
});
export type PublicBid = z.output<typeof publicBidSchema>;

export const filledBidSchema = publicBidSchema.extend({
  /** What it would get if the auction closed now; after the close, what it got. */
  filledT: z.number(),
  /** Present if an admin voided it. */
  isVoided: z.literal(true).optional(),
});
export type FilledBid = z.output<typeof filledBidSchema>;

const BID_STATES = [
  'active',
  'outbid',
  'won',
  'partial',
  'lost',
  'replaced',
  'withdrawn',
] as const;
export type BidState = (typeof BID_STATES)[number];

/** A bid as its owner sees it. */
export const bidSchema = filledBidSchema.extend({
  id,
  auctionId: id,
  buyerId: id,
  state: z.enum(BID_STATES),
  orderId: id.nullable(),
});
export type Bid = z.output<typeof bidSchema>;

/** A buyer's standing bids added up; after the close, "winning" is what was won. */
export const positionSchema = z.object({
  /** At most the lot's volume. */
  askedT: z.number(),
  winningT: z.number(),
  winningTHB: z.number(),
});
export type Position = z.output<typeof positionSchema>;

export const bidTotalsSchema = positionSchema.extend({
  /** Live auctions in which the buyer is winning something. */
  auctionCount: z.number().int(),
  /** The part of `winningT` that is dry weight. */
  winningDryT: z.number(),
  autoBidCount: z.number().int(),
  /** The most that the lots with an automatic bid can cost. */
  autoBidsTHB: z.number(),
  /** The most that all bids and automatic bids in live and announced lots can cost. */
  mostOwedTHB: z.number(),
  limitTHB: z.number().nullable(),
  /** The limit less `mostOwedTHB` and unfinished orders. Null without a limit. */
  headroomTHB: z.number().nullable(),
});
export type BidTotals = z.output<typeof bidTotalsSchema>;

const bidAttemptSchema = z.object({
  id,
  buyerId: id,
  /** Null once the buyer has been erased. */
  companyName: z.string().nullable(),
  kind: z.enum(['bid', 'auto_bid']),
  createdAt: instant,
  /** Null for an automatic bid, whose maximum is never logged. */
  priceTHB: z.number().nullable(),
  qtyT: z.number(),
  /** The refusal's code; null if the attempt was accepted. */
  code: z.string().nullable(),
});
export type BidAttempt = z.output<typeof bidAttemptSchema>;

export const bidRoutes = defineRoutes('bids', {
  totals: {
    method: 'GET',
    path: '/bids/totals',
    summary:
      'What the buyer is winning and can owe across all auctions, and their headroom',
    access: ['buyer'],
    response: bidTotalsSchema,
  },
  ownAttempts: {
    method: 'GET',
    path: '/auctions/:id/attempts',
    summary:
      'My accepted and refused attempts to bid in an auction, newest first',
    access: ['buyer'],
    query: pageQuery,
    response: pageOf(bidAttemptSchema),
  },
  attempts: {
    method: 'GET',
    path: '/admin/auctions/:id/attempts',
    summary: "Every buyer's attempts to bid in an auction, newest first",
    access: ['admin'],
    query: pageQuery.extend({ buyerId: optional(id) }),
    response: pageOf(bidAttemptSchema),
  },
});
