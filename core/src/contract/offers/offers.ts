import { z } from 'zod';
import { auctionSchema, cancellationSchema } from '../auctions/auctions';
import { lotSchema } from '../auctions/lot';
import { saleTermsSchema } from '../auctions/saleTerms';
import { baseRevision, id, optional } from '../common/fields';
import { defineRoutes } from '../common/route';
import {
  checkSmallestBid,
  checkTick,
  commitmentSchema,
  commitsToDelivery,
  evidenceFields,
  termsFields,
} from './offerTerms';

export const MAX_DAYS_AHEAD = 90;

const offerInput = termsFields
  .extend({
    ...evidenceFields.shape,
    /** Absent means now. */
    startsAt: optional(z.iso.datetime({ offset: true })),
    /** When publishing: the auction whose unsold tonnes these are, so they go on offer once. */
    reoffersAuctionId: optional(id),
  })
  .superRefine(checkSmallestBid)
  .superRefine(checkTick);
export type OfferInput = z.output<typeof offerInput>;

const offerEditInput = offerInput.safeExtend({ revision: baseRevision });
export type OfferEditInput = z.output<typeof offerEditInput>;

/** What only the selling cooperative sees of an auction. */
const offerRecordSchema = z.object({
  auctionId: id,
  /** Of `auction` and `lot`. An edit that sends it is merged with those made since. */
  revision: z.int(),
  auction: auctionSchema,
  lot: lotSchema,
  commitment: commitmentSchema,
  /** Unsold tonnes that are not on offer again yet, including those of cancelled orders. 0 under the smallest lot. */
  reofferableT: z.number(),
  /** The latest auction in which this one's unsold tonnes were offered again. */
  reofferedAsId: id.nullable(),
  /** The auction that left this one's tonnes unsold. */
  reoffersAuctionId: id.nullable(),
  /** The most that an edit may offer, for unsold tonnes and under a retired symbol. */
  maxVolumeT: z.number().nullable(),
  isSymbolRetired: z.boolean(),
  /** It is a skipped run that can still be announced again. */
  canRestore: z.boolean(),
});
export type OfferRecord = z.output<typeof offerRecordSchema>;

export const offerRoutes = defineRoutes('offers', {
  publish: {
    method: 'POST',
    path: '/coop/auctions',
    summary: 'Offer a lot in one auction, which opens now or at `startsAt`',
    access: ['seller'],
    body: offerInput,
    response: auctionSchema,
    creates: true,
  },
  lastTerms: {
    method: 'GET',
    path: '/coop/last-terms',
    summary:
      'The sale terms that my cooperative chose last, to start a new offer from',
    access: ['seller'],
    response: saleTermsSchema,
  },
  get: {
    method: 'GET',
    path: '/coop/auctions/:id',
    summary:
      'An offer with its revision, who committed to it, and where its unsold tonnes went',
    access: ['seller'],
    response: offerRecordSchema,
  },
  edit: {
    method: 'PUT',
    path: '/coop/auctions/:id',
    summary:
      "Replace an offer that has not opened. A schedule's run keeps its symbol and its day",
    access: ['seller'],
    body: offerEditInput,
    response: auctionSchema,
  },
  cancel: {
    method: 'POST',
    path: '/coop/auctions/:id/cancel',
    summary: 'Cancel an auction that has had no bid',
    access: ['seller'],
    body: cancellationSchema,
    response: auctionSchema,
  },
  skip: {
    method: 'POST',
    path: '/coop/auctions/:id/skip',
    summary: 'Skip one run of a schedule before it opens',
    access: ['seller'],
    response: auctionSchema,
  },
  restore: {
    method: 'POST',
    path: '/coop/auctions/:id/restore',
    summary: 'Announce a skipped run again, as it was',
    access: ['seller'],
    response: auctionSchema,
  },
  reoffer: {
    method: 'POST',
    path: '/coop/auctions/:id/reoffer',
    summary:
      "Offer a closed auction's unsold tonnes again, now and on the same terms",
    access: ['seller'],
    body: z.object({ commitsToDelivery }),
    response: auctionSchema,
    creates: true,
  },
});
