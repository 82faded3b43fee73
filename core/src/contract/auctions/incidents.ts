import { z } from 'zod';
import { instant } from '../common/fields';
import { publicBidSchema } from './bids';

export const MAX_LISTED_INCIDENTS = 20;

export const holdCause = z.enum([
  'admin',
  'outage',
  'restore',
  'totals_mismatch',
]);
export type HoldCause = z.output<typeof holdCause>;

/** Something other than bidding that changed the course of an auction. */
export const incidentSchema = z.object({
  seq: z.number().int(),
  kind: z.enum(['postponed', 'held', 'resumed', 'voided', 'repaired']),
  createdAt: instant,
  /** The auction's end after the incident. */
  endsAt: instant,
  holdCause: holdCause.nullable(),
  /** As an admin typed it. Null if none was given, or after an erasure. */
  reason: z.string().nullable(),
  outageStartedAt: instant.nullable(),
  voidedBid: publicBidSchema.nullable(),
});
export type Incident = z.output<typeof incidentSchema>;
