import type { z } from 'zod';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import { decisionInput, disputeSchema } from './dispute';
import { orderDetailSchema, orderSchema } from './orders';

const listedDisputeSchema = disputeSchema.extend({ order: orderSchema });
export type ListedDispute = z.output<typeof listedDisputeSchema>;

const disputeCaseSchema = disputeSchema.extend({ order: orderDetailSchema });
export type DisputeCase = z.output<typeof disputeCaseSchema>;

export const disputeRoutes = defineRoutes('disputes', {
  list: {
    method: 'GET',
    path: '/admin/disputes',
    summary: 'Open disputes, oldest first, then the latest decided',
    access: ['admin'],
    query: pageQuery,
    response: pageOf(listedDisputeSchema),
  },
  get: {
    method: 'GET',
    path: '/admin/disputes/:id',
    summary: "Both sides of a dispute, with the order's timeline",
    access: ['admin'],
    response: disputeCaseSchema,
  },
  resolve: {
    method: 'POST',
    path: '/admin/disputes/:id/resolve',
    summary: 'Decide a dispute for the buyer or the seller, with any remedy',
    access: ['admin'],
    body: decisionInput,
    response: disputeCaseSchema,
  },
});
