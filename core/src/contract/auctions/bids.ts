import { z } from 'zod';
import { PRICE_RULES, TONNES_RULES, typedNumber } from '../common/amounts';
import { id, instant, optional } from '../common/fields';

export const LADDER_LENGTH = 20;

// The lot's own limits judge these, so that a refusal names them.
export const bidRequestSchema = z.object({
  priceTHB: typedNumber({ ...PRICE_RULES, min: 0 }),
  qtyT: typedNumber({ ...TONNES_RULES, min: -Infinity, max: Infinity }),
  /** The standing bid to raise. Without it the bid is an additional commitment. */
  replacesBidId: optional(id),
});
export type BidRequest = z.output<typeof bidRequestSchema>;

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
});
export type BidTotals = z.output<typeof bidTotalsSchema>;
