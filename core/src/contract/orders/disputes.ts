import { z } from 'zod';
import { optional, text } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import {
  disputeSchema,
  MAX_STATEMENT_LENGTH,
  orderDetailSchema,
  orderSchema,
} from './orders';

const listedDisputeSchema = disputeSchema.extend({ order: orderSchema });
export type ListedDispute = z.output<typeof listedDisputeSchema>;

const disputeCaseSchema = disputeSchema.extend({ order: orderDetailSchema });
export type DisputeCase = z.output<typeof disputeCaseSchema>;

export const decisionInput = z.object({
  outcome: z.enum(['buyer', 'seller']),
  note: optional(text(1, MAX_STATEMENT_LENGTH)),
});
export type DecisionInput = z.output<typeof decisionInput>;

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
    summary: 'Decide a dispute for the buyer or the seller',
    access: ['admin'],
    body: decisionInput,
    response: disputeCaseSchema,
  },
});
