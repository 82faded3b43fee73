import {
  auctionDetailSchema,
  auctionResultSchema,
  auctionSchema,
} from '@kwian/core/contract/auctions/auctions';
import {
  bidTotalsSchema,
  publicBidSchema,
} from '@kwian/core/contract/auctions/bids';
import { id } from '@kwian/core/contract/common/fields';
import { AREAS } from '@kwian/core/contract/common/route';
import { notificationSchema } from '@kwian/core/contract/services/notifications';
import { z } from 'zod';
import type { LiveEvents } from '../../src/domain/realtime';

const sequenced = z.object({ auctionId: id, seq: z.number().int() });
const { shape: auction } = auctionSchema;

const quoteSchema = sequenced.extend({
  status: auction.status,
  endsAt: auction.endsAt,
  extensions: auction.extensions,
  highBidTHB: auction.highBidTHB,
  coveredT: auction.coveredT,
  bidCount: auction.bidCount,
  proceedsTHB: auction.proceedsTHB,
  heldAt: auction.heldAt,
  lowestWinningTHB: auction.lowestWinningTHB,
  result: auction.result,
});

/** Each event's payload, put together from the contract's schemas and typed by its events. */
export const eventSchemas: {
  [Name in keyof LiveEvents]: z.ZodType<LiveEvents[Name]>;
} = {
  'bid:new': sequenced.extend({
    ...publicBidSchema.shape,
    replacesSeq: z.number().int().nullable(),
  }),
  'auction:extended': sequenced.extend({
    endsAt: auction.endsAt,
    extensions: auction.extensions,
  }),
  'auction:closed': sequenced.extend({ result: auctionResultSchema }),
  'auction:changed': sequenced,
  'market:quotes': z.array(quoteSchema),
  'market:prices': z.array(
    z.tuple([
      auction.lotNumber,
      auction.seq,
      auction.bidCount,
      auction.highBidTHB,
      auction.lowestWinningTHB,
      auction.coveredT,
      auction.proceedsTHB,
    ]),
  ),
  'market:auctions': z.array(auctionSchema),
  'notifications:unread': z.object({ count: z.number().int() }),
  'position:changed': z.object({
    positions: z.array(
      auctionDetailSchema
        .pick({ myPosition: true, myAutoBid: true, myBidderCode: true })
        .extend({ quote: quoteSchema }),
    ),
    totals: bidTotalsSchema,
  }),
  'notification:new': notificationSchema,
  'data:changed': z.object({
    areas: z.array(z.enum(AREAS)),
    ids: z.partialRecord(z.enum(AREAS), z.array(id)).optional(),
  }),
};
