import { z } from 'zod';
import { id, instant } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import { buyerStatus } from '../members/profile';

/** The PDPA's limit for erasing personal data, backups included. */
export const DELETION_DUE_DAYS = 90;

/** How long keyed hashes of a suspended buyer's identifiers outlive their erasure. */
export const ERASED_IDENTIFIER_YEARS = 2;

/** Unfinished business. A deletion waits until every count is zero. */
const holdsSchema = z.object({
  standingBids: z.number(),
  unfinishedOrders: z.number(),
  openDisputes: z.number(),
});
export type DeletionHolds = z.output<typeof holdsSchema>;

export const isHeld = (holds: DeletionHolds): boolean =>
  Object.values(holds).some(count => count > 0);

const deletionRequestSchema = z.object({
  id,
  userId: id,
  /** Null once the request is done. */
  email: z.string().nullable(),
  /** The buyer's company or the seller's cooperative. */
  organisation: z.string().nullable(),
  /** Null unless the user has a buyer's profile. */
  buyerStatus: buyerStatus.nullable(),
  suspendReason: z.string().nullable(),
  state: z.enum(['open', 'done']),
  createdAt: instant,
  dueAt: instant,
  completedAt: instant.nullable(),
  holds: holdsSchema,
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

export const accountRoutes = defineRoutes('account', {
  requestDeletion: {
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask for my data to be deleted',
    access: ['buyer', 'seller'],
    creates: true,
    response: deletionRequestSchema,
  },
  openDeletion: {
    method: 'GET',
    path: '/deletion-requests/open',
    summary: 'My open deletion request, and what holds it up',
    access: ['buyer', 'seller'],
    response: z.object({ request: deletionRequestSchema.nullable() }),
  },
  withdrawDeletion: {
    method: 'DELETE',
    path: '/deletion-requests/open',
    summary: 'Withdraw my open deletion request, if there is one',
    access: ['buyer', 'seller'],
  },
  listDeletions: {
    method: 'GET',
    path: '/admin/deletion-requests',
    summary: 'Open deletion requests, oldest first, then the latest done',
    access: ['admin'],
    query: pageQuery,
    response: pageOf(deletionRequestSchema),
  },
  completeDeletion: {
    method: 'POST',
    path: '/admin/deletion-requests/:id/complete',
    summary: "Erase the user's personal data and end their access",
    access: ['admin'],
    response: deletionRequestSchema,
  },
});
