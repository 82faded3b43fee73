import { z } from 'zod';
import { instant } from '../common/fields';
import { defineRoutes } from '../common/route';
import { bidRequestSchema, resolveRequestSchema } from './bids';

export const autoBidRequestSchema = z.object({
  maxPriceTHB: bidRequestSchema.shape.priceTHB,
  qtyT: bidRequestSchema.shape.qtyT,
});
export type AutoBidRequest = z.output<typeof autoBidRequestSchema>;

const endCause = z.enum([
  'stopped',
  'manual_bid',
  'suspended',
  'voided',
  'lot_changed',
  'lot_cancelled',
  'closed',
]);
export type AutoBidEndCause = z.output<typeof endCause>;

/** Shown to its owner only. */
export const autoBidSchema = z.object({
  maxPriceTHB: z.number().int(),
  qtyT: z.number(),
  /** `waiting` is for the opening; `passed` means that only a higher maximum gets more tonnes. */
  state: z.enum(['waiting', 'active', 'passed', 'ended']),
  endCause: endCause.nullable(),
  setAt: instant,
});
export type AutoBid = z.output<typeof autoBidSchema>;

export const autoBidRoutes = defineRoutes('auctions', {
  setAutoBid: {
    method: 'PUT',
    path: '/auctions/:id/auto-bid',
    summary: 'Set or replace my automatic bid on an announced or live lot',
    access: ['buyer'],
    body: autoBidRequestSchema,
    response: autoBidSchema,
    idempotent: true,
  },
  stopAutoBid: {
    method: 'DELETE',
    path: '/auctions/:id/auto-bid',
    summary: 'Stop my automatic bid. The bids that it placed stand',
    access: ['buyer'],
    idempotent: true,
  },
  resolveAutoBid: {
    method: 'POST',
    path: '/auctions/:id/auto-bid/resolve',
    summary:
      'Learn whether the change sent with an Idempotency-Key was applied. If not, it never will be',
    access: ['buyer'],
    body: resolveRequestSchema,
    response: z.object({
      isApplied: z.boolean(),
      autoBid: autoBidSchema.nullable(),
    }),
  },
});
