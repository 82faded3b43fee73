import { z } from 'zod';
import { UNITS } from '../../rules/common/units';
import { typedNumber } from '../common/amounts';
import { id, instant, optional, text } from '../common/fields';
import { saying } from '../common/issues';
import { flag, pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import {
  buyerStatus,
  commoditySet,
  profileDetailsSchema,
  profileSchema,
} from '../members/profile';
import { lotFactsSchema } from '../notices/defineNotice';

export const MAX_SEARCH_LENGTH = 120;
const MAX_LIMIT_THB = 100_000_000_000;

export const identifierKind = z.enum([
  'taxId',
  'phone',
  'document',
  'contactName',
  'companyName',
]);
export type IdentifierKind = z.output<typeof identifierKind>;

/** The admins' verdict on the details, which a suspension hides but does not alter. */
const review = buyerStatus.exclude(['suspended']);
export type Review = z.output<typeof review>;

/** Another account that has, or once had, something of this buyer's. */
const duplicateSchema = z.object({
  userId: id,
  companyName: z.string(),
  status: buyerStatus,
  shares: z.array(identifierKind),
});
export type Duplicate = z.output<typeof duplicateSchema>;

/** A profile as an admin sees it. */
const buyerFileSchema = profileSchema.extend({
  email: z.string(),
  review,
  /** The details that the last decision was made on. */
  lastDecided: profileDetailsSchema.nullable(),
  /** Suspended accounts come first. */
  duplicates: z.array(duplicateSchema),
  /** Set if the buyer matches an account that was erased while suspended. */
  erasedMatch: z
    .object({ shares: z.array(identifierKind), erasedAt: instant })
    .nullable(),
  licenceExpiring: z.boolean(),
});
export type BuyerFile = z.output<typeof buyerFileSchema>;

const tradingRecordSchema = z.object({
  orders: z.number(),
  unfinishedOrders: z.number(),
  voidedBids: z.number(),
  disputesWon: z.number(),
  disputesLost: z.number(),
  openDisputes: z.number(),
  /** Standing bids and unfinished orders. It leaves out the maximums of automatic bids. */
  committedTHB: z.number(),
  standingBidCount: z.number(),
  /** The first few of `standingBidCount`. */
  standingBids: z.array(
    z.object({
      id,
      auctionId: id,
      lot: lotFactsSchema,
      priceTHB: z.number(),
      qtyT: z.number(),
    }),
  ),
});
export type TradingRecord = z.output<typeof tradingRecordSchema>;

const buyerQuery = pageQuery.extend({
  /** `pending` is the review queue, so it includes verified buyers whose change awaits review. */
  status: optional(buyerStatus),
  search: optional(z.string().max(MAX_SEARCH_LENGTH)),
  licenceExpiring: flag,
});
export type BuyerQuery = z.output<typeof buyerQuery>;

const revision = z.int().min(1);

export const reasonInput = z.object({ reason: text(1, 500) });

export const limitAmount = typedNumber({
  decimals: 2,
  min: 0,
  max: MAX_LIMIT_THB,
  unit: UNITS.baht,
});

export const approvalInput = z.object({
  revision,
  /** Null removes the trading limit. Left out, it stays as it is. */
  limitTHB: limitAmount.nullish(),
  commodities: optional(
    commoditySet.refine(
      chosen => chosen.length > 0,
      saying({
        en: 'Choose at least one commodity',
        th: 'กรุณาเลือกสินค้าอย่างน้อยหนึ่งประเภท',
      }),
    ),
  ),
});
export type Approval = z.output<typeof approvalInput>;

const rejectionInput = reasonInput.extend({
  revision,
  /** Also suspends the buyer, which withdraws their standing bids. */
  suspend: optional(z.boolean()),
});
export type Rejection = z.output<typeof rejectionInput>;

export const buyerRoutes = defineRoutes('buyers', {
  list: {
    method: 'GET',
    path: '/admin/buyers',
    summary: 'Buyers, the longest waiting first',
    access: ['admin'],
    query: buyerQuery,
    response: pageOf(buyerFileSchema),
  },
  get: {
    method: 'GET',
    path: '/admin/buyers/:userId',
    summary: "A buyer's profile, with its flags and the last decided details",
    access: ['admin'],
    response: buyerFileSchema,
  },
  tradingRecord: {
    method: 'GET',
    path: '/admin/buyers/:userId/trading-record',
    summary: "A buyer's orders, voided bids, disputes and standing bids",
    access: ['admin'],
    response: tradingRecordSchema,
  },
  approve: {
    method: 'POST',
    path: '/admin/buyers/:userId/approve',
    summary:
      'Approve a revision; unless commodities are named, a profile gets all and a change adds none',
    access: ['admin'],
    body: approvalInput,
    response: buyerFileSchema,
  },
  reject: {
    method: 'POST',
    path: '/admin/buyers/:userId/reject',
    summary: 'Reject a revision, with a reason that the buyer sees',
    access: ['admin'],
    body: rejectionInput,
    response: buyerFileSchema,
  },
  setLimit: {
    method: 'PUT',
    path: '/admin/buyers/:userId/limit',
    summary: "Set a buyer's trading limit; null for none",
    access: ['admin'],
    body: z.object({ limitTHB: limitAmount.nullable() }),
    response: buyerFileSchema,
  },
  suspend: {
    method: 'POST',
    path: '/admin/buyers/:userId/suspend',
    summary: 'Suspend a buyer and withdraw their bids in live auctions',
    access: ['admin'],
    body: reasonInput,
    response: buyerFileSchema,
  },
  reinstate: {
    method: 'POST',
    path: '/admin/buyers/:userId/reinstate',
    summary: 'Lift a suspension; no bid is restored',
    access: ['admin'],
    body: reasonInput,
    response: buyerFileSchema,
  },
});
