import { z } from 'zod';
import { auctionSchema, MAX_AUCTION_SEARCH_LENGTH } from '../auctions/auctions';
import { bidSchema, publicBidSchema } from '../auctions/bids';
import { holdCause } from '../auctions/incidents';
import { id, optional } from '../common/fields';
import { saying } from '../common/issues';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import { identifierKind } from './buyers';

export const MAX_LISTED_BIDDERS = 1000;
export const MAX_LOTS_PER_FLAG_QUERY = 200;

const bidderSchema = z.object({
  bidderCode: z.string(),
  buyerId: id,
  /** Null once the buyer has been erased. */
  companyName: z.string().nullable(),
});
export type Bidder = z.output<typeof bidderSchema>;

const namedBidSchema = bidSchema.extend({
  ...bidderSchema.shape,
  /** The bid that this one raised, which a void puts back. */
  replacedBid: publicBidSchema.nullable(),
});
export type NamedBid = z.output<typeof namedBidSchema>;

/** A few tonnes at a high price, which every bid for the cheaper tonnes must beat. */
const shelterSchema = z.object({
  topBuyerId: id,
  topPriceTHB: z.number().int(),
  /** All that is winning above `shelteredPriceTHB`. */
  topT: z.number(),
  /** The highest price among the sheltered tonnes. */
  shelteredPriceTHB: z.number().int(),
  shelteredT: z.number(),
  /** The best refused price that beats the sheltered tonnes by a tick, if there was one. */
  bestRefusedTHB: z.number().int().nullable(),
});
export type Shelter = z.output<typeof shelterSchema>;

const bidderMatchSchema = z.object({
  bidders: z.array(bidderSchema),
  /** May exceed the length of `bidders`. */
  bidderCount: z.number().int(),
  shares: z.array(identifierKind),
});
export type BidderMatch = z.output<typeof bidderMatchSchema>;

const lotFlagsSchema = z.object({
  lotNumber: z.number().int(),
  shelter: shelterSchema.nullable(),
  matches: z.array(bidderMatchSchema),
});
export type LotFlags = z.output<typeof lotFlagsSchema>;

const LOT_NUMBER_LIST = new RegExp(
  `^\\d{1,15}(,\\d{1,15}){0,${MAX_LOTS_PER_FLAG_QUERY - 1}}$`,
);

const heldQuery = pageQuery.extend({
  search: optional(z.string().max(MAX_AUCTION_SEARCH_LENGTH)),
});
export type HeldQuery = z.output<typeof heldQuery>;

const heldAuctionSchema = auctionSchema.extend({ holdCause });
export type HeldAuction = z.output<typeof heldAuctionSchema>;

/** Each live lot is in exactly one count. */
const liveCountsSchema = z.object({
  running: z.number().int(),
  held: z.number().int(),
  awaitingRepair: z.number().int(),
});
export type LiveCounts = z.output<typeof liveCountsSchema>;

export const adminAuctionRoutes = defineRoutes('desk', {
  liveCounts: {
    method: 'GET',
    path: '/admin/auctions/counts',
    summary: 'How many live auctions are running, on hold and awaiting repair',
    access: ['admin'],
    response: liveCountsSchema,
  },
  held: {
    method: 'GET',
    path: '/admin/auctions/held',
    summary: 'Auctions on hold or awaiting repair, longest held first',
    access: ['admin'],
    query: heldQuery,
    response: pageOf(heldAuctionSchema),
  },
  flags: {
    method: 'GET',
    path: '/admin/auctions/flags',
    summary:
      'Which of these lots have a sheltering top bid, or bidders whose accounts match',
    access: ['admin'],
    query: z.object({
      lotNumbers: z
        .string()
        .refine(
          list => LOT_NUMBER_LIST.test(list),
          saying({
            en: `Give up to ${MAX_LOTS_PER_FLAG_QUERY} lot numbers, separated by commas`,
            th: `ระบุเลขล็อตได้ไม่เกิน ${MAX_LOTS_PER_FLAG_QUERY} เลข คั่นด้วยจุลภาค`,
          }),
        )
        .transform(list => list.split(',').map(Number)),
    }),
    response: z.object({ lots: z.array(lotFlagsSchema) }),
  },
});

export const adminBidRoutes = defineRoutes('auctions', {
  bidders: {
    method: 'GET',
    path: '/admin/auctions/:id/bidders',
    summary: `The companies behind an auction's first ${MAX_LISTED_BIDDERS} bidder codes`,
    access: ['admin'],
    response: z.object({ bidders: z.array(bidderSchema) }),
  },
  namedBids: {
    method: 'GET',
    path: '/admin/auctions/:id/bids',
    summary: "An auction's bids with company names, newest first",
    access: ['admin'],
    query: pageQuery,
    response: pageOf(namedBidSchema),
  },
  namedBid: {
    method: 'GET',
    path: '/admin/bids/:id',
    summary: 'A bid with its company, and the bid that it raised',
    access: ['admin'],
    response: namedBidSchema,
  },
});
