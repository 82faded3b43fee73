import { z } from 'zod';
import { id } from '../common/fields';
import { defineRoutes } from '../common/route';
import { auctionSchema, cancellationSchema } from './auctions';
import { bidSchema } from './bids';

const auctionIdsSchema = z.object({ auctionIds: z.array(id) });

/** What an admin can do to a live auction, short of cancelling it. */
export const interventionRoutes = defineRoutes('auctions', {
  hold: {
    method: 'POST',
    path: '/admin/auctions/:id/hold',
    summary: "Stop a live auction's countdown and refuse its bids",
    access: ['admin'],
    body: cancellationSchema,
    response: auctionSchema,
  },
  resume: {
    method: 'POST',
    path: '/admin/auctions/:id/resume',
    summary: 'End a hold, giving the time that was left and at least 5 minutes',
    access: ['admin'],
    response: auctionSchema,
  },
  holdAll: {
    method: 'POST',
    path: '/admin/auctions/hold',
    summary: 'Hold every live auction',
    access: ['admin'],
    body: cancellationSchema,
    response: auctionIdsSchema,
  },
  resumeAll: {
    method: 'POST',
    path: '/admin/auctions/resume',
    summary: 'Resume every held auction but those that await repair',
    access: ['admin'],
    response: auctionIdsSchema,
  },
  repair: {
    method: 'POST',
    path: '/admin/auctions/:id/repair',
    summary:
      'Recount an auction whose totals differed from its bids, and close it on those bids',
    access: ['admin'],
    response: auctionSchema,
  },
  voidBid: {
    method: 'POST',
    path: '/admin/bids/:id/void',
    summary:
      'Void a standing bid before the close. The bid that it raised stands again',
    access: ['admin'],
    body: cancellationSchema,
    response: bidSchema,
  },
});
