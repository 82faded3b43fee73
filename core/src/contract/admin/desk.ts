import { z } from 'zod';
import { pageOf } from '../common/paging';
import { defineRoutes } from '../common/route';
import { auditLogEntrySchema, auditLogQuery } from '../services/auditLog';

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
  auditLog: {
    method: 'GET',
    path: '/admin/record',
    summary: 'Admin actions and document views, newest first',
    access: ['admin'],
    query: auditLogQuery,
    response: pageOf(auditLogEntrySchema),
  },
});
