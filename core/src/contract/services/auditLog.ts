import { z } from 'zod';
import { commodity, id, instant, optional } from '../common/fields';
import { pageQuery } from '../common/paging';
import { paperKind } from '../members/profile';
import { lotFactsSchema } from '../notices/defineNotice';

const adminAction = z.enum([
  'buyer_approved',
  'buyer_rejected',
  'buyer_suspended',
  'buyer_reinstated',
  'change_approved',
  'change_rejected',
  'limit_set',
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
  'deletion_requested',
  'deletion_completed',
  'deletion_withdrawn',
  'email_changed',
  'enquiry_removed',
  'rate_set',
  'cooperative_suspended',
  'cooperative_reinstated',
  'auction_held',
  'auction_resumed',
  'auction_postponed',
  'auction_repaired',
  'bid_voided',
  'database_rewritten',
  'admin_created',
  'admin_removed',
  'reset_code_issued',
  'backup_made',
  'market_restored',
]);
export type AdminAction = z.output<typeof adminAction>;

/** Holds no personal detail, so it outlives a buyer's erasure. */
const actionFactsSchema = z.object({
  revision: z.number().optional(),
  commodities: z.array(commodity).optional(),
  limitTHB: z.number().nullish(),
  paper: paperKind.optional(),
  /** Of a holiday. */
  day: z.iso.date().optional(),
  lot: lotFactsSchema.optional(),
});
export type ActionFacts = z.output<typeof actionFactsSchema>;

export const auditLogEntrySchema = z.object({
  id,
  action: adminAction,
  source: z.enum(['app', 'command_line', 'server']),
  /** Of the signed-in user who acted. Null for the other sources. */
  adminEmail: z.string().nullable(),
  buyerId: id.nullable(),
  companyName: z.string().nullable(),
  refId: z.string().nullable(),
  note: z.string().nullable(),
  facts: actionFactsSchema,
  createdAt: instant,
});
export type AuditLogEntry = z.output<typeof auditLogEntrySchema>;

export const auditLogQuery = pageQuery.extend({ buyerId: optional(id) });
export type AuditLogQuery = z.output<typeof auditLogQuery>;
