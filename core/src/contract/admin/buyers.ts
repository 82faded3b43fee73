import { z } from 'zod';
import { id, optional, text } from '../common/fields';
import { saying } from '../common/issues';
import { flag, pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import {
  buyerStatus,
  commoditySet,
  profileDetailsSchema,
  profileSchema,
} from '../members/profile';

export const MAX_SEARCH_LENGTH = 120;

const identifierKind = z.enum(['taxId', 'phone', 'document']);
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
  licenceExpiring: z.boolean(),
});
export type BuyerFile = z.output<typeof buyerFileSchema>;

const buyerQuery = pageQuery.extend({
  status: optional(buyerStatus),
  search: optional(z.string().max(MAX_SEARCH_LENGTH)),
  licenceExpiring: flag,
});
export type BuyerQuery = z.output<typeof buyerQuery>;

const revision = z.int().min(1);

export const reasonInput = z.object({ reason: text(1, 500) });

const approvalInput = z.object({
  revision,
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

const rejectionInput = reasonInput.extend({ revision });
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
  approve: {
    method: 'POST',
    path: '/admin/buyers/:userId/approve',
    summary: 'Approve a revision, for all commodities unless some are named',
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
