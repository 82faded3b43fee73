import { z } from 'zod';
import { commodity, id, instant, optional } from './fields';
import { pageOf, pageQuery } from './paging';
import { paperKind } from './profile';
import { defineRoutes } from './route';

const adminAction = z.enum([
  'buyer_approved',
  'buyer_rejected',
  'buyer_suspended',
  'buyer_reinstated',
  'document_viewed',
  'cooperative_registered',
  'cooperative_edited',
  'invitation_issued',
  'invitation_revoked',
  'staff_removed',
  'symbol_revised',
  'symbol_retired',
  'holiday_added',
  'holiday_removed',
  'auction_cancelled',
  'dispute_resolved',
  'deletion_completed',
  'enquiry_removed',
  'rate_set',
]);
export type AdminAction = z.output<typeof adminAction>;

/** Holds no personal detail, so it outlives a buyer's erasure. */
const actionFactsSchema = z.object({
  revision: z.number().optional(),
  commodities: z.array(commodity).optional(),
  paper: paperKind.optional(),
  /** Of a holiday. */
  day: z.iso.date().optional(),
});
export type ActionFacts = z.output<typeof actionFactsSchema>;

const recordEntrySchema = z.object({
  id,
  action: adminAction,
  adminEmail: z.string().nullable(),
  buyerId: id.nullable(),
  companyName: z.string().nullable(),
  refId: z.string().nullable(),
  note: z.string().nullable(),
  facts: actionFactsSchema,
  createdAt: instant,
});
export type RecordEntry = z.output<typeof recordEntrySchema>;

const recordQuery = pageQuery.extend({ buyerId: optional(id) });
export type RecordQuery = z.output<typeof recordQuery>;

const deskCountsSchema = z.object({
  pendingBuyers: z.number(),
  verifiedBuyers: z.number(),
  expiringLicences: z.number(),
  openDisputes: z.number(),
  openDeletions: z.number(),
  enquiries: z.number(),
  liveAuctions: z.number(),
  cooperatives: z.number(),
});
export type DeskCounts = z.output<typeof deskCountsSchema>;

export const deskRoutes = defineRoutes('desk', {
  counts: {
    method: 'GET',
    path: '/admin/counts',
    summary: 'How much waits for an admin',
    access: ['admin'],
    response: deskCountsSchema,
  },
  record: {
    method: 'GET',
    path: '/admin/record',
    summary: 'Admin actions and document views, newest first',
    access: ['admin'],
    query: recordQuery,
    response: pageOf(recordEntrySchema),
  },
});
